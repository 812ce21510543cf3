import type { Backup } from '@tracker/core/export/backup';
import { summarizeBackup } from '@tracker/core/import/backup-contents';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { ScreenScroll } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { ImportHero } from './ImportHero.tsx';

const COUNT_NAMES = ['noteCount', 'listCount', 'eventCount'] as const;

export function BackupPreview({ backup, onConfirm }: { backup: Backup; onConfirm: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const summary = summarizeBackup(backup.rows);
  return (
    <ScreenScroll>
      <ImportHero
        seriesIds={summary.seriesIds}
        getTitle={(id) =>
          backup.titles[id] ?? backup.rows.customSeries?.find((series) => series.id === id)?.title
        }
        title={t('common.seriesCount', { count: summary.seriesIds.length })}
        subtitle={t('importExport.backup.date', { date: formatDate(new Date(backup.exportedAt)) })}
      >
        <Card>
          {COUNT_NAMES.map((name) => (
            <View key={name} style={styles.row}>
              <Text color="textMuted" style={styles.label}>
                {t(`importExport.backup.${name}`)}
              </Text>
              <Text variant="heading">{formatNumber(summary[name])}</Text>
            </View>
          ))}
        </Card>
        <Notice
          icon={ArchiveRestore}
          title={t('importExport.backup.mergeTitle')}
          message={t('importExport.backup.mergeMessage')}
        />
        <Button label={t('importExport.backup.confirm')} onPress={onConfirm} />
      </ImportHero>
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  label: { flex: 1 },
});
