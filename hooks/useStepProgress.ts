import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useFeedback } from '../contexts/FeedbackContext';
import type { StepDetail } from '../domain/brushStep';
import type { Miniature } from '../domain/miniature';
import {
  type MiniatureDetail,
  type MiniatureEdit,
  applyMiniatureEdit,
  createProgressEdit,
} from '../domain/miniatureDetail';
import { isUntickDestructive } from '../domain/stepProgress';
import { setDeskStep, setStepProgress } from '../services/brushSteps/stepProgress';
import type { ServiceContext } from '../services/context';
import { useAction } from './useAction';
import { getMiniatureQueryKey } from './useMiniatures';

/** Applies the service's edit to the cached miniature first, and reloads it if the write fails. */
function useOptimisticEdit<Input extends { miniatureId: string }, Result>(
  service: (context: ServiceContext, input: Input) => Promise<Result>,
  createEdit: (detail: MiniatureDetail, input: NoInfer<Input>) => MiniatureEdit,
): (input: Input, onSuccess?: (result: Result) => void) => void {
  const queryClient = useQueryClient();
  const { run } = useAction(service);
  return useCallback(
    (input, onSuccess) => {
      const queryKey = getMiniatureQueryKey(input.miniatureId);
      // A read that is in flight predates this edit, and would overwrite it.
      void queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<MiniatureDetail | null>(
        queryKey,
        detail => detail && applyMiniatureEdit(detail, createEdit(detail, input)),
      );
      run(input, { onSuccess, onError: () => void queryClient.invalidateQueries({ queryKey }) });
    },
    [createEdit, queryClient, run],
  );
}

function createDeskStepEdit(
  _detail: MiniatureDetail,
  { deskStepId }: Pick<Miniature, 'deskStepId'>,
): MiniatureEdit {
  return { fields: { deskStepId } };
}

export const useSetDeskStep = () => useOptimisticEdit(setDeskStep, createDeskStepEdit);

function describeDiscard({ currentLayer }: StepDetail) {
  return {
    title: 'Discard the recipe as painted?',
    message: currentLayer
      ? 'This layer has changed since you painted it. Unticking replaces your record of it with today’s recipe.'
      : 'This layer is not in today’s scheme. Unticking removes the step and your record of it.',
    confirmLabel: 'Untick and discard',
    cancelLabel: 'Keep it',
    isDestructive: true,
  };
}

/** Returns a function that counts a step's models. It asks before it discards a frozen recipe. */
export function useSetModelsDone({ id: miniatureId, status }: Miniature) {
  const queryClient = useQueryClient();
  const { requestConfirmation } = useFeedback();
  const saveProgress = useOptimisticEdit(setStepProgress, createProgressEdit);
  return useCallback(
    (step: StepDetail, modelsDone: number, deskStepId: string | null = null) => {
      const change = { miniatureId, stepId: step.id, modelsDone, deskStepId };
      const confirmDiscard = () =>
        requestConfirmation({
          ...describeDiscard(step),
          onConfirm: () => saveProgress({ ...change, isDiscardConfirmed: true }),
        });
      if (modelsDone === 0 && isUntickDestructive(step, status)) {
        confirmDiscard();
        return;
      }
      saveProgress(change, outcome => {
        // `step` came from the cache, which can be older than an edit of the scheme.
        if (outcome === 'needsConfirmation') {
          void queryClient.invalidateQueries({ queryKey: getMiniatureQueryKey(miniatureId) });
          confirmDiscard();
        }
      });
    },
    [miniatureId, queryClient, requestConfirmation, saveProgress, status],
  );
}
