import { setTimeout as sleep } from 'node:timers/promises';
import { Expo } from 'expo-server-sdk';
import { sql } from 'kysely';
import type { ServerContext } from '../context.ts';
import type { Database } from '../database/connection.ts';
import { storeOutcomes } from './outcomes.ts';
import { renderNotice } from './render-notice.ts';
import { requestTickets } from './request-tickets.ts';

const IDLE_POLL_INTERVAL_MS = 1_000;
const FAILURE_DELAY_MS = 5_000;

type SenderContext = Pick<ServerContext, 'db' | 'services' | 'config' | 'log'>;

function selectDueMessages(db: Database, now: Date) {
  return db
    .selectFrom('pushMessages')
    .innerJoin('pushDevices', 'pushDevices.id', 'deviceId')
    .select(['pushMessages.id', 'notice', 'attemptCount', 'token', 'language'])
    .where('state', '=', 'queued')
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .orderBy('pushMessages.id');
}

/** Takes the sender lock. Returns the time until the next send is allowed, or null if it is held. */
async function acquireSenderLock(transaction: Database): Promise<number | null> {
  // Releases the lock of a host that vanished without closing its connection.
  await sql`set local idle_in_transaction_session_timeout = '2min'`.execute(transaction);
  const pacing = await transaction
    .selectFrom('pushPacing')
    .select(
      sql<number>`1000 * extract(epoch from next_send_at - clock_timestamp())::float`.as('delayMs'),
    )
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  return pacing ? Math.ceil(pacing.delayMs) : null;
}

async function sendBatch({ db, services, config, log }: SenderContext, now: Date): Promise<void> {
  const rows = await selectDueMessages(db, now)
    .limit(Expo.pushNotificationChunkSizeLimit)
    .execute();
  if (rows.length === 0) return;

  const deliveries = rows.map(({ id, attemptCount, token, notice, language }) => ({
    id,
    attemptCount: attemptCount + 1,
    message: { to: token, sound: 'default', ...renderNotice(notice, language) },
  }));
  const pacingSeconds = rows.length / config.PUSHES_PER_SECOND;
  await db
    .updateTable('pushPacing')
    .set({ nextSendAt: sql`clock_timestamp() + make_interval(secs => ${pacingSeconds})` })
    .execute();
  await storeOutcomes({ db, log }, await requestTickets(services.expoPush, deliveries, now));
}

/**
 * Sends one batch if it may, and returns the delay before the next call. The transaction spans the
 * request, so that a crash leaves that batch queued and repeats no other.
 */
async function pollOutbox(context: SenderContext): Promise<number> {
  const now = new Date(context.services.getTime());
  const dueMessage = await selectDueMessages(context.db, now).limit(1).executeTakeFirst();
  if (!dueMessage) return IDLE_POLL_INTERVAL_MS;

  return context.db.transaction().execute(async (transaction) => {
    const delayMs = await acquireSenderLock(transaction);
    if (delayMs === null) return IDLE_POLL_INTERVAL_MS;
    if (delayMs > 0) return delayMs;
    await sendBatch({ ...context, db: transaction }, now);
    return 0;
  });
}

/** Delivers queued pushes until `signal` aborts; it then finishes the batch in flight. */
export async function runSender(context: SenderContext, signal: AbortSignal): Promise<void> {
  while (!signal.aborted) {
    const delayMs = await pollOutbox(context).catch((err: unknown) => {
      context.log.warn({ err }, 'Polling the push outbox failed');
      return FAILURE_DELAY_MS;
    });
    // An abort rejects the sleep and ends the loop.
    await sleep(delayMs, undefined, { signal }).catch(() => {});
  }
}
