import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from '../../ui/Text.tsx';

export function ErrorMessage({ message }: { message: string | null }) {
  useEffect(() => {
    // VoiceOver has no live regions.
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  if (!message) return null;
  return (
    <Text variant="label" color="danger" role="alert">
      {message}
    </Text>
  );
}
