import type { CustomSeries } from '../sync/records.ts';
import { findEntry } from './selectors.ts';
import type { LibraryState } from './state.ts';

/** A custom series has no catalogue page to be added from again, so its title identifies it. */
export function findRemovedCustomSeries(
  state: LibraryState,
  title: string,
): CustomSeries | undefined {
  return [...state.customSeries.values()].find(
    (series) =>
      series.title.toLowerCase() === title.toLowerCase() &&
      series.redirectTo === null &&
      !findEntry(state, series.id),
  );
}
