import { useCallback, useState } from 'react';
import type { ProgressListener } from '../platform/ports';

/** A fraction from 0 to 1, kept in whole percent so that a long task renders at most 100 times. */
export function useProgress(): [progress: number, setProgress: ProgressListener] {
  const [percent, setPercent] = useState(0);
  const setProgress = useCallback((fraction: number) => setPercent(Math.round(100 * fraction)), []);
  return [percent / 100, setProgress];
}
