import { listSeriesNames, type Series } from '@tracker/core/catalogue/series';
import {
  getOffsetAfterArticle,
  listInitials,
  parseSearchText,
} from '@tracker/core/search/search-text';
import type { SqlDatabase } from '../../platform/sql-database.ts';

/** What search and For You read, so that neither parses the JSON of every series. */
export const NAME_INDEX_SCHEMA = `
  CREATE TABLE series_names (
    series_id INTEGER NOT NULL,
    name_index INTEGER NOT NULL,
    key TEXT NOT NULL,
    initials TEXT NOT NULL,
    article_length INTEGER NOT NULL,
    name TEXT NOT NULL,
    PRIMARY KEY (series_id, name_index)
  ) STRICT, WITHOUT ROWID;
  CREATE TABLE series_figures (
    series_id INTEGER PRIMARY KEY,
    followers INTEGER NOT NULL,
    avg_rating REAL,
    genres TEXT NOT NULL
  ) STRICT;
`;

/** Built after the first download: maintained during it, each name would rewrite a random page. */
export function createNameKeyIndex(database: SqlDatabase): Promise<void> {
  return database.execAsync('CREATE INDEX IF NOT EXISTS series_names_by_key ON series_names (key)');
}

export async function removeSeriesNames(database: SqlDatabase, seriesIds: readonly string[]) {
  for (const table of ['series_names', 'series_figures']) {
    await database.runAsync(
      `DELETE FROM ${table} WHERE series_id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(seriesIds.map(Number))],
    );
  }
}

function listNameRows(series: Series) {
  return listSeriesNames(series)
    .map(parseSearchText)
    .map((name, nameIndex) => {
      // Each variant has a space on both sides, so that `instr` can match it whole.
      const initials = ['', ...listInitials(name).map(({ letters }) => letters), ''].join(' ');
      const articleLength = getOffsetAfterArticle(name);
      return [series.sourceId, nameIndex, name.key, initials, articleLength, name.text];
    });
}

/** Call it for every stored series: it also records the genres, followers and rating. */
export async function indexSeriesNames(database: SqlDatabase, seriesList: readonly Series[]) {
  await removeSeriesNames(
    database,
    seriesList.map(({ id }) => id),
  );
  await database.runAsync(
    `INSERT OR REPLACE INTO series_names
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
     FROM json_each(?)`,
    [JSON.stringify(seriesList.flatMap(listNameRows))],
  );
  const figureRows = seriesList.map(({ sourceId, followers, avgRating, genres }) => [
    sourceId,
    followers,
    avgRating,
    genres,
  ]);
  await database.runAsync(
    `INSERT OR REPLACE INTO series_figures
     SELECT value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM json_each(?)`,
    [JSON.stringify(figureRows)],
  );
}

/** The ids of the series that have a name with one of `keys` (see `createNameKey`). */
export async function findSeriesIdsByNameKeys(database: SqlDatabase, keys: readonly string[]) {
  const rows = await database.getAllAsync<{ id: string }>(
    `SELECT DISTINCT CAST(series_id AS TEXT) AS id FROM series_names
     WHERE key IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(keys)],
  );
  return rows.map(({ id }) => id);
}
