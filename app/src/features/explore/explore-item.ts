import type { Series } from '@tracker/core/catalogue/series';
import type { Figure } from '@tracker/core/explore/figures';

/** A series of a ranking, with its `rank`, or of For You, with its `reason`. */
export interface ExploreItem {
  series: Series;
  rank?: number;
  reason?: string;
}

export interface ExploreItemProps {
  item: ExploreItem;
  figure: Figure;
}
