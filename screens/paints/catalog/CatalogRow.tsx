import { memo } from 'react';
import BottleStatusTag from '../../../components/BottleStatusTag';
import CheckMark from '../../../components/CheckMark';
import PaintRow from '../../../components/PaintRow';
import { type BottleStatus, formatPaintOrigin } from '../../../domain/bottle';
import type { CatalogPaint } from '../../../domain/catalog/catalog';
import { joinDetails } from '../../../domain/text';

interface Props {
  paint: CatalogPaint;
  /** Set when the inventory has the paint, which then cannot be selected. */
  inventoryStatus?: BottleStatus;
  isSelected: boolean;
  onChangeSelected: (paint: CatalogPaint, isSelected: boolean) => void;
}

export default memo(function CatalogRow({
  paint,
  inventoryStatus,
  isSelected,
  onChangeSelected,
}: Props) {
  const subtitle = joinDetails(formatPaintOrigin(paint), paint.isAdditive && 'Additive');
  return inventoryStatus ? (
    <PaintRow
      paint={paint}
      subtitle={subtitle}
      trailing={<BottleStatusTag status={inventoryStatus} />}
    />
  ) : (
    <PaintRow
      paint={paint}
      subtitle={subtitle}
      trailing={<CheckMark isChecked={isSelected} />}
      isChecked={isSelected}
      onPress={() => onChangeSelected(paint, !isSelected)}
    />
  );
});
