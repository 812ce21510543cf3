import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { commaSeparatedSchema } from '../settings-support.ts';

export const APPLE_ORIGIN = 'https://appleid.apple.com';
const ENCRYPTION_KEY_BYTE_COUNT = 32;

function isP256PrivateKey(pem: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyDetails?.namedCurve === 'prime256v1';
  } catch {
    return false;
  }
}

/** Set all of them or none. */
export const appleSignInSettingsSchema = z.object({
  APPLE_SIGN_IN_CLIENT_ID: z.string(),
  APPLE_SIGN_IN_TEAM_ID: z.string(),
  APPLE_SIGN_IN_KEY_ID: z.string(),
  APPLE_SIGN_IN_PRIVATE_KEY: z
    .string()
    // Some hosts allow no line break in an environment variable.
    .transform((pem) => pem.replaceAll('\\n', '\n'))
    .refine(isP256PrivateKey, 'Expected the contents of the .p8 key file'),
  APPLE_SIGN_IN_ENCRYPTION_KEY: z
    .string()
    .refine(
      (key) => Buffer.from(key, 'base64').length === ENCRYPTION_KEY_BYTE_COUNT,
      'Expected 32 random bytes; generate them with: openssl rand -base64 32',
    ),
});

export const accountSettings = {
  ...appleSignInSettingsSchema.partial().shape,
  APPLE_SIGN_IN_ISSUERS: commaSeparatedSchema.default([APPLE_ORIGIN]),
};

export type AppleSignInSettings = z.infer<typeof appleSignInSettingsSchema> & {
  APPLE_SIGN_IN_ISSUERS: string[];
};
