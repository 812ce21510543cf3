import type { Database } from '../database/connection.ts';
import { queueReturnNotices } from '../notifications/queue-notices.ts';
import { closePendingReports } from './reports.ts';

/** Returns the number of queued pushes. The caller holds the row lock of the series. */
export async function announceReturn(
  transaction: Database,
  seriesId: number,
  now: Date,
): Promise<number> {
  await transaction
    .updateTable('series')
    .set({ returnedAt: now })
    .where('id', '=', seriesId)
    .execute();
  await closePendingReports(transaction, { seriesId }, 'confirmed', now);
  return queueReturnNotices(transaction, seriesId, now);
}

/**
 * Makes the series ongoing and announces it. Returns the number of queued pushes, or null if the
 * series is not on hiatus, as for the second of two concurrent calls.
 */
export async function confirmReturn(
  transaction: Database,
  seriesId: number,
  now: Date,
): Promise<number | null> {
  const series = await transaction
    .selectFrom('series')
    .select('sourcePubStatus')
    .where('id', '=', seriesId)
    .where('pubStatus', '=', 'hiatus')
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!series) return null;

  await transaction
    .updateTable('series')
    .set({ pubStatusOverride: null, returnConfirmed: series.sourcePubStatus !== 'ongoing' })
    .where('id', '=', seriesId)
    .execute();
  return announceReturn(transaction, seriesId, now);
}

/** Undoes a confirmation that the source has not caught up with. Returns false if there is none. */
export async function withdrawReturn(transaction: Database, seriesId: number): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('series')
    .set({ returnConfirmed: false, returnedAt: null })
    .where('id', '=', seriesId)
    .where('returnConfirmed', '=', true)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}
