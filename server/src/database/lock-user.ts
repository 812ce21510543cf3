import type { Database } from './connection.ts';

/** Serializes `transaction` with the user's other writes. Returns false if there is no such user. */
export async function lockUser(transaction: Database, userId: string): Promise<boolean> {
  const users = await transaction
    .selectFrom('users')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
  return users.length > 0;
}
