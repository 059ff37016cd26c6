import { View } from 'react-native';
import BottleStatusTag from '../../components/BottleStatusTag';
import Button from '../../components/Button';
import EstimateCaveat from '../../components/EstimateCaveat';
import MixLineSwatch from '../../components/MixLineSwatch';
import PaintRow from '../../components/PaintRow';
import Typography from '../../components/Typography';
import type { Coverage } from '../../domain/bottle';
import { formatMix, formatParts } from '../../domain/recipeLines';
import type { StockMix } from '../../domain/substitutes';
import { formatCount } from '../../domain/text';
import DistanceTag from './DistanceTag';
import LabeledSwatch from './LabeledSwatch';

interface Props {
  mix: StockMix;
  targetHex: string;
  coverage: Coverage;
  isRecommended: boolean;
  onChoose?: () => void;
}

export default function MixCard({ mix, targetHex, coverage, isRecommended, onChoose }: Props) {
  const { hex, distance, ingredients } = mix;
  const isSingleBottle = ingredients.length === 1;
  const buttonLabel = isSingleBottle ? 'Use this bottle' : 'Use this mix';
  return (
    <View role="listitem" className="gap-2 rounded-large border border-rule p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Typography role="heading" variant="heading">
          {formatCount(ingredients.length, 'bottle')}
        </Typography>
        <DistanceTag distance={distance} />
      </View>
      <View className="flex-row gap-1">
        <LabeledSwatch label="Target" hex={targetHex} coverage={coverage} />
        <LabeledSwatch label="Estimate" hex={hex} coverage={coverage} />
      </View>
      <EstimateCaveat />
      <View>
        {ingredients.map(({ bottle, parts }, index) => (
          <PaintRow
            key={bottle.id}
            paint={bottle}
            leading={<MixLineSwatch line={{ bottle, isAdditive: false }} />}
            hasDivider={index < ingredients.length - 1}
            trailing={
              <View className="items-end gap-1">
                {!isSingleBottle && <Typography variant="heading">{formatParts(parts)}</Typography>}
                {bottle.status === 'low' && <BottleStatusTag status={bottle.status} />}
              </View>
            }
          />
        ))}
      </View>
      {onChoose && (
        <Button
          label={buttonLabel}
          accessibleName={`${buttonLabel}: ${formatMix({ ingredients, additives: [] })}`}
          variant={isRecommended ? 'primary' : 'secondary'}
          onPress={onChoose}
        />
      )}
    </View>
  );
}
