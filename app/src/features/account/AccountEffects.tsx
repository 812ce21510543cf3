import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSWRConfig } from 'swr';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { showToast } from '../../ui/toast.tsx';
import { useSessionState } from './use-session-state.ts';

/** The sync cursor names the account even across a restart, unlike the session. */
function useCacheResetOnAccountChange(): void {
  const { library } = useRuntime();
  const { mutate } = useSWRConfig();
  useEffect(
    () =>
      library.checkpointStore.subscribe(({ cursor }, { cursor: previousCursor }) => {
        if (!previousCursor || previousCursor.userId === cursor?.userId) return;
        library
          .runQuery((database) => database.execAsync('DELETE FROM cached_responses'))
          .catch(console.warn);
        void mutate(() => true, undefined, { revalidate: true });
      }),
    [library, mutate],
  );
}

function useSessionNotices(): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useRuntime();
  const sessionState = useSessionState();
  useEffect(() => {
    if (sessionState === 'revoked') {
      showToast(t('account.revoked.notice'), {
        label: t('account.revoked.signIn'),
        onPress: () => navigation.navigate('Settings'),
      });
    }
    if (sessionState === 'deleted') {
      showToast(t('account.deletion.done'));
      // Creates the new account without waiting for the retry timer.
      sync.requestSync();
    }
  }, [sessionState, navigation, sync, t]);
}

export function AccountEffects() {
  useCacheResetOnAccountChange();
  useSessionNotices();
  return null;
}
