import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { getSyncIcon } from './sync-appearance.ts';
import { SyncStatusSheet } from './SyncStatusSheet.tsx';
import { useSettledSyncStatus } from './use-settled-sync-status.ts';

export function SyncIndicator() {
  const { t } = useTranslation();
  const status = useSettledSyncStatus();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        label={t(`syncStatus.label.${status.state}`)}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      >
        <Icon
          icon={getSyncIcon(status)}
          color={status.state === 'attention' ? 'danger' : 'textMuted'}
        />
      </Touchable>
      {isSheetOpen && <SyncStatusSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', marginRight: SPACING.sm },
});
