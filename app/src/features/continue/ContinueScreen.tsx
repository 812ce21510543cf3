import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { usePreference } from '../../data/hooks/use-preference.ts';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { BackFromHiatusRow } from '../hiatus/BackFromHiatusRow.tsx';
import { SyncIndicator } from '../sync-status/SyncIndicator.tsx';
import { ContinueToolbar } from './ContinueToolbar.tsx';
import { GridLayout } from './GridLayout.tsx';
import { ItemMenuSheet } from './ItemMenuSheet.tsx';
import { LAYOUT_PREFERENCE, SORT_PREFERENCE } from './preferences.ts';
import { ShelfLayout } from './ShelfLayout.tsx';
import { useContinueOrder } from './use-continue-order.ts';

/** A sortable grid mounts all its items. Later pins lead the list, and move with their buttons. */
const MAX_DRAGGABLE_PINS = 30;

function EmptyContinue() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollView contentContainerStyle={styles.empty}>
      <BackFromHiatusRow />
      <EmptyState title={t('continueTab.empty.title')} message={t('continueTab.empty.message')}>
        <Button
          label={t('common.tabs.Explore')}
          icon={Compass}
          onPress={() => navigation.navigate('Tabs', { screen: 'Explore' })}
        />
      </EmptyState>
    </ScrollView>
  );
}

export function ContinueScreen() {
  const { t } = useTranslation();
  const [layout] = usePreference(LAYOUT_PREFERENCE);
  const [sort] = usePreference(SORT_PREFERENCE);
  const { ids, lockOrder } = useContinueOrder(sort);
  const [menuSeriesId, setMenuSeriesId] = useState<string | null>(null);

  const isEmpty = ids.pinnedIds.length + ids.unpinnedIds.length === 0;
  const layoutProps = {
    draggableIds: ids.pinnedIds.slice(0, MAX_DRAGGABLE_PINS),
    listIds: ids.pinnedIds.slice(MAX_DRAGGABLE_PINS).concat(ids.unpinnedIds),
    handlers: { onOpenMenu: setMenuSeriesId, onStep: lockOrder },
  };

  return (
    <Screen title={t('common.tabs.Continue')} isTab headerActions={<SyncIndicator />}>
      {isEmpty ? (
        <EmptyContinue />
      ) : (
        <>
          <ContinueToolbar />
          {layout === 'shelf' ? (
            <ShelfLayout {...layoutProps} />
          ) : (
            <GridLayout key={layout} variant={layout} {...layoutProps} />
          )}
        </>
      )}
      {menuSeriesId !== null && (
        <ItemMenuSheet seriesId={menuSeriesId} onClose={() => setMenuSeriesId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ empty: { flexGrow: 1 } });
