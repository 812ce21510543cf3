import type { ShareRefusal } from '@tracker/core/api/lists';
import { isListReadOnly } from '@tracker/core/library/plan-limits';
import { EMPTY_LIBRARY, replaceRows } from '@tracker/core/library/state';
import { getPlan } from '@tracker/core/plan';
import type { Database } from '../database/connection.ts';
import { lockUser } from '../database/lock-user.ts';
import { HttpError } from '../http/errors.ts';
import { readListContent } from './list-content.ts';
import { readSanctions } from './sanctions.ts';
import { createSlug } from './slug.ts';
import type { ListKey } from './tables.ts';
import { findTextRefusal } from './text-filter.ts';

async function exceedsPlan(db: Database, { userId, listId }: ListKey, now: number) {
  const user = await db
    .selectFrom('users')
    .select('proExpiresAt')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const lists = await db.selectFrom('lists').selectAll().where('userId', '=', userId).execute();
  const plan = getPlan(user.proExpiresAt?.getTime() ?? null, now);
  return isListReadOnly(replaceRows(EMPTY_LIBRARY, { lists }, []), listId, plan);
}

async function findSanction(db: Database, key: ListKey): Promise<ShareRefusal | null> {
  const { isBanned, takenDownListIds } = await readSanctions(db, key.userId);
  if (isBanned) return 'sharing_banned';
  return takenDownListIds.includes(key.listId) ? 'list_taken_down' : null;
}

export async function readSharing(db: Database, key: ListKey) {
  const content = await readListContent(db, key);
  const share = await db
    .selectFrom('listShares')
    .select('slug')
    .where((eb) => eb.and(key))
    .orderBy('createdAt')
    .executeTakeFirst();
  return {
    listExists: content !== null,
    slug: share?.slug ?? null,
    refusal: (await findSanction(db, key)) ?? (content && findTextRefusal(content)),
  };
}

/** Creates a slug unless the list has one, so that a repeated request keeps the link. */
export async function shareList(transaction: Database, key: ListKey, now: number): Promise<void> {
  await lockUser(transaction, key.userId);
  const { listExists, slug, refusal } = await readSharing(transaction, key);
  if (!listExists) throw new HttpError(404, 'not_found', 'listId is not a list of this account');
  if (refusal) throw new HttpError(403, refusal, `The list cannot be shared: ${refusal}`);
  if (slug) return;
  if (await exceedsPlan(transaction, key, now)) {
    throw new HttpError(403, 'list_limit', 'The list is read-only on the free plan');
  }
  await transaction
    .insertInto('listShares')
    .values({ ...key, slug: createSlug(), createdAt: new Date(now) })
    .execute();
}
