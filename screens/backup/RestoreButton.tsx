import Button from '../../components/Button';
import { useLibraryCountsQuery, useRestoreBackup } from '../../hooks/useBackup';
import RestoreSheet from './RestoreSheet';

export default function RestoreButton() {
  const restoreFlow = useRestoreBackup();
  const countsQuery = useLibraryCountsQuery();
  return (
    <>
      <Button
        label="Restore a backup"
        variant="text"
        isBusy={restoreFlow.step.name === 'picking'}
        onPress={restoreFlow.start}
      />
      <RestoreSheet flow={restoreFlow} currentCounts={countsQuery.data} />
    </>
  );
}
