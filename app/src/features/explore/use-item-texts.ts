import { getSeriesTitle } from '@tracker/core/catalogue/series';
import { getFigure } from '@tracker/core/explore/figures';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/use-formatters.ts';
import type { ExploreItemProps } from './explore-item.ts';

export function useItemTexts({ item: { series, rank, reason }, figure }: ExploreItemProps) {
  const { t } = useTranslation();
  const { formatCompactNumber, formatRating } = useFormatters();
  const title = getSeriesTitle(series);
  const shownFigure = getFigure(series, figure);
  const formatFigure = figure === 'followers' ? formatCompactNumber : formatRating;
  const figureText = shownFigure && formatFigure(shownFigure.value);
  const labelParts = [
    title,
    rank && t('explore.rank', { rank }),
    shownFigure && `${t(`explore.origin.${figure}.${shownFigure.origin}`)} ${figureText}`,
    reason,
  ];
  return { title, figureText, accessibleLabel: labelParts.filter(Boolean).join(', ') };
}
