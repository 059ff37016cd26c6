import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import Button from '../../../components/Button';
import ScrollContent from '../../../components/ScrollContent';
import TopBar from '../../../components/TopBar';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { type LayerScaling, getLayerTitle } from '../../../domain/layer';
import type { LayerRecipe } from '../../../domain/recipe';
import { useScreenDiscardGuard } from '../../../hooks/useDiscardGuard';
import PhotoStrip from '../../photos/PhotoStrip';
import AddRowButtons from './AddRowButtons';
import EstimateCard from './EstimateCard';
import LayerDetailFields from './LayerDetailFields';
import LayerTypeField from './LayerTypeField';
import MixRowList from './MixRowList';
import MixTools from './MixTools';
import { useLayerForm } from './useLayerForm';
import { useLayerTypeGuess } from './useLayerTypeGuess';

interface Props {
  schemeId: string;
  /** The layer is new if `layers` does not include it. */
  layerId: string;
  layers: readonly LayerRecipe[];
}

export default function LayerForm({ schemeId, layerId, layers }: Props) {
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const draft = useLayerForm(schemeId, layerId, layers);
  const { form, mixEditor, scaling, isStored, isDirty, saveDraft } = draft;
  const disableTypeGuess = useLayerTypeGuess(draft, layers);
  const leaveScreen = useScreenDiscardGuard(isDirty);
  const [title, type, area] = useWatch({
    control: form.control,
    name: ['title', 'type', 'area'],
  });
  const photoStrip = useMemo(
    () => <PhotoStrip owner={{ ownerType: 'layer', ownerId: layerId }} />,
    [layerId],
  );

  function saveScaling(newScaling: LayerScaling) {
    saveDraft({ scaling: newScaling, onSaved: () => showToast({ message: 'Layer saved.' }) });
  }

  return (
    <>
      <TopBar title={getLayerTitle({ title, type, area })} onBack={navigation.goBack}>
        <Button
          variant="text"
          label="Save"
          onPress={() =>
            isStored && !isDirty ? leaveScreen() : saveDraft({ onSaved: leaveScreen })
          }
        />
      </TopBar>
      <ScrollContent>
        <EstimateCard mixEditor={mixEditor} />
        <LayerTypeField control={form.control} onChoose={disableTypeGuess} />
        <MixRowList schemeId={schemeId} mixEditor={mixEditor} />
        <AddRowButtons mixEditor={mixEditor} />
        <MixTools mixEditor={mixEditor} scaling={scaling} onSaveScaling={saveScaling} />
        <LayerDetailFields control={form.control} />
        {isStored ? (
          photoStrip
        ) : (
          <Button variant="dashed" icon={Camera} label="Save and add photos" onPress={saveDraft} />
        )}
      </ScrollContent>
    </>
  );
}
