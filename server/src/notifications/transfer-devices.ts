import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';

/** Moves the devices with their queued pushes, and the record of reminders already sent. */
export async function transferPushDevices(
  transaction: Database,
  fromUserId: string,
  toUserId: string,
): Promise<void> {
  await transaction
    .updateTable('pushDevices')
    .set({ userId: toUserId })
    .where('userId', '=', fromUserId)
    .execute();
  await sql`
    with moved as (delete from sent_reminders where user_id = ${fromUserId} returning *)
    insert into sent_reminders (user_id, series_id, chapter)
    select ${toUserId}, series_id, chapter from moved
    on conflict do nothing
  `.execute(transaction);
}
