import { updateProfile } from '@tracker/core/library/actions/profile';
import { getProfile } from '@tracker/core/library/selectors';
import { TEXT_LIMITS } from '@tracker/core/limits';
import { isWithinLength, sanitizeText } from '@tracker/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { useSheetAction } from '../../data/hooks/use-sheet-action.ts';
import { FormSheet } from '../../ui/FormSheet.tsx';
import { SaveFooter } from '../../ui/SaveFooter.tsx';
import { TextField } from '../../ui/TextField.tsx';

export function DisplayNameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { submitAction, saveError } = useSheetAction(onClose);
  const savedName = useLibrary((state) => getProfile(state).displayName) ?? '';
  const [name, setName] = useState(savedName);
  const sanitizedName = sanitizeText(name);
  const lengthError = isWithinLength(sanitizedName, TEXT_LIMITS.displayName)
    ? null
    : t('common.tooLong', { max: TEXT_LIMITS.displayName });

  function saveName(): void {
    if (!lengthError) void submitAction(updateProfile({ displayName: sanitizedName || null }));
  }

  return (
    <FormSheet
      title={t('settings.displayName.title')}
      hasUnsavedInput={name !== savedName}
      onClose={onClose}
      footer={<SaveFooter onSave={saveName} error={saveError} />}
    >
      <TextField
        label={t('settings.displayName.title')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveName}
        placeholder={t('settings.displayName.neutral')}
        hint={t('settings.displayName.hint')}
        error={lengthError}
        maxCharacters={TEXT_LIMITS.displayName}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
