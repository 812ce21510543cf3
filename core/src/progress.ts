export const BATCH_SIZE = 200;

/**
 * Long loops await it between rows, so that the caller can yield to the UI or cancel by rejecting.
 * `fraction` is from 0 to 1.
 */
export type ReportProgress = (fraction: number) => Promise<void> | void;

export const ignoreProgress: ReportProgress = () => {};

/** Maps the progress of one stage to the range from `start` to `end` of the whole task. */
export function scaleProgress(report: ReportProgress, start: number, end: number): ReportProgress {
  return (fraction) => report(start + fraction * (end - start));
}

/** Calls `processBatch` on consecutive slices of `items`, and reports progress before each. */
export async function forEachBatch<Item>(
  items: readonly Item[],
  reportProgress: ReportProgress,
  processBatch: (batch: Item[], startIndex: number) => Promise<void> | void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_SIZE) {
    await reportProgress(startIndex / items.length);
    await processBatch(items.slice(startIndex, startIndex + BATCH_SIZE), startIndex);
  }
}
