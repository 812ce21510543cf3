import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../ui/Chip.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { ForYouList } from './ForYouList.tsx';
import { GenreRanking } from './GenreRanking.tsx';
import { RankingList } from './RankingList.tsx';

const SEGMENTS = ['most-followed', 'top-rated', 'finished', 'by-genre', 'for-you'] as const;
type Segment = (typeof SEGMENTS)[number];

function SegmentContent({ segment }: { segment: Segment }) {
  if (segment === 'by-genre') return <GenreRanking />;
  if (segment === 'for-you') return <ForYouList />;
  return <RankingList key={segment} name={segment} />;
}

export function ExploreScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [selectedSegment, setSelectedSegment] = useState<Segment>('most-followed');
  return (
    <Screen title={t('common.tabs.Explore')} isTab>
      <Touchable
        label={t('search.label')}
        onPress={() => navigation.navigate('Search')}
        style={styles.searchBar}
      >
        <Icon icon={Search} color="textMuted" size={18} />
        <Text color="textMuted">{t('search.label')}</Text>
      </Touchable>
      <ChipRow role="tablist" label={t('explore.segmentsLabel')}>
        {SEGMENTS.map((segment) => (
          <Chip
            key={segment}
            role="tab"
            label={t(`explore.segments.${segment}`)}
            isSelected={segment === selectedSegment}
            onPress={() => setSelectedSegment(segment)}
          />
        ))}
      </ChipRow>
      <SegmentContent segment={selectedSegment} />
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  searchBar: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderColor: colors.surfaceRaised,
    backgroundColor: colors.surface,
  },
}));
