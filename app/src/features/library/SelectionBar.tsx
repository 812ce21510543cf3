import type { LibraryRow } from '@tracker/core/library/library-rows';
import { READING_STATUSES, type ReadingStatus } from '@tracker/core/sync/values';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { OptionSheet } from '../../ui/OptionSheet.tsx';
import { SPACING } from '../../ui/theme.ts';
import { STATUS_ICONS } from '../series/status-icons.ts';
import { useChangeStatus } from '../series/use-change-status.ts';
import { RemoveEntriesSheet } from './RemoveEntriesSheet.tsx';

interface SelectionBarProps {
  selectedRows: readonly LibraryRow[];
  /** Called once an action on the selection is committed. */
  onCommit: () => void;
}

export function SelectionBar({ selectedRows, onCommit }: SelectionBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const changeStatus = useChangeStatus();
  const [openSheet, setOpenSheet] = useState<'status' | 'remove' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const applyStatus = async (status: ReadingStatus) => {
    const seriesIds = selectedRows.map(({ entry }) => entry.id);
    if ((await changeStatus(seriesIds, status)) === 'committed') onCommit();
  };

  return (
    <View style={styles.bar}>
      <Button
        label={t('library.selection.changeStatus')}
        disabled={selectedRows.length === 0}
        onPress={() => setOpenSheet('status')}
        style={styles.mainButton}
      />
      <Button
        label={t('library.remove.confirm')}
        icon={Trash}
        variant="secondary"
        disabled={selectedRows.length === 0}
        onPress={() => setOpenSheet('remove')}
      />
      {openSheet === 'status' && (
        <OptionSheet
          title={t('library.selection.moveTo', { count: selectedRows.length })}
          options={READING_STATUSES.map((value) => ({
            value,
            title: t(`common.status.${value}`),
            icon: STATUS_ICONS[value],
          }))}
          onSelect={(status) => void applyStatus(status)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'remove' && (
        <RemoveEntriesSheet
          seriesList={selectedRows.map(({ series }) => series)}
          onRemove={onCommit}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.surfaceRaised,
  },
  mainButton: { flex: 1, maxWidth: 320 },
}));
