import { MAX_SERIES_PER_LIST } from '@tracker/core/limits';
import { addSeriesToList, removeSeriesFromList } from '@tracker/core/lists/actions';
import { isListFull } from '@tracker/core/lists/list-limits';
import type { List } from '@tracker/core/sync/records';
import ListCheck from 'lucide-react-native/icons/list-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { ListRow, OptionRow } from '../../ui/ListRow.tsx';
import { useIsListReadOnly, useListSeriesIds } from './use-lists.ts';

interface ListOptionRowProps {
  list: List;
  seriesId: string;
  /** The change was blocked or failed; the sheet must close to reveal the Paywall or the toast. */
  onRefuse: () => void;
}

export function ListOptionRow({ list, seriesId, onRefuse }: ListOptionRowProps) {
  const { t } = useTranslation();
  const runAction = useLibraryAction();
  const seriesIds = useListSeriesIds(list);
  const isReadOnly = useIsListReadOnly(list.id);
  const isMember = seriesIds.includes(seriesId);
  const membershipIcon = isMember ? ListCheck : ListPlus;

  async function toggleMembership(): Promise<void> {
    const createAction = isMember ? removeSeriesFromList : addSeriesToList;
    if ((await runAction(createAction(list.id, seriesId))) !== 'committed') onRefuse();
  }

  if (!isMember && isListFull(seriesIds)) {
    const description = t('lists.series.full', { maxCount: MAX_SERIES_PER_LIST });
    return <ListRow icon={Lock} title={list.name} description={description} />;
  }
  return (
    <OptionRow
      role="checkbox"
      icon={isReadOnly ? Lock : membershipIcon}
      title={list.name}
      description={
        isReadOnly
          ? t('lists.readOnly.badge')
          : t('common.seriesCount', { count: seriesIds.length })
      }
      isSelected={isMember}
      onPress={() => void toggleMembership()}
    />
  );
}
