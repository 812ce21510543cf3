import { useNavigation } from '@react-navigation/native';
import { addCustomSeries } from '@tracker/core/library/actions/custom-series';
import type { CustomSeriesDetails } from '@tracker/core/library/custom-series-form';
import { findRemovedCustomSeries } from '@tracker/core/library/removed-custom-series';
import { createCustomSeriesId } from '@tracker/core/sync/values';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { useSheetAction } from '../../data/hooks/use-sheet-action.ts';
import { CustomSeriesForm } from './CustomSeriesForm.tsx';

interface CustomSeriesSheetProps {
  initialTitle?: string;
  onClose: () => void;
}

/** Creates a custom series, or restores a removed one with the same title, then opens it. */
export function CustomSeriesSheet({ initialTitle = '', onClose }: CustomSeriesSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { services, library } = useRuntime();
  const { submitAction, saveError } = useSheetAction(onClose);

  const createSeries = (details: CustomSeriesDetails) => {
    const removedSeries = findRemovedCustomSeries(library.getState(), details.title);
    const seriesId = removedSeries?.id ?? createCustomSeriesId(services.createId());
    void submitAction(addCustomSeries(seriesId, details), {
      onCommit: () => navigation.navigate('SeriesDetail', { seriesId }),
    });
  };

  return (
    <CustomSeriesForm
      title={t('customSeries.add')}
      saveLabel={t('customSeries.addToLibrary')}
      initialDetails={{ title: initialTitle, type: null, chapterCount: null }}
      saveError={saveError}
      onSave={createSeries}
      onClose={onClose}
    />
  );
}
