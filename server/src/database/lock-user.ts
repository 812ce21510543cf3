import type { Database } from './connection.ts';

/** Serializes `transaction` with the user's other writes, those of sync included. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction.selectFrom('users').where('id', '=', userId).forNoKeyUpdate().execute();
}
