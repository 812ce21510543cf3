import type { PushNotifications } from './push-notifications.ts';

// SCAFFOLD
export const expoPushNotifications: PushNotifications = {};
