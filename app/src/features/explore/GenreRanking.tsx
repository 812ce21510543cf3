import { useIsFocused } from '@react-navigation/native';
import { genresResponseSchema } from '@tracker/core/api/rankings';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCachedRequest } from '../../data/hooks/use-cached-request.ts';
import { usePreference } from '../../data/hooks/use-preference.ts';
import type { Preference } from '../../data/preferences.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Chip } from '../../ui/Chip.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { RankingList } from './RankingList.tsx';
import { SeriesGridSkeleton } from './SeriesGrid.tsx';
import { FILLING_POLL_INTERVAL_MS } from './use-ranking.ts';

const GENRE_PREFERENCE: Preference<string | null> = {
  key: 'exploreGenre',
  defaultValue: null,
};

function useGenres() {
  const isFocused = useIsFocused();
  const { data, isLoading } = useCachedRequest(
    { path: '/v1/genres', schema: genresResponseSchema },
    {
      refreshInterval: (response) =>
        isFocused && !response?.genres.length ? FILLING_POLL_INTERVAL_MS : 0,
    },
  );
  return { genres: data?.genres ?? [], isLoading };
}

/** The top rated series of a genre that the reader picks. */
export function GenreRanking() {
  const { t } = useTranslation();
  const { formatGenre } = useFormatters();
  const { genres, isLoading } = useGenres();
  const [preferredGenre, setPreferredGenre] = usePreference(GENRE_PREFERENCE);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedGenre = genres.find((genre) => genre === preferredGenre) ?? genres[0];

  if (isLoading) return <SeriesGridSkeleton />;
  // The server is unreachable or its catalogue is empty, and this list says which.
  if (!selectedGenre) return <RankingList name="top-rated" />;

  const options = genres
    .map((genre) => ({ genre, label: formatGenre(genre) }))
    .sort((first, second) => first.label.localeCompare(second.label));
  return (
    <>
      <Touchable
        label={t('explore.changeGenre', { genre: formatGenre(selectedGenre) })}
        onPress={() => setIsPickerOpen(true)}
        style={styles.pickerButton}
      >
        <Text variant="heading" style={styles.genreName}>
          {formatGenre(selectedGenre)}
        </Text>
        <Icon icon={ChevronDown} color="accent" />
      </Touchable>
      <RankingList key={selectedGenre} name="top-rated" genre={selectedGenre} />
      {isPickerOpen && (
        <Sheet title={t('explore.pickGenre')} onClose={() => setIsPickerOpen(false)}>
          <View role="radiogroup" aria-label={t('explore.pickGenre')} style={styles.options}>
            {options.map(({ genre, label }) => (
              <Chip
                key={genre}
                role="radio"
                label={label}
                isSelected={genre === selectedGenre}
                onPress={() => {
                  setPreferredGenre(genre);
                  setIsPickerOpen(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pickerButton: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  genreName: { flexShrink: 1 },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
