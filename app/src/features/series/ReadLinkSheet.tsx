import { parseHttpUrl } from '@tracker/core/http-url';
import { updateEntry } from '@tracker/core/library/actions/entries';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheetAction } from '../../data/hooks/use-sheet-action.ts';
import { FormSheet } from '../../ui/FormSheet.tsx';
import { SaveFooter } from '../../ui/SaveFooter.tsx';
import { TextField } from '../../ui/TextField.tsx';

interface ReadLinkSheetProps {
  seriesId: string;
  savedUrl: string | null;
  onClose: () => void;
}

export function ReadLinkSheet({ seriesId, savedUrl, onClose }: ReadLinkSheetProps) {
  const { t } = useTranslation();
  const { submitAction, saveError } = useSheetAction(onClose);
  const [input, setInput] = useState(savedUrl ?? '');
  const [showsErrors, setShowsErrors] = useState(false);
  const readUrl = parseHttpUrl(input);

  const removeLink = () =>
    void submitAction(updateEntry(seriesId, { readUrl: null }), {
      undoMessage: t('series.readLink.removed'),
    });
  const saveLink = () => {
    if (readUrl) void submitAction(updateEntry(seriesId, { readUrl }));
    else if (savedUrl && input.trim() === '') removeLink();
    else setShowsErrors(true);
  };

  return (
    <FormSheet
      title={t('series.readLink.title')}
      hasUnsavedInput={input !== (savedUrl ?? '')}
      onClose={onClose}
      footer={
        <SaveFooter
          onSave={saveLink}
          error={saveError}
          secondaryAction={
            savedUrl ? { label: t('series.readLink.remove'), onPress: removeLink } : undefined
          }
        />
      }
    >
      <TextField
        label={t('series.readLink.field')}
        placeholder="https://"
        value={input}
        onChangeText={setInput}
        onSubmitEditing={saveLink}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        hint={t('series.readLink.hint')}
        error={showsErrors && !readUrl ? t('common.invalidLink') : null}
      />
    </FormSheet>
  );
}
