import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button.tsx';
import { ErrorMessage } from './ErrorMessage.tsx';
import { SPACING } from './theme.ts';

interface SaveFooterProps {
  onSave: () => void;
  error: string | null;
  saveLabel?: string;
  secondaryAction?: { label: string; onPress: () => void };
}

/** The footer of a form sheet. Its buttons share one row, to leave room above the keyboard. */
export function SaveFooter({ onSave, error, saveLabel, secondaryAction }: SaveFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      <ErrorMessage message={error} variant="caption" />
      <View style={styles.row}>
        {secondaryAction && (
          <Button {...secondaryAction} variant="secondary" style={styles.button} />
        )}
        <Button label={saveLabel ?? t('common.save')} onPress={onSave} style={styles.button} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
