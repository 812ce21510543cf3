import type { ImportPreview } from '@tracker/core/import/preview-import';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/Button.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import type { ListStep } from './import-steps.ts';

interface PreviewFooterProps {
  step: ListStep;
  preview: ImportPreview;
  onConfirm: () => void;
}

export function PreviewFooter({ step, preview, onConfirm }: PreviewFooterProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { refused, questions } = step.analysis;
  const changedCount = preview.addedCount + preview.updatedCount;
  const unreviewedCount = preview.rows.filter(
    ({ outcome, index }) => outcome === 'review' && !step.choices.has(index),
  ).length;
  const needsListChoice =
    step.list.format === 'mangaupdates' && questions.status && !step.options.defaultStatus;

  function getLabel(): string {
    if (needsListChoice) return t('importExport.preview.chooseList');
    if (changedCount === 0) return t('importExport.preview.nothingNew');
    return t('importExport.preview.confirm', { count: changedCount });
  }

  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.md) }]}>
      {unreviewedCount > 0 && (
        <Text variant="label" color="warning" align="center">
          {t('importExport.preview.unreviewed', { count: unreviewedCount })}
        </Text>
      )}
      {refused.length > 0 && (
        <Text variant="label" color="warning" align="center">
          {t('importExport.preview.refused', { count: refused.length })}
        </Text>
      )}
      <Button
        label={getLabel()}
        disabled={needsListChoice || changedCount === 0}
        isLoading={step.isStale}
        onPress={onConfirm}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.surfaceRaised,
  },
}));
