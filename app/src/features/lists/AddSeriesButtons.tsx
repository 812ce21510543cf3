import { MAX_SERIES_PER_LIST } from '@tracker/core/limits';
import { addSeriesToList, removeSeriesFromList } from '@tracker/core/lists/actions';
import { isListFull } from '@tracker/core/lists/list-limits';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { Button } from '../../ui/Button.tsx';
import { SPACING } from '../../ui/theme.ts';
import { showErrorToast } from '../../ui/toast.tsx';
import { LibraryPickerSheet } from '../library/LibraryPickerSheet.tsx';
import { CataloguePickerSheet } from '../search/CataloguePickerSheet.tsx';

interface AddSeriesButtonsProps {
  listId: string;
  seriesIds: readonly string[];
}

export function AddSeriesButtons({ listId, seriesIds }: AddSeriesButtonsProps) {
  const { t } = useTranslation();
  const runAction = useLibraryAction();
  const [openPicker, setOpenPicker] = useState<'library' | 'catalogue' | null>(null);
  const closePicker = () => setOpenPicker(null);

  /** On a refusal the picker closes, because it would cover the toast or the Paywall. */
  async function toggleSeries(seriesId: string): Promise<void> {
    const isMember = seriesIds.includes(seriesId);
    if (!isMember && isListFull(seriesIds)) {
      closePicker();
      showErrorToast(t('lists.series.full', { maxCount: MAX_SERIES_PER_LIST }));
      return;
    }
    const createAction = isMember ? removeSeriesFromList : addSeriesToList;
    if ((await runAction(createAction(listId, seriesId))) !== 'committed') closePicker();
  }

  return (
    <View style={styles.buttons}>
      <Button
        label={t('lists.series.fromLibrary')}
        icon={Plus}
        variant="secondary"
        onPress={() => setOpenPicker('library')}
        style={styles.button}
      />
      <Button
        label={t('lists.series.fromCatalogue')}
        icon={Search}
        variant="secondary"
        onPress={() => setOpenPicker('catalogue')}
        style={styles.button}
      />
      {openPicker === 'library' && (
        <LibraryPickerSheet
          title={t('lists.series.fromLibrary')}
          selectedIds={seriesIds}
          onSelect={(seriesId) => void toggleSeries(seriesId)}
          onClose={closePicker}
          footer={<Button label={t('common.done')} onPress={closePicker} />}
        />
      )}
      {openPicker === 'catalogue' && (
        <CataloguePickerSheet
          title={t('lists.series.fromCatalogue')}
          onSelect={(seriesId) => {
            closePicker();
            if (!seriesIds.includes(seriesId)) void toggleSeries(seriesId);
          }}
          onClose={closePicker}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
