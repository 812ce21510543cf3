import type { CatalogueSyncRow } from '../tables.ts';
import { listQueuedSeriesIds, PRIORITIES } from './detail-queue.ts';
import { planNextSearches, type PendingSearch } from './search-plan.ts';
import { storeDetails, storeListedSeries } from './store-series.ts';
import { updateUnfinishedSync, type SyncContext } from './sync-records.ts';

/** A series that a reader opens waits for the batch in flight, so a batch is this short. */
const DETAIL_BATCH_DURATION_MS = 2_000;
const MAX_DETAIL_BATCH_SIZE = 250;

interface Step extends SyncContext {
  sync: CatalogueSyncRow;
  signal: AbortSignal;
}

async function syncListPage({ db, services, sync, signal }: Step, search: PendingSearch) {
  const result = await services.mangaUpdates.searchSeries(search.filter, search.page, signal);
  const records = result?.records.filter((record) => record !== null) ?? [];
  const skippedCount = result ? result.records.length - records.length : 1;
  // Round robin, so that the most read series of every search arrive first.
  const pendingSearches = [...sync.pendingSearches.slice(1), ...planNextSearches(search, result)];

  await db.transaction().execute(async (transaction) => {
    const addedCount = await storeListedSeries(transaction, records);
    await updateUnfinishedSync(transaction, {
      pendingSearches: JSON.stringify(pendingSearches),
      addedCount: sync.addedCount + addedCount,
      skippedCount: sync.skippedCount + skippedCount,
      lastError: null,
    });
  });
}

async function syncDetailBatch({ db, services, sync, signal }: Step, seriesIds: number[]) {
  const responses = await Promise.all(
    seriesIds.map((id) => services.mangaUpdates.getSeries(id, signal)),
  );
  const details = responses.filter((response) => response !== null);
  const skippedIds = seriesIds.filter((_, index) => responses[index] === null);

  await db.transaction().execute(async (transaction) => {
    await storeDetails(transaction, { details, skippedIds }, new Date(services.getTime()));
    await updateUnfinishedSync(transaction, {
      refreshedCount: sync.refreshedCount + details.length,
      skippedCount: sync.skippedCount + skippedIds.length,
      lastError: null,
    });
  });
}

async function finishSync({ db, services, log, sync }: Step): Promise<void> {
  const { kind, addedCount, refreshedCount, skippedCount } = sync;
  const hasFailed = refreshedCount === 0 && skippedCount > 0;
  await updateUnfinishedSync(db, {
    finishedAt: new Date(services.getTime()),
    lastError: hasFailed ? 'MangaUpdates returned no usable series' : null,
  });
  log.info({ kind, addedCount, refreshedCount, skippedCount }, 'Catalogue sync finished');
}

/**
 * Runs the next unit of work: opened series, then list pages, then the other details.
 * A step commits its data together with its progress, so a restart repeats at most one step.
 */
export async function runSyncStep(step: Step): Promise<void> {
  const [search] = step.sync.pendingSearches;
  const batchSize = DETAIL_BATCH_DURATION_MS / step.config.MANGAUPDATES_REQUEST_INTERVAL_MS;
  const seriesIds = await listQueuedSeriesIds(step.db, {
    maxPriority: search ? PRIORITIES.opened : PRIORITIES.rotation,
    limit: Math.min(Math.ceil(batchSize), MAX_DETAIL_BATCH_SIZE),
  });
  if (seriesIds.length > 0) await syncDetailBatch(step, seriesIds);
  else if (search) await syncListPage(step, search);
  else await finishSync(step);
}
