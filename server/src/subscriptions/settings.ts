import { z } from 'zod';

/** Set all three to enable purchases, or none. */
export const subscriptionSettings = {
  APP_STORE_BUNDLE_ID: z.string().optional(),
  // Apple's verifier compares it by identity with a number; a string fails every notification.
  APP_STORE_APP_ID: z.coerce.number().int().positive().optional(),
  APP_STORE_ROOT_CERTIFICATE_FILE: z.string().optional(),
};
