import type { FigureOrigin, Series } from '../catalogue/series.ts';

/** The figure by which a list of series is ordered, and which it shows. */
export type Figure = 'followers' | 'rating';

/** Null where the series has no such figure. */
export function getFigure(series: Series, figure: Figure) {
  const [value, origin] =
    figure === 'followers'
      ? [series.followers, series.followersOrigin]
      : [series.avgRating, series.ratingOrigin];
  return value ? { value, origin } : null;
}

/** Whose data the figures of `seriesList` reflect, taken together. */
export function getCombinedOrigin(seriesList: readonly Series[], figure: Figure): FigureOrigin {
  const origins = seriesList.flatMap((series) => getFigure(series, figure)?.origin ?? []);
  return new Set(origins).size > 1 ? 'blended' : (origins[0] ?? 'source');
}
