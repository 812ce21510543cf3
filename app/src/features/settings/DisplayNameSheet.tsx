import { updateProfile } from '@tracker/core/library/actions/profile';
import { getProfile } from '@tracker/core/library/selectors';
import { TEXT_LIMITS } from '@tracker/core/limits';
import { isWithinLength, sanitizeText } from '@tracker/core/text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLibraryAction } from '../../data/hooks/use-library-action.ts';
import { useLibrary } from '../../data/hooks/use-library.ts';
import { Button } from '../../ui/Button.tsx';
import { FormSheet } from '../../ui/FormSheet.tsx';
import { TextField } from '../../ui/TextField.tsx';

export function DisplayNameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const runAction = useLibraryAction();
  const savedName = useLibrary((state) => getProfile(state).displayName) ?? '';
  const [name, setName] = useState(savedName);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const sanitizedName = sanitizeText(name);
  const lengthError = isWithinLength(sanitizedName, TEXT_LIMITS.displayName)
    ? null
    : t('common.tooLong', { max: TEXT_LIMITS.displayName });

  async function saveName() {
    if (lengthError) return;
    const outcome = await runAction(updateProfile({ displayName: sanitizedName || null }));
    if (outcome === 'failed') setHasSaveFailed(true);
    else onClose();
  }

  return (
    <FormSheet
      title={t('settings.displayName.title')}
      hasUnsavedInput={name !== savedName}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          disabled={lengthError !== null}
          onPress={() => void saveName()}
        />
      }
    >
      <TextField
        label={t('settings.displayName.title')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => void saveName()}
        placeholder={t('settings.displayName.neutral')}
        hint={t('settings.displayName.hint')}
        error={lengthError ?? (hasSaveFailed ? t('common.saveFailed') : null)}
        maxCharacters={TEXT_LIMITS.displayName}
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
      />
    </FormSheet>
  );
}
