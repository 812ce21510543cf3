import type { HeatmapDay } from '@tracker/core/profile/activity';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { useLanguage } from '../../i18n/use-formatters.ts';
import { Text } from '../../ui/Text.tsx';
import { FONTS, SPACING, useColors } from '../../ui/theme.ts';

// Two rows of half a year keep the cells legible on a phone without scrolling.
const WEEKS_PER_ROW = 27;
const CELL_PITCH = 12;
const MONTH_LABEL_HEIGHT = 16;
const MONTH_LABEL_WIDTH = 26;
const ROW_WIDTH = WEEKS_PER_ROW * CELL_PITCH;
const ROW_HEIGHT = MONTH_LABEL_HEIGHT + 7 * CELL_PITCH;
const CELL_OUTLINE = 'm4 1h4q3 0 3 3v4q0 3-3 3h-4q-3 0-3-3v-4q0-3 3-3z';
const ACTIVE_LEVEL_OPACITIES = [0.3, 0.52, 0.76, 1];

/** Indexed by `HeatmapDay.level`. */
function useLevelPaints() {
  const colors = useColors();
  return [
    { color: colors.surfaceRaised, opacity: 1 },
    ...ACTIVE_LEVEL_OPACITIES.map((opacity) => ({ color: colors.accent, opacity })),
  ];
}

function HeatmapRow({ weeks, today }: { weeks: HeatmapDay[][]; today: string }) {
  const colors = useColors();
  const levelPaints = useLevelPaints();
  const language = useLanguage();
  const monthFormat = new Intl.DateTimeFormat(language, { month: 'short', timeZone: 'UTC' });
  const cells = weeks.flatMap((week, weekIndex) =>
    week.map((day) => ({
      ...day,
      x: weekIndex * CELL_PITCH,
      y: MONTH_LABEL_HEIGHT + day.weekdayIndex * CELL_PITCH,
    })),
  );
  const buildCellsPath = (isIncluded: (day: HeatmapDay) => boolean) =>
    cells
      .filter(isIncluded)
      .map(({ x, y }) => `M${x} ${y}${CELL_OUTLINE}`)
      .join('');
  const monthStarts = cells.filter(({ day }) => day.endsWith('-01'));

  return (
    <View aria-hidden style={styles.row}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${ROW_WIDTH} ${ROW_HEIGHT}`}>
        {monthStarts.map(({ day, x }) => (
          <SvgText
            key={day}
            x={Math.min(x + 1, ROW_WIDTH - MONTH_LABEL_WIDTH)}
            y={11}
            fontSize={11}
            fontFamily={FONTS.semibold}
            fill={colors.textMuted}
          >
            {monthFormat.format(new Date(day))}
          </SvgText>
        ))}
        {levelPaints.map(({ color, opacity }, level) => (
          <Path
            key={level}
            d={buildCellsPath((day) => day.level === level)}
            fill={color}
            fillOpacity={opacity}
          />
        ))}
        <Path
          d={buildCellsPath(({ day }) => day === today)}
          fill="none"
          stroke={colors.text}
          strokeWidth={1.25}
        />
      </Svg>
    </View>
  );
}

export function Heatmap({ weeks, today }: { weeks: HeatmapDay[][]; today: string }) {
  const { t } = useTranslation();
  const activeDayCount = weeks.flat().filter(({ level }) => level > 0).length;
  return (
    <View
      accessible
      role="img"
      aria-label={t('profile.activity.heatmap', { count: activeDayCount })}
      style={styles.rows}
    >
      <HeatmapRow weeks={weeks.slice(0, WEEKS_PER_ROW)} today={today} />
      <HeatmapRow weeks={weeks.slice(WEEKS_PER_ROW)} today={today} />
    </View>
  );
}

export function HeatmapLegend() {
  const { t } = useTranslation();
  const levelPaints = useLevelPaints();
  return (
    <View aria-hidden style={styles.legend}>
      <Text variant="caption" color="textMuted">
        {t('profile.activity.less')}
      </Text>
      {levelPaints.map(({ color, opacity }, level) => (
        <View key={level} style={[styles.swatch, { backgroundColor: color, opacity }]} />
      ))}
      <Text variant="caption" color="textMuted">
        {t('profile.activity.more')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { width: '100%', aspectRatio: ROW_WIDTH / ROW_HEIGHT },
  legend: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
