import type { ProgressListener } from '../../platform/ports';
import type { TimeSliceOptions } from '../timeSlicing';

export type StageOptions = TimeSliceOptions & { onProgress: ProgressListener };

/** Returns the options for the part of a task between the fractions `start` and `end`. */
export function createStage(options: TimeSliceOptions, start: number, end: number): StageOptions {
  return {
    ...options,
    onProgress: fraction => options.onProgress?.(start + fraction * (end - start)),
  };
}
