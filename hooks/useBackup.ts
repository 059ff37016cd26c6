import { useFeedback } from '../contexts/FeedbackContext';
import { useServiceContext } from '../contexts/ServicesContext';
import { formatCount } from '../domain/text';
import { restoreBackup } from '../services/backup/restoreBackup';
import { type BackupResult, saveBackup } from '../services/backup/saveBackup';
import { countLibrary } from '../services/library';
import { useProgressAction } from './useProgressAction';
import { type RestoreFlow, useRestoreFlow } from './useRestoreFlow';
import { useServiceQuery } from './useServiceQuery';

const BACKUP_FAILED_MESSAGE = 'Couldn’t save the backup. Check the free space and try again.';

export interface BackupFlow {
  isPending: boolean;
  progress: number;
  start: () => void;
}

export const useLibraryCountsQuery = () =>
  useServiceQuery(['projects', 'libraryCounts'], countLibrary);

export function useSaveBackup(): BackupFlow {
  const { showToast } = useFeedback();
  const { run, isPending, progress } = useProgressAction((context, onProgress) => {
    const { display } = context.platform;
    display.setKeepAwake(true);
    return saveBackup(context, onProgress).finally(() => display.setKeepAwake(false));
  }, BACKUP_FAILED_MESSAGE);

  function reportResult(result: BackupResult) {
    if (result.outcome === 'cancelled') {
      showToast({ message: 'No backup was saved.' });
    } else if (result.missingPhotoCount > 0) {
      const missingFiles = formatCount(result.missingPhotoCount, 'missing photo file');
      showToast({ message: `Backup saved, without ${missingFiles}.` });
    } else {
      showToast({ message: 'Backup saved.' });
    }
  }

  return { isPending, progress, start: () => run(undefined, { onSuccess: reportResult }) };
}

export function useRestoreBackup(): RestoreFlow {
  const context = useServiceContext();
  return useRestoreFlow(context.platform, (backup, options) =>
    restoreBackup(context, backup, options),
  );
}
