import { useNavigation } from '@react-navigation/native';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import MoveRight from 'lucide-react-native/icons/move-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import Button from '../../../components/Button';
import MenuButton from '../../../components/MenuButton';
import { useFeedback } from '../../../contexts/FeedbackContext';
import type { MiniatureDetail } from '../../../domain/miniatureDetail';
import { useDeleteMiniature, useUpdateMiniature } from '../../../hooks/useMiniatures';
import { usePhotosQuery } from '../../../hooks/usePhotos';
import type { StackNavigation } from '../../../navigation/types';
import { describeDeletion } from '../describeDeletion';
import MiniatureFormSheet from '../MiniatureFormSheet';
import ProjectChooserSheet from '../ProjectChooserSheet';
import PaintAnotherSheet from '../record/PaintAnotherSheet';

interface Props {
  detail: MiniatureDetail;
  onDeleted: () => void;
}

export default memo(function MiniatureActions({ detail, onDeleted }: Props) {
  const { miniature, progress } = detail;
  const { id: miniatureId, name, kind } = miniature;
  const navigation = useNavigation<StackNavigation>();
  const { requestConfirmation } = useFeedback();
  const { data: photos = [] } = usePhotosQuery(miniatureId);
  const updateMiniature = useUpdateMiniature();
  const deleteMiniature = useDeleteMiniature();
  const [openSheet, setOpenSheet] = useState<'edit' | 'move' | 'paintAnother' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function confirmDeletion() {
    requestConfirmation({
      title: `Delete “${name}”?`,
      message: describeDeletion(
        { 'brush step': progress.stepCount, photo: photos.length },
        'its record as painted',
      ),
      confirmLabel: `Delete ${kind}`,
      isDestructive: true,
      onConfirm: () => deleteMiniature.run(miniatureId, { onSuccess: onDeleted }),
    });
  }

  return (
    <>
      <Button
        label="As painted"
        variant="text"
        onPress={() => navigation.navigate('PaintedRecord', { miniatureId })}
      />
      <MenuButton
        label="Miniature actions"
        title={name}
        items={[
          { icon: Pencil, title: `Edit ${kind}`, onPress: () => setOpenSheet('edit') },
          {
            icon: MoveRight,
            title: 'Move to another project',
            onPress: () => setOpenSheet('move'),
          },
          progress.stepCount > 0 && {
            icon: CopyPlus,
            title: 'Paint another like this',
            onPress: () => setOpenSheet('paintAnother'),
          },
          { icon: Trash, title: `Delete ${kind}`, isDestructive: true, onPress: confirmDeletion },
        ]}
      />
      {openSheet === 'edit' && (
        <MiniatureFormSheet
          title={`Edit ${kind}`}
          submitLabel="Save"
          initialFields={miniature}
          hasTickedSteps={miniature.status !== 'done' && progress.doneStepCount > 0}
          onSubmit={({ status, nextAction, ...fields }) =>
            updateMiniature.run({ miniatureId, fields }, { onSuccess: closeSheet })
          }
          onClose={closeSheet}
        />
      )}
      {openSheet === 'move' && (
        <ProjectChooserSheet
          title="Move to project"
          selectedProjectId={miniature.projectId}
          onChoose={projectId => updateMiniature.run({ miniatureId, fields: { projectId } })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'paintAnother' && <PaintAnotherSheet detail={detail} onClose={closeSheet} />}
    </>
  );
});
