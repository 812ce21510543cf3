import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './features/launch/CrashBoundary.tsx';
import { FailureScreen } from './features/launch/FailureScreen.tsx';
import { RuntimeProvider } from './features/launch/RuntimeProvider.tsx';
import { useLaunch } from './features/launch/use-launch.ts';
import { createI18n, resolveSystemLanguage } from './i18n/i18n.ts';
import { AppNavigation } from './navigation/AppNavigation.tsx';
import type { AppServices } from './services.ts';
import { createStyles } from './ui/create-styles.ts';
import { ToastHost } from './ui/toast.tsx';
import { useAppFonts } from './ui/use-app-fonts.ts';

void SplashScreen.preventAutoHideAsync();

function AppContent({ services }: { services: AppServices }) {
  const areFontsReady = useAppFonts();
  const { status, retryLaunch } = useLaunch(services);
  const isLoading = !areFontsReady || status.state === 'opening';
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (status.state === 'failed') return <FailureScreen kind={status.kind} onRetry={retryLaunch} />;
  return (
    <RuntimeProvider runtime={status.runtime}>
      <CrashBoundary
        renderContent={(hasRecovered) => <AppNavigation startsAtHome={hasRecovered} />}
      />
    </RuntimeProvider>
  );
}

export function App({ services }: { services: AppServices }) {
  const styles = useStyles();
  const [i18n] = useState(() => createI18n(resolveSystemLanguage(getLocales())));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <I18nextProvider i18n={i18n}>
          <StatusBar style="auto" />
          <AppContent services={services} />
          <ToastHost />
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
