import {
  createVerifierLoader,
  type SubscriptionServices,
} from '@tracker/server/subscriptions/services';
import type { StandInOptions } from '../stack/stand-in.ts';
import { registerControls } from './controls.ts';
import { registerDeviceRoutes } from './device-routes.ts';
import { APP_IDENTITY, createSigner } from './signer.ts';
import { openStoreAccount } from './store-account.ts';

export async function createAppStoreStandIn(options: StandInOptions) {
  const signer = createSigner(options.getTime);
  const account = openStoreAccount(options, signer);
  registerDeviceRoutes(options.http, account, signer);

  // The root is handed in as a service, because the server's settings accept only Apple's.
  const loadAppStoreVerifier = createVerifierLoader(async () => ({
    ...APP_IDENTITY,
    rootCertificate: await signer.getRootCertificate(),
    enableOnlineChecks: false,
  }));
  const createServices: (config: unknown) => SubscriptionServices = () => ({
    loadAppStoreVerifier,
  });
  return {
    ...account,
    signer,
    settings: {},
    createServices,
    renderControlSection: registerControls(options.http, account),
  };
}
