import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../ui/ListRow.tsx';
import { Screen, ScreenScroll } from '../../ui/Screen.tsx';
import { Seal } from '../../ui/Seal.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Columns } from './Columns.tsx';
import { ExternalLinkRow } from './ExternalLinkRow.tsx';
import { RowSection } from './RowSection.tsx';

const CREDITS = {
  series: [{ name: 'MangaUpdates', url: 'https://www.mangaupdates.com', textKey: 'mangaUpdates' }],
  design: [
    {
      name: 'Dela Gothic One',
      url: 'https://fonts.google.com/specimen/Dela+Gothic+One',
      textKey: 'displayFont',
    },
    { name: 'Figtree', url: 'https://fonts.google.com/specimen/Figtree', textKey: 'bodyFont' },
    { name: 'Lucide', url: 'https://lucide.dev', textKey: 'icons' },
  ],
  software: [
    { name: 'React Native', url: 'https://reactnative.dev', textKey: 'mitLicense' },
    { name: 'Expo', url: 'https://expo.dev', textKey: 'mitLicense' },
    { name: 'React Navigation', url: 'https://reactnavigation.org', textKey: 'mitLicense' },
    { name: 'SWR', url: 'https://swr.vercel.app', textKey: 'mitLicense' },
    { name: 'i18next', url: 'https://www.i18next.com', textKey: 'mitLicense' },
    { name: 'SQLite', url: 'https://sqlite.org', textKey: 'publicDomain' },
  ],
} as const;

function CreditRows({ group }: { group: keyof typeof CREDITS }) {
  const { t } = useTranslation();
  return CREDITS[group].map(({ name, url, textKey }) => (
    <ExternalLinkRow
      key={name}
      title={name}
      description={t(`settings.credits.${textKey}`)}
      url={url}
    />
  ));
}

export function CreditsScreen() {
  const { t } = useTranslation();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('settings.credits.title')}>
      <ScreenScroll>
        <View style={styles.header}>
          <Seal size={72} />
          <Text variant="title" align="center">
            {t('common.appName')}
          </Text>
          <Text color="textMuted" align="center">
            {t('settings.credits.thanks')}
          </Text>
        </View>
        <Columns
          first={
            <>
              <RowSection title={t('settings.credits.series')}>
                <CreditRows group="series" />
                <ListRow
                  title={t('settings.credits.coversTitle')}
                  description={t('settings.credits.covers')}
                />
              </RowSection>
              <RowSection title={t('settings.credits.design')}>
                <CreditRows group="design" />
              </RowSection>
            </>
          }
          second={
            <RowSection title={t('settings.credits.software')}>
              <CreditRows group="software" />
            </RowSection>
          }
        />
        <Text variant="caption" color="textMuted" align="center">
          {t('settings.noAds')}
          {version ? `\n${t('settings.version', { version })}` : null}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.lg },
});
