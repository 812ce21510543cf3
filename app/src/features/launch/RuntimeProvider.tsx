import { getProfile } from '@tracker/core/library/selectors';
import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SWRConfig } from 'swr';
import { useStore } from 'zustand';
import { RuntimeContext, type AppRuntime } from '../../data/hooks/use-runtime.ts';
import { resolveSystemLanguage } from '../../i18n/i18n.ts';

function useProfileLanguage({ library }: AppRuntime): void {
  const { i18n } = useTranslation();
  const locale = useStore(library.stateStore, (state) => getProfile(state).locale);
  const systemLanguage = resolveSystemLanguage(useLocales());
  const language = locale === 'system' ? systemLanguage : locale;
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [i18n, language]);
}

function useBackgroundSync({ sync, services }: AppRuntime): void {
  useEffect(() => {
    sync.startScheduling();
    const unsubscribeFromForeground = services.subscribeToForeground(sync.requestSync);
    const unsubscribeFromReconnect = services.subscribeToReconnect(sync.requestSync);
    return () => {
      unsubscribeFromForeground();
      unsubscribeFromReconnect();
      sync.stopScheduling();
    };
  }, [sync, services]);
}

export function RuntimeProvider({
  runtime,
  children,
}: {
  runtime: AppRuntime;
  children: ReactNode;
}) {
  useProfileLanguage(runtime);
  useBackgroundSync(runtime);
  const swrOptions = {
    provider: () => new Map(),
    initFocus: runtime.services.subscribeToForeground,
    initReconnect: runtime.services.subscribeToReconnect,
  };
  return (
    <RuntimeContext value={runtime}>
      <SWRConfig value={swrOptions}>{children}</SWRConfig>
    </RuntimeContext>
  );
}
