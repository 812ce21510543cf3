import { createListItemId, parseListItemId } from '../library/list-item-id.ts';
import { listLinkedSeriesIds, resolveSeriesId } from '../library/selectors.ts';
import type { LibraryState } from '../library/state.ts';
import { mergeRecords } from '../sync/merge.ts';
import type { List, ListItem } from '../sync/records.ts';

export type ListMembership = Pick<LibraryState, 'listItems' | 'customSeries' | 'redirectSources'>;

/** The items of redirected custom series merge into their target's, so the latest edit stands. */
function findActiveItem(
  membership: ListMembership,
  listId: string,
  seriesId: string,
): ListItem | null {
  const linkedItems = listLinkedSeriesIds(membership, seriesId).flatMap(
    (linkedId) => membership.listItems.get(createListItemId(listId, linkedId)) ?? [],
  );
  if (linkedItems.length === 0) return null;
  const item = linkedItems.reduce(mergeRecords);
  return item.removed ? null : item;
}

export function isSeriesInList(membership: ListMembership, listId: string, seriesId: string) {
  return findActiveItem(membership, listId, seriesId) !== null;
}

function indexAdditionTimes(membership: ListMembership, listId: string): Map<string, number> {
  const idPrefix = createListItemId(listId, '');
  const addedAtBySeriesId = new Map<string, number>();
  for (const itemId of membership.listItems.keys()) {
    if (!itemId.startsWith(idPrefix)) continue;
    const seriesId = resolveSeriesId(membership, parseListItemId(itemId).seriesId);
    const item = findActiveItem(membership, listId, seriesId);
    if (item) addedAtBySeriesId.set(seriesId, item.addedAt);
  }
  return addedAtBySeriesId;
}

/**
 * The series of `list` in display order, for the app and the public page alike.
 * Members that `seriesOrder` lacks, such as another device's additions, follow by `addedAt`.
 */
export function resolveListSeriesIds(
  membership: ListMembership,
  list: Pick<List, 'id' | 'seriesOrder'>,
): string[] {
  const addedAtBySeriesId = indexAdditionTimes(membership, list.id);
  const orderedIds = list.seriesOrder
    .map((seriesId) => resolveSeriesId(membership, seriesId))
    .filter((seriesId) => addedAtBySeriesId.has(seriesId));
  const idsByAddition = [...addedAtBySeriesId]
    .sort(
      ([firstId, firstTime], [secondId, secondTime]) =>
        firstTime - secondTime || (firstId < secondId ? -1 : 1),
    )
    .map(([seriesId]) => seriesId);
  return [...new Set([...orderedIds, ...idsByAddition])];
}
