import type { SearchResult } from '@tracker/core/api/search';
import { getSeriesTitle } from '@tracker/core/catalogue/series';
import { splitHighlightedText } from '@tracker/core/search/highlight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';
import { Cover } from '../../ui/Cover.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Text } from '../../ui/Text.tsx';
import { FONTS, SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';

const COVER_WIDTH = 56;

function HighlightedName({ result: { matched, ranges } }: { result: SearchResult }) {
  const styles = useStyles();
  return splitHighlightedText(matched, ranges).map(({ text, isHighlighted }, index) =>
    isHighlighted ? (
      <NativeText key={index} testID="highlight" style={styles.highlight}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

interface SearchResultRowProps {
  result: SearchResult;
  onPress: () => void;
  /** A control at the end of the row. */
  children?: ReactNode;
}

export function SearchResultRow({ result, onPress, children }: SearchResultRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { series, matched } = result;
  const title = getSeriesTitle(series);
  const isAliasMatch = matched !== title;
  const facts = [
    t(`common.seriesType.${series.type}`),
    series.year,
    series.latestChapter && t('common.chapterCount', { count: Math.floor(series.latestChapter) }),
  ];
  const factsText = facts.filter(Boolean).join(' · ');
  return (
    <View style={styles.row}>
      <Touchable
        label={[title, isAliasMatch && matched, factsText].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.result}
      >
        <Cover series={{ ...series, title }} size="small" width={COVER_WIDTH} />
        <View style={styles.details}>
          <Text variant="bodyStrong">
            {isAliasMatch ? title : <HighlightedName result={result} />}
          </Text>
          {isAliasMatch && (
            <Text variant="label" color="textMuted">
              <HighlightedName result={result} />
            </Text>
          )}
          <Text variant="caption" color="textMuted">
            {factsText}
          </Text>
        </View>
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  result: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1, gap: SPACING.xs },
  highlight: { color: colors.accent, backgroundColor: colors.accentSoft, fontFamily: FONTS.bold },
}));
