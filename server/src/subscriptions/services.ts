import { hash, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Config } from '../config.ts';
import { ConfigError } from '../settings-support.ts';
import { subscriptionSettings } from './settings.ts';
import type { AppStoreVerifier, VerifierOptions } from './verifier.ts';

const APPLE_ROOT_CA_G3_SHA256 = '63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179';

type SettingName = keyof typeof subscriptionSettings;

export interface SubscriptionServices {
  /** Null when purchases are disabled. */
  loadAppStoreVerifier: (() => Promise<AppStoreVerifier>) | null;
}

/** Apple's library is large, so it is imported on the first verification. */
export function createVerifierLoader(getOptions: () => VerifierOptions | Promise<VerifierOptions>) {
  let verifier: Promise<AppStoreVerifier> | undefined;
  async function importVerifier() {
    const { createAppStoreVerifier } = await import('./verifier.ts');
    return createAppStoreVerifier(await getOptions());
  }
  return () => (verifier ??= importVerifier());
}

function readCertificate(filePath: string): Buffer {
  try {
    return new X509Certificate(readFileSync(filePath)).raw;
  } catch {
    throw new ConfigError(['APP_STORE_ROOT_CERTIFICATE_FILE: Expected a readable DER or PEM file']);
  }
}

export function createSubscriptionServices(
  config: Pick<Config, SettingName>,
): SubscriptionServices {
  const settingNames = Object.keys(subscriptionSettings) as SettingName[];
  const missingNames = settingNames.filter((name) => config[name] === undefined);
  if (missingNames.length === settingNames.length) return { loadAppStoreVerifier: null };

  const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_APP_ID: appAppleId } = config;
  if (!bundleId || !appAppleId || !config.APP_STORE_ROOT_CERTIFICATE_FILE) {
    throw new ConfigError(
      missingNames.map((name) => `${name}: Missing; set every APP_STORE_ setting or none`),
    );
  }
  const rootCertificate = readCertificate(config.APP_STORE_ROOT_CERTIFICATE_FILE);
  if (hash('sha256', rootCertificate) !== APPLE_ROOT_CA_G3_SHA256) {
    throw new ConfigError([
      'APP_STORE_ROOT_CERTIFICATE_FILE: Expected Apple Root CA - G3, from apple.com/certificateauthority',
    ]);
  }
  const options = { rootCertificate, bundleId, appAppleId, enableOnlineChecks: true };
  return { loadAppStoreVerifier: createVerifierLoader(() => options) };
}
