import { useTranslation } from 'react-i18next';
import { Button } from './Button.tsx';
import { Sheet } from './Sheet.tsx';
import { Text } from './Text.tsx';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={onCancel} />
        </>
      }
    >
      <Text color="textMuted">{message}</Text>
    </Sheet>
  );
}
