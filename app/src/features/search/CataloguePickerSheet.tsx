import type { Series } from '@tracker/core/catalogue/series';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { Notice } from '../../ui/Notice.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { SPACING } from '../../ui/theme.ts';
import { SearchResultRow } from './SearchResultRow.tsx';
import { SearchResults } from './SearchResults.tsx';

interface CataloguePickerSheetProps {
  title: string;
  initialQuery?: string;
  /** Called once the series is stored on the device. */
  onSelect: (seriesId: string) => void;
  onClose: () => void;
}

export function CataloguePickerSheet({
  title,
  initialQuery = '',
  onSelect,
  onClose,
}: CataloguePickerSheetProps) {
  const { t } = useTranslation();
  const { catalogue } = useRuntime();
  const [queryText, setQueryText] = useState(initialQuery);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function selectSeries(series: Series): void {
    catalogue.saveSeries([series]).then(
      () => onSelect(series.id),
      () => setHasSaveFailed(true),
    );
  }

  return (
    <Sheet title={title} layout="fill" onClose={onClose}>
      <SearchField
        label={t('search.label')}
        value={queryText}
        onChangeText={setQueryText}
        autoFocus={initialQuery === ''}
        style={styles.inset}
      />
      {hasSaveFailed && (
        <Notice
          icon={CircleAlert}
          tone="danger"
          title={t('common.saveFailed')}
          style={styles.inset}
        />
      )}
      <SearchResults
        queryText={queryText}
        renderResult={(result) => (
          <SearchResultRow result={result} onPress={() => selectSeries(result.series)} />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
