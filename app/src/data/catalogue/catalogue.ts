import type { Series } from '@tracker/core/catalogue/series';
import { createStore } from 'zustand/vanilla';
import type { SqlDatabase } from '../../platform/sql-database.ts';
import { openConnection, runTransaction } from '../sqlite/connection.ts';
import { CATALOGUE_MIGRATIONS } from './migrations.ts';
import { indexSeriesNames } from './name-index.ts';

export type Catalogue = Awaited<ReturnType<typeof openCatalogue>>;

/** The device's copy of the catalogue. It has its own file, so that it never delays a tap. */
export async function openCatalogue(database: SqlDatabase) {
  const { enqueueTask } = await openConnection(database, CATALOGUE_MIGRATIONS);
  const seriesStore = createStore<ReadonlyMap<string, Series>>(() => new Map());
  const trackedIds = new Set<string>();

  function publishSeries(seriesList: readonly Series[]): void {
    const trackedSeries = seriesList.filter(({ id }) => trackedIds.has(id));
    if (trackedSeries.length === 0) return;
    const seriesById = new Map(seriesStore.getState());
    for (const series of trackedSeries) seriesById.set(series.id, series);
    seriesStore.setState(seriesById, true);
  }

  async function readSeries(ids: readonly string[]): Promise<Series[]> {
    if (ids.length === 0) return [];
    const rows = await enqueueTask(() =>
      database.getAllAsync<{ json: string }>(
        'SELECT json FROM series WHERE id IN (SELECT value FROM json_each(?))',
        [JSON.stringify(ids.map(Number))],
      ),
    );
    return rows.map(({ json }) => JSON.parse(json) as Series);
  }

  return {
    /** The series passed to `loadSeries`, kept up to date. */
    seriesStore,
    readSeries,

    async loadSeries(ids: readonly string[]): Promise<void> {
      const newIds = ids.filter((id) => !trackedIds.has(id));
      for (const id of newIds) trackedIds.add(id);
      publishSeries(await readSeries(newIds));
    },

    async saveSeries(seriesList: readonly Series[]): Promise<void> {
      await enqueueTask(() =>
        runTransaction(database, async () => {
          await database.runAsync(
            `INSERT OR REPLACE INTO series (id, json)
             SELECT value ->> 'sourceId', value FROM json_each(?)`,
            [JSON.stringify(seriesList)],
          );
          await indexSeriesNames(database, seriesList);
        }),
      );
      publishSeries(seriesList);
    },

    runQuery: <Result>(query: (database: SqlDatabase) => Promise<Result>) =>
      enqueueTask(() => query(database)),
  };
}
