import pLimit from 'p-limit';
import type { AppRuntime } from '../hooks/use-runtime.ts';
import { downloadCatalogue } from './download-catalogue.ts';
import { fetchMissingSeries, mayReferenceNewSeries } from './missing-series.ts';

/** Leaves the first render and the first library sync alone. */
const LAUNCH_DELAY_MS = 1_000;
const INCOMPLETE_POLL_INTERVAL_MS = 10_000;
const POLL_INTERVAL_MS = 15 * 60_000;
const MIN_RETRY_DELAY_MS = 2_000;

/** Keeps the device's catalogue current in the background. Returns a function that stops. */
export function startCatalogueUpdates(runtime: AppRuntime): () => void {
  const { catalogue, library, services } = runtime;
  const enqueueLookup = pLimit(1);
  const lookUpMissingSeries = () => enqueueLookup(() => fetchMissingSeries(runtime));
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;
  let failureCount = 0;

  function scheduleUpdate(delayMs: number): void {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(() => void runUpdate().catch(scheduleRetry), delayMs);
  }

  function scheduleRetry(): void {
    scheduleUpdate(Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, POLL_INTERVAL_MS));
    failureCount += 1;
  }

  async function runUpdate(): Promise<void> {
    // The download also follows a failed lookup: offline, it installs the snapshot.
    await lookUpMissingSeries().finally(() => downloadCatalogue(runtime));
    failureCount = 0;
    const { isComplete } = catalogue.feedStore.getState();
    scheduleUpdate(isComplete ? POLL_INTERVAL_MS : INCOMPLETE_POLL_INTERVAL_MS);
  }

  const unsubscribeFunctions = [
    services.subscribeToForeground(() => scheduleUpdate(0)),
    services.subscribeToReconnect(() => scheduleUpdate(0)),
    library.stateStore.subscribe((state, previous) => {
      if (mayReferenceNewSeries(state, previous)) lookUpMissingSeries().catch(scheduleRetry);
    }),
  ];
  scheduleUpdate(LAUNCH_DELAY_MS);
  // The scheduled update repeats a lookup that fails here.
  lookUpMissingSeries().catch(() => {});

  return () => {
    isStopped = true;
    clearTimeout(timer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}
