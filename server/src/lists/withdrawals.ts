import type { Database } from '../database/connection.ts';

// SCAFFOLD
export type ListWithdrawal = { feature: 'lists' } & { type: 'share_revoked'; slugHash: string };

/** Applies `withdrawal`, journaled at `at`, to a restored database. Idempotent. */
export async function replayListWithdrawal(
  _db: Database,
  _withdrawal: ListWithdrawal,
  _at: Date,
): Promise<void> {}
