import { App } from '@tracker/app/src/App.tsx';
import { device } from '@tracker/app/src/platform/device.ts';
import type { AppServices } from '@tracker/app/src/services.ts';
import { registerRootComponent } from 'expo';
import { createStandInPurchaseStore } from './app-store/device-adapter';
import { createStandInAppleSignIn } from './apple-sign-in/device-adapter';
import { createStandInPushNotifications } from './expo-push/device-adapter';

declare global {
  /** Set by the browser tests, which run one bundle against servers on ephemeral ports. */
  var devUrls: { serverUrl: string; standInUrl: string } | undefined;
}

const { serverUrl, standInUrl } = globalThis.devUrls ?? {
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  standInUrl: process.env.EXPO_PUBLIC_STAND_IN_URL ?? '',
};

const services: AppServices = {
  ...device,
  serverUrl,
  catalogueSnapshot: null,
  appleSignIn: createStandInAppleSignIn(standInUrl),
  purchaseStore: createStandInPurchaseStore(standInUrl),
  pushNotifications: createStandInPushNotifications(standInUrl),
};

registerRootComponent(() => <App services={services} />);
