import type { Series } from '@tracker/core/catalogue/series';
import type { SqlDatabase, SqlValue } from '../../platform/sql-database.ts';
import { indexSeriesNames, removeSeriesNames } from './name-index.ts';

export interface WriteOptions {
  generation: number;
  /** The feed is authoritative. Any other response may be a cached one, older than the row. */
  isFromFeed: boolean;
}

function serializeIds(ids: readonly string[]): string {
  return JSON.stringify(ids.map(Number));
}

async function querySeries(database: SqlDatabase, condition: string, parameters: SqlValue[]) {
  const rows = await database.getAllAsync<{ json: string }>(
    `SELECT json FROM series WHERE ${condition}`,
    parameters,
  );
  return rows.map(({ json }) => JSON.parse(json) as Series);
}

export function selectSeries(database: SqlDatabase, ids: readonly string[]): Promise<Series[]> {
  return querySeries(database, 'id IN (SELECT value FROM json_each(?))', [serializeIds(ids)]);
}

/** Visible series that the feed has not sent in `generation`. */
export function selectObsoleteSeries(database: SqlDatabase, generation: number, limit: number) {
  return querySeries(database, 'hidden = 0 AND generation < ? LIMIT ?', [generation, limit]);
}

export async function selectMissingIds(database: SqlDatabase, ids: readonly string[]) {
  const rows = await database.getAllAsync<{ id: string }>(
    'SELECT CAST(value AS TEXT) AS id FROM json_each(?) WHERE value NOT IN (SELECT id FROM series)',
    [serializeIds(ids)],
  );
  return rows.map(({ id }) => id);
}

export async function countVisibleSeries(database: SqlDatabase): Promise<number> {
  const [row] = await database.getAllAsync<{ seriesCount: number }>(
    'SELECT count(*) AS seriesCount FROM series WHERE hidden = 0',
    [],
  );
  return row?.seriesCount ?? 0;
}

/** Returns the series whose rows changed. Call it inside a transaction. */
export async function upsertSeries(
  database: SqlDatabase,
  seriesList: readonly Series[],
  { generation, isFromFeed }: WriteOptions,
): Promise<Series[]> {
  const changedRows = await database.getAllAsync<{ id: string }>(
    `INSERT INTO series (id, hidden, generation, json)
     SELECT value ->> 'sourceId', coalesce(value ->> 'hidden', 0), ?, value
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE
     SET hidden = excluded.hidden, generation = excluded.generation, json = excluded.json
     WHERE (json <> excluded.json OR generation <> excluded.generation)
       AND (? OR json ->> 'updatedAt' <= excluded.json ->> 'updatedAt')
     RETURNING CAST(id AS TEXT) AS id`,
    [generation, JSON.stringify(seriesList), Number(isFromFeed)],
  );
  const changedIds = new Set(changedRows.map(({ id }) => id));
  const changedSeries = seriesList.filter(({ id }) => changedIds.has(id));

  const visibleSeries = changedSeries.filter(({ hidden }) => !hidden);
  const hiddenIds = changedSeries.filter(({ hidden }) => hidden).map(({ id }) => id);
  if (visibleSeries.length > 0) await indexSeriesNames(database, visibleSeries);
  if (hiddenIds.length > 0) await removeSeriesNames(database, hiddenIds);
  return changedSeries;
}
