import { useRef, useState } from 'react';
import { useFeedback } from '../contexts/FeedbackContext';
import { getUserFacingMessage } from '../domain/errors';
import type { TimeSliceOptions } from '../domain/timeSlicing';
import type { Platform } from '../platform/ports';
import { type VerifiedBackup, discardBackup, pickBackup } from '../services/backup/pickBackup';
import { useProgress } from './useProgress';

const RESTORE_FAILED_MESSAGE = 'Couldn’t restore. Nothing was changed.';

type RestoreStep =
  | { name: 'idle' | 'picking' | 'checking' | 'restoring' }
  | { name: 'review'; backup: VerifiedBackup };

// Constants, so that setting the current step again does not render.
const IDLE: RestoreStep = { name: 'idle' };
const CHECKING: RestoreStep = { name: 'checking' };
const RESTORING: RestoreStep = { name: 'restoring' };

export interface RestoreFlow {
  step: RestoreStep;
  /** From 0 to 1 while checking or restoring. */
  progress: number;
  isCancelling: boolean;
  start: () => void;
  confirm: () => void;
  cancel: () => void;
}

/**
 * Picks and checks a backup, waits for confirmation, then passes it to `restore`.
 * Needs no ServicesProvider, so it also works while the database is unreadable.
 */
export function useRestoreFlow(
  platform: Platform,
  restore: (backup: VerifiedBackup, options: TimeSliceOptions) => Promise<void>,
): RestoreFlow {
  const { showToast } = useFeedback();
  const [step, setStep] = useState(IDLE);
  const [progress, setProgress] = useProgress();
  const [isCancelling, setIsCancelling] = useState(false);
  const runningTaskRef = useRef<AbortController>(null);

  /** Shows `progressStep` once `task` reports progress, then the step that it returns. */
  async function runTask(
    progressStep: RestoreStep,
    task: (options: Required<TimeSliceOptions>) => Promise<RestoreStep>,
  ) {
    runningTaskRef.current = new AbortController();
    const { signal } = runningTaskRef.current;
    const onProgress = (fraction: number) => {
      setStep(progressStep);
      setProgress(fraction);
    };
    platform.display.setKeepAwake(true);
    try {
      setStep(await task({ onProgress, signal }));
    } catch (error) {
      setStep(IDLE);
      if (!signal.aborted) {
        const message = getUserFacingMessage(error, RESTORE_FAILED_MESSAGE);
        showToast({ message, isError: true });
      }
    } finally {
      platform.display.setKeepAwake(false);
      runningTaskRef.current = null;
      setIsCancelling(false);
    }
  }

  function start() {
    if (runningTaskRef.current || step.name !== 'idle') {
      return;
    }
    setStep({ name: 'picking' });
    void runTask(CHECKING, async options => {
      const backup = await pickBackup(platform, options);
      if (backup && options.signal.aborted) {
        await discardBackup(platform, backup);
        return IDLE;
      }
      return backup ? { name: 'review', backup } : IDLE;
    });
  }

  function confirm() {
    if (runningTaskRef.current || step.name !== 'review') {
      return;
    }
    void runTask(RESTORING, async options => {
      options.onProgress(0);
      await restore(step.backup, options);
      showToast({ message: 'Backup restored.' });
      return IDLE;
    });
  }

  function cancel() {
    if (runningTaskRef.current) {
      runningTaskRef.current.abort();
      setIsCancelling(true);
    } else if (step.name === 'review') {
      setStep(IDLE);
      void discardBackup(platform, step.backup);
    }
  }

  return { step, progress, isCancelling, start, confirm, cancel };
}
