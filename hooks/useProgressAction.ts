import type { ProgressListener } from '../platform/ports';
import type { ServiceContext } from '../services/context';
import { type Action, useAction } from './useAction';
import { useProgress } from './useProgress';

interface ProgressAction<Input, Result> extends Action<Input, Result> {
  /** From 0 to 1 while the action is pending. */
  progress: number;
}

/** `useAction` for a service that reports its progress. */
export function useProgressAction<Result, Input = void>(
  service: (context: ServiceContext, onProgress: ProgressListener, input: Input) => Promise<Result>,
  failureMessage?: string,
): ProgressAction<Input, Result> {
  const [progress, setProgress] = useProgress();
  const action = useAction((context, input: Input) => {
    setProgress(0);
    return service(context, setProgress, input);
  }, failureMessage);
  return { ...action, progress };
}
