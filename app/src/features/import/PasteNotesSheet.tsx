import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button.tsx';
import { FormSheet } from '../../ui/FormSheet.tsx';
import { TextField } from '../../ui/TextField.tsx';

interface PasteNotesSheetProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onDiscard: () => void;
}

export function PasteNotesSheet({ text, onChangeText, onSubmit, onDiscard }: PasteNotesSheetProps) {
  const { t } = useTranslation();
  const hasText = text.trim() !== '';
  return (
    <FormSheet
      title={t('importExport.paste.title')}
      hasUnsavedInput={hasText}
      onClose={onDiscard}
      footer={
        <Button label={t('importExport.paste.submit')} disabled={!hasText} onPress={onSubmit} />
      }
    >
      <TextField
        label={t('importExport.paste.label')}
        hint={t('importExport.paste.hint')}
        placeholder={t('importExport.paste.example')}
        value={text}
        onChangeText={onChangeText}
        multiline
        autoFocus
        autoCorrect={false}
        style={styles.input}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ input: { height: 168 } });
