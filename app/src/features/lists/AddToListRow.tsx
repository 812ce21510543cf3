import { isSeriesInList } from '@tracker/core/lists/list-series';
import { isCustomSeriesId } from '@tracker/core/sync/values';
import Eye from 'lucide-react-native/icons/eye';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { NewListSheet } from './ListFormSheet.tsx';
import { ListOptionRow } from './ListOptionRow.tsx';
import { useListMembership, useLists, useRequestNewList } from './use-lists.ts';

export function AddToListRow({ seriesId }: { seriesId: string }) {
  const { t } = useTranslation();
  const lists = useLists();
  const membership = useListMembership();
  const [openSheet, setOpenSheet] = useState<'lists' | 'newList' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const requestNewList = useRequestNewList(() => setOpenSheet('newList'));
  const containingLists = lists.filter(({ id }) => isSeriesInList(membership, id, seriesId));

  const newListButton = (
    <Button
      label={t('lists.newList')}
      icon={Plus}
      variant="tinted"
      onPress={() => {
        closeSheet();
        requestNewList();
      }}
    />
  );
  return (
    <>
      <ListRow
        icon={ListPlus}
        title={t('lists.addToList.title')}
        description={containingLists.map(({ name }) => name).join(' · ')}
        onPress={() => setOpenSheet('lists')}
      />
      {openSheet === 'lists' && (
        <Sheet
          title={t('lists.addToList.title')}
          layout="flush"
          footer={newListButton}
          onClose={closeSheet}
        >
          {lists.length === 0 && (
            <Text color="textMuted" style={styles.inset}>
              {t('lists.addToList.empty')}
            </Text>
          )}
          {lists.map((list) => (
            <ListOptionRow key={list.id} list={list} seriesId={seriesId} onRefuse={closeSheet} />
          ))}
          {isCustomSeriesId(seriesId) && (
            <Notice icon={Eye} title={t('lists.sharing.customSeriesNotice')} style={styles.inset} />
          )}
        </Sheet>
      )}
      {openSheet === 'newList' && <NewListSheet seriesIds={[seriesId]} onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACING.lg, marginTop: SPACING.sm },
});
