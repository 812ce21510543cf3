import type { ConfigContext, ExpoConfig } from 'expo/config';
import { z } from 'zod';

const storeSettingsSchema = z.object({
  APP_BUNDLE_ID: z
    .string()
    .regex(
      /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i,
      'Expected reverse-DNS letters and digits, such as com.example.tracker',
    ),
  EAS_PROJECT_ID: z.guid(),
  EXPO_PUBLIC_SERVER_URL: z.url({ protocol: /^https$/, error: 'Expected an https:// URL' }),
});

/** A store build needs every setting; exporting a bundle needs neither identifier. */
function validateStoreSettings(): void {
  const { error } = storeSettingsSchema.safeParse(process.env);
  if (error) throw new Error(`Invalid store build settings:\n${z.prettifyError(error)}`);
}

/** Adds the publisher's identifiers to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (process.env.EAS_BUILD) validateStoreSettings();
  return {
    ...config,
    ios: { ...config.ios, bundleIdentifier: process.env.APP_BUNDLE_ID },
    android: {
      ...config.android,
      package: process.env.APP_BUNDLE_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    },
    extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  };
}
