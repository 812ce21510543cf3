import type { Series } from '../catalogue/series.ts';
import { listEntries } from '../library/selectors.ts';
import type { LibraryState } from '../library/state.ts';

const MAX_GENRE_COUNT = 6;

/** Every entry but the planned ones, which say nothing yet of what the reader reads. */
export function listStartedSeriesIds(state: LibraryState): string[] {
  return listEntries(state).flatMap(({ id, status }) => (status === 'plan' ? [] : id));
}

/** The most frequent genres of `seriesList`, most frequent first. */
export function listTopGenres(seriesList: readonly Pick<Series, 'genres'>[]) {
  const countByGenre = new Map<string, number>();
  for (const genre of seriesList.flatMap(({ genres }) => genres)) {
    countByGenre.set(genre, (countByGenre.get(genre) ?? 0) + 1);
  }
  return [...countByGenre]
    .map(([genre, seriesCount]) => ({ genre, seriesCount }))
    .sort(
      (first, second) =>
        second.seriesCount - first.seriesCount || (first.genre < second.genre ? -1 : 1),
    )
    .slice(0, MAX_GENRE_COUNT);
}
