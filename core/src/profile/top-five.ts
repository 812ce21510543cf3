import { updateProfile } from '../library/actions/profile.ts';
import type { LibraryAction } from '../library/edit.ts';
import { findEntry, getProfile, resolveSeriesId } from '../library/selectors.ts';
import type { LibraryState } from '../library/state.ts';
import { TOP_FIVE_SLOT_COUNT } from '../limits.ts';

/** Five series ids in rank order; null is an empty slot. */
export type TopFiveSlots = (string | null)[];

/** Follows redirects. The slot of a removed or repeated series is empty. */
export function getTopFive(state: LibraryState): TopFiveSlots {
  const seriesIds = getProfile(state).topFive.map((id) => id && resolveSeriesId(state, id));
  return Array.from({ length: TOP_FIVE_SLOT_COUNT }, (_, index) => {
    const id = seriesIds[index];
    return id && findEntry(state, id) && seriesIds.indexOf(id) === index ? id : null;
  });
}

/** A series that is already in another slot swaps with the content of `slotIndex`. */
export function setTopFiveSlot(slotIndex: number, seriesId: string | null): LibraryAction {
  return (state, context) => {
    const topFive = getTopFive(state);
    const previousIndex = seriesId === null ? -1 : topFive.indexOf(seriesId);
    if (previousIndex !== -1) topFive[previousIndex] = topFive[slotIndex] ?? null;
    topFive[slotIndex] = seriesId;
    return updateProfile({ topFive })(state, context);
  };
}

export function moveTopFiveSlot(fromIndex: number, toIndex: number): LibraryAction {
  return (state, context) => {
    const topFive = getTopFive(state);
    const movedSlots = topFive.splice(fromIndex, 1);
    topFive.splice(toIndex, 0, ...movedSlots);
    return updateProfile({ topFive })(state, context);
  };
}
