import type { Entry } from '../sync/records.ts';

const MIN_RATED_ENTRY_COUNT = 3;
const NEUTRAL_RATING = 3;
/** What being in the library adds: a rating of 2.5 cancels it, and a lower one counts against. */
const MEMBERSHIP_WEIGHT = 0.5;

export type TasteEntry = Pick<Entry, 'id' | 'status' | 'rating'>;

export interface SeriesFigures {
  id: string;
  genres: readonly string[];
  followers: number;
  avgRating: number | null;
}

interface WeightedEntry {
  entry: TasteEntry;
  genres: readonly string[];
  weight: number;
}

/** How many more entries the reader must rate before For You replaces Top rated. */
export function countMissingRatings(entries: readonly TasteEntry[]): number {
  const ratedEntryCount = entries.filter(({ rating }) => rating !== null).length;
  return Math.max(0, MIN_RATED_ENTRY_COUNT - ratedEntryCount);
}

/** A dropped series can count against its genres, but never for them. */
function getEntryWeight({ status, rating }: TasteEntry): number {
  const ratingWeight = (rating ?? NEUTRAL_RATING) - NEUTRAL_RATING;
  return status === 'dropped' ? Math.min(ratingWeight, 0) : ratingWeight + MEMBERSHIP_WEIGHT;
}

function scoreGenres(weightedEntries: readonly WeightedEntry[]): Map<string, number> {
  const scores = new Map<string, number>();
  for (const { genres, weight } of weightedEntries) {
    for (const genre of genres) scores.set(genre, (scores.get(genre) ?? 0) + weight);
  }
  return scores;
}

/** The entry with the highest positive weight times Jaccard index of its genres and `genres`. */
function findClosestLikedEntry(
  weightedEntries: readonly WeightedEntry[],
  genres: readonly string[],
) {
  let bestEntry: TasteEntry | undefined;
  let bestScore = 0;
  for (const { entry, genres: entryGenres, weight } of weightedEntries) {
    if (weight <= bestScore) continue;
    const sharedCount = entryGenres.filter((genre) => genres.includes(genre)).length;
    const score = (weight * sharedCount) / (entryGenres.length + genres.length - sharedCount);
    if (score > bestScore) [bestEntry, bestScore] = [entry, score];
  }
  return bestEntry;
}

/** Ranks the unowned series of `catalogue` by the sum of their genres' scores times their rating. */
export function suggestSeries(entries: readonly TasteEntry[], catalogue: readonly SeriesFigures[]) {
  const genresById = new Map(catalogue.map(({ id, genres }) => [id, genres]));
  const weightedEntries = entries.map((entry) => ({
    entry,
    genres: genresById.get(entry.id) ?? [],
    weight: getEntryWeight(entry),
  }));
  const genreScores = scoreGenres(weightedEntries);
  const ownedIds = new Set(entries.map(({ id }) => id));
  const seriesIds = catalogue
    .map(({ id, genres, followers, avgRating }) => {
      const overlap = genres.reduce((sum, genre) => sum + (genreScores.get(genre) ?? 0), 0);
      return { id, followers, score: overlap * (avgRating ?? 0) };
    })
    .filter(({ id, score }) => score > 0 && !ownedIds.has(id))
    .sort((first, second) => second.score - first.score || second.followers - first.followers)
    .map(({ id }) => id);

  return {
    /** Best first. */
    seriesIds,
    /** The entry that explains a suggestion that has `genres`. */
    findReason: (genres: readonly string[]) => findClosestLikedEntry(weightedEntries, genres),
  };
}
