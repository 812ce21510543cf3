import { registerRootComponent } from 'expo';
import { App } from './src/App.tsx';
import { bundledCatalogue } from './src/platform/bundled-catalogue';
import { device } from './src/platform/device.ts';
import { expoAppleSignIn } from './src/platform/expo-apple-sign-in';
import { expoPurchaseStore } from './src/platform/expo-purchase-store';
import { expoPushNotifications } from './src/platform/expo-push-notifications';
import type { AppServices } from './src/services.ts';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the app is bundled');

const services: AppServices = {
  ...device,
  serverUrl: new URL(serverUrl).origin,
  catalogueSnapshot: bundledCatalogue,
  appleSignIn: expoAppleSignIn,
  purchaseStore: expoPurchaseStore,
  pushNotifications: expoPushNotifications,
};

registerRootComponent(() => <App services={services} />);
