import { isListReadOnly } from '@tracker/core/library/plan-limits';
import { listActiveLists } from '@tracker/core/library/selectors';
import { canCreateList } from '@tracker/core/lists/list-limits';
import { resolveListSeriesIds } from '@tracker/core/lists/list-series';
import type { List } from '@tracker/core/sync/records';
import { useLibrary, usePlan } from '../../data/hooks/use-library.ts';
import { useOpenPaywall } from '../paywall/use-open-paywall.ts';

// These select the list maps only, so a chapter tap re-renders none of their callers.

/** Oldest first. */
export function useLists(): List[] {
  const lists = useLibrary((state) => state.lists);
  return listActiveLists({ lists });
}

export function useListMembership() {
  const listItems = useLibrary((state) => state.listItems);
  const customSeries = useLibrary((state) => state.customSeries);
  const redirectSources = useLibrary((state) => state.redirectSources);
  return { listItems, customSeries, redirectSources };
}

export function useListSeriesIds(list: List): string[] {
  const membership = useListMembership();
  return resolveListSeriesIds(membership, list);
}

export function useIsListReadOnly(listId: string): boolean {
  const lists = useLibrary((state) => state.lists);
  const plan = usePlan();
  return isListReadOnly({ lists }, listId, plan);
}

/** Opens the Paywall before the form, so that nobody types a list that cannot be saved. */
export function useRequestNewList(openForm: () => void): () => void {
  const openPaywall = useOpenPaywall();
  const isAllowed = canCreateList(useLists().length, usePlan());
  return () => (isAllowed ? openForm() : openPaywall('list_limit', openForm));
}
