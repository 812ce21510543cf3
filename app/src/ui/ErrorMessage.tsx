import { Text, type TextProps } from './Text.tsx';
import { useAnnouncement } from './use-announcement.ts';

interface ErrorMessageProps extends Pick<TextProps, 'variant'> {
  message: string | null | undefined;
}

export function ErrorMessage({ message, variant = 'label' }: ErrorMessageProps) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text variant={variant} color="danger" role="alert">
      {message}
    </Text>
  );
}
