import { buildHeatmapWeeks, computeStreaks } from '@tracker/core/profile/activity';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Skeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING } from '../../ui/theme.ts';
import { Heatmap, HeatmapLegend } from './Heatmap.tsx';
import { Statistics } from './Statistics.tsx';
import { useDailyActivity } from './use-daily-activity.ts';

export function ActivityCard() {
  const { t } = useTranslation();
  const { activity, today, hasFailed, reloadActivity } = useDailyActivity();
  if (hasFailed) {
    return (
      <Notice icon={CircleAlert} tone="danger" title={t('profile.activity.failed')}>
        <Button label={t('common.retry')} variant="tinted" onPress={reloadActivity} />
      </Notice>
    );
  }
  if (!activity) return <Skeleton style={styles.skeleton} />;

  const streaks = computeStreaks(activity, today);
  const weeks = buildHeatmapWeeks(activity, today);
  const yearChapterCount = weeks.flat().reduce((sum, day) => sum + day.chapterCount, 0);
  const describeDays = (count: number) => ({
    value: count,
    unit: t('profile.activity.dayUnit', { count }),
  });
  return (
    <Card>
      <Statistics
        items={[
          {
            label: t('profile.activity.today'),
            value: activity.get(today) ?? 0,
            unit: t('profile.activity.chapterUnit'),
          },
          { label: t('profile.activity.currentStreak'), ...describeDays(streaks.current) },
          { label: t('profile.activity.bestStreak'), ...describeDays(streaks.best) },
        ]}
      />
      <Heatmap weeks={weeks} today={today} />
      <View style={styles.footer}>
        <Text variant="caption" color="textMuted">
          {yearChapterCount > 0
            ? t('profile.activity.summary', { count: yearChapterCount })
            : t('profile.activity.empty')}
        </Text>
        {yearChapterCount > 0 && <HeatmapLegend />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 336, borderRadius: RADIUS.lg },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
