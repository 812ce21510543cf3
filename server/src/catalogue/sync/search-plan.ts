import type { SearchFilter, SearchPage } from '../mangaupdates/client.ts';
import { EXCLUDED_SEARCH_GENRES } from '../mangaupdates/genres.ts';
import { WEBTOON_CATEGORY, WEBTOON_SOURCE_TYPES } from '../mangaupdates/series-types.ts';

/** The source reports and serves at most this many hits per search. */
const MAX_SEARCH_HITS = 10_000;
const MAX_PAGE_ATTEMPTS = 3;
/** The most frequent genres first, so that each split is roughly even. */
const SPLIT_GENRES = [
  'Romance',
  'Drama',
  'Fantasy',
  'Comedy',
  'Action',
  'Supernatural',
  'Adventure',
  'School Life',
  'Historical',
  'Slice of Life',
  'Mystery',
  'Martial Arts',
];

export interface PendingSearch {
  filter: SearchFilter;
  /** The next page to request. */
  page: number;
  pageCount: number;
  failureCount: number;
}

function createSearch(filter: SearchFilter): PendingSearch {
  return { filter, page: 1, pageCount: 1, failureCount: 0 };
}

export const INITIAL_SEARCHES = [
  { type: ['Manhwa'] },
  { type: ['Manhua'] },
  { type: WEBTOON_SOURCE_TYPES, category: [WEBTOON_CATEGORY] },
].map((filter) => createSearch({ ...filter, exclude_genre: EXCLUDED_SEARCH_GENRES }));

/** A series either has a genre or lacks it, so none falls between the two parts. */
function splitFilter(filter: SearchFilter): SearchFilter[] | null {
  const { genre: includedGenres = [], exclude_genre: excludedGenres } = filter;
  const splitGenre = SPLIT_GENRES.find(
    (genre) => !includedGenres.includes(genre) && !excludedGenres.includes(genre),
  );
  if (!splitGenre) return null;
  return [
    { ...filter, genre: [...includedGenres, splitGenre] },
    { ...filter, exclude_genre: [...excludedGenres, splitGenre] },
  ];
}

function advancePage(search: PendingSearch, pageCount: number): PendingSearch[] {
  if (search.page >= pageCount) return [];
  return [{ ...search, page: search.page + 1, pageCount, failureCount: 0 }];
}

/** The searches that replace `search` after its page gave `result`; null is a failed page. */
export function planNextSearches(search: PendingSearch, result: SearchPage | null) {
  if (!result) {
    const failureCount = search.failureCount + 1;
    if (failureCount < MAX_PAGE_ATTEMPTS) return [{ ...search, failureCount }];
    return advancePage(search, search.pageCount);
  }
  if (search.page > 1) return advancePage(search, search.pageCount);

  const parts = result.totalHits >= MAX_SEARCH_HITS ? splitFilter(search.filter) : null;
  if (parts) return parts.map(createSearch);
  // The source may serve another page size than the one requested.
  const pageSize = Math.max(result.records.length, 1);
  return advancePage(search, Math.ceil(result.totalHits / pageSize));
}
