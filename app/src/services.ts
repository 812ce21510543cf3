import type { CatalogueSnapshot } from './data/catalogue/snapshot.ts';
import type { AppleSignIn } from './platform/apple-sign-in.ts';
import type { DeviceServices } from './platform/device-services.ts';
import type { PurchaseStore } from './platform/purchase-store.ts';
import type { PushNotifications } from './platform/push-notifications.ts';

/** What an entry point hands to `<App>`. */
export interface AppServices extends DeviceServices {
  serverUrl: string;
  catalogueSnapshot: CatalogueSnapshot | null;
  appleSignIn: AppleSignIn;
  purchaseStore: PurchaseStore;
  pushNotifications: PushNotifications;
}
