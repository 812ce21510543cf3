import { getOfficialUrl } from '@tracker/core/catalogue/series';
import { findEntry } from '@tracker/core/library/selectors';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { useSeries } from '../../data/hooks/use-series.ts';
import { useLanguage } from '../../i18n/use-formatters.ts';
import { showErrorToast } from '../../ui/toast.tsx';

/** Opens the reader's own link, or else the official one; null if the series has neither. */
export function useOpenReadLink(seriesId: string): (() => void) | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const series = useSeries(seriesId);
  const ownUrl = useLibrary((state) => findEntry(state, seriesId)?.readUrl);
  const url = ownUrl ?? (series && getOfficialUrl(series, language));
  if (!url) return null;
  return () => {
    Linking.openURL(url).catch(() => showErrorToast(t('series.read.failed')));
  };
}
