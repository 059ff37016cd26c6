import { useMemo } from 'react';
import { View } from 'react-native';
import GroupHeading from '../../../components/GroupHeading';
import PaintRow from '../../../components/PaintRow';
import { type Bottle, type Paint, isInStock } from '../../../domain/bottle';
import { findNearestByColor, isWithinTolerance } from '../../../domain/colorDistance';
import { filterComparablePaints } from '../../../domain/paintKind';
import { useBottlesQuery } from '../../../hooks/useBottles';

const NEAREST_COUNT = 3;

interface Props {
  paint: Paint;
  onChoose: (bottle: Bottle) => void;
}

export default function NearestBottles({ paint, onChoose }: Props) {
  const { data: bottles } = useBottlesQuery();
  const nearestBottles = useMemo(() => {
    if (!bottles || paint.swatchHex === null) {
      return [];
    }
    const candidates = filterComparablePaints(paint, bottles.filter(isInStock));
    return findNearestByColor(
      paint.swatchHex,
      candidates,
      bottle => bottle.swatchHex,
      NEAREST_COUNT,
    )
      .filter(({ distance }) => isWithinTolerance(distance))
      .map(({ item }) => item);
  }, [bottles, paint]);

  return nearestBottles.length === 0 ? null : (
    <View>
      <GroupHeading title="Nearest swatches" detail="Test it first" className="pt-3" />
      {nearestBottles.map(bottle => (
        <PaintRow key={bottle.id} paint={bottle} onPress={() => onChoose(bottle)} />
      ))}
    </View>
  );
}
