import type { Database } from '../database/connection.ts';
import type { ListKey } from './tables.ts';

export function findSharedListKey(db: Database, slug: string): Promise<ListKey | undefined> {
  return db
    .selectFrom('listShares')
    .select(['userId', 'listId'])
    .where('slug', '=', slug)
    .executeTakeFirst();
}

/** Deletes the shares of one list or of one user, and returns the SHA-256 of their slugs. */
export async function deleteShares(
  db: Database,
  filter: ListKey | { userId: string },
): Promise<string[]> {
  const shares = await db
    .deleteFrom('listShares')
    .where((eb) => eb.and(filter))
    .returning('slugHash')
    .execute();
  return shares.map(({ slugHash }) => slugHash);
}
