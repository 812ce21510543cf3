import { FlashList } from '@shopify/flash-list';
import type { AssignedRow } from '@tracker/core/import/assign-rows';
import { previewImport } from '@tracker/core/import/preview-import';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFocusedLibraryState, usePlan } from '../../data/hooks/use-library.ts';
import { SPACING, useIsWideLayout } from '../../ui/theme.ts';
import { CataloguePickerSheet } from '../search/CataloguePickerSheet.tsx';
import type { ImportFlow } from './import-flow.ts';
import type { ListStep } from './import-steps.ts';
import { listPreviewTabs, type PreviewItem, type PreviewTabName } from './preview-tabs.ts';
import { PreviewFooter } from './PreviewFooter.tsx';
import { ProblemRow, SeriesRow } from './PreviewRows.tsx';
import { PreviewSummary } from './PreviewSummary.tsx';
import { PreviewTabBar } from './PreviewTabBar.tsx';
import { ReviewCard } from './ReviewCard.tsx';

const SCROLL_ANCHORING = { disabled: true };

interface ListPreviewProps {
  flow: ImportFlow;
  step: ListStep;
  onConfirm: () => void;
}

/** Shows what the import will do to each row. Nothing is written until `onConfirm`. */
export function ListPreview({ flow, step, onConfirm }: ListPreviewProps) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const state = useFocusedLibraryState();
  const plan = usePlan();
  const [selectedTabName, setSelectedTabName] = useState<PreviewTabName>();
  const [searchedRow, setSearchedRow] = useState<AssignedRow | null>(null);

  const { analysis, choices, prefersFile, list } = step;
  const preview = previewImport(state, { matches: analysis.matches, choices, prefersFile, plan });
  const tabs = listPreviewTabs(preview.rows, analysis);
  const activeTab = tabs.find(({ name }) => name === selectedTabName) ?? tabs[0];

  const chooseSeries = ({ index }: AssignedRow, seriesId: string | null) =>
    flow.updateAnswers(step, { choices: new Map(choices).set(index, seriesId) });

  function renderItem({ item }: { item: PreviewItem }) {
    if ('code' in item) return <ProblemRow problem={item} format={list.format} />;
    const handlers = {
      onChoose: (seriesId: string | null) => chooseSeries(item, seriesId),
      onSearch: () => setSearchedRow(item),
    };
    return item.outcome === 'review' ? (
      <ReviewCard
        assigned={item}
        suggestions={analysis.matches[item.index]?.suggestions ?? []}
        {...handlers}
      />
    ) : (
      <SeriesRow assigned={item} {...handlers} />
    );
  }

  const footer = <PreviewFooter step={step} preview={preview} onConfirm={onConfirm} />;
  const summary = <PreviewSummary flow={flow} step={step} preview={preview} />;

  return (
    <View style={[styles.fill, isWide && styles.columns]}>
      {isWide && (
        <View style={styles.sidebar}>
          <ScrollView>{summary}</ScrollView>
          {footer}
        </View>
      )}
      <View style={styles.fill}>
        <FlashList
          data={activeTab?.items}
          renderItem={renderItem}
          keyExtractor={(item, index) =>
            'code' in item ? `problem-${index}` : `row-${item.index}`
          }
          getItemType={(item) => ('code' in item ? 'problem' : item.outcome)}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          contentContainerStyle={styles.listContent}
          ListHeaderComponent={
            <>
              {!isWide && summary}
              {activeTab && (
                <PreviewTabBar
                  tabs={tabs}
                  activeName={activeTab.name}
                  onSelect={setSelectedTabName}
                />
              )}
            </>
          }
        />
      </View>
      {!isWide && footer}
      {searchedRow && (
        <CataloguePickerSheet
          title={t('importExport.row.searchTitle')}
          initialQuery={searchedRow.row.title}
          onSelect={(seriesId) => {
            chooseSeries(searchedRow, seriesId);
            setSearchedRow(null);
          }}
          onClose={() => setSearchedRow(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  columns: { flexDirection: 'row', gap: SPACING.xl },
  sidebar: { width: 420 },
  listContent: { paddingBottom: SPACING.lg },
});
