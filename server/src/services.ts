import { createAccountServices, type AccountServices } from './accounts/services.ts';
import { createCatalogueServices, type CatalogueServices } from './catalogue/services.ts';
import type { Config } from './config.ts';
import { createNotificationServices, type NotificationServices } from './notifications/services.ts';
import { createSubscriptionServices, type SubscriptionServices } from './subscriptions/services.ts';

/** Everything outside the process and its database. */
export interface Services
  extends CatalogueServices, AccountServices, SubscriptionServices, NotificationServices {
  /** Milliseconds since the Unix epoch. */
  getTime: () => number;
}

export function createProductionServices(config: Config): Services {
  return {
    getTime: Date.now,
    ...createCatalogueServices(config),
    ...createAccountServices(config),
    ...createSubscriptionServices(config),
    ...createNotificationServices(config),
  };
}
