import type { Database } from '../database/connection.ts';

/** Where both accounts have a pending report on a series, that of `toUserId` is kept. */
export async function transferHiatusReports(
  transaction: Database,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  const pendingSeriesIds = transaction
    .selectFrom('hiatusReports')
    .select('seriesId')
    .where('userId', '=', toUserId)
    .where('state', '=', 'pending');
  await transaction
    .deleteFrom('hiatusReports')
    .where('userId', '=', fromUserId)
    .where('state', '=', 'pending')
    .where('seriesId', 'in', pendingSeriesIds)
    .execute();
  await transaction
    .updateTable('hiatusReports')
    .set({ userId: toUserId })
    .where('userId', '=', fromUserId)
    .execute();
}
