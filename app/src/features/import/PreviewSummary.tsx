import type { ImportPreview } from '@tracker/core/import/preview-import';
import { FREE_PLAN_LIMITS } from '@tracker/core/limits';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { SwitchRow } from '../../ui/ListRow.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { SPACING } from '../../ui/theme.ts';
import { useOpenPaywall } from '../paywall/use-open-paywall.ts';
import type { ImportFlow } from './import-flow.ts';
import type { ListStep } from './import-steps.ts';
import { ImportHero } from './ImportHero.tsx';
import { PreviewQuestions } from './PreviewQuestions.tsx';
import { StatusBreakdown } from './StatusBreakdown.tsx';

interface PreviewSummaryProps {
  flow: ImportFlow;
  step: ListStep;
  preview: ImportPreview;
}

export function PreviewSummary({ flow, step, preview }: PreviewSummaryProps) {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  const { seriesIds, addedCount, updatedCount, heldCount, conflictCount } = preview;
  const { format, ignoredColumns = [] } = step.list;
  const existingCount = seriesIds.length - addedCount;
  return (
    <View style={styles.summary}>
      <ImportHero
        seriesIds={seriesIds}
        getTitle={(id) => preview.rows.find(({ seriesId }) => seriesId === id)?.row.title}
        title={t('common.seriesCount', { count: seriesIds.length })}
        subtitle={`${t(`importExport.source.${format}`)} · ${t('common.chapterCount', { count: preview.chapterSum })}`}
      >
        <StatusBreakdown statusCounts={preview.statusCounts} />
      </ImportHero>
      <PreviewQuestions
        step={step}
        onChange={(options) => void flow.updateOptions(step, options)}
      />
      {heldCount > 0 && (
        <Notice
          icon={CirclePause}
          title={t('importExport.preview.heldTitle', { count: heldCount })}
          message={t('importExport.preview.heldMessage', {
            limit: FREE_PLAN_LIMITS.readingEntries,
          })}
        >
          <Button
            label={t('importExport.preview.offerPro')}
            variant="tinted"
            onPress={() => openPaywall('import')}
            style={styles.offer}
          />
        </Notice>
      )}
      {existingCount > 0 && (
        <Notice
          icon={Info}
          tone="success"
          title={t('importExport.preview.existingTitle', { count: existingCount })}
          message={
            updatedCount > 0
              ? t('importExport.preview.existingUpdated', { count: updatedCount })
              : t('importExport.preview.existingUnchanged')
          }
        />
      )}
      {conflictCount > 0 && (
        <Card isFlush>
          <SwitchRow
            title={t('importExport.preview.preferFile')}
            description={t('importExport.preview.conflicts', { count: conflictCount })}
            value={step.prefersFile}
            onValueChange={(prefersFile) => flow.updateAnswers(step, { prefersFile })}
          />
        </Card>
      )}
      {ignoredColumns.length > 0 && (
        <Notice
          icon={Info}
          title={t('importExport.preview.ignoredColumns', { names: ignoredColumns.join(', ') })}
          message={t('importExport.preview.knownColumns')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.sm },
  offer: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACING.xs },
});
