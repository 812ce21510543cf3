import { createListItemId, parseListItemId } from '../library/list-item-id.ts';
import { resolveSeriesId } from '../library/selectors.ts';
import type { LibraryState } from '../library/state.ts';
import { mergeRecords } from '../sync/merge.ts';
import type { List, ListItem } from '../sync/records.ts';

export type ListMembership = Pick<LibraryState, 'listItems' | 'customSeries'>;

/** The item of a redirected custom series merges into its target's, so the later edit stands. */
function indexItemsBySeries(membership: ListMembership, listId: string): Map<string, ListItem> {
  const idPrefix = createListItemId(listId, '');
  const itemsBySeriesId = new Map<string, ListItem>();
  for (const item of membership.listItems.values()) {
    if (!item.id.startsWith(idPrefix)) continue;
    const seriesId = resolveSeriesId(membership, parseListItemId(item.id).seriesId);
    const linkedItem = itemsBySeriesId.get(seriesId);
    itemsBySeriesId.set(seriesId, linkedItem ? mergeRecords(linkedItem, item) : item);
  }
  return itemsBySeriesId;
}

/**
 * The series of `list` in display order, for the app and the public page alike.
 * Members that `seriesOrder` lacks, such as another device's additions, follow by `addedAt`.
 */
export function resolveListSeriesIds(
  membership: ListMembership,
  list: Pick<List, 'id' | 'seriesOrder'>,
): string[] {
  const memberIds = new Set(
    [...indexItemsBySeries(membership, list.id)]
      .filter(([, item]) => !item.removed)
      .sort(
        ([firstId, first], [secondId, second]) =>
          first.addedAt - second.addedAt || (firstId < secondId ? -1 : 1),
      )
      .map(([seriesId]) => seriesId),
  );
  const orderedIds = list.seriesOrder
    .map((seriesId) => resolveSeriesId(membership, seriesId))
    .filter((seriesId) => memberIds.has(seriesId));
  return [...new Set([...orderedIds, ...memberIds])];
}
