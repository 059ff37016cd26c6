import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import MenuButton from '../../../components/MenuButton';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { formatCount } from '../../../domain/text';
import { useDeleteScheme, useDuplicateScheme, useUpdateScheme } from '../../../hooks/useSchemes';
import type { StackNavigation } from '../../../navigation/types';
import type { SchemeDetail } from '../../../services/schemes/schemes';
import SchemeFormSheet from '../SchemeFormSheet';

function describeDeletion(layerCount: number, miniatureCount: number): string {
  const deleted = `This deletes its ${formatCount(layerCount, 'layer')} and any layer photos.`;
  return miniatureCount === 0
    ? deleted
    : `${deleted} ${formatCount(miniatureCount, 'miniature')} will have no scheme, but steps already painted are kept.`;
}

export default function SchemeOptionsMenu({ scheme, layers, miniatureCount }: SchemeDetail) {
  const navigation = useNavigation<StackNavigation>();
  const { requestConfirmation } = useFeedback();
  const updateScheme = useUpdateScheme();
  const duplicateScheme = useDuplicateScheme();
  const deleteScheme = useDeleteScheme();
  const [isEditing, setIsEditing] = useState(false);
  const closeForm = () => setIsEditing(false);

  function duplicateAndOpen() {
    duplicateScheme.run(scheme.id, {
      onSuccess: copy => navigation.replace('SchemeEditor', { schemeId: copy.id }),
    });
  }

  function confirmDeletion() {
    requestConfirmation({
      title: `Delete “${scheme.name}”?`,
      message: describeDeletion(layers.length, miniatureCount),
      confirmLabel: 'Delete scheme',
      isDestructive: true,
      onConfirm: () => deleteScheme.run(scheme.id, { onSuccess: () => navigation.goBack() }),
    });
  }

  return (
    <>
      <MenuButton
        label="Scheme options"
        items={[
          { icon: Pencil, title: 'Edit name and description', onPress: () => setIsEditing(true) },
          { icon: Copy, title: 'Duplicate scheme', onPress: duplicateAndOpen },
          { icon: Trash, title: 'Delete scheme', isDestructive: true, onPress: confirmDeletion },
        ]}
      />
      {isEditing && (
        <SchemeFormSheet
          scheme={scheme}
          onSubmit={fields =>
            updateScheme.run({ schemeId: scheme.id, fields }, { onSuccess: closeForm })
          }
          onClose={closeForm}
        />
      )}
    </>
  );
}
