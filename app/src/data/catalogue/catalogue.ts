import type { FeedPage } from '@tracker/core/api/catalogue';
import type { Series } from '@tracker/core/catalogue/series';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { SqlDatabase } from '../../platform/sql-database.ts';
import { openConnection, runTransaction, type TaskQueue } from '../sqlite/connection.ts';
import { readFeedState, writeFeedState, type FeedState } from './feed-state.ts';
import { CATALOGUE_MIGRATIONS } from './migrations.ts';
import { createNameKeyIndex } from './name-index.ts';
import {
  countVisibleSeries,
  selectObsoleteSeries,
  selectSeries,
  upsertSeries,
  type WriteOptions,
} from './series-table.ts';

// Indexing runs on the UI's thread, and in a browser both database files share one worker.
const WRITE_BATCH_SIZE = 50;
// Holds the name table, which each offline search scans.
const PAGE_CACHE_KIB = 12_000;

export type Catalogue = Awaited<ReturnType<typeof openCatalogue>>;

/** The device's copy of the catalogue. It has its own file, so that it never delays a tap. */
export async function openCatalogue(database: SqlDatabase) {
  const { enqueueTask } = await openConnection(database, CATALOGUE_MIGRATIONS);
  // A commit that is lost to a power failure is downloaded again, so it needs no fsync.
  await database.execAsync(`PRAGMA synchronous = NORMAL; PRAGMA cache_size = -${PAGE_CACHE_KIB}`);
  const storedFeedState = await readFeedState(database);
  const feedStore = createStore<FeedState>(() => storedFeedState);
  const seriesStore = createStore<ReadonlyMap<string, Series>>(() => new Map());
  const trackedIds = new Set<string>();
  const enqueueDownload: TaskQueue = pLimit(1);

  function publishSeries(seriesList: readonly Series[]): void {
    const trackedSeries = seriesList.filter(({ id }) => trackedIds.has(id));
    if (trackedSeries.length === 0) return;
    const seriesById = new Map(seriesStore.getState());
    for (const series of trackedSeries) seriesById.set(series.id, series);
    seriesStore.setState(seriesById, true);
  }

  async function readSeries(ids: readonly string[]): Promise<Series[]> {
    return ids.length === 0 ? [] : enqueueTask(() => selectSeries(database, ids));
  }

  async function writeSeries(seriesList: readonly Series[], options: WriteOptions): Promise<void> {
    for (let offset = 0; offset < seriesList.length; offset += WRITE_BATCH_SIZE) {
      const batch = seriesList.slice(offset, offset + WRITE_BATCH_SIZE);
      let changedSeries: Series[] = [];
      await enqueueTask(() =>
        runTransaction(database, async () => {
          changedSeries = await upsertSeries(database, batch, options);
        }),
      );
      publishSeries(changedSeries);
    }
  }

  /** Hides rather than deletes, so that a library entry keeps its title. */
  async function hideObsoleteSeries(generation: number): Promise<void> {
    let batch: Series[];
    do {
      batch = await enqueueTask(() => selectObsoleteSeries(database, generation, WRITE_BATCH_SIZE));
      const hiddenSeries = batch.map((series) => ({ ...series, hidden: true }));
      await writeSeries(hiddenSeries, { generation, isFromFeed: true });
    } while (batch.length === WRITE_BATCH_SIZE);
  }

  /** The cursor is written last, so an interrupted page is requested again. */
  async function saveFeedPage(page: FeedPage): Promise<void> {
    const previous = feedStore.getState();
    const generation = page.reset ? previous.generation + 1 : previous.generation;
    await writeSeries(page.series, { generation, isFromFeed: true });
    const hasWholeFeed = !page.hasMore && !page.isFilling;
    if (hasWholeFeed) {
      await hideObsoleteSeries(generation);
      await enqueueTask(() => createNameKeyIndex(database));
    }

    const state: FeedState = {
      cursor: page.cursor,
      generation,
      isComplete: previous.isComplete || hasWholeFeed,
      seriesCount: await enqueueTask(() => countVisibleSeries(database)),
    };
    await enqueueTask(() => writeFeedState(database, state));
    feedStore.setState(state, true);
  }

  return {
    /** The series passed to `loadSeries`, kept up to date. */
    seriesStore,
    feedStore,
    readSeries,
    saveFeedPage,
    /** Serializes the readers of the feed, which share one cursor. */
    enqueueDownload,

    async loadSeries(ids: readonly string[]): Promise<void> {
      const newIds = ids.filter((id) => !trackedIds.has(id));
      for (const id of newIds) trackedIds.add(id);
      publishSeries(await readSeries(newIds));
    },

    /** Stores series from any response. A stored series that is more recent stays. */
    saveSeries: (seriesList: readonly Series[]) =>
      writeSeries(seriesList, { generation: feedStore.getState().generation, isFromFeed: false }),

    runQuery: <Result>(query: (database: SqlDatabase) => Promise<Result>) =>
      enqueueTask(() => query(database)),
  };
}
