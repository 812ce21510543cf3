import type { LibraryAction } from '../library/edit.ts';
import type { LibraryState } from '../library/state.ts';
import { computeTotals, type ReadingTotals } from '../profile/totals.ts';

export const TITLE_METRICS = [
  'chapters',
  'completed',
  'series',
] as const satisfies (keyof ReadingTotals)[];

/** Ids are stored in synced records and never change. `tier` is the rarity, from 0 to 4. */
export const TITLES = [
  { id: 'awakened', metric: 'chapters', threshold: 10, tier: 0 },
  { id: 'one-more-chapter', metric: 'chapters', threshold: 100, tier: 0 },
  { id: 'cliffhanger-survivor', metric: 'chapters', threshold: 500, tier: 1 },
  { id: 'tower-climber', metric: 'chapters', threshold: 1_000, tier: 1 },
  { id: 'iron-thumb', metric: 'chapters', threshold: 2_500, tier: 2 },
  { id: 's-rank-reader', metric: 'chapters', threshold: 5_000, tier: 2 },
  { id: 'scroll-sovereign', metric: 'chapters', threshold: 10_000, tier: 3 },
  { id: 'heavenly-demon', metric: 'chapters', threshold: 25_000, tier: 4 },
  { id: 'first-clear', metric: 'completed', threshold: 1, tier: 0 },
  { id: 'epilogue-hunter', metric: 'completed', threshold: 5, tier: 1 },
  { id: 'boss-slayer', metric: 'completed', threshold: 15, tier: 2 },
  { id: 'regressor', metric: 'completed', threshold: 40, tier: 3 },
  { id: 'ascended-immortal', metric: 'completed', threshold: 100, tier: 4 },
  { id: 'outer-disciple', metric: 'series', threshold: 5, tier: 0 },
  { id: 'inventory-full', metric: 'series', threshold: 25, tier: 1 },
  { id: 'guild-master', metric: 'series', threshold: 75, tier: 2 },
  { id: 'imperial-archivist', metric: 'series', threshold: 200, tier: 3 },
  { id: 'constellation', metric: 'series', threshold: 500, tier: 4 },
] as const;

export type Title = (typeof TITLES)[number];

export function isConditionMet({ metric, threshold }: Title, totals: ReadingTotals): boolean {
  return totals[metric] >= threshold;
}

/** Titles whose condition is met and that have no unlock record yet. */
export function listEarnedTitles(state: LibraryState): Title[] {
  const totals = computeTotals(state);
  return TITLES.filter((title) => !state.unlocks.has(title.id) && isConditionMet(title, totals));
}

export function findRarestTitle(titles: readonly Title[]): Title | undefined {
  return [...titles].sort(
    (first, second) => second.tier - first.tier || second.threshold - first.threshold,
  )[0];
}

export function unlockTitles(titles: readonly Title[]): LibraryAction {
  return (state, { now }) => ({
    patches: titles
      .filter(({ id }) => !state.unlocks.has(id))
      .map(({ id }) => ({ kind: 'unlocks', id, fields: { unlockedAt: now } })),
  });
}
