import { useNavigation } from '@react-navigation/native';
import { listStartedSeriesIds } from '@tracker/core/profile/genres';
import { computeTotals } from '@tracker/core/profile/totals';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFocusedLibraryState } from '../../data/hooks/use-library.ts';
import { IconButton } from '../../ui/IconButton.tsx';
import { Screen, ScreenScroll } from '../../ui/Screen.tsx';
import { Section } from '../../ui/Section.tsx';
import { SPACING, useIsWideLayout } from '../../ui/theme.ts';
import { TopFiveSection } from '../top-five/TopFiveSection.tsx';
import { ActivityCard } from './ActivityCard.tsx';
import { GenreChart } from './GenreChart.tsx';
import { ProfileCard } from './ProfileCard.tsx';
import { ProfileLinks } from './ProfileLinks.tsx';
import { Statistics } from './Statistics.tsx';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const state = useFocusedLibraryState();
  const totals = computeTotals(state);
  const rowStyle = [styles.group, isWide && styles.row];
  const columnStyle = isWide && styles.column;
  return (
    <Screen
      title={t('common.tabs.Profile')}
      isTab
      headerActions={
        <IconButton
          icon={Settings}
          label={t('profile.links.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <ScreenScroll>
        <View style={rowStyle}>
          <View style={[styles.identity, columnStyle]}>
            <ProfileCard>
              <Statistics
                items={[
                  { label: t('profile.totals.chapters'), value: totals.chapters },
                  { label: t('profile.totals.completed'), value: totals.completed },
                ]}
                style={styles.totals}
              />
            </ProfileCard>
            <ProfileLinks />
          </View>
          <View style={columnStyle}>
            <TopFiveSection />
          </View>
        </View>
        <View style={rowStyle}>
          <View style={columnStyle}>
            <Section title={t('profile.activity.title')}>
              <ActivityCard />
            </Section>
          </View>
          <View style={columnStyle}>
            <Section title={t('profile.genres.title')}>
              <GenreChart seriesIds={listStartedSeriesIds(state)} />
            </Section>
          </View>
        </View>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.xl },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  identity: { gap: SPACING.sm },
  totals: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
