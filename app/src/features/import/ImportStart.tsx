import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { pickFile } from '../../platform/pick-file';
import { Button } from '../../ui/Button.tsx';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { ScreenScroll } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING, useIsWideLayout } from '../../ui/theme.ts';
import { showErrorToast } from '../../ui/toast.tsx';
import { describeFileError } from './describe-problem.ts';
import type { ImportFlow } from './import-flow.ts';
import { PasteNotesSheet } from './PasteNotesSheet.tsx';
import { SourceGuide } from './SourceGuide.tsx';

interface ImportStartProps {
  flow: ImportFlow;
  /** Why the previous file was refused. */
  error: unknown;
  pastedText: string;
  onChangeText: (text: string) => void;
}

export function ImportStart({ flow, error, pastedText, onChangeText }: ImportStartProps) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const [isPasting, setIsPasting] = useState(false);

  async function chooseFile() {
    const file = await pickFile().catch((pickError: unknown) => {
      showErrorToast(describeFileError(t, pickError).message);
    });
    if (file) await flow.openFile(file);
  }

  const introduction = {
    title: t('importExport.start.title'),
    message: t('importExport.start.message'),
  };
  return (
    <ScreenScroll contentContainerStyle={isWide && styles.wideContent}>
      <View role={error ? 'alert' : undefined} style={[styles.hero, isWide && styles.column]}>
        <EmptyState
          icon={error ? FileX : FileUp}
          {...(error ? describeFileError(t, error) : introduction)}
        >
          <Button
            label={t('importExport.start.chooseFile')}
            icon={FileUp}
            onPress={() => void chooseFile()}
          />
          <Button
            label={t('importExport.paste.title')}
            icon={ClipboardPaste}
            variant="secondary"
            onPress={() => setIsPasting(true)}
          />
          <View style={styles.privacy}>
            <Icon icon={ShieldCheck} size={16} color="success" />
            <Text variant="caption" color="textMuted" style={styles.privacyText}>
              {t('importExport.start.privacy')}
            </Text>
          </View>
        </EmptyState>
      </View>
      <View style={isWide && styles.column}>
        <SourceGuide />
      </View>
      {isPasting && (
        <PasteNotesSheet
          text={pastedText}
          onChangeText={onChangeText}
          onSubmit={() => void flow.openText(pastedText)}
          onDiscard={() => {
            setIsPasting(false);
            onChangeText('');
          }}
        />
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({
  wideContent: { flexDirection: 'row', alignItems: 'center' },
  hero: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.lg },
  column: { flex: 1 },
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  privacyText: { flexShrink: 1 },
});
