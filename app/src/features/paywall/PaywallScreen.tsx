import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import type { RootStackParamList } from '../../navigation/routes.ts';
import { Button } from '../../ui/Button.tsx';
import { Screen, ScreenScroll } from '../../ui/Screen.tsx';
import { SPACING, useIsWideLayout } from '../../ui/theme.ts';
import { Checkout } from './Checkout.tsx';
import { PaywallLinks } from './PaywallLinks.tsx';
import { ProPitch } from './ProPitch.tsx';
import { useCloseOnUpgrade } from './use-close-on-upgrade.ts';

type PaywallScreenProps = NativeStackScreenProps<RootStackParamList, 'Paywall'>;

export function PaywallScreen({ navigation, route }: PaywallScreenProps) {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  useCloseOnUpgrade();
  // The subscription may have renewed, or been bought on another device, since the last sync.
  useEffect(() => sync.requestSync(), [sync]);

  const columnStyle = [styles.column, isWide && styles.wideColumn];
  return (
    <Screen maxWidth={isWide ? 'wide' : 'narrow'}>
      <Button
        label={t('common.cancel')}
        variant="plain"
        onPress={() => navigation.goBack()}
        style={[styles.cancel, { marginTop: insets.top }]}
      />
      <ScreenScroll contentContainerStyle={isWide && styles.wideContent}>
        <View style={columnStyle}>
          <ProPitch reason={route.params.reason} />
        </View>
        <View style={columnStyle}>
          <Checkout />
          <PaywallLinks />
        </View>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cancel: { alignSelf: 'flex-end' },
  column: { gap: SPACING.md },
  wideContent: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 64 },
  wideColumn: { flex: 1, maxWidth: 480, gap: SPACING.lg },
});
