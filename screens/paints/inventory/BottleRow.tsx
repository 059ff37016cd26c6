import { memo } from 'react';
import BottleStatusTag from '../../../components/BottleStatusTag';
import PaintRow from '../../../components/PaintRow';
import type { Bottle } from '../../../domain/bottle';
import { formatCount, formatEnumLabel, joinDetails } from '../../../domain/text';

interface Props {
  bottle: Bottle;
  /** False under a heading that names the brand. */
  isBrandShown: boolean;
  onOpen: (bottleId: string) => void;
}

export default memo(function BottleRow({ bottle, isBrandShown, onOpen }: Props) {
  const { id, brand, range, code, paintType, quantity, status } = bottle;
  const typeLabel = formatEnumLabel(paintType);
  return (
    <PaintRow
      paint={bottle}
      subtitle={joinDetails(
        isBrandShown && brand,
        range,
        code,
        typeLabel !== range && typeLabel,
        quantity > 1 && formatCount(quantity, 'bottle'),
      )}
      trailing={<BottleStatusTag status={status} />}
      onPress={() => onOpen(id)}
    />
  );
});
