import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountEffects } from '../features/account/AccountEffects.tsx';
import { CatalogueEffects } from '../features/catalogue/CatalogueEffects.tsx';
import { UnlockEffects } from '../features/cosmetics/UnlockEffects.tsx';
import { NotificationEffects } from '../features/notifications/NotificationEffects.tsx';
import { PurchaseEffects } from '../features/paywall/PurchaseEffects.tsx';
import { useColors, useIsDark } from '../ui/theme.ts';
import { RootNavigator } from './RootNavigator.tsx';
import { LINKING_CONFIG } from './routes.ts';

const HOME_STATE = { routes: [{ name: 'Tabs' }] };

/** `startsAtHome` ignores the launch URL, which may be that of a screen that just threw. */
export function AppNavigation({ startsAtHome }: { startsAtHome: boolean }) {
  const { t } = useTranslation();
  const { background, accent } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background, primary: accent } }}
      linking={{ prefixes: [createURL('/')], config: LINKING_CONFIG }}
      initialState={startsAtHome ? HOME_STATE : undefined}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
      {isReady && (
        <>
          <CatalogueEffects />
          <AccountEffects />
          <PurchaseEffects />
          <NotificationEffects />
          <UnlockEffects />
        </>
      )}
    </NavigationContainer>
  );
}
