import { useState } from 'react';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import { useFeedback } from '../../../contexts/FeedbackContext';
import type { LayerRecipe } from '../../../domain/recipe';
import { formatCount } from '../../../domain/text';
import { useAppendLayers } from '../../../hooks/useLayers';
import SchemeChooser from '../SchemeChooser';
import AreaChooser from './AreaChooser';

interface Props {
  targetSchemeId: string;
  onClose: () => void;
}

export default function CopyAreaSheet({ targetSchemeId, onClose }: Props) {
  const { showToast } = useFeedback();
  const appendLayers = useAppendLayers();
  const [sourceSchemeId, setSourceSchemeId] = useState<string | null>(null);

  function copyLayers(recipes: LayerRecipe[]) {
    const onSuccess = () => {
      onClose();
      showToast({ message: `Copied ${formatCount(recipes.length, 'layer')}.` });
    };
    appendLayers.run({ schemeId: targetSchemeId, recipes }, { onSuccess });
  }

  if (sourceSchemeId === null) {
    return (
      <Sheet title="Copy from a scheme" isFullHeight onClose={onClose}>
        <SchemeChooser onChoose={scheme => setSourceSchemeId(scheme.id)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Choose an area"
      isFullHeight
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          label="Choose another scheme"
          onPress={() => setSourceSchemeId(null)}
        />
      }
    >
      <AreaChooser schemeId={sourceSchemeId} onChoose={copyLayers} />
    </Sheet>
  );
}
