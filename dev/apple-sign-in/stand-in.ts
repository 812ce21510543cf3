import { createAccountServices } from '@tracker/server/accounts/services';
import type { StandInOptions } from '../stack/stand-in.ts';

// SCAFFOLD: returns a StandIn, createServices(config), and whatever tests need to drive it.
export async function createAppleSignInStandIn(_options: StandInOptions) {
  return { settings: {}, createServices: createAccountServices };
}
