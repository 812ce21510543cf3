import type { Database } from '../../database/connection.ts';

/** A moderator hid a series. `hiddenAt` is the time of the entry in the moderation log. */
export interface SeriesWithdrawal {
  feature: 'series';
  seriesId: number;
  hiddenAt: number;
}

export async function replaySeriesWithdrawal(db: Database, withdrawal: SeriesWithdrawal) {
  const { seriesId, hiddenAt } = withdrawal;
  // A backup that has this edit may also have a later one that shows the series again.
  const logEntries = db
    .selectFrom('moderationLog')
    .where('seriesId', '=', seriesId)
    .where('createdAt', '>=', new Date(hiddenAt));
  await db
    .updateTable('series')
    .set({ hidden: true })
    .where('id', '=', seriesId)
    .where((eb) => eb.not(eb.exists(logEntries)))
    .execute();
}
