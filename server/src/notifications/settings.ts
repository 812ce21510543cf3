import { z } from 'zod';

// Expo allows 600 a second; the margin of one batch absorbs network jitter.
const MAX_PUSHES_PER_SECOND = 500;

export const notificationSettings = {
  EXPO_PUSH_URL: z.url({ protocol: /^https?$/ }).default('https://exp.host'),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  PUSHES_PER_SECOND: z.coerce
    .number()
    .int()
    .min(10)
    .max(MAX_PUSHES_PER_SECOND)
    .default(MAX_PUSHES_PER_SECOND),
  PUSH_TIMEOUT_MS: z.coerce.number().int().min(100).max(20_000).default(10_000),
};
