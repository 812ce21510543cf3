import type { HiatusReport } from '@tracker/core/api/hiatus';
import type { Series } from '@tracker/core/catalogue/series';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSeries } from '../../data/hooks/use-series.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { ReportReturnSheet } from './ReportReturnSheet.tsx';
import { useHiatusReport } from './use-hiatus-report.ts';

const REPORT_APPEARANCES = {
  pending: { icon: Hourglass, tone: 'warning' },
  confirmed: { icon: CircleCheck, tone: 'success' },
  rejected: { icon: CircleSlash, tone: 'danger' },
} as const;

function ReportNotice({ report: { state, createdAt, closedAt } }: { report: HiatusReport }) {
  const { t } = useTranslation();
  const date = useFormatters().formatDate(new Date(closedAt ?? createdAt));
  return (
    <Notice
      {...REPORT_APPEARANCES[state]}
      title={t(`hiatus.report.${state}.title`)}
      message={t(`hiatus.report.${state}.message`, { date })}
    />
  );
}

function ReportInvitation({ onReport }: { onReport: () => void }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.invitation}>
        <Text variant="bodyStrong">{t('hiatus.invitation.title')}</Text>
        <Text variant="caption" color="textMuted">
          {t('hiatus.invitation.message')}
        </Text>
      </View>
      <Button
        variant="secondary"
        icon={Megaphone}
        label={t('hiatus.reportAction')}
        onPress={onReport}
      />
    </Card>
  );
}

function SeriesReport({ series }: { series: Series }) {
  const { report, submitReport } = useHiatusReport(series);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canReport = series.pubStatus === 'hiatus' && report?.state !== 'pending';
  if (!canReport && !report && !isSheetOpen) return null;
  return (
    <View style={styles.block}>
      {report && <ReportNotice report={report} />}
      {canReport && <ReportInvitation onReport={() => setIsSheetOpen(true)} />}
      {isSheetOpen && (
        <ReportReturnSheet onSubmit={submitReport} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

export function HiatusReportCard({ seriesId }: { seriesId: string }) {
  const series = useSeries(seriesId);
  return series ? <SeriesReport series={series} /> : null;
}

const styles = StyleSheet.create({
  block: { gap: SPACING.sm },
  invitation: { gap: SPACING.xs },
});
