import { createNotificationServices } from '@tracker/server/notifications/services';
import type { StandInOptions } from '../stack/stand-in.ts';

// SCAFFOLD: returns a StandIn, createServices(config), and whatever tests need to drive it.
export async function createExpoPushStandIn(_options: StandInOptions) {
  return { settings: {}, createServices: createNotificationServices };
}
