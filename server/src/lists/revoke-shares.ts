import type { Database } from '../database/connection.ts';
import type { Journal } from '../journal/journal.ts';

// SCAFFOLD
export async function revokeSharesOfRemovedLists(
  _transaction: Database,
  _journal: Journal,
  _userId: string,
): Promise<void> {}
