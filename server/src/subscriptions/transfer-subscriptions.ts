import type { Database } from '../database/connection.ts';

// SCAFFOLD
export async function transferSubscriptions(
  _transaction: Database,
  _fromUserId: string,
  _toUserId: string,
): Promise<void> {}
