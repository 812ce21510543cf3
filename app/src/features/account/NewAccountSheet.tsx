import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { Text } from '../../ui/Text.tsx';
import { uploadLibrary } from './sign-in.ts';
import { TaskSheet } from './TaskSheet.tsx';
import { useAccountTask } from './use-account-task.ts';

interface NewAccountSheetProps {
  onCreated: () => void;
  onClose: () => void;
}

export function NewAccountSheet({ onCreated, onClose }: NewAccountSheetProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const task = useAccountTask();
  return (
    <TaskSheet
      title={t('account.newAccount.title')}
      onClose={onClose}
      task={task}
      action={{
        label: t('account.newAccount.confirm'),
        onPress: () => task.runTask(() => uploadLibrary(runtime).then(onCreated)),
      }}
    >
      <Text color="textMuted">{t('account.newAccount.message')}</Text>
    </TaskSheet>
  );
}
