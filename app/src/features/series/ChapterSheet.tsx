import { logChapter } from '@tracker/core/library/actions/chapters';
import { chapterInputSchema } from '@tracker/core/library/chapter-input';
import type { SeriesDisplay } from '@tracker/core/library/series-display';
import { MAX_CHAPTER } from '@tracker/core/limits';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useChapter } from '../../data/hooks/use-library.ts';
import { useSheetAction } from '../../data/hooks/use-sheet-action.ts';
import { useFormatters } from '../../i18n/use-formatters.ts';
import { SaveFooter } from '../../ui/SaveFooter.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { TextField } from '../../ui/TextField.tsx';

export function ChapterSheet({ series, onClose }: { series: SeriesDisplay; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatChapter } = useFormatters();
  const { submitAction, saveError } = useSheetAction(onClose);
  const currentChapter = useChapter(series.id);
  const [input, setInput] = useState(formatChapter(currentChapter));
  const [showsErrors, setShowsErrors] = useState(false);
  const chapter = chapterInputSchema.safeParse(input).data;

  // In a browser, a sheet that this one replaces restores the focus after `autoFocus` has run.
  const inputRef = useRef<TextInput>(null);
  useEffect(() => inputRef.current?.focus(), []);

  const saveChapter = () => {
    if (chapter === undefined) return setShowsErrors(true);
    if (chapter === currentChapter) return onClose();
    const undoMessage = t('series.chapter.changed', { chapter: formatChapter(chapter) });
    void submitAction(logChapter(series.id, chapter), { undoMessage });
  };

  return (
    <Sheet
      title={t('series.chapter.sheetTitle')}
      onClose={onClose}
      footer={<SaveFooter onSave={saveChapter} error={saveError} />}
    >
      <TextField
        ref={inputRef}
        label={t('series.chapter.field')}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={saveChapter}
        inputMode="decimal"
        autoFocus
        selectTextOnFocus
        hint={
          series.latestChapter
            ? t('series.chapter.latest', { chapter: formatChapter(series.latestChapter) })
            : undefined
        }
        error={
          showsErrors && chapter === undefined
            ? t('series.chapter.invalid', { max: MAX_CHAPTER })
            : null
        }
      />
    </Sheet>
  );
}
