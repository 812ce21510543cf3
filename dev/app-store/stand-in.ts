import { createSubscriptionServices } from '@tracker/server/subscriptions/services';
import type { StandInOptions } from '../stack/stand-in.ts';

// SCAFFOLD: returns a StandIn, createServices(config), and whatever tests need to drive it.
export async function createAppStoreStandIn(_options: StandInOptions) {
  return { settings: {}, createServices: createSubscriptionServices };
}
