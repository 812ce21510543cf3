import { z } from 'zod';
import type { ServerContext } from '../../context.ts';
import { hashAppleSubject } from './link-identity.ts';

// Apple's documentation and its deliveries differ on the name of the deletion event.
const UNLINKING_EVENT_TYPES = new Set(['consent-revoked', 'account-deleted', 'account-delete']);
/** As milliseconds this is in 1973, and as seconds in 5138. */
const MIN_MILLISECOND_TIMESTAMP = 1e11;

function parseIfJson(value: unknown): unknown {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

/** A time in seconds maps to the end of that second, so that it follows a link made within it. */
function parseEventTime(time: number): Date {
  return new Date(time < MIN_MILLISECOND_TIMESTAMP ? time * 1000 + 999 : time);
}

export const eventClaimsSchema = z.object({
  events: z.preprocess(
    parseIfJson,
    z.object({
      type: z.string(),
      sub: z.string(),
      event_time: z.number().transform(parseEventTime),
    }),
  ),
});

/** Unlinks the Apple ID and revokes the credentials that entered through it. Idempotent. */
export async function handleAccountEvent(
  { db, journal }: Pick<ServerContext, 'db' | 'journal'>,
  { events: event }: z.infer<typeof eventClaimsSchema>,
  now: Date,
): Promise<void> {
  if (!UNLINKING_EVENT_TYPES.has(event.type)) return;
  const identityHash = hashAppleSubject(event.sub);

  await db.transaction().execute(async (transaction) => {
    const identity = await transaction
      .selectFrom('appleIdentities')
      .select('hash')
      .where('hash', '=', identityHash)
      .where('authorizedAt', '<=', event.event_time)
      .forUpdate()
      .executeTakeFirst();
    if (!identity) return;

    const revokedCredentials = await transaction
      .updateTable('credentials')
      .from('appleCredentials')
      .set({ revokedAt: now })
      .whereRef('credentials.id', '=', 'appleCredentials.credentialId')
      .where('appleCredentials.identityHash', '=', identityHash)
      .returning('secretHash')
      .execute();
    await transaction.deleteFrom('appleIdentities').where('hash', '=', identityHash).execute();
    await journal.appendWithdrawal({
      feature: 'accounts',
      type: 'apple_unlinked',
      identityHash,
      secretHashes: revokedCredentials.map(({ secretHash }) => secretHash),
    });
  });
}
