import { hashKey, useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useFeedback } from '../contexts/FeedbackContext';
import { useServiceContext } from '../contexts/ServicesContext';
import { getUserFacingMessage } from '../domain/errors';
import type { ServiceContext } from '../services/context';

export const SAVE_FAILED_MESSAGE = 'Couldn’t save. Nothing was changed.';
export const EXPORT_FAILED_MESSAGE = 'Couldn’t export. Nothing was shared.';

/** Longer than the gap between the taps of a double tap. */
export const DOUBLE_TAP_MS = 400;

interface ActionCallbacks<Result> {
  onSuccess?: (result: Result) => void;
  onError?: () => void;
}

export interface Action<Input, Result> {
  /** Stable between renders. Its callbacks run even if the component has unmounted. */
  run: (input: Input, callbacks?: ActionCallbacks<Result>) => void;
  isPending: boolean;
}

/**
 * Runs a service for a tap, and shows its failure as a toast. Repeating the previous input is
 * ignored while that call is pending or within DOUBLE_TAP_MS of it, so a double tap acts once.
 */
export function useAction<Result, Input = void>(
  service: (context: ServiceContext, input: Input) => Promise<Result>,
  failureMessage = SAVE_FAILED_MESSAGE,
): Action<Input, Result> {
  const context = useServiceContext();
  const { showToast } = useFeedback();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => service(context, input),
  });
  const lastCallRef = useRef({ inputHash: '', ignoreRepeatsUntil: 0 });

  const run = useCallback(
    (input: Input, { onSuccess, onError }: ActionCallbacks<Result> = {}) => {
      const startTime = Date.now();
      const call = { inputHash: hashKey([input]), ignoreRepeatsUntil: Infinity };
      if (
        call.inputHash === lastCallRef.current.inputHash &&
        startTime < lastCallRef.current.ignoreRepeatsUntil
      ) {
        return;
      }
      lastCallRef.current = call;
      mutateAsync(input).then(
        result => {
          call.ignoreRepeatsUntil = startTime + DOUBLE_TAP_MS;
          onSuccess?.(result);
        },
        (error: unknown) => {
          call.ignoreRepeatsUntil = 0;
          showToast({
            message: getUserFacingMessage(error, failureMessage),
            isError: true,
          });
          onError?.();
        },
      );
    },
    [failureMessage, mutateAsync, showToast],
  );

  return { run, isPending };
}
