import { createListItemId, parseListItemId } from '@tracker/core/library/list-item-id';
import { EMPTY_LIBRARY, replaceRows } from '@tracker/core/library/state';
import { MAX_SERIES_PER_LIST, TEXT_LIMITS } from '@tracker/core/limits';
import { resolveListSeriesIds, type ListMembership } from '@tracker/core/lists/list-series';
import { isCustomSeriesId } from '@tracker/core/sync/values';
import { sanitizeText } from '@tracker/core/text';
import { sql } from 'kysely';
import type { SeriesRow } from '../catalogue/tables.ts';
import type { Database } from '../database/connection.ts';
import type { ListKey } from './tables.ts';

export interface ListedSeries {
  title: string;
  /** Null for a custom series, of which only the title is published. */
  catalogueRow: SeriesRow | null;
}

/** Everything of a reader that a shared list publishes. */
export interface ListContent {
  name: string;
  description: string;
  displayName: string | null;
  series: ListedSeries[];
}

async function readMembership(db: Database, { userId, listId }: ListKey): Promise<ListMembership> {
  const items = await db
    .selectFrom('listItems')
    .selectAll()
    .where('userId', '=', userId)
    .where(sql<boolean>`starts_with(id, ${createListItemId(listId, '')})`)
    .execute();
  const customIds = items.map(({ id }) => parseListItemId(id).seriesId).filter(isCustomSeriesId);
  const customSeries = await db
    .selectFrom('customSeries')
    .selectAll()
    .where('userId', '=', userId)
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(customIds))))
    .execute();
  return replaceRows(EMPTY_LIBRARY, { listItems: items, customSeries }, []);
}

/** Omits the catalogue series that are hidden or unknown. */
async function readListedSeries(
  db: Database,
  seriesIds: string[],
  { customSeries }: ListMembership,
): Promise<ListedSeries[]> {
  const catalogueIds = seriesIds.filter((id) => !isCustomSeriesId(id)).map(Number);
  const rows = await db
    .selectFrom('series')
    .selectAll()
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(catalogueIds))))
    .where('hidden', '=', false)
    .execute();
  const rowsById = new Map(rows.map((row) => [String(row.id), row]));

  return seriesIds.flatMap((id): ListedSeries[] => {
    const catalogueRow = rowsById.get(id);
    if (catalogueRow) return [{ title: catalogueRow.title, catalogueRow }];
    // Cut by code units, which bounds the size of the page and the cost of the text filter.
    const title = sanitizeText(customSeries.get(id)?.title.slice(0, TEXT_LIMITS.title) ?? '');
    return title ? [{ title, catalogueRow: null }] : [];
  });
}

/** Returns null if the list is unknown or removed. */
export async function readListContent(db: Database, key: ListKey): Promise<ListContent | null> {
  const list = await db
    .selectFrom('lists')
    .leftJoin('profiles', 'profiles.userId', 'lists.userId')
    .select(['lists.id', 'name', 'description', 'seriesOrder', 'displayName'])
    .where('lists.userId', '=', key.userId)
    .where('lists.id', '=', key.listId)
    .where('removed', '=', false)
    .executeTakeFirst();
  if (!list) return null;

  const membership = await readMembership(db, key);
  const seriesIds = resolveListSeriesIds(membership, list).slice(0, MAX_SERIES_PER_LIST);
  return {
    name: list.name,
    description: list.description,
    displayName: list.displayName,
    series: await readListedSeries(db, seriesIds, membership),
  };
}
