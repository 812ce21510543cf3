import { splitRecoveryCode } from '@tracker/core/account/recovery-code';
import { setStringAsync } from 'expo-clipboard';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRuntime } from '../../data/hooks/use-runtime.ts';
import { Button } from '../../ui/Button.tsx';
import { ErrorMessage } from '../../ui/ErrorMessage.tsx';
import { createStyles } from '../../ui/create-styles.ts';
import { Notice } from '../../ui/Notice.tsx';
import { Text } from '../../ui/Text.tsx';
import { FONTS, RADIUS, SPACING } from '../../ui/theme.ts';
import { createRecoveryCode } from './account-requests.ts';
import { TaskSheet } from './TaskSheet.tsx';
import { useAccountTask } from './use-account-task.ts';

const GROUPS_PER_LINE = 3;

function NewRecoveryCode({ code }: { code: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isCopied, setIsCopied] = useState<boolean | null>(null);
  const groups = splitRecoveryCode(code);
  const lines = [groups.slice(0, GROUPS_PER_LINE), groups.slice(GROUPS_PER_LINE)];
  const copyCode = () => {
    setStringAsync(groups.join('-')).then(setIsCopied, () => setIsCopied(false));
  };
  return (
    <>
      <View style={styles.panel}>
        <Text selectable align="center" style={styles.code}>
          {lines.map((line) => line.join(' ')).join('\n')}
        </Text>
        <Button
          label={isCopied ? t('account.recoveryCode.copied') : t('account.recoveryCode.copy')}
          icon={isCopied ? Check : Copy}
          variant="secondary"
          onPress={copyCode}
        />
        <ErrorMessage message={isCopied === false ? t('account.recoveryCode.copyFailed') : null} />
      </View>
      <Notice
        icon={EyeOff}
        title={t('account.recoveryCode.shownOnce')}
        message={t('account.recoveryCode.keepPrivate')}
      />
    </>
  );
}

interface RecoveryCodeSheetProps {
  hasCode: boolean;
  onCreated: () => void;
  onClose: () => void;
}

export function RecoveryCodeSheet({ hasCode, onCreated, onClose }: RecoveryCodeSheetProps) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const task = useAccountTask();
  const [code, setCode] = useState<string | null>(null);
  const mode = hasCode ? 'replace' : 'create';

  const requestCode = () =>
    task.runTask(async () => {
      setCode(await createRecoveryCode(runtime));
      onCreated();
    });

  const action = code
    ? { label: t('account.recoveryCode.saved'), onPress: onClose }
    : { label: t(`account.recoveryCode.${mode}.confirm`), onPress: requestCode };
  return (
    <TaskSheet
      title={t('account.recoveryCode.title')}
      task={task}
      action={action}
      onClose={onClose}
    >
      {code ? (
        <NewRecoveryCode code={code} />
      ) : (
        <Text color="textMuted">{t(`account.recoveryCode.${mode}.message`)}</Text>
      )}
      {hasCode && task.errorMessage !== null && (
        <Text variant="label">{t('account.recoveryCode.replace.uncertain')}</Text>
      )}
    </TaskSheet>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  code: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 40, letterSpacing: 2 },
}));
