import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `message` whenever it changes. VoiceOver and TalkBack do not announce `role="alert"`. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
