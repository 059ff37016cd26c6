import { useEffect, useState } from 'react';
import { useFeedback } from '../contexts/FeedbackContext';
import type { Platform } from '../platform/ports';
import { restoreOverUnreadableDatabase } from '../services/backup/restoreBackup';
import type { ServiceContext } from '../services/context';
import { sweepOrphanedFiles } from '../services/orphanedFiles';
import { openServiceContext, resetUnreadableDatabase } from '../services/startup';
import { NewerDatabaseError } from '../storage/repository';
import { SAVE_FAILED_MESSAGE } from './useAction';
import { useRestoreFlow } from './useRestoreFlow';

type StartupState =
  { status: 'opening' | 'newer' | 'unreadable' } | { status: 'ready'; context: ServiceContext };

/** Android can mount the app again in the same process, and a database cannot be opened twice. */
let previousClose: Promise<unknown> = Promise.resolve();

/** Keeps the database open while mounted, and hides the splash once there is a screen to show. */
export function useStartup(platform: Platform): { state: StartupState; reopen: () => void } {
  const [state, setState] = useState<StartupState>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    const opening = previousClose.then(() => openServiceContext(platform));
    opening.then(
      context => isCurrent && setState({ status: 'ready', context }),
      (error: unknown) =>
        isCurrent &&
        setState({ status: error instanceof NewerDatabaseError ? 'newer' : 'unreadable' }),
    );
    return () => {
      isCurrent = false;
      previousClose = opening.then(({ repository }) => repository.close()).catch(() => {});
    };
  }, [platform, attemptCount]);

  useEffect(() => {
    if (state.status !== 'opening') {
      void platform.display.hideSplash();
    }
    if (state.status === 'ready') {
      // The next launch repeats a sweep that fails.
      sweepOrphanedFiles(state.context).catch(() => {});
    }
  }, [platform, state]);

  function reopen() {
    setState({ status: 'opening' });
    setAttemptCount(attemptCount + 1);
  }

  return { state, reopen };
}

/** The two ways to replace an unreadable database. Each calls `onReplaced` when it succeeds. */
export function useDatabaseRecovery(platform: Platform, onReplaced: () => void) {
  const { showToast } = useFeedback();
  const [isResetting, setIsResetting] = useState(false);
  const restoreFlow = useRestoreFlow(platform, (backup, options) =>
    restoreOverUnreadableDatabase(platform, backup, options).then(onReplaced),
  );

  function resetDatabase() {
    setIsResetting(true);
    resetUnreadableDatabase(platform).then(onReplaced, () => {
      setIsResetting(false);
      showToast({ message: SAVE_FAILED_MESSAGE, isError: true });
    });
  }

  return { restoreFlow, resetDatabase, isResetting };
}
