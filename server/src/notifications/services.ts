import type { Config } from '../config.ts';

// SCAFFOLD
export interface NotificationServices {}

export function createNotificationServices(_config: Config): NotificationServices {
  return {};
}
