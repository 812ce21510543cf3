import { NAME_INDEX_SCHEMA } from './name-index.ts';

/** Append only: a released migration never changes. */
export const CATALOGUE_MIGRATIONS = [
  `
  CREATE TABLE series (
    id INTEGER PRIMARY KEY,
    hidden INTEGER NOT NULL,
    generation INTEGER NOT NULL,
    json TEXT NOT NULL
  ) STRICT;
  CREATE INDEX visible_series_by_generation ON series (generation) WHERE hidden = 0;
  CREATE TABLE feed_state (id INTEGER PRIMARY KEY CHECK (id = 1), json TEXT NOT NULL) STRICT;
  ${NAME_INDEX_SCHEMA}
  `,
];
