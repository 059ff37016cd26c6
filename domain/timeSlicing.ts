import { splitIntoChunks } from './collections';

const SLICE_DURATION_MS = 16;
const CONCURRENT_READ_COUNT = 8;

export interface TimeSliceOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Once it is aborted, the work rejects at the end of the current slice. */
  signal?: AbortSignal;
}

/** Like `items.map`, but yields to the event loop between slices, so the screen stays responsive. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result | Promise<Result>,
  { onProgress, signal }: TimeSliceOptions = {},
): Promise<Result[]> {
  const results: Result[] = [];
  let sliceStartTime = Date.now();
  for (const item of items) {
    const result = mapItem(item);
    // On Hermes, awaiting a plain value costs more than mapping a typical item.
    results.push(result instanceof Promise ? await result : result);
    if (Date.now() - sliceStartTime >= SLICE_DURATION_MS) {
      onProgress?.(results.length / items.length);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      if (signal?.aborted) {
        throw new Error('mapInTimeSlices was aborted by its signal');
      }
      sliceStartTime = Date.now();
    }
  }
  return results;
}

/**
 * Like `mapInTimeSlices`, with several items in flight. It is only for reads, because it can reject
 * while other items are still running.
 */
export async function readConcurrently<Item, Result>(
  items: readonly Item[],
  readItem: (item: Item) => Promise<Result>,
  options?: TimeSliceOptions,
): Promise<Result[]> {
  const chunks = splitIntoChunks(items, CONCURRENT_READ_COUNT);
  return (await mapInTimeSlices(chunks, chunk => Promise.all(chunk.map(readItem)), options)).flat();
}

export type StageOptions = TimeSliceOptions & Required<Pick<TimeSliceOptions, 'onProgress'>>;

/** Returns the options for the part of a task between the fractions `start` and `end`. */
export function createStage(options: TimeSliceOptions, start: number, end: number): StageOptions {
  return {
    ...options,
    onProgress: fraction => options.onProgress?.(start + fraction * (end - start)),
  };
}
