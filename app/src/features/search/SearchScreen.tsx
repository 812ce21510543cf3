import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SearchResult } from '@tracker/core/api/search';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { RootStackParamList } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { BackButton, Screen } from '../../ui/Screen.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { SPACING, useIsWideLayout } from '../../ui/theme.ts';
import { CustomSeriesSheet } from '../custom-series/CustomSeriesSheet.tsx';
import { AddSeriesButton } from './AddSeriesButton.tsx';
import { SearchResultRow } from './SearchResultRow.tsx';
import { SearchResults } from './SearchResults.tsx';
import { useSeriesActions } from './use-series-actions.ts';

function AddableResultRow({ result }: { result: SearchResult }) {
  const { openSeries } = useSeriesActions(result.series);
  return (
    <SearchResultRow result={result} onPress={openSeries}>
      <AddSeriesButton series={result.series} />
    </SearchResultRow>
  );
}

export function SearchScreen({ route }: NativeStackScreenProps<RootStackParamList, 'Search'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  // A link that repeats the parameter makes it an array.
  const [queryText, setQueryText] = useState(String(route.params?.query ?? ''));
  const [isAddingCustomSeries, setIsAddingCustomSeries] = useState(false);
  return (
    <Screen>
      <View style={[styles.header, { marginTop: insets.top }]}>
        <BackButton />
        <SearchField
          label={t('search.label')}
          value={queryText}
          onChangeText={setQueryText}
          autoFocus
          style={styles.field}
        />
      </View>
      <SearchResults
        queryText={queryText}
        columnCount={isWide ? 2 : 1}
        renderResult={(result) => <AddableResultRow result={result} />}
        fallbackAction={
          <Button
            label={t('customSeries.add')}
            icon={Plus}
            variant="secondary"
            onPress={() => setIsAddingCustomSeries(true)}
          />
        }
      />
      {isAddingCustomSeries && (
        <CustomSeriesSheet
          initialTitle={queryText.trim()}
          onClose={() => setIsAddingCustomSeries(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    paddingRight: SPACING.lg,
  },
  field: { flex: 1 },
});
