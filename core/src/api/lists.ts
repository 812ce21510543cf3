import { z } from 'zod';

/** The texts of a reader that a public list page shows. */
export const PUBLISHED_FIELDS = ['name', 'description', 'displayName', 'customSeries'] as const;
export type PublishedField = (typeof PUBLISHED_FIELDS)[number];

const listShareSchema = z.object({
  listId: z.string(),
  url: z.string(),
  refusedField: z
    .enum(PUBLISHED_FIELDS)
    .nullable()
    .describe('A text that fails the filter; the page is unavailable until it is edited.'),
});
export type ListShare = z.infer<typeof listShareSchema>;

export const sharingStatusSchema = z.object({
  shares: z.array(listShareSchema),
  takenDownListIds: z.array(z.string()),
  isBanned: z.boolean(),
});
export type SharingStatus = z.infer<typeof sharingStatusSchema>;
