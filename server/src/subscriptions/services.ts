import type { Config } from '../config.ts';

// SCAFFOLD
export interface SubscriptionServices {}

export function createSubscriptionServices(_config: Config): SubscriptionServices {
  return {};
}
