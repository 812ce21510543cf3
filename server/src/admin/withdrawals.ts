import { sql } from 'kysely';
import type { Database } from '../database/connection.ts';
import type { Journal } from '../journal/journal.ts';

/** A moderator was removed, or their password was replaced. */
export interface ModeratorWithdrawal {
  feature: 'admin';
  passwordDigest: string;
}

// A hash of the salted hash, so that the journal is of no use for guessing a password.
const PASSWORD_DIGEST = sql<string>`encode(sha256(convert_to(password_hash, 'UTF8')), 'hex')`;

/** Runs `withdrawPassword`, then journals the password that `username` had before it. */
export async function journalPasswordWithdrawal(
  db: Database,
  journal: Journal,
  username: string,
  withdrawPassword: () => Promise<void>,
): Promise<void> {
  const previous = await db
    .selectFrom('moderators')
    .select(PASSWORD_DIGEST.as('passwordDigest'))
    .where('username', '=', username)
    .executeTakeFirst();
  await withdrawPassword();
  if (previous) await journal.appendWithdrawal({ feature: 'admin', ...previous });
}

export async function replayModeratorWithdrawal(db: Database, withdrawal: ModeratorWithdrawal) {
  await db
    .deleteFrom('moderators')
    .where(PASSWORD_DIGEST, '=', withdrawal.passwordDigest)
    .execute();
}
