import type { LibraryAction, RecordPatch } from '../library/edit.ts';
import { createListItemId } from '../library/list-item-id.ts';
import { listActiveLists, listLinkedSeriesIds, resolveSeriesId } from '../library/selectors.ts';
import { MAX_SERIES_PER_LIST } from '../limits.ts';
import type { FieldsOf } from '../sync/records.ts';
import type { ListDetails } from './list-details.ts';
import { resolveListSeriesIds } from './list-series.ts';

/** Every edit stamps `removed`, so that the later of a deletion and an edit stands. */
function patchList(id: string, fields: Partial<FieldsOf<'lists'>> = {}): RecordPatch {
  return { kind: 'lists', id, fields: { removed: false, ...fields } };
}

function patchItem(listId: string, seriesId: string, fields: Partial<FieldsOf<'listItems'>>) {
  return { kind: 'listItems', id: createListItemId(listId, seriesId), fields } as const;
}

export function createList(
  listId: string,
  details: ListDetails,
  seriesIds: string[] = [],
): LibraryAction {
  return (state, { now }) => {
    // The free limit goes by age, so a new list must be the newest whatever the clock says.
    const createdAt = Math.max(now, (listActiveLists(state).at(-1)?.createdAt ?? 0) + 1);
    return {
      patches: [
        patchList(listId, { ...details, createdAt, seriesOrder: seriesIds }),
        ...seriesIds.map((id) => patchItem(listId, id, { addedAt: now, removed: false })),
      ],
    };
  };
}

export function updateListDetails(listId: string, details: Partial<ListDetails>): LibraryAction {
  return () => ({ patches: [patchList(listId, details)] });
}

export function deleteList(listId: string): LibraryAction {
  return () => ({ patches: [patchList(listId, { removed: true })] });
}

/** Appends without writing the order where it can, so that another device's reorder survives. */
export function addSeriesToList(listId: string, seriesId: string): LibraryAction {
  return (state, { now }) => {
    const storedOrder = state.lists.get(listId)?.seriesOrder ?? [];
    const seriesOrder = storedOrder.filter((id) => resolveSeriesId(state, id) !== seriesId);
    return {
      patches: [
        patchList(listId, seriesOrder.length < storedOrder.length ? { seriesOrder } : {}),
        patchItem(listId, seriesId, { addedAt: now, removed: false }),
      ],
    };
  };
}

export function removeSeriesFromList(listId: string, seriesId: string): LibraryAction {
  return (state) => ({
    patches: [
      patchList(listId),
      ...listLinkedSeriesIds(state, seriesId)
        .map((id) => patchItem(listId, id, { removed: true }))
        .filter((patch) => state.listItems.has(patch.id)),
    ],
  });
}

export function moveSeriesInList(listId: string, seriesId: string, toIndex: number): LibraryAction {
  return (state) => {
    const list = state.lists.get(listId);
    if (!list) return {};
    const seriesIds = resolveListSeriesIds(state, list).filter((id) => id !== seriesId);
    seriesIds.splice(toIndex, 0, seriesId);
    // Two offline devices can exceed the limit together; the surplus follows by addedAt.
    return {
      patches: [patchList(listId, { seriesOrder: seriesIds.slice(0, MAX_SERIES_PER_LIST) })],
    };
  };
}
