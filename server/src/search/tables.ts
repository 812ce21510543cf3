/** One row per name of a series. */
interface SeriesNamesTable {
  seriesId: number;
  /** 0 for the main title. */
  nameIndex: number;
  name: string;
  key: string;
  /** The offset in `key` that follows a leading article. */
  articleLength: number;
  /** A tsvector of `listIndexTerms`. */
  terms: string;
}

export interface SearchTables {
  seriesNames: SeriesNamesTable;
}
