import { useNavigation } from '@react-navigation/native';
import type { Scheme } from '../../../domain/scheme';
import { useAssignScheme } from '../../../hooks/useMiniatures';
import { useCreateScheme } from '../../../hooks/useSchemes';
import type { StackNavigation } from '../../../navigation/types';
import SchemeFormSheet from '../../schemes/SchemeFormSheet';

interface Props {
  miniatureId: string;
  onClose: () => void;
}

/** Creates a scheme, assigns it to the miniature and opens its editor. */
export default function NewSchemeSheet({ miniatureId, onClose }: Props) {
  const navigation = useNavigation<StackNavigation>();
  const createScheme = useCreateScheme();
  const assignScheme = useAssignScheme();

  function assignAndOpenScheme({ id: schemeId }: Scheme) {
    assignScheme.run({ miniatureId, schemeId });
    onClose();
    navigation.navigate('SchemeEditor', { schemeId });
  }

  return (
    <SchemeFormSheet
      onSubmit={fields => createScheme.run(fields, { onSuccess: assignAndOpenScheme })}
      onClose={onClose}
    />
  );
}
