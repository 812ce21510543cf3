import type { Series } from '@tracker/core/catalogue/series';

export function buildSeries(
  sourceId: number,
  title: string,
  overrides: Partial<Series> = {},
): Series {
  return {
    id: String(sourceId),
    sourceId,
    titles: [title],
    aliases: [],
    type: 'manhwa',
    genres: ['Action'],
    year: 2021,
    authors: [],
    pubStatus: 'ongoing',
    returnedAt: null,
    latestChapter: 120,
    coverUrl: null,
    sourceCoverUrl: null,
    summaryEn: null,
    summaryFr: null,
    officialUrl: null,
    officialUrlFr: null,
    followers: 1_000,
    followersOrigin: 'source',
    avgRating: 4,
    ratingOrigin: 'source',
    updatedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
