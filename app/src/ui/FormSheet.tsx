import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';
import { useAnnouncement } from './use-announcement.ts';

type FormSheetProps = ComponentProps<typeof Sheet> & { hasUnsavedInput: boolean };

/** A sheet that asks before it discards typed text. */
export function FormSheet({ hasUnsavedInput, onClose, footer, ...props }: FormSheetProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  useAnnouncement(isConfirming ? t('common.discardQuestion') : null);
  const confirmation = (
    <>
      <Text variant="bodyStrong" align="center" role="alert">
        {t('common.discardQuestion')}
      </Text>
      <Button label={t('common.keepEditing')} onPress={() => setIsConfirming(false)} />
      <Button label={t('common.discard')} variant="plain" onPress={onClose} />
    </>
  );
  return (
    <Sheet
      {...props}
      onClose={hasUnsavedInput ? () => setIsConfirming(true) : onClose}
      footer={isConfirming ? confirmation : footer}
    />
  );
}
