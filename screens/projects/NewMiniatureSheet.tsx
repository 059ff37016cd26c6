import { useNavigation } from '@react-navigation/native';
import {
  type MiniatureFields,
  type MiniatureKind,
  createMiniatureFields,
} from '../../domain/miniature';
import { useCreateMiniature } from '../../hooks/useMiniatures';
import type { StackNavigation } from '../../navigation/types';
import MiniatureFormSheet from './MiniatureFormSheet';

interface Props {
  projectId: string;
  kind: MiniatureKind;
  onClose: () => void;
}

export default function NewMiniatureSheet({ projectId, kind, onClose }: Props) {
  const navigation = useNavigation<StackNavigation>();
  const createMiniature = useCreateMiniature();

  function createAndOpenMiniature(fields: MiniatureFields) {
    createMiniature.run(
      { fields },
      {
        onSuccess: miniature => {
          onClose();
          navigation.navigate('MiniatureDetail', { miniatureId: miniature.id });
        },
      },
    );
  }

  return (
    <MiniatureFormSheet
      title={`New ${kind}`}
      submitLabel="Add to project"
      initialFields={createMiniatureFields(projectId, kind)}
      onSubmit={createAndOpenMiniature}
      onClose={onClose}
    />
  );
}
