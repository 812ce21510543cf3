import {
  sortContinueIds,
  type ContinueSort,
  type ContinueSortKey,
} from '@tracker/core/library/continue-sort';
import { getChapter, getProfile, listPinnedIds } from '@tracker/core/library/selectors';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Runtime } from '../../data/runtime.ts';

/** How long after a tap on +1 or −1 no item moves. */
export const TAP_LOCK_MS = 1_200;

export interface ContinueIds {
  pinnedIds: string[];
  unpinnedIds: string[];
}

/**
 * The order of Continue. An entry's sort key is captured once, until `sortAgain`, so that a tap
 * never reorders. Changes of membership or pins apply as soon as the reader stops tapping.
 */
export function createContinueOrder(
  { library, catalogue }: Pick<Runtime, 'library' | 'catalogue'>,
  initialSort: ContinueSort,
) {
  const sortKeys = new Map<string, ContinueSortKey>();
  let sort = initialSort;
  let lockTimer: ReturnType<typeof setTimeout> | undefined;
  let isUpdateDeferred = false;

  function captureSortKey(seriesId: string): ContinueSortKey {
    const state = library.getState();
    const updatedAt = state.entries.get(seriesId)?.updatedAt ?? 0;
    const key = { seriesId, updatedAt, chapter: getChapter(state, seriesId) };
    sortKeys.set(seriesId, key);
    return key;
  }

  function getLatestChapter(seriesId: string): number | null {
    return (
      catalogue.seriesStore.getState().get(seriesId)?.latestChapter ??
      library.getState().customSeries.get(seriesId)?.chapterCount ??
      null
    );
  }

  function computeIds(): ContinueIds {
    const state = library.getState();
    const pinnedIds = new Set(listPinnedIds(state));
    const keys = [...state.readingIds]
      .filter((id) => !pinnedIds.has(id))
      .map((id) => sortKeys.get(id) ?? captureSortKey(id));
    return {
      pinnedIds: [...pinnedIds],
      unpinnedIds: sortContinueIds(keys, sort, getLatestChapter),
    };
  }

  const listInputs = () => [sort, library.getState(), catalogue.seriesStore.getState()];
  const idsStore = createStore(computeIds);
  let sortedInputs = listInputs();

  function publishIds(): void {
    const current = idsStore.getState();
    const next = computeIds();
    const isUnchanged =
      shallow(next.pinnedIds, current.pinnedIds) && shallow(next.unpinnedIds, current.unpinnedIds);
    if (!isUnchanged) idsStore.setState(next);
    // This sort needs the series of every entry, not only of the mounted ones.
    if (sort === 'unread') catalogue.loadSeries(next.unpinnedIds).catch(console.error);
  }

  function requestUpdate(): void {
    isUpdateDeferred = lockTimer !== undefined;
    if (!isUpdateDeferred) publishIds();
  }

  return {
    idsStore,

    sortAgain: (nextSort: ContinueSort): void => {
      sort = nextSort;
      if (shallow(sortedInputs, listInputs())) return;
      sortedInputs = listInputs();
      sortKeys.clear();
      publishIds();
    },

    lockOrder: (): void => {
      clearTimeout(lockTimer);
      lockTimer = setTimeout(() => {
        lockTimer = undefined;
        if (isUpdateDeferred) requestUpdate();
      }, TAP_LOCK_MS);
    },

    /** Returns a function that unsubscribes. */
    subscribeToChanges: (): (() => void) => {
      const unsubscribeFromLibrary = library.stateStore.subscribe((state, previous) => {
        const havePinsChanged = getProfile(state).pins !== getProfile(previous).pins;
        if (state.readingIds !== previous.readingIds || havePinsChanged) requestUpdate();
      });
      const unsubscribeFromCatalogue = catalogue.seriesStore.subscribe(() => {
        if (sort === 'unread') requestUpdate();
      });
      return () => {
        unsubscribeFromLibrary();
        unsubscribeFromCatalogue();
      };
    },
  };
}
