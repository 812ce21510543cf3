import { NAME_INDEX_SCHEMA } from './name-index.ts';

/** Append only: a released migration never changes. */
export const CATALOGUE_MIGRATIONS = [
  `
  CREATE TABLE series (id INTEGER PRIMARY KEY, json TEXT NOT NULL) STRICT;
  ${NAME_INDEX_SCHEMA}
  `,
];
