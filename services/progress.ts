import type { ProgressListener } from '../platform/ports';

/** Observes a long task, and can abort it. */
export interface TaskMonitor {
  onProgress: ProgressListener;
  signal?: AbortSignal;
}

export const SILENT_MONITOR: TaskMonitor = { onProgress: () => {} };

/** Returns a monitor for the part of the task between the fractions `start` and `end`. */
export function createStage(monitor: TaskMonitor, start: number, end: number): TaskMonitor {
  return {
    ...monitor,
    onProgress: fraction => monitor.onProgress(start + fraction * (end - start)),
  };
}

/** Maps one item at a time. Rejects before the next item once the task is aborted. */
export async function mapWithProgress<Item, Result>(
  items: readonly Item[],
  { onProgress, signal }: TaskMonitor,
  mapItem: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const [index, item] of items.entries()) {
    if (signal?.aborted) {
      throw new Error(`Task was aborted at item ${index} of ${items.length}`);
    }
    results.push(await mapItem(item, index));
    onProgress((index + 1) / items.length);
  }
  return results;
}
