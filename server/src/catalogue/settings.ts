import { z } from 'zod';
import { commaSeparatedSchema } from '../settings-support.ts';

const webUrlSchema = z.url({ protocol: /^https?$/ });

export const catalogueSettings = {
  MANGAUPDATES_URL: webUrlSchema.default('https://api.mangaupdates.com/v1'),
  MANGAUPDATES_REQUEST_INTERVAL_MS: z.coerce.number().int().min(0).max(60_000).default(500),
  CATALOGUE_SYNC: z.stringbool().default(true),
  CATALOGUE_SYNC_HOUR_UTC: z.coerce.number().int().min(0).max(23).default(2),
  CATALOGUE_ROTATION_SIZE: z.coerce.number().int().min(0).default(3_000),
  COVER_DIRECTORY: z.string().default('.data/covers'),
  COVER_ORIGINS: commaSeparatedSchema
    .pipe(z.array(webUrlSchema.transform((url) => new URL(url).origin)))
    .default(['https://cdn.mangaupdates.com']),
};
