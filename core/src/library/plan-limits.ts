import { FREE_PLAN_LIMITS } from '../limits.ts';
import type { Plan } from '../plan.ts';
import type { ChangeSet } from '../sync/change-set.ts';
import { parseListItemId } from './list-item-id.ts';
import { listActiveLists } from './selectors.ts';
import type { LibraryState } from './state.ts';

export type PlanLimit = 'reading_limit' | 'list_limit';

function exceedsReadingLimit(before: LibraryState, after: LibraryState): boolean {
  return after.readingIds.size > Math.max(FREE_PLAN_LIMITS.readingEntries, before.readingIds.size);
}

/** On the free plan only the oldest lists are editable. */
export function isListReadOnly(
  state: Pick<LibraryState, 'lists'>,
  listId: string,
  plan: Plan,
): boolean {
  if (plan === 'pro') return false;
  return listActiveLists(state).findIndex(({ id }) => id === listId) >= FREE_PLAN_LIMITS.lists;
}

function exceedsListLimit(after: LibraryState, changes: ChangeSet): boolean {
  const editedListIds = new Set([
    ...(changes.lists ?? []).map((list) => list.id),
    ...(changes.listItems ?? []).map((item) => parseListItemId(item.id).listId),
  ]);
  return [...editedListIds].some((listId) => isListReadOnly(after, listId, 'free'));
}

/** The single check that every action passes through. Sync and backup restores bypass it. */
export function findExceededLimit(
  before: LibraryState,
  after: LibraryState,
  changes: ChangeSet,
  plan: Plan,
): PlanLimit | null {
  if (plan === 'pro') return null;
  if (exceedsReadingLimit(before, after)) return 'reading_limit';
  if (exceedsListLimit(after, changes)) return 'list_limit';
  return null;
}
