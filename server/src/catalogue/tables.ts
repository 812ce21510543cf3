import type { PubStatus, SeriesType } from '@tracker/core/catalogue/series';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';
import type { SeriesFigureColumns } from '../rankings/tables.ts';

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
  detailedAt: Date | null;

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

export interface CatalogueTables {
  series: SeriesTable;
}
