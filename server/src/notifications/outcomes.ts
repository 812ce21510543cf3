import type { ExpoPushErrorReceipt } from 'expo-server-sdk';
import { sql } from 'kysely';
import type { ServerContext } from '../context.ts';
import type { PushMessageState } from './tables.ts';

const MINUTE_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 60 * MINUTE_MS;
/** With the delays above, the last attempt comes about a day after the first. */
const MAX_ATTEMPT_COUNT = 34;
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

const DEVICE_NOT_REGISTERED = 'DeviceNotRegistered';
const PERMANENT_ERROR_CODES = new Set([
  DEVICE_NOT_REGISTERED,
  'DeveloperError',
  'InvalidCredentials',
  'MessageTooBig',
  'MismatchSenderId',
]);

/** The new column values of a push message. */
export interface Outcome {
  id: number;
  state: PushMessageState;
  dueAt: Date;
  attemptCount: number;
  ticketId?: string;
  errorCode?: string;
}

export type Attempt = Pick<Outcome, 'id' | 'attemptCount'>;

export function getErrorCode({ details }: ExpoPushErrorReceipt): string {
  return details?.error ?? 'UnknownError';
}

export function createSentOutcome(attempt: Attempt, ticketId: string, now: Date): Outcome {
  const dueAt = new Date(now.getTime() + RECEIPT_DELAY_MS);
  return { id: attempt.id, attemptCount: attempt.attemptCount, state: 'sent', dueAt, ticketId };
}

/** Schedules a retry with exponential backoff, unless the failure is final. */
export function createFailureOutcome(
  { id, attemptCount }: Attempt,
  errorCode: string,
  now: Date,
): Outcome {
  if (PERMANENT_ERROR_CODES.has(errorCode) || attemptCount >= MAX_ATTEMPT_COUNT) {
    return { id, attemptCount, state: 'failed', dueAt: now, errorCode };
  }
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  return { id, attemptCount, state: 'queued', dueAt: new Date(now.getTime() + delayMs), errorCode };
}

/** Stores `outcomes`, deletes the devices whose token is dead and logs the other failures. */
export async function storeOutcomes(
  { db, log }: Pick<ServerContext, 'db' | 'log'>,
  outcomes: readonly Outcome[],
): Promise<void> {
  await sql`
    update push_messages message set
      state = outcome.state, due_at = "dueAt", attempt_count = "attemptCount",
      ticket_id = "ticketId", error_code = "errorCode"
    from jsonb_to_recordset(${JSON.stringify(outcomes)}) as outcome (
      id bigint, state text, "dueAt" timestamptz, "attemptCount" integer,
      "ticketId" text, "errorCode" text
    )
    where message.id = outcome.id
  `.execute(db);

  for (const [errorCode, group] of Map.groupBy(outcomes, (outcome) => outcome.errorCode)) {
    if (errorCode === DEVICE_NOT_REGISTERED) {
      const messageIds = group.map(({ id }) => id);
      const deviceIds = db
        .selectFrom('pushMessages')
        .select('deviceId')
        .where('id', 'in', messageIds);
      await db.deleteFrom('pushDevices').where('id', 'in', deviceIds).execute();
    } else if (errorCode) {
      const level = group.some(({ state }) => state === 'failed') ? 'error' : 'warn';
      log[level]({ errorCode, pushCount: group.length }, 'Push delivery failed');
    }
  }
}
