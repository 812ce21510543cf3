import { normalizeValue, parseDecimal } from './text.ts';

export const COMMON_RATING_SCALES = [5, 10, 20, 100] as const;

/** The share of ratings that must fit a scale; one typing error must not rescale a whole list. */
const MIN_FITTING_SHARE = 0.95;

const SCORE =
  /^(\d+(?:[.,]\d+)?(?:e[+-]?\d+)?) ?(?:(?:\/|out of|sur) ?(\d+)|(%)|(stars?|étoiles?|[★⭐*]))?$/;
// NFKC turns ½ into 1⁄2.
const STARS = /^([★⭐*]{1,5})(1⁄2)?☆*$/;

/** A rating as written. `scale` is null for a bare number, and a `value` of 0 means unrated. */
export interface Score {
  value: number;
  scale: number | null;
}

/** Parses `8`, `4,5`, `8/10`, `80%`, `4 stars` or `★★★★½`. */
export function parseScore(input: string): Score | undefined {
  const text = normalizeValue(input).replaceAll('\ufe0f', '');
  if (text === '') return { value: 0, scale: null };

  const [, stars, halfStar] = STARS.exec(text) ?? [];
  if (stars) return { value: stars.length + (halfStar ? 0.5 : 0), scale: 5 };

  const [, digits, denominator, percentSign, starUnit] = SCORE.exec(text) ?? [];
  if (!digits) return undefined;
  const value = parseDecimal(digits);
  if (percentSign) return { value, scale: 100 };
  if (starUnit) return { value, scale: 5 };
  return { value, scale: denominator ? Number(denominator) : null };
}

/** Those of `scales` that the bare numbers among `ratings` fit; empty if there is no such number. */
export function listFittingScales(ratings: readonly string[], scales: readonly number[]): number[] {
  const maxScale = Math.max(...scales);
  const values = ratings
    .flatMap((rating) => parseScore(rating) ?? [])
    .filter(({ value, scale }) => scale === null && value > 0 && value <= maxScale)
    .map(({ value }) => value);
  if (values.length === 0) return [];
  return scales.filter(
    (scale) => values.filter((value) => value <= scale).length >= values.length * MIN_FITTING_SHARE,
  );
}

/** Converts to half stars from 1 to 5. Returns null if unrated and undefined if invalid. */
export function parseRating(text: string, defaultScale: number): number | null | undefined {
  const score = parseScore(text);
  if (!score) return undefined;
  if (score.value === 0) return null;
  const scale = score.scale ?? defaultScale;
  if (score.value > scale) return undefined;
  return Math.max(1, Math.round((score.value * 10) / scale) / 2);
}
