import { useNavigation } from '@react-navigation/native';
import { getSeriesTitle, type Series } from '@tracker/core/catalogue/series';
import { setStatus } from '@tracker/core/library/actions/entries';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { showErrorToast } from '../../ui/toast.tsx';

/** Both actions first store `series` on the device, so that it draws offline. */
export function useSeriesActions(series: Series) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { catalogue } = useRuntime();
  const runAction = useLibraryAction();

  function saveSeries(onSaved: () => unknown): void {
    Keyboard.dismiss();
    catalogue.saveSeries([series]).then(onSaved, (error: unknown) => {
      console.warn(error);
      showErrorToast(t('common.saveFailed'));
    });
  }

  return {
    openSeries: () =>
      saveSeries(() => navigation.navigate('SeriesDetail', { seriesId: series.id })),
    addSeries: () =>
      saveSeries(() =>
        runAction(setStatus(series.id, 'plan'), {
          undoMessage: t('search.added', { title: getSeriesTitle(series) }),
        }),
      ),
  };
}
