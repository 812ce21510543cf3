export const FREE_PLAN_LIMITS = { readingEntries: 30, lists: 3 } as const;

/** Maximum lengths in grapheme clusters. */
export const TEXT_LIMITS = {
  note: 500,
  title: 300,
  listName: 60,
  listDescription: 300,
  displayName: 40,
  topFiveLabel: 40,
} as const;

export const MAX_CHAPTER = 99_999;
export const MAX_URL_LENGTH = 2_000;
export const MAX_PINS = 1_000;
export const MAX_SERIES_PER_LIST = 500;
export const TOP_FIVE_SLOT_COUNT = 5;

/** Maximum stored rows per account, removal markers included. */
export const ACCOUNT_ROW_LIMITS = {
  entries: 50_000,
  customSeries: 25_000,
  notes: 25_000,
  lists: 2_000,
  listItems: 50_000,
  profiles: 1,
  unlocks: 500,
  events: 500_000,
} as const;
