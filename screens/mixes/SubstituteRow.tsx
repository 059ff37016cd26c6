import type { ReactNode } from 'react';
import { View } from 'react-native';
import BottleStatusTag from '../../components/BottleStatusTag';
import Swatch from '../../components/Swatch';
import Typography from '../../components/Typography';
import { type BottleStatus, type Paint, formatPaintOrigin, getCoverage } from '../../domain/bottle';
import type { Substitute } from '../../domain/substitutes';
import DistanceTag from './DistanceTag';

interface Props extends Substitute<Paint> {
  status: BottleStatus | undefined;
  /** The row's button. */
  children: ReactNode;
}

export default function SubstituteRow({ paint, distance, status, children }: Props) {
  const origin = formatPaintOrigin(paint);
  return (
    <View role="listitem" className="flex-row items-center gap-3 border-b border-rule py-2.5">
      <Swatch hex={paint.swatchHex} coverage={getCoverage(paint)} />
      <View className="flex-1">
        <Typography variant="label">{paint.name}</Typography>
        {origin !== '' && <Typography variant="detail">{origin}</Typography>}
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          {distance !== null && <DistanceTag distance={distance} />}
          {status && status !== 'owned' && <BottleStatusTag status={status} />}
        </View>
      </View>
      {children}
    </View>
  );
}
