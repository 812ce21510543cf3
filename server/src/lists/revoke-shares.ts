import type { Database } from '../database/connection.ts';
import type { Journal } from '../journal/journal.ts';
import { deleteShares } from './shares.ts';
import type { ListKey } from './tables.ts';

export async function revokeShares(
  transaction: Database,
  journal: Journal,
  key: ListKey,
): Promise<void> {
  const slugHashes = await deleteShares(transaction, key);
  if (slugHashes.length === 0) return;
  await journal.appendWithdrawal({ feature: 'lists', type: 'share_revoked', slugHashes });
}

export async function revokeSharesOfRemovedLists(
  transaction: Database,
  journal: Journal,
  userId: string,
): Promise<void> {
  const removedLists = await transaction
    .selectFrom('listShares as share')
    .innerJoin('lists', (join) =>
      join.onRef('lists.userId', '=', 'share.userId').onRef('lists.id', '=', 'share.listId'),
    )
    .select(['share.userId', 'share.listId'])
    .where('share.userId', '=', userId)
    .where('lists.removed', '=', true)
    .execute();
  for (const key of removedLists) await revokeShares(transaction, journal, key);
}
