import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import type { LayerScaling } from '../../../domain/layer';
import type { Mix } from '../../../domain/recipe';
import { formatDrops, getSavedScaling } from '../../../domain/recipeLines';
import { useDropLabel } from '../../../hooks/useSettings';

interface Props {
  mix: Mix;
  scaling: LayerScaling;
  onClear: () => void;
}

export default function SavedScalingNotice({ mix, scaling, onClear }: Props) {
  const dropLabel = useDropLabel();
  if (scaling.targetDrops === null) {
    return null;
  }
  const batch = getSavedScaling({ ...mix, ...scaling });
  const message = batch
    ? `Saved batch: ${formatDrops(batch.total, dropLabel)} (${batch.drops.join(' + ')})`
    : 'The saved batch no longer fits this mix. Scale it again.';
  return (
    <Notice tone={batch ? 'neutral' : 'caution'} message={message}>
      <Button variant="text" label="Clear" accessibleName="Clear saved batch" onPress={onClear} />
    </Notice>
  );
}
