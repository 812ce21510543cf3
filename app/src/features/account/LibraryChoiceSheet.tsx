import { LIBRARY_CHOICES, type LibraryChoice } from '@tracker/core/api/account';
import Cloud from 'lucide-react-native/icons/cloud';
import Merge from 'lucide-react-native/icons/merge';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { OptionRow } from '../../ui/ListRow.tsx';
import { SPACING } from '../../ui/theme.ts';
import { LibrarySummaryCard } from './LibrarySummaryCard.tsx';
import { completeSignIn, type PendingSignIn } from './sign-in.ts';
import { TaskSheet } from './TaskSheet.tsx';
import { useAccountTask } from './use-account-task.ts';

const CHOICE_ICONS = { merge: Merge, keep_this: Smartphone, keep_that: Cloud };

interface LibraryChoiceSheetProps {
  pending: PendingSignIn;
  onSignedIn: () => void;
  onClose: () => void;
}

export function LibraryChoiceSheet({ pending, onSignedIn, onClose }: LibraryChoiceSheetProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const task = useAccountTask();
  const [selectedChoice, setSelectedChoice] = useState<LibraryChoice>('merge');
  const hasFailed = task.errorMessage !== null;
  // A request that failed here may have succeeded on the server, so a retry cannot change it.
  const choices = task.isRunning || hasFailed ? [selectedChoice] : LIBRARY_CHOICES;
  const submitChoice = () =>
    task.runTask(() => completeSignIn(runtime, pending.ticket, selectedChoice).then(onSignedIn));

  return (
    <TaskSheet
      title={t('account.choice.title')}
      layout="flush"
      onClose={onClose}
      task={task}
      action={{
        label: hasFailed ? t('common.retry') : t(`account.choice.${selectedChoice}.confirm`),
        variant: selectedChoice === 'merge' ? 'primary' : 'danger',
        onPress: submitChoice,
      }}
    >
      <View style={styles.libraries}>
        <LibrarySummaryCard
          title={t('account.choice.thisLibrary')}
          summary={pending.thisLibrary}
          isKept={selectedChoice !== 'keep_that'}
        />
        <LibrarySummaryCard
          title={t('account.choice.thatLibrary')}
          summary={pending.thatLibrary}
          isKept={selectedChoice !== 'keep_this'}
        />
      </View>
      <View role="radiogroup" aria-label={t('account.choice.title')}>
        {choices.map((choice) => (
          <OptionRow
            key={choice}
            icon={CHOICE_ICONS[choice]}
            title={t(`account.choice.${choice}.title`)}
            description={t(`account.choice.${choice}.description`)}
            isSelected={choice === selectedChoice}
            onPress={() => setSelectedChoice(choice)}
          />
        ))}
      </View>
    </TaskSheet>
  );
}

const styles = StyleSheet.create({
  libraries: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
