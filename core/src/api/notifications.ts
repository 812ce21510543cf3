import { z } from 'zod';
import { catalogueSeriesIdSchema } from '../catalogue/series.ts';
import { languageSchema } from '../language.ts';

/** Android does not show a push that names a channel which the app has not created. */
export const PUSH_CHANNEL_IDS = ['returns', 'chapters'] as const;
export type PushChannelId = (typeof PUSH_CHANNEL_IDS)[number];

export const pushDeviceSchema = z.object({
  token: z
    .string()
    .regex(/^Expo(nent)?PushToken\[[\w+/=-]{1,128}]$/, 'Expected an Expo push token'),
  language: languageSchema,
  utcOffsetMinutes: z.int().min(-720).max(840).describe('Positive east of Greenwich.'),
});
export type PushDevice = z.infer<typeof pushDeviceSchema>;

/** The `data` of a push, which decides the screen that a tap opens. */
export const pushDataSchema = z.union([
  z.object({ kind: z.enum(['return', 'reminder']), seriesId: catalogueSeriesIdSchema }),
  z.object({ kind: z.literal('digest') }),
]);
export type PushData = z.infer<typeof pushDataSchema>;
