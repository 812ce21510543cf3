import {
  isConditionMet,
  listEarnedTitles,
  unlockTitles,
  type Title,
} from '@tracker/core/cosmetics/titles';
import type { LibraryState } from '@tracker/core/library/state';
import { computeTotals } from '@tracker/core/profile/totals';
import type { Runtime } from '../../data/runtime.ts';

// The check reads every entry, so it waits until the tap that caused it has been drawn.
export const UNLOCK_CHECK_DELAY_MS = 300;

/**
 * Stores an unlock for each title that the library earns. `onCelebrate` receives those earned by
 * an action on this device, not by a sync or a restore. Returns a function that stops watching.
 */
export function watchUnlocks(
  { library, sync }: Pick<Runtime, 'library' | 'sync'>,
  onCelebrate: (titles: Title[]) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stateBeforeActions: LibraryState | undefined;

  async function checkUnlocks(): Promise<void> {
    const previousState = stateBeforeActions;
    stateBeforeActions = undefined;
    const earnedTitles = listEarnedTitles(library.getState());
    if (earnedTitles.length === 0) return;

    await library.runAction(unlockTitles(earnedTitles));
    if (!previousState) return;
    const previousTotals = computeTotals(previousState);
    const newTitles = earnedTitles.filter((title) => !isConditionMet(title, previousTotals));
    if (newTitles.length > 0) onCelebrate(newTitles);
  }

  function scheduleCheck(): void {
    clearTimeout(timer);
    // After a failed write the title is still earned, so the next check stores it.
    timer = setTimeout(() => void checkUnlocks().catch(console.warn), UNLOCK_CHECK_DELAY_MS);
  }

  const unsubscribeFromActions = library.lastActionStore.subscribe((action) => {
    stateBeforeActions ??= action?.before;
    scheduleCheck();
  });
  // A pull can deliver entries pages ahead of their unlocks, so only a finished sync is checked.
  const unsubscribeFromSync = sync.statusStore.subscribe(({ state }) => {
    if (state !== 'waiting') scheduleCheck();
  });
  scheduleCheck();

  return () => {
    clearTimeout(timer);
    unsubscribeFromActions();
    unsubscribeFromSync();
  };
}
