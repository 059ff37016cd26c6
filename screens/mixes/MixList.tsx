import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useMemo } from 'react';
import { View } from 'react-native';
import Notice from '../../components/Notice';
import StateMessage from '../../components/StateMessage';
import type { Bottle } from '../../domain/bottle';
import { isWithinTolerance } from '../../domain/colorDistance';
import type { MixIngredient } from '../../domain/recipe';
import { type MixRequest, findStockMixes } from '../../domain/substitutes';
import MixCard from './MixCard';

interface Props extends MixRequest {
  bottles: readonly Bottle[];
  onChooseMix?: (ingredients: MixIngredient<Bottle>[]) => void;
}

export default function MixList({
  bottles,
  targetHex,
  coverage,
  excludedBottleId,
  onChooseMix,
}: Props) {
  const mixes = useMemo(
    () => findStockMixes({ targetHex, coverage, excludedBottleId }, bottles),
    [bottles, coverage, excludedBottleId, targetHex],
  );
  if (mixes.length === 0) {
    return (
      <StateMessage
        icon={FlaskConical}
        title="Nothing to mix with"
        message={`A mix needs ${coverage} paints that are in stock and have a swatch. Add some in Paints.`}
      />
    );
  }
  const isReachable = mixes.some(mix => isWithinTolerance(mix.distance));
  return (
    <View className="gap-3">
      {!isReachable && (
        <Notice
          tone="caution"
          message="Your shelf can’t reach this color with a predictable mix. These come nearest."
        />
      )}
      <View role="list" aria-label="Mixes" className="gap-3">
        {mixes.map((mix, index) => (
          <MixCard
            key={index}
            mix={mix}
            targetHex={targetHex}
            coverage={coverage}
            isRecommended={isReachable && index === 0}
            onChoose={onChooseMix && (() => onChooseMix(mix.ingredients))}
          />
        ))}
      </View>
    </View>
  );
}
