import { Expo, type ExpoPushReceipt } from 'expo-server-sdk';
import type { NotNull } from 'kysely';
import type { ServerContext } from '../context.ts';
import {
  createFailureOutcome,
  createSentOutcome,
  getErrorCode,
  storeOutcomes,
  type Attempt,
  type Outcome,
} from './outcomes.ts';

type ReceiptContext = Pick<ServerContext, 'db' | 'services' | 'log'>;

function createReceiptOutcome(
  { ticketId, ...attempt }: Attempt & { ticketId: string },
  receipt: ExpoPushReceipt | undefined,
  now: Date,
): Outcome {
  // Expo omits a receipt that is not ready, so it is requested again later.
  if (!receipt) return createSentOutcome(attempt, ticketId, now);
  if (receipt.status === 'ok') return { ...attempt, state: 'delivered', dueAt: now };
  return createFailureOutcome(attempt, getErrorCode(receipt), now);
}

/** Returns the number of receipts requested. */
async function readReceiptBatch({ db, services, log }: ReceiptContext, now: Date): Promise<number> {
  const messages = await db
    .selectFrom('pushMessages')
    .select(['id', 'attemptCount', 'ticketId'])
    .where('state', '=', 'sent')
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(Expo.pushNotificationReceiptChunkSizeLimit)
    .$narrowType<{ ticketId: NotNull }>()
    .execute();
  if (messages.length === 0) return 0;

  const ticketIds = messages.map(({ ticketId }) => ticketId);
  const receipts = await services.expoPush.getPushNotificationReceiptsAsync(ticketIds);
  const outcomes = messages.map((message) =>
    createReceiptOutcome(message, receipts[message.ticketId], now),
  );
  await storeOutcomes({ db, log }, outcomes);
  return messages.length;
}

/** Reads every receipt that is due. After a failure the rest stay due for the next run. */
export async function readReceipts(context: ReceiptContext, now: Date): Promise<void> {
  let requestedCount;
  do {
    requestedCount = await readReceiptBatch(context, now);
  } while (requestedCount > 0);
}
