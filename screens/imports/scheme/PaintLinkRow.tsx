import Undo from 'lucide-react-native/icons/undo-2';
import BottleStatusTag from '../../../components/BottleStatusTag';
import IconButton from '../../../components/IconButton';
import PaintRow from '../../../components/PaintRow';
import Tag from '../../../components/Tag';
import { type Bottle, type Paint, formatPaintOrigin, getPaintKey } from '../../../domain/bottle';

interface Props {
  paint: Paint;
  /** Undefined for a paint that will be added to the wishlist. */
  bottle: Bottle | undefined;
  onChooseSubstitute: () => void;
  onRemoveSubstitute: () => void;
}

export default function PaintLinkRow({
  paint,
  bottle,
  onChooseSubstitute,
  onRemoveSubstitute,
}: Props) {
  if (bottle && getPaintKey(bottle) !== getPaintKey(paint)) {
    return (
      <PaintRow
        paint={bottle}
        subtitle={`${formatPaintOrigin(bottle)}\nInstead of ${paint.name}`.trim()}
        onPress={onChooseSubstitute}
        accessory={
          <IconButton icon={Undo} label={`Go back to ${paint.name}`} onPress={onRemoveSubstitute} />
        }
      />
    );
  }
  return (
    <PaintRow
      paint={bottle ?? paint}
      trailing={
        bottle ? (
          <BottleStatusTag status={bottle.status} />
        ) : (
          <Tag label="To wishlist" tone="info" />
        )
      }
      onPress={onChooseSubstitute}
    />
  );
}
