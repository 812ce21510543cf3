import { createEmptyRecord, type List } from '@tracker/core/sync/records';
import type { Database } from '../database/connection.ts';
import { lockUser } from '../database/lock-user.ts';
import type { Journal } from '../journal/journal.ts';
import { storeChanges } from './store-changes.ts';

/** Bounds what one request adds to the journal. Further markers come back from the device only. */
const MAX_JOURNALED_LISTS = 20;

/** Lists were deleted. `stamp` is that of the removal marker, so that a later edit still stands. */
export interface SyncWithdrawal {
  feature: 'sync';
  userId: string;
  removedLists: { id: string; stamp?: number }[];
}

export async function journalRemovedLists(journal: Journal, userId: string, changedLists: List[]) {
  const removedLists = changedLists
    .filter((list) => list.removed)
    .slice(0, MAX_JOURNALED_LISTS)
    .map(({ id, stamps }) => ({ id, stamp: stamps.removed }));
  if (removedLists.length === 0) return;
  await journal.appendWithdrawal({ feature: 'sync', userId, removedLists });
}

export async function replaySyncWithdrawal(db: Database, { userId, removedLists }: SyncWithdrawal) {
  if (!(await lockUser(db, userId))) return;
  const lists = removedLists.map(({ id, stamp }) => ({
    ...createEmptyRecord('lists', id),
    removed: true,
    stamps: { removed: stamp },
  }));
  await storeChanges(db, { userId }, { lists });
}
