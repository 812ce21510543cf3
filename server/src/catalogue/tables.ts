import type { PubStatus, SeriesType } from '@tracker/core/catalogue/series';
import type { Generated, GeneratedAlways, JSONColumnType, Selectable } from 'kysely';
import type { SeriesFigureColumns } from '../rankings/tables.ts';
import type { PendingSearch } from './sync/search-plan.ts';

interface SeriesTable extends SeriesFigureColumns {
  // Written by the catalogue sync.
  id: number;
  title: string;
  aliases: Generated<string[]>;
  type: SeriesType;
  genres: Generated<string[]>;
  year: number | null;
  authors: Generated<string[]>;
  latestChapter: number | null;
  sourcePubStatus: Generated<PubStatus>;
  sourceCoverUrl: string | null;
  sourceOfficialUrl: string | null;
  sourceOfficialUrlFr: string | null;
  sourceFollowers: Generated<number>;
  /** Out of 10. */
  sourceRating: number | null;
  sourceRatingVotes: Generated<number>;
  /** The last successful detail request. */
  detailedAt: Date | null;
  /** The last detail request, whatever its outcome. */
  checkedAt: Date | null;

  // Written by moderators and hiatus returns; these take precedence over the source.
  summaryEn: string | null;
  summaryFr: string | null;
  officialUrlOverride: string | null;
  pubStatusOverride: PubStatus | null;
  returnConfirmed: Generated<boolean>;
  returnedAt: Date | null;
  hidden: Generated<boolean>;

  pubStatus: GeneratedAlways<PubStatus>;
  updatedAt: Generated<Date>;
}

export type SeriesRow = Selectable<SeriesTable>;

interface CatalogueSyncTable {
  id: Generated<number>;
  /** A `fill` is a sync that started on an empty catalogue. */
  kind: 'fill' | 'nightly';
  startedAt: Date;
  finishedAt: Date | null;
  pendingSearches: JSONColumnType<PendingSearch[]>;
  addedCount: Generated<number>;
  refreshedCount: Generated<number>;
  /** Pages and records that were missing, malformed or failing. */
  skippedCount: Generated<number>;
  /** Cleared by the next step that succeeds. */
  lastError: string | null;
}

export type CatalogueSyncRow = Selectable<CatalogueSyncTable>;

export interface CatalogueTables {
  series: SeriesTable;
  /** Maintained by a trigger on `series`. */
  seriesFeed: { seriesId: number; version: number | null };
  seriesDetailQueue: {
    seriesId: number;
    priority: number;
    popularity: Generated<number>;
    insertionOrder: GeneratedAlways<number>;
  };
  catalogueSyncs: CatalogueSyncTable;
}
