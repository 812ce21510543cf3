import type { Database } from '../../database/connection.ts';
import type { CatalogueSyncRow } from '../tables.ts';
import { findUnfinishedSync } from './sync-records.ts';

interface CatalogueSyncStatus extends Omit<CatalogueSyncRow, 'id' | 'pendingSearches'> {
  /** `retrying`: interrupted by `lastError`, and resumed automatically. */
  state: 'running' | 'retrying' | 'succeeded' | 'failed';
  /** Series whose details are still to be fetched. */
  queuedCount: number;
}

function getSyncState({
  finishedAt,
  lastError,
}: Pick<CatalogueSyncRow, 'finishedAt' | 'lastError'>): CatalogueSyncStatus['state'] {
  if (finishedAt) return lastError ? 'failed' : 'succeeded';
  return lastError ? 'retrying' : 'running';
}

/** The current or most recent sync, or null if none has started. */
export async function readLastCatalogueSync(db: Database): Promise<CatalogueSyncStatus | null> {
  const sync = await db
    .selectFrom('catalogueSyncs')
    .select(['kind', 'startedAt', 'finishedAt', 'lastError'])
    .select(['addedCount', 'refreshedCount', 'skippedCount'])
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!sync) return null;
  const { queuedCount } = await db
    .selectFrom('seriesDetailQueue')
    .select(({ fn }) => fn.countAll<number>().as('queuedCount'))
    .executeTakeFirstOrThrow();
  return { ...sync, state: getSyncState(sync), queuedCount };
}

export async function isCatalogueFilling(db: Database): Promise<boolean> {
  return (await findUnfinishedSync(db))?.kind === 'fill';
}
