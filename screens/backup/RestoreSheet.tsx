import Button from '../../components/Button';
import Notice from '../../components/Notice';
import ScrollContent from '../../components/ScrollContent';
import Sheet from '../../components/Sheet';
import TaskProgress from '../../components/TaskProgress';
import type { LibraryCounts } from '../../domain/library';
import type { RestoreFlow } from '../../hooks/useRestoreFlow';
import BackupSummary from './BackupSummary';

const PROGRESS_LABELS = { checking: 'Checking the backup', restoring: 'Restoring' };

interface Props {
  flow: RestoreFlow;
  /** Undefined if they cannot be read. */
  currentCounts: LibraryCounts | undefined;
  /** Says what happens to the current data. */
  warning?: string;
}

/** One sheet for every step of `flow`, because iOS cannot swap one Modal for another. */
export default function RestoreSheet({
  flow: { step, progress, isCancelling, confirm, cancel },
  currentCounts,
  warning = 'Restoring replaces everything now in Ferrule, settings included. This can’t be undone.',
}: Props) {
  if (step.name === 'idle' || step.name === 'picking') {
    return null;
  }
  const isLibraryEmpty = currentCounts && Object.values(currentCounts).every(count => count === 0);
  return (
    <Sheet
      title="Restore a backup"
      onClose={cancel}
      footer={
        step.name === 'review' && (
          <Button
            label={isLibraryEmpty ? 'Restore' : 'Replace and restore'}
            variant={isLibraryEmpty ? 'primary' : 'danger'}
            onPress={confirm}
          />
        )
      }
    >
      <ScrollContent>
        {step.name === 'review' ? (
          <>
            <BackupSummary backup={step.backup} currentCounts={currentCounts} />
            {!isLibraryEmpty && <Notice tone="danger" message={warning} />}
          </>
        ) : (
          <TaskProgress
            label={isCancelling ? 'Stopping' : PROGRESS_LABELS[step.name]}
            progress={progress}
          />
        )}
      </ScrollContent>
    </Sheet>
  );
}
