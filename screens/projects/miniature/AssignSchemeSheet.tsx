import Plus from 'lucide-react-native/icons/plus';
import Unlink from 'lucide-react-native/icons/unlink';
import ActionRow from '../../../components/ActionRow';
import Sheet from '../../../components/Sheet';
import { useFeedback } from '../../../contexts/FeedbackContext';
import type { Scheme } from '../../../domain/scheme';
import { useAssignScheme } from '../../../hooks/useMiniatures';
import SchemeChooser from '../../schemes/SchemeChooser';

type SchemeChoice = Pick<Scheme, 'id' | 'name'> | null;

interface Props {
  miniatureId: string;
  isMiniatureDone: boolean;
  scheme: SchemeChoice;
  /** Called once this sheet is hidden, and must unmount it. */
  onCreateScheme: () => void;
  onClose: () => void;
}

export default function AssignSchemeSheet({
  miniatureId,
  isMiniatureDone,
  scheme,
  onCreateScheme,
  onClose,
}: Props) {
  const { requestConfirmation } = useFeedback();
  const assignScheme = useAssignScheme();

  function chooseScheme(choice: SchemeChoice) {
    const saveChoice = () =>
      assignScheme.run({ miniatureId, schemeId: choice?.id ?? null }, { onSuccess: onClose });
    if (scheme === null) {
      saveChoice();
    } else if (scheme.id === choice?.id) {
      onClose();
    } else {
      requestConfirmation({
        title: choice ? `Switch to “${choice.name}”?` : `Stop using “${scheme.name}”?`,
        message: isMiniatureDone
          ? 'This is marked done, so its steps stay as painted and it gains no new ones.'
          : `Steps from “${scheme.name}” that you haven’t started are removed. Painted and typed steps stay.`,
        confirmLabel: choice ? 'Switch scheme' : 'Remove scheme',
        onConfirm: saveChoice,
      });
    }
  }

  return (
    <Sheet title="Pick a scheme" onClose={onClose} isFullHeight>
      {dismissModal => (
        <SchemeChooser
          selectedSchemeId={scheme?.id}
          onChoose={chooseScheme}
          header={
            scheme ? (
              <ActionRow icon={Unlink} title="No scheme" onPress={() => chooseScheme(null)} />
            ) : (
              <ActionRow
                icon={Plus}
                title="New scheme"
                onPress={() => dismissModal(onCreateScheme)}
              />
            )
          }
        />
      )}
    </Sheet>
  );
}
