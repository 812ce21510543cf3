import type { NotNull } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { PushMessageState } from './tables.ts';

/** Covers a day of retries and the day for which Expo keeps a receipt. */
export const PUSH_RETENTION_DAYS = 3;
const DAY_MS = 86_400_000;

export async function readOutboxStatus(db: Database) {
  const counts = await db
    .selectFrom('pushMessages')
    .select(({ fn }) => {
      const countMessages = (state: PushMessageState) =>
        fn.countAll<number>().filterWhere('state', '=', state);
      return [
        countMessages('queued').as('queuedCount'),
        countMessages('sent').as('sentCount'),
        countMessages('delivered').as('deliveredCount'),
        countMessages('failed').as('failedCount'),
        fn.min('createdAt').filterWhere('state', '=', 'queued').as('oldestQueuedAt'),
        db.selectFrom('pushDevices').select(fn.countAll<number>().as('count')).as('deviceCount'),
      ];
    })
    .executeTakeFirstOrThrow();
  const errors = await db
    .selectFrom('pushMessages')
    .select(({ fn }) => ['errorCode', 'state', fn.countAll<number>().as('pushCount')])
    .where('errorCode', 'is not', null)
    .groupBy(['errorCode', 'state'])
    .orderBy('pushCount', 'desc')
    .$narrowType<{ errorCode: NotNull }>()
    .execute();
  return { ...counts, errors };
}

export async function deleteOldPushMessages(db: Database, now: Date): Promise<void> {
  const oldestKeptAt = new Date(now.getTime() - PUSH_RETENTION_DAYS * DAY_MS);
  await db.deleteFrom('pushMessages').where('createdAt', '<', oldestKeptAt).execute();
}
