import { getSeriesTitle } from '@tracker/core/catalogue/series';
import { getFigure } from '@tracker/core/explore/figures';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import type { ExploreItemProps } from './explore-item.ts';

/** `accessibleLabel` repeats the visible texts in order, then says whose figure it is. */
export function useItemTexts(
  { item: { series, rank }, figure }: ExploreItemProps,
  caption?: string,
) {
  const { t } = useTranslation();
  const { formatCompactNumber, formatRating } = useFormatters();
  const title = getSeriesTitle(series);
  const shownFigure = getFigure(series, figure);
  const formatFigure = figure === 'followers' ? formatCompactNumber : formatRating;
  const figureText = shownFigure && formatFigure(shownFigure.value);
  const originText = shownFigure && t(`series.about.${figure}.${shownFigure.origin}`);
  const accessibleLabel = [rank, title, caption, figureText, originText].filter(Boolean).join(', ');
  return { title, figureText, accessibleLabel };
}
