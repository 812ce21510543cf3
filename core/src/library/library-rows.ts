import type { Series } from '../catalogue/series.ts';
import { foldName } from '../search/fold.ts';
import type { Entry } from '../sync/records.ts';
import type { ReadingStatus } from '../sync/values.ts';
import { getChapter, listEntries } from './selectors.ts';
import { createSeriesDisplay, type SeriesDisplay } from './series-display.ts';
import type { LibraryState } from './state.ts';

export const LIBRARY_SORTS = ['updated', 'title', 'rating', 'added'] as const;
export type LibrarySort = (typeof LIBRARY_SORTS)[number];

export interface LibraryRow {
  entry: Entry;
  series: SeriesDisplay;
  chapter: number;
  /** The folded title. Comparing these is much faster than Intl.Collator on Hermes. */
  titleKey: string;
}

export function listLibraryRows(
  state: LibraryState,
  seriesById: ReadonlyMap<string, Series>,
): LibraryRow[] {
  return listEntries(state).map((entry) => {
    const series = createSeriesDisplay(entry.id, {
      series: seriesById.get(entry.id),
      customSeries: state.customSeries.get(entry.id),
      displayTitle: entry.displayTitle,
    });
    return {
      entry,
      series,
      chapter: getChapter(state, entry.id),
      titleKey: foldName(series.title),
    };
  });
}

/** A series that is not on the device has no title, and sorts last. */
function compareTitles({ titleKey: first }: LibraryRow, { titleKey: second }: LibraryRow): number {
  if (first === second) return 0;
  if (first === '' || second === '') return first === '' ? 1 : -1;
  return first < second ? -1 : 1;
}

const COMPARATORS: Record<LibrarySort, (first: LibraryRow, second: LibraryRow) => number> = {
  title: compareTitles,
  updated: (first, second) => second.entry.updatedAt - first.entry.updatedAt,
  rating: (first, second) => (second.entry.rating ?? 0) - (first.entry.rating ?? 0),
  added: (first, second) => second.entry.addedAt - first.entry.addedAt,
};

export function sortRows(rows: readonly LibraryRow[], sort: LibrarySort): LibraryRow[] {
  const compareRows = COMPARATORS[sort];
  return [...rows].sort(
    (first, second) => compareRows(first, second) || compareTitles(first, second),
  );
}

/** A null `status` keeps every row. */
export function filterRowsByStatus(rows: readonly LibraryRow[], status: ReadingStatus | null) {
  return status ? rows.filter(({ entry }) => entry.status === status) : rows;
}

/** The rows that have all of `genres`. */
export function filterRowsByGenres(rows: readonly LibraryRow[], genres: readonly string[]) {
  return rows.filter(({ series }) => genres.every((genre) => series.genres.includes(genre)));
}

export function countRowsByStatus(rows: readonly LibraryRow[]): Record<ReadingStatus, number> {
  const counts = { reading: 0, on_hold: 0, plan: 0, completed: 0, dropped: 0 };
  for (const { entry } of rows) counts[entry.status] += 1;
  return counts;
}

export function countRowsByGenre(rows: readonly LibraryRow[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { series } of rows) {
    for (const genre of series.genres) counts.set(genre, (counts.get(genre) ?? 0) + 1);
  }
  return counts;
}
