import type { Generated, GeneratedAlways } from 'kysely';

/** The columns of `series` that blend the source's figures with our readers'. */
export interface SeriesFigureColumns {
  readerFollowers: Generated<number>;
  readerRatingCount: Generated<number>;
  readerRatingSum: Generated<number>;
  followers: GeneratedAlways<number>;
  /** Out of 5. */
  avgRating: GeneratedAlways<number | null>;
}
