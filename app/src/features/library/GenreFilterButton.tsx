import {
  countRowsByGenre,
  filterRowsByGenres,
  type LibraryRow,
} from '@tracker/core/library/library-rows';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/Button.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { ToolbarButton } from './ToolbarButton.tsx';

interface GenreFilterProps {
  /** The rows before the genre filter applies. */
  rows: readonly LibraryRow[];
  selectedGenres: readonly string[];
  onChange: (genres: string[]) => void;
}

function GenreFilterSheet({
  rows,
  selectedGenres,
  onChange,
  onClose,
}: GenreFilterProps & { onClose: () => void }) {
  const { t } = useTranslation();
  const { formatGenre, formatNumber } = useFormatters();
  const matchingRows = filterRowsByGenres(rows, selectedGenres);
  const matchCounts = countRowsByGenre(matchingRows);
  const genres = [...new Set([...countRowsByGenre(rows).keys(), ...selectedGenres])].sort(
    (first, second) => formatGenre(first).localeCompare(formatGenre(second)),
  );
  const toggleGenre = (genre: string) =>
    onChange(
      selectedGenres.includes(genre)
        ? selectedGenres.filter((selected) => selected !== genre)
        : [...selectedGenres, genre],
    );

  return (
    <Sheet
      title={t('library.genres.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('library.genres.show', { count: matchingRows.length })}
            onPress={onClose}
          />
          <Button
            label={t('library.genres.clear')}
            variant="plain"
            disabled={selectedGenres.length === 0}
            onPress={() => onChange([])}
          />
        </>
      }
    >
      <Text color="textMuted">
        {genres.length > 0 ? t('library.genres.hint') : t('library.genres.none')}
      </Text>
      <View style={styles.genres}>
        {genres.map((genre) => (
          <Chip
            key={genre}
            role="checkbox"
            label={formatGenre(genre)}
            count={formatNumber(matchCounts.get(genre) ?? 0)}
            isSelected={selectedGenres.includes(genre)}
            onPress={() => toggleGenre(genre)}
          />
        ))}
      </View>
    </Sheet>
  );
}

export function GenreFilterButton(props: GenreFilterProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = props.selectedGenres.length;
  return (
    <>
      <ToolbarButton
        icon={ListFilter}
        label={count > 0 ? t('library.genres.active', { total: count }) : t('library.genres.label')}
        isActive={count > 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <GenreFilterSheet {...props} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  genres: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
