import type { Database } from '../database/connection.ts';

// SCAFFOLD
export type AccountWithdrawal = { feature: 'accounts' } & {
  type: 'account_deleted';
  userId: string;
  secretHashes: string[];
};

/** Applies `withdrawal`, journaled at `at`, to a restored database. Idempotent. */
export async function replayAccountWithdrawal(
  _db: Database,
  _withdrawal: AccountWithdrawal,
  _at: Date,
): Promise<void> {}
