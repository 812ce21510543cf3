import { parseSettings, type Config } from '../config.ts';
import { createAppleClient, type AppleClient } from './apple/client.ts';
import { APPLE_ORIGIN, appleSignInSettingsSchema } from './settings.ts';

export interface AccountServices {
  /** Null when the server has no Sign in with Apple settings. */
  appleSignIn: AppleClient | null;
}

/** `appleUrl` is not a setting, so that a production server can trust only Apple's keys. */
export function createAccountServices(config: Config, appleUrl = APPLE_ORIGIN): AccountServices {
  const names = appleSignInSettingsSchema.keyof().options;
  if (names.every((name) => config[name] === undefined)) return { appleSignIn: null };

  const values = Object.fromEntries(names.map((name) => [name, config[name]]));
  const settings = { ...config, ...parseSettings(appleSignInSettingsSchema, values) };
  return { appleSignIn: createAppleClient(settings, appleUrl) };
}
