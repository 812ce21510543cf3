import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { FREE_PLAN_LIMITS } from '@tracker/core/limits';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCachedRequest } from '../../data/hooks/use-cached-request.ts';
import { usePlan } from '../../data/hooks/use-library.ts';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollingEmptyState } from '../../ui/ScrollingEmptyState.tsx';
import { Text } from '../../ui/Text.tsx';
import { CONTENT_WIDTH, SPACING } from '../../ui/theme.ts';
import { ListCard } from './ListCard.tsx';
import { NewListSheet } from './ListFormSheet.tsx';
import { SHARED_LISTS_REQUEST } from './use-list-sharing.ts';
import { useLists, useRequestNewList } from './use-lists.ts';

const MIN_CARD_WIDTH = 320;

function ListGrid() {
  const { t } = useTranslation();
  const lists = useLists();
  const plan = usePlan();
  const insets = useSafeAreaInsets();
  const width = Math.min(useWindowDimensions().width, CONTENT_WIDTH.wide);
  const sharedIds = new Set(useCachedRequest(SHARED_LISTS_REQUEST).data?.listIds);
  const maxCount = FREE_PLAN_LIMITS.lists;
  const usage = (
    <Text variant="caption" color="textMuted" align="center" style={styles.usage}>
      {t('lists.freeUsage', { usedCount: Math.min(lists.length, maxCount), maxCount })}
    </Text>
  );
  return (
    <FlashList
      data={lists}
      keyExtractor={({ id }) => id}
      numColumns={Math.max(1, Math.floor(width / MIN_CARD_WIDTH))}
      renderItem={({ item }) => <ListCard list={item} isShared={sharedIds.has(item.id)} />}
      ListFooterComponent={plan === 'free' ? usage : null}
      contentContainerStyle={{
        paddingHorizontal: SPACING.sm,
        paddingBottom: insets.bottom + SPACING.xl,
      }}
    />
  );
}

export function ListsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLists = useLists().length > 0;
  const [isCreating, setIsCreating] = useState(false);
  const requestNewList = useRequestNewList(() => setIsCreating(true));
  const newListProps = { label: t('lists.newList'), icon: Plus, onPress: requestNewList };
  return (
    <Screen
      title={t('lists.title')}
      headerActions={
        hasLists && <Button {...newListProps} variant="tinted" style={styles.headerButton} />
      }
    >
      {hasLists ? (
        <ListGrid />
      ) : (
        <ScrollingEmptyState
          icon={ListOrdered}
          title={t('lists.empty.title')}
          message={t('lists.empty.message')}
        >
          <Button {...newListProps} />
        </ScrollingEmptyState>
      )}
      {isCreating && (
        <NewListSheet
          onCreate={(listId) => navigation.navigate('ListEditor', { listId })}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerButton: { minHeight: 44, marginRight: SPACING.sm },
  usage: { marginTop: SPACING.md },
});
