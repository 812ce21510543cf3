import type { SeriesDisplay } from '@tracker/core/library/series-display';
import { useTranslation } from 'react-i18next';
import { useSeriesDisplay } from '../../data/hooks/use-series.ts';

/** `useSeriesDisplay` with a fallback title for a series that is not on the device. */
export function useTitledSeries(seriesId: string): SeriesDisplay {
  const { t } = useTranslation();
  const series = useSeriesDisplay(seriesId);
  return series.title === '' ? { ...series, title: t('common.unknownSeries') } : series;
}
