import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { useLanguage } from '../../i18n/use-formatters.ts';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Touchable, type TouchableProps } from '../../ui/Touchable.tsx';
import { useOpenUrl } from '../../ui/use-open-url.ts';
import { usePurchases } from './use-purchases.ts';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

function TextLink(props: TouchableProps) {
  return (
    <Touchable style={styles.link} {...props}>
      <Text variant="caption" style={styles.linkLabel}>
        {props.label}
      </Text>
    </Touchable>
  );
}

export function PaywallLinks() {
  const { t } = useTranslation();
  const language = useLanguage();
  const openUrl = useOpenUrl();
  const { serverUrl, purchaseStore } = useRuntime().services;
  const { isBusy, restorePurchases } = usePurchases();
  return (
    <View style={styles.links}>
      {purchaseStore.isAvailable && (
        <TextLink label={t('paywall.restore')} disabled={isBusy} onPress={restorePurchases} />
      )}
      {LEGAL_PAGES.map((page) => (
        <TextLink
          key={page}
          role="link"
          label={t(`paywall.${page}`)}
          onPress={() => openUrl(`${serverUrl}/${page}?lang=${language}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
  link: { justifyContent: 'center' },
  linkLabel: { textDecorationLine: 'underline' },
});
