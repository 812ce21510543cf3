import type { Database } from '../database/connection.ts';
import { createUnauthorizedError } from '../http/access.ts';
import type { Session } from '../sessions/tokens.ts';

/**
 * Runs `task` with the caller's account and `otherUserId` locked.
 * Answers 401 if a concurrent merge, deletion or revocation ended `session` first.
 */
export function runAccountTransaction<Result>(
  db: Database,
  { session, otherUserId = session.userId }: { session: Session; otherUserId?: string },
  task: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (transaction) => {
    // Locking in id order prevents a deadlock between two accounts that sign in to each other.
    await transaction
      .selectFrom('users')
      .where('id', 'in', [session.userId, otherUserId])
      .orderBy('id')
      .forUpdate()
      .execute();
    await transaction
      .selectFrom('credentials')
      .select('id')
      .where('id', '=', session.credentialId)
      .where('userId', '=', session.userId)
      .where('revokedAt', 'is', null)
      .executeTakeFirstOrThrow(() => createUnauthorizedError());
    return task(transaction);
  });
}
