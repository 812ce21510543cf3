import { getSeriesTitle, type Series } from '@tracker/core/catalogue/series';
import { suggestSeries, type SeriesFigures, type TasteEntry } from '@tracker/core/explore/for-you';
import type { SqlDatabase } from '../../platform/sql-database.ts';
import type { Catalogue } from '../catalogue/catalogue.ts';

export interface Suggestion {
  series: Series;
  /** The library entry that explains it. */
  reason?: { title: string; rating: number | null };
}

/** Every rated series and those of `ownedIds`. One JSON value is read faster than many rows. */
async function readSeriesFigures(database: SqlDatabase, ownedIds: readonly string[]) {
  const [row] = await database.getAllAsync<{ json: string }>(
    `SELECT json_group_array(json_object(
       'id', CAST(series_id AS TEXT), 'genres', json(genres),
       'followers', followers, 'avgRating', avg_rating
     )) AS json
     FROM series_figures
     WHERE avg_rating IS NOT NULL OR series_id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ownedIds.map(Number))],
  );
  return JSON.parse(row?.json ?? '[]') as SeriesFigures[];
}

/** Ranks the device's copy of the catalogue for a reader whose library is `entries`. */
export async function computeSuggestions(
  catalogue: Pick<Catalogue, 'runQuery' | 'readSeries'>,
  entries: readonly TasteEntry[],
) {
  const ownedIds = entries.map(({ id }) => id);
  const figures = await catalogue.runQuery((database) => readSeriesFigures(database, ownedIds));
  const { seriesIds, findReason } = suggestSeries(entries, figures);
  return {
    totalCount: seriesIds.length,
    /** The suggestions from `startIndex` up to, but not including, `endIndex`. */
    async readRange(startIndex: number, endIndex: number) {
      const ids = seriesIds.slice(startIndex, endIndex);
      const seriesList = await catalogue.readSeries(ids);
      seriesList.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
      const likedEntries = seriesList.map(({ genres }) => findReason(genres));
      const likedSeries = await catalogue.readSeries(
        likedEntries.flatMap((entry) => entry?.id ?? []),
      );
      const titlesById = new Map(likedSeries.map((series) => [series.id, getSeriesTitle(series)]));
      return seriesList.map((series, index): Suggestion => {
        const entry = likedEntries[index];
        const title = entry && titlesById.get(entry.id);
        return { series, reason: title ? { title, rating: entry.rating } : undefined };
      });
    },
  };
}
