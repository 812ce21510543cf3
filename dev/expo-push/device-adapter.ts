import type { PushNotifications } from '@tracker/app/src/platform/push-notifications.ts';

// SCAFFOLD
export function createStandInPushNotifications(_standInUrl: string): PushNotifications {
  return {};
}
