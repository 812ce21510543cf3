import {
  customSeriesFormSchema,
  type CustomSeriesDetails,
} from '@tracker/core/library/custom-series-form';
import { SERIES_TYPES } from '@tracker/core/catalogue/series';
import { MAX_CHAPTER, TEXT_LIMITS } from '@tracker/core/limits';
import { sanitizeText } from '@tracker/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { Chip } from '../../ui/Chip.tsx';
import { FormSheet } from '../../ui/FormSheet.tsx';
import { SaveFooter } from '../../ui/SaveFooter.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { SPACING } from '../../ui/theme.ts';

interface CustomSeriesFormProps {
  title: string;
  saveLabel?: string;
  initialDetails: CustomSeriesDetails;
  saveError: string | null;
  onSave: (details: CustomSeriesDetails) => void;
  onClose: () => void;
}

export function CustomSeriesForm({
  title,
  saveLabel,
  initialDetails,
  saveError,
  onSave,
  onClose,
}: CustomSeriesFormProps) {
  const { t } = useTranslation();
  const { formatChapter } = useFormatters();
  const initialCount =
    initialDetails.chapterCount === null ? '' : formatChapter(initialDetails.chapterCount);
  const [form, setForm] = useState({ ...initialDetails, chapterCount: initialCount });
  const [showsErrors, setShowsErrors] = useState(false);
  const result = customSeriesFormSchema.safeParse(form);
  const errors = showsErrors && result.error ? z.flattenError(result.error).fieldErrors : {};
  const titleError =
    sanitizeText(form.title) === ''
      ? t('customSeries.titleRequired')
      : t('common.tooLong', { max: TEXT_LIMITS.title });

  const saveForm = () => {
    if (result.success) onSave(result.data);
    else setShowsErrors(true);
  };

  return (
    <FormSheet
      title={title}
      hasUnsavedInput={form.title !== initialDetails.title || form.chapterCount !== initialCount}
      onClose={onClose}
      footer={<SaveFooter saveLabel={saveLabel} onSave={saveForm} error={saveError} />}
    >
      <TextField
        label={t('customSeries.titleField')}
        value={form.title}
        onChangeText={(text) => setForm({ ...form, title: text })}
        onSubmitEditing={saveForm}
        autoCapitalize="words"
        autoFocus={initialDetails.title === ''}
        hint={t('customSeries.privacy')}
        error={errors.title && titleError}
      />
      <View>
        <Text variant="label">{t('customSeries.typeField')}</Text>
        <View role="radiogroup" aria-label={t('customSeries.typeField')} style={styles.types}>
          {SERIES_TYPES.map((type) => (
            <Chip
              key={type}
              role="radio"
              label={t(`common.seriesType.${type}`)}
              isSelected={form.type === type}
              onPress={() => setForm({ ...form, type: form.type === type ? null : type })}
            />
          ))}
        </View>
      </View>
      <TextField
        label={t('customSeries.chapterCountField')}
        value={form.chapterCount}
        onChangeText={(chapterCount) => setForm({ ...form, chapterCount })}
        onSubmitEditing={saveForm}
        inputMode="decimal"
        error={errors.chapterCount && t('series.chapter.invalid', { max: MAX_CHAPTER })}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  types: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
