import { MAX_PINS } from '../../limits.ts';
import type { LibraryAction } from '../edit.ts';
import { findEntry, getProfile, listPinnedIds, resolveSeriesId } from '../selectors.ts';
import { updateProfile } from './profile.ts';

/** A series on hold keeps its pin, after the visible ones, for when it is resumed. */
function updatePins(getNextIds: (pinnedIds: string[]) => string[]): LibraryAction {
  return (state, context) => {
    const onHoldIds = getProfile(state).pins.filter(
      (id) => findEntry(state, resolveSeriesId(state, id))?.status === 'on_hold',
    );
    const pins = new Set([...getNextIds(listPinnedIds(state)), ...onHoldIds]);
    return updateProfile({ pins: [...pins].slice(0, MAX_PINS) })(state, context);
  };
}

export function pinSeries(seriesId: string): LibraryAction {
  return updatePins((pinnedIds) => [...pinnedIds, seriesId]);
}

export function unpinSeries(seriesId: string): LibraryAction {
  return updatePins((pinnedIds) => pinnedIds.filter((id) => id !== seriesId));
}

export function movePin(seriesId: string, toIndex: number): LibraryAction {
  return updatePins((pinnedIds) => {
    if (!pinnedIds.includes(seriesId)) return pinnedIds;
    const otherIds = pinnedIds.filter((id) => id !== seriesId);
    return [...otherIds.slice(0, toIndex), seriesId, ...otherIds.slice(toIndex)];
  });
}
