import { FREE_PLAN_LIMITS } from '@tracker/core/limits';
import type { List } from '@tracker/core/sync/records';
import { isCustomSeriesId } from '@tracker/core/sync/values';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING, useIsWideLayout } from '../../ui/theme.ts';
import { useOpenPaywall } from '../paywall/use-open-paywall.ts';
import { AddSeriesButtons } from './AddSeriesButtons.tsx';
import { ListArtwork } from './ListArtwork.tsx';
import { ListHeaderActions } from './ListHeaderActions.tsx';
import { SharingCard } from './SharingCard.tsx';
import { SortableSeries } from './SortableSeries.tsx';
import { useListSharing } from './use-list-sharing.ts';
import { useIsListReadOnly, useListSeriesIds } from './use-lists.ts';

function ListSummary({ list, seriesIds }: { list: List; seriesIds: readonly string[] }) {
  return (
    <Card isFlush>
      {seriesIds.length > 0 && <ListArtwork seriesIds={seriesIds} />}
      <View style={styles.summary}>
        <Text variant="title" role="heading" aria-level={2}>
          {list.name}
        </Text>
        {list.description !== '' && <Text color="textMuted">{list.description}</Text>}
      </View>
    </Card>
  );
}

function ReadOnlyNotice() {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  return (
    <>
      <Notice
        icon={Lock}
        title={t('lists.readOnly.title')}
        message={t('lists.readOnly.message', { maxCount: FREE_PLAN_LIMITS.lists })}
      />
      <Button
        label={t('paywall.title')}
        variant="tinted"
        onPress={() => openPaywall('list_limit')}
      />
    </>
  );
}

/** Every change is saved as it is made. */
export function ListEditor({ list }: { list: List }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const seriesIds = useListSeriesIds(list);
  const isReadOnly = useIsListReadOnly(list.id);
  const sharing = useListSharing(list.id);
  const isShared = sharing.url !== null;
  return (
    <Screen
      title={t('lists.editorTitle')}
      headerActions={<ListHeaderActions list={list} isReadOnly={isReadOnly} isShared={isShared} />}
    >
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          isWide && styles.wideContent,
          { paddingBottom: insets.bottom + SPACING.xxl },
        ]}
      >
        <View style={[styles.overview, isWide && styles.wideOverview]}>
          <ListSummary list={list} seriesIds={seriesIds} />
          {isReadOnly && <ReadOnlyNotice />}
          {(isShared || (!isReadOnly && seriesIds.length > 0)) && (
            <SharingCard sharing={sharing} hasCustomSeries={seriesIds.some(isCustomSeriesId)} />
          )}
        </View>
        <View style={isWide && styles.wideSeries}>
          <Section title={t('common.seriesCount', { count: seriesIds.length })}>
            {!isReadOnly && <AddSeriesButtons listId={list.id} seriesIds={seriesIds} />}
            {seriesIds.length > 0 ? (
              <SortableSeries
                listId={list.id}
                seriesIds={seriesIds}
                isReadOnly={isReadOnly}
                scrollRef={scrollRef}
              />
            ) : (
              <EmptyState
                icon={ListPlus}
                title={t('lists.series.emptyTitle')}
                message={t('lists.series.emptyMessage')}
              />
            )}
          </Section>
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl, paddingHorizontal: SPACING.lg },
  wideContent: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xxl },
  overview: { gap: SPACING.md },
  wideOverview: { width: 400 },
  wideSeries: { flex: 1 },
  summary: { gap: SPACING.xs, padding: SPACING.lg },
});
