import { useNavigation } from '@react-navigation/native';
import { LANGUAGES } from '@tracker/core/language';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlan } from '../../data/hooks/use-library.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { useManageSubscription } from '../paywall/use-manage-subscription.ts';
import { deleteAccount } from './account-requests.ts';
import { ErrorMessage } from './ErrorMessage.tsx';
import { useAccountTask } from './use-account-task.ts';

function BillingWarning() {
  const { t } = useTranslation();
  const manageSubscription = useManageSubscription();
  return (
    <Notice
      icon={CreditCard}
      title={t('account.deletion.billing.title')}
      message={t('account.deletion.billing.message')}
    >
      <Button
        label={t('account.deletion.billing.manage')}
        variant="tinted"
        onPress={manageSubscription}
      />
    </Notice>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const plan = usePlan();
  const { runTask, isRunning, errorMessage } = useAccountTask();
  const [typedWord, setTypedWord] = useState('');
  const [needsManualAppleRevocation, setNeedsManualAppleRevocation] = useState(false);
  const isConfirmed = LANGUAGES.some(
    (lng) => typedWord.trim().toUpperCase() === t('account.deletion.word', { lng }),
  );

  function resetNavigation(): void {
    onClose();
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  }

  function submitDeletion(): void {
    if (!isConfirmed) return;
    runTask(async () => {
      const response = await deleteAccount(runtime);
      if (response.needsManualAppleRevocation) setNeedsManualAppleRevocation(true);
      else resetNavigation();
    });
  }

  if (needsManualAppleRevocation) {
    return (
      <Sheet
        title={t('account.deletion.manualRevocation.title')}
        onClose={resetNavigation}
        footer={<Button label={t('common.done')} onPress={resetNavigation} />}
      >
        <Text color="textMuted">{t('account.deletion.manualRevocation.message')}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('account.deletion.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorMessage message={errorMessage} />
          <Button
            label={t('account.deletion.confirm')}
            variant="danger"
            disabled={!isConfirmed}
            isLoading={isRunning}
            onPress={submitDeletion}
          />
        </>
      }
    >
      <Text color="textMuted">{t('account.deletion.message')}</Text>
      {plan === 'pro' && <BillingWarning />}
      <TextField
        label={t('account.deletion.prompt', { word: t('account.deletion.word') })}
        value={typedWord}
        onChangeText={setTypedWord}
        onSubmitEditing={submitDeletion}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </Sheet>
  );
}
