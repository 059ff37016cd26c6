import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Button from '../../components/Button';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDatabaseRecovery } from '../../hooks/useStartup';
import type { Platform } from '../../platform/ports';
import RestoreSheet from '../backup/RestoreSheet';
import ProblemScreen from './ProblemScreen';

const RETENTION_NOTE =
  'The data that can’t be opened is kept aside on this phone, but Ferrule will no longer use it.';

interface Props {
  platform: Platform;
  onReopen: () => void;
}

export default function UnreadableDatabaseScreen({ platform, onReopen }: Props) {
  const { requestConfirmation } = useFeedback();
  const { restoreFlow, resetDatabase, isResetting } = useDatabaseRecovery(platform, onReopen);
  const isPicking = restoreFlow.step.name === 'picking';

  function confirmReset() {
    requestConfirmation({
      title: 'Start with no data?',
      message: RETENTION_NOTE,
      confirmLabel: 'Start empty',
      isDestructive: true,
      onConfirm: resetDatabase,
    });
  }

  return (
    <>
      <ProblemScreen
        icon={CircleAlert}
        title="Your data can’t be opened"
        message="Nothing has been changed or deleted. Check that the phone has free space, then try again. If that doesn’t help, restore a backup."
      >
        <Button label="Try again" isDisabled={isPicking || isResetting} onPress={onReopen} />
        <Button
          label="Restore a backup"
          variant="secondary"
          isBusy={isPicking}
          isDisabled={isResetting}
          onPress={restoreFlow.start}
        />
        <Button
          label="I have no backup"
          variant="text"
          isBusy={isResetting}
          isDisabled={isPicking}
          onPress={confirmReset}
        />
      </ProblemScreen>
      <RestoreSheet flow={restoreFlow} currentCounts={undefined} warning={RETENTION_NOTE} />
    </>
  );
}
