import { parseRecoveryCode, RECOVERY_CODE_LENGTH } from '@tracker/core/account/recovery-code';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { Button } from '../../ui/Button.tsx';
import { FormSheet } from '../../ui/FormSheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { signInWithRecoveryCode, type SignInResult } from './sign-in.ts';
import { useAccountTask } from './use-account-task.ts';

interface EnterRecoveryCodeSheetProps {
  onResult: (result: SignInResult) => void;
  onClose: () => void;
}

export function EnterRecoveryCodeSheet({ onResult, onClose }: EnterRecoveryCodeSheetProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { runTask, isRunning, errorMessage, clearError } = useAccountTask();
  const [text, setText] = useState('');
  const [isMalformed, setIsMalformed] = useState(false);

  function changeText(newText: string): void {
    setText(newText);
    setIsMalformed(false);
    clearError();
  }

  function submitCode(): void {
    const code = parseRecoveryCode(text);
    if (code) runTask(async () => onResult(await signInWithRecoveryCode(runtime, code)));
    else setIsMalformed(true);
  }

  const formatError = t('account.enterCode.malformed', { length: RECOVERY_CODE_LENGTH });
  return (
    <FormSheet
      title={t('account.enterCode.title')}
      hasUnsavedInput={text !== ''}
      onClose={onClose}
      footer={
        <Button label={t('account.enterCode.confirm')} isLoading={isRunning} onPress={submitCode} />
      }
    >
      <Text color="textMuted">{t('account.enterCode.message')}</Text>
      <TextField
        label={t('account.recoveryCode.title')}
        value={text}
        onChangeText={changeText}
        onSubmitEditing={submitCode}
        hint={t('account.enterCode.hint')}
        error={isMalformed ? formatError : errorMessage}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
      />
    </FormSheet>
  );
}
