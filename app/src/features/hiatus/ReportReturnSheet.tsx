import { NOT_ON_HIATUS } from '@tracker/core/api/hiatus';
import { parseHttpUrl } from '@tracker/core/http-url';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../../data/api/errors.ts';
import { describeRequestError } from '../../i18n/describe-request-error.ts';
import { Button } from '../../ui/Button.tsx';
import { FormSheet } from '../../ui/FormSheet.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField } from '../../ui/TextField.tsx';

interface ReportReturnSheetProps {
  onSubmit: (evidenceUrl: string | null) => Promise<void>;
  onClose: () => void;
}

export function ReportReturnSheet({ onSubmit, onClose }: ReportReturnSheetProps) {
  const { t } = useTranslation();
  const [linkText, setLinkText] = useState('');
  const [isLinkInvalid, setIsLinkInvalid] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const hasLinkText = linkText.trim() !== '';

  function handleFailure(error: unknown): void {
    setIsSending(false);
    setFailureMessage(
      error instanceof ApiError && error.code === NOT_ON_HIATUS
        ? t('hiatus.sheet.notOnHiatus')
        : describeRequestError(error, t),
    );
  }

  function sendReport(): void {
    const evidenceUrl = parseHttpUrl(linkText);
    if (hasLinkText && !evidenceUrl) return setIsLinkInvalid(true);
    setIsSending(true);
    setFailureMessage(null);
    onSubmit(evidenceUrl).then(onClose, handleFailure);
  }

  return (
    <FormSheet
      title={t('hiatus.sheet.title')}
      hasUnsavedInput={hasLinkText}
      onClose={onClose}
      footer={
        <Button label={t('hiatus.sheet.submit')} isLoading={isSending} onPress={sendReport} />
      }
    >
      <Text color="textMuted">{t('hiatus.sheet.explanation')}</Text>
      <TextField
        label={t('hiatus.sheet.evidenceLabel')}
        hint={t('hiatus.sheet.evidenceHint')}
        error={isLinkInvalid ? t('common.invalidLink') : null}
        value={linkText}
        onChangeText={(text) => {
          setLinkText(text);
          setIsLinkInvalid(false);
        }}
        onSubmitEditing={sendReport}
        placeholder="https://"
        inputMode="url"
        enterKeyHint="send"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {failureMessage && <Notice icon={CircleAlert} tone="danger" title={failureMessage} />}
    </FormSheet>
  );
}
