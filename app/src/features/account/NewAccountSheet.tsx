import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { Button } from '../../ui/Button.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { ErrorMessage } from './ErrorMessage.tsx';
import { uploadLibrary } from './sign-in.ts';
import { useAccountTask } from './use-account-task.ts';

interface NewAccountSheetProps {
  onCreated: () => void;
  onClose: () => void;
}

export function NewAccountSheet({ onCreated, onClose }: NewAccountSheetProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { runTask, isRunning, errorMessage } = useAccountTask();
  return (
    <Sheet
      title={t('account.newAccount.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorMessage message={errorMessage} />
          <Button
            label={t('account.newAccount.confirm')}
            isLoading={isRunning}
            onPress={() => runTask(() => uploadLibrary(runtime).then(onCreated))}
          />
        </>
      }
    >
      <Text color="textMuted">{t('account.newAccount.message')}</Text>
    </Sheet>
  );
}
