import type { ReadOptions } from '@tracker/core/import/conventions';
import { DATE_ORDERS } from '@tracker/core/import/fields/date';
import { READING_STATUSES } from '@tracker/core/sync/values';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card.tsx';
import { Chip } from '../../ui/Chip.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import type { ListStep } from './import-steps.ts';

interface QuestionProps<Value> {
  question: string;
  hint?: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

function Question<Value>({
  question,
  hint,
  values,
  selectedValue,
  getLabel,
  onSelect,
}: QuestionProps<Value>) {
  return (
    <View style={styles.question}>
      <Text variant="label">{question}</Text>
      {hint && (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
      <View role="radiogroup" aria-label={question} style={styles.answers}>
        {values.map((value) => (
          <Chip
            key={getLabel(value)}
            role="radio"
            label={getLabel(value)}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </View>
  );
}

interface PreviewQuestionsProps {
  step: ListStep;
  onChange: (changedOptions: ReadOptions) => void;
}

/** Asks about what the file leaves open, with the most likely answer selected. */
export function PreviewQuestions({ step, onChange }: PreviewQuestionsProps) {
  const { t } = useTranslation();
  const { status, ratingScale, dateOrder } = step.analysis.questions;
  if (!status && !ratingScale && !dateOrder) return null;
  const isMangaUpdatesList = step.list.format === 'mangaupdates';
  return (
    <Card>
      {status && (
        <Question
          question={
            isMangaUpdatesList
              ? t('importExport.question.list')
              : t('importExport.question.status', { count: status.rowCount })
          }
          hint={isMangaUpdatesList ? undefined : t('importExport.question.automaticHint')}
          values={isMangaUpdatesList ? READING_STATUSES : [undefined, ...READING_STATUSES]}
          selectedValue={step.options.defaultStatus}
          getLabel={(value) =>
            value ? t(`common.status.${value}`) : t('importExport.question.automatic')
          }
          onSelect={(defaultStatus) => onChange({ defaultStatus })}
        />
      )}
      {ratingScale && (
        <Question
          question={t('importExport.question.ratingScale')}
          values={ratingScale.choices}
          selectedValue={step.options.ratingScale ?? ratingScale.value}
          getLabel={(scale) => t('importExport.question.outOf', { scale })}
          onSelect={(scale) => onChange({ ratingScale: scale })}
        />
      )}
      {dateOrder && (
        <Question
          question={t('importExport.question.dateOrder', { example: dateOrder.example })}
          values={DATE_ORDERS}
          selectedValue={step.options.dateOrder ?? dateOrder.value}
          getLabel={(order) => t(`importExport.question.${order}`)}
          onSelect={(order) => onChange({ dateOrder: order })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACING.xs },
  answers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
