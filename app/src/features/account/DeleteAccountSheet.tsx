import { useNavigation } from '@react-navigation/native';
import { LANGUAGES } from '@tracker/core/language';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlan } from '../../data/hooks/use-library.ts';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { Button } from '../../ui/Button.tsx';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextField } from '../../ui/TextField.tsx';
import { SPACING } from '../../ui/theme.ts';
import { useManageSubscription } from '../paywall/use-manage-subscription.ts';
import { deleteAccount } from './account-requests.ts';
import { TaskSheet } from './TaskSheet.tsx';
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
        style={styles.manageButton}
      />
    </Notice>
  );
}

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const plan = usePlan();
  const task = useAccountTask();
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
    task.runTask(async () => {
      const response = await deleteAccount(runtime);
      if (response.needsManualAppleRevocation) setNeedsManualAppleRevocation(true);
      else resetNavigation();
    });
  }

  if (needsManualAppleRevocation) {
    return (
      <TaskSheet
        title={t('account.deletion.manualRevocation.title')}
        onClose={resetNavigation}
        task={task}
        action={{ label: t('common.done'), onPress: resetNavigation }}
      >
        <Text color="textMuted">{t('account.deletion.manualRevocation.message')}</Text>
      </TaskSheet>
    );
  }
  return (
    <TaskSheet
      title={t('account.deletion.title')}
      onClose={onClose}
      task={task}
      action={{
        label: t('account.deletion.confirm'),
        variant: 'danger',
        disabled: !isConfirmed,
        onPress: submitDeletion,
      }}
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
    </TaskSheet>
  );
}

const styles = StyleSheet.create({ manageButton: { marginTop: SPACING.sm } });
