import { getSummary, listSeriesNames, type Series } from '@tracker/core/catalogue/series';
import Star from 'lucide-react-native/icons/star';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters, useLanguage } from '../../i18n/use-formatters.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Card } from '../../ui/Card.tsx';
import { Icon, type IconComponent } from '../../ui/Icon.tsx';
import { Section } from '../../ui/Section.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { describeSeriesFacts } from './describe-series-facts.ts';

const COLLAPSED_NAME_COUNT = 4;

interface FigureProps {
  icon: IconComponent;
  value: string;
  caption: string;
}

function Figure({ icon, value, caption }: FigureProps) {
  return (
    <Card accessible style={styles.figure}>
      <View style={styles.figureValue}>
        <Icon icon={icon} size={18} color="textMuted" />
        <Text variant="heading">{value}</Text>
      </View>
      <Text variant="caption" color="textMuted">
        {caption}
      </Text>
    </Card>
  );
}

function OtherNames({ names }: { names: readonly string[] }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownNames = isExpanded ? names : names.slice(0, COLLAPSED_NAME_COUNT);
  const expandLabel = t('series.names.showAll', { total: names.length });
  return (
    <View style={styles.names}>
      <Text variant="label">{t('series.names.title')}</Text>
      {shownNames.map((name) => (
        <Text key={name} variant="caption" color="textMuted" selectable>
          {name}
        </Text>
      ))}
      {shownNames.length < names.length && (
        <Touchable label={expandLabel} onPress={() => setIsExpanded(true)} style={styles.expand}>
          <Text variant="label" color="accent">
            {expandLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function AboutSection({ series, shownTitle }: { series: Series; shownTitle: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatCompactNumber, formatGenre, formatRating } = useFormatters();
  const otherNames = [...new Set(listSeriesNames(series))].filter((name) => name !== shownTitle);
  return (
    <Section title={t('series.about.title')}>
      <Text selectable>{getSummary(series, language) ?? describeSeriesFacts(series, t)}</Text>
      {series.genres.length > 0 && (
        <View style={styles.genres}>
          {series.genres.map((genre) => (
            <Badge key={genre} label={formatGenre(genre)} />
          ))}
        </View>
      )}
      <View style={styles.figures}>
        <Figure
          icon={Star}
          value={series.avgRating === null ? '–' : formatRating(series.avgRating)}
          caption={t(
            `series.about.rating.${series.avgRating === null ? 'none' : series.ratingOrigin}`,
          )}
        />
        <Figure
          icon={Users}
          value={formatCompactNumber(series.followers)}
          caption={t(`series.about.followers.${series.followersOrigin}`)}
        />
      </View>
      {otherNames.length > 0 && <OtherNames names={otherNames} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  genres: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  figures: { flexDirection: 'row', gap: SPACING.sm },
  figure: { flex: 1, gap: SPACING.xs, padding: SPACING.md },
  figureValue: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  names: { alignItems: 'flex-start', gap: SPACING.xs },
  expand: { justifyContent: 'center', marginVertical: -SPACING.sm },
});
