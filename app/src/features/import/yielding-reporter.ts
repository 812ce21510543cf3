import type { ReportProgress } from '@tracker/core/progress';

const SLICE_DURATION_MS = 25;

/** Lets pending input and rendering run. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Shows progress and yields to the UI once per slice. Rejects after `signal` is aborted. */
export function createYieldingReporter(
  showProgress: (fraction: number) => void,
  signal?: AbortSignal,
): ReportProgress {
  let sliceStartTime = performance.now();
  return async (fraction) => {
    if (signal?.aborted) throw new Error('The task was cancelled');
    if (performance.now() - sliceStartTime < SLICE_DURATION_MS) return;
    showProgress(fraction);
    await yieldToUi();
    sliceStartTime = performance.now();
  };
}
