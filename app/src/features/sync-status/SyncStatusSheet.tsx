import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/ErrorMessage.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { getSyncIcon, getSyncReason } from './sync-appearance.ts';

const STATE_TONES = { saved: 'success', waiting: 'warning', attention: 'danger' } as const;

export function SyncStatusSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useRuntime();
  const status = useStore(sync.statusStore);
  const [retryState, setRetryState] = useState<'idle' | 'running' | 'failed'>('idle');
  const reason = getSyncReason(status);

  const retrySync = () => {
    setRetryState('running');
    sync.retrySync().then(
      () => setRetryState('idle'),
      () => setRetryState('failed'),
    );
  };
  const openSettings = () => {
    onClose();
    navigation.navigate('Settings');
  };

  return (
    <Sheet
      title={t('syncStatus.title')}
      onClose={onClose}
      footer={
        reason === 'revoked' ? (
          <Button label={t('syncStatus.openSettings')} onPress={openSettings} />
        ) : (
          <Button
            label={t('syncStatus.syncNow')}
            variant={reason === 'saved' ? 'secondary' : 'primary'}
            isLoading={retryState === 'running'}
            onPress={retrySync}
          />
        )
      }
    >
      <Notice
        icon={getSyncIcon(status)}
        tone={STATE_TONES[status.state]}
        title={t(`syncStatus.${reason}.title`)}
        message={t(`syncStatus.${reason}.message`)}
      />
      {retryState === 'failed' && reason !== 'saved' && (
        <ErrorMessage variant="caption" message={t('syncStatus.retryFailed')} />
      )}
    </Sheet>
  );
}
