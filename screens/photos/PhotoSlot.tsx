import clsx from 'clsx';
import Camera from 'lucide-react-native/icons/camera';
import { Pressable } from 'react-native';
import Icon from '../../components/Icon';
import Typography from '../../components/Typography';
import type { PhotoKind } from '../../domain/photo';
import { formatEnumLabel } from '../../domain/text';

interface Props {
  kind: PhotoKind;
  onAdd: (kind: PhotoKind) => void;
  className: string;
}

/** The add button for a `kind` that has no photo yet. */
export default function PhotoSlot({ kind, onAdd, className }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={`Add ${kind} photo`}
      onPress={() => onAdd(kind)}
      className={clsx(
        'items-center justify-center gap-1 rounded-medium border border-dashed border-control active:opacity-60',
        className,
      )}
    >
      <Icon source={Camera} color="muted" size={18} />
      <Typography variant="caption" numberOfLines={1} adjustsFontSizeToFit>
        {formatEnumLabel(kind)}
      </Typography>
    </Pressable>
  );
}
