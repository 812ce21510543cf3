import { sql } from 'kysely';
import { findUnfinishedSync, updateUnfinishedSync, type SyncContext } from './sync-records.ts';
import { runSyncStep } from './sync-step.ts';

const LOCK_KEY = sql`hashtext('catalogue_sync')`;
const STEPS_PER_PROGRESS_LOG = 50;

async function runSyncSteps(context: SyncContext, shutdownSignal: AbortSignal): Promise<void> {
  for (let stepIndex = 0; ; stepIndex++) {
    const sync = await findUnfinishedSync(context.db);
    if (!sync || shutdownSignal.aborted) return;
    if (stepIndex % STEPS_PER_PROGRESS_LOG === 0) {
      const { kind, addedCount, refreshedCount } = sync;
      context.log.info({ kind, addedCount, refreshedCount }, 'Catalogue sync in progress');
    }
    // When one request of a batch fails, this cancels the others.
    const stepController = new AbortController();
    const signal = AbortSignal.any([shutdownSignal, stepController.signal]);
    await runSyncStep({ ...context, sync, signal }).finally(() => stepController.abort());
  }
}

/**
 * Runs the unfinished sync to its end, unless there is none or another process is running it.
 * Rejects if the source or the database is unavailable; a later call continues from that step.
 */
export async function resumeCatalogueSync(context: SyncContext, signal: AbortSignal) {
  if (!(await findUnfinishedSync(context.db))) return;

  // The steps use the connection that holds the lock, so a process that loses it cannot write.
  await context.db.connection().execute(async (db) => {
    const { isLocked } = await db
      .selectNoFrom(sql<boolean>`pg_try_advisory_lock(${LOCK_KEY})`.as('isLocked'))
      .executeTakeFirstOrThrow();
    if (!isLocked) return;
    try {
      await runSyncSteps({ ...context, db }, signal);
    } catch (error) {
      if (signal.aborted) return;
      await updateUnfinishedSync(db, { lastError: String(error) });
      throw error;
    } finally {
      await sql`select pg_advisory_unlock(${LOCK_KEY})`.execute(db);
    }
  });
}
