import { editPauseDetails, pauseSeries } from '@tracker/core/library/actions/notes';
import {
  createPauseFormSchema,
  getInitialPauseDetails,
  type PauseDetails,
} from '@tracker/core/library/pause-note';
import type { SeriesDisplay } from '@tracker/core/library/series-display';
import { MAX_CHAPTER, TEXT_LIMITS } from '@tracker/core/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { shallow } from 'zustand/vanilla/shallow';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { useSheetAction } from '../../data/hooks/use-sheet-action.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { FormSheet } from '../../ui/FormSheet.tsx';
import { SaveFooter } from '../../ui/SaveFooter.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { useRequestPushPermission } from '../notifications/use-request-push-permission.ts';

interface PauseNoteSheetProps {
  series: SeriesDisplay;
  /** `pause` puts the series on hold however the sheet is left; `edit` changes only the note. */
  mode: 'pause' | 'edit';
  onClose: () => void;
}

export function PauseNoteSheet({ series, mode, onClose }: PauseNoteSheetProps) {
  const { t } = useTranslation();
  const { formatChapter } = useFormatters();
  const { library } = useRuntime();
  const { submitAction, saveError } = useSheetAction(onClose);
  const requestPushPermission = useRequestPushPermission();
  const [initialForm] = useState(() => {
    const { text, chapter, notifyAtChapter } = getInitialPauseDetails(library.getState(), series);
    const formatField = (value: number | null) => (value === null ? '' : formatChapter(value));
    return { text, chapter: formatField(chapter), notifyAtChapter: formatField(notifyAtChapter) };
  });
  const [form, setForm] = useState(initialForm);
  const [showsErrors, setShowsErrors] = useState(false);
  const result = createPauseFormSchema(series.latestChapter).safeParse(form);
  const errors = showsErrors && result.error ? z.flattenError(result.error).fieldErrors : {};

  const submitPause = (details?: PauseDetails) =>
    void submitAction(pauseSeries(series.id, details), {
      undoMessage: t('series.status.moved', { count: 1, status: t('common.status.on_hold') }),
      onCommit: requestPushPermission,
    });
  const skipNote = mode === 'pause' ? () => submitPause() : onClose;
  const saveNote = () => {
    if (!result.success) setShowsErrors(true);
    else if (mode === 'pause') submitPause(result.data);
    else void submitAction(editPauseDetails(series.id, result.data));
  };

  const latestChapter = formatChapter(series.latestChapter ?? 0);
  return (
    <FormSheet
      title={t('series.pause.title')}
      hasUnsavedInput={!shallow(form, initialForm)}
      onClose={skipNote}
      footer={
        <SaveFooter
          onSave={saveNote}
          error={saveError}
          secondaryAction={{
            label: mode === 'pause' ? t('series.pause.skip') : t('common.cancel'),
            onPress: skipNote,
          }}
        />
      }
    >
      <TextField
        label={t('series.pause.textField')}
        placeholder={t('series.pause.textPlaceholder')}
        value={form.text}
        onChangeText={(text) => setForm({ ...form, text })}
        multiline
        maxCharacters={TEXT_LIMITS.note}
        hint={t('series.pause.textHint')}
        error={errors.text && t('common.tooLong', { max: TEXT_LIMITS.note })}
      />
      <TextField
        label={t('series.pause.chapterField')}
        value={form.chapter}
        onChangeText={(chapter) => setForm({ ...form, chapter })}
        inputMode="decimal"
        error={errors.chapter && t('series.chapter.invalid', { max: MAX_CHAPTER })}
      />
      {!series.isCustom && (
        <TextField
          label={t('series.pause.reminderField')}
          value={form.notifyAtChapter}
          onChangeText={(notifyAtChapter) => setForm({ ...form, notifyAtChapter })}
          inputMode="decimal"
          placeholder={
            series.latestChapter ? t('series.chapter.latest', { chapter: latestChapter }) : ''
          }
          hint={t('series.pause.reminderHint')}
          error={
            errors.notifyAtChapter &&
            t('series.pause.reminderInvalid', { chapter: latestChapter, max: MAX_CHAPTER })
          }
        />
      )}
    </FormSheet>
  );
}
