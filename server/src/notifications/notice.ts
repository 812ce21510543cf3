interface SeriesNotice {
  seriesId: string;
  /** The name that the reader chose for the series, or its main title. */
  title: string;
}

interface DigestNotice {
  kind: 'digest';
  chapterCount: number;
  seriesCount: number;
  /** The series with the most new chapters. */
  titles: string[];
}

/** What a queued push says. It is translated when it is sent. */
export type Notice =
  | ({ kind: 'return' } & SeriesNotice)
  | ({ kind: 'reminder'; chapter: number } & SeriesNotice)
  | DigestNotice;
