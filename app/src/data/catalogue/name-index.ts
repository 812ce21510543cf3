import { listSeriesNames, type Series } from '@tracker/core/catalogue/series';
import { createNameKey } from '@tracker/core/search/fold';
import type { SqlDatabase } from '../../platform/sql-database.ts';

export const NAME_INDEX_SCHEMA = `
  CREATE TABLE series_names (
    series_id INTEGER NOT NULL, key TEXT NOT NULL, PRIMARY KEY (series_id, key)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX series_names_by_key ON series_names (key);
`;

export async function removeSeriesNames(database: SqlDatabase, seriesIds: readonly string[]) {
  await database.runAsync(
    'DELETE FROM series_names WHERE series_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(seriesIds.map(Number))],
  );
}

export async function indexSeriesNames(database: SqlDatabase, seriesList: readonly Series[]) {
  await removeSeriesNames(
    database,
    seriesList.map(({ id }) => id),
  );
  const rows = seriesList.flatMap((series) =>
    listSeriesNames(series).map((name) => [series.sourceId, createNameKey(name)]),
  );
  await database.runAsync(
    'INSERT OR IGNORE INTO series_names SELECT value ->> 0, value ->> 1 FROM json_each(?)',
    [JSON.stringify(rows)],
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
