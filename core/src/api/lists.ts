import { z } from 'zod';

/** Why a list cannot be public; also the error codes of a 403 response to a share request. */
export const shareRefusalSchema = z.enum([
  'name_refused',
  'description_refused',
  'display_name_refused',
  'custom_series_refused',
  'sharing_banned',
  'list_taken_down',
  'list_limit',
]);
export type ShareRefusal = z.infer<typeof shareRefusalSchema>;

export const listSharingSchema = z.object({
  url: z.string().nullable().describe('Null unless the list is shared.'),
  refusal: shareRefusalSchema.nullable().describe('While it is set, the page is unavailable.'),
});
export type ListSharing = z.infer<typeof listSharingSchema>;

export const sharedListIdsSchema = z.object({ listIds: z.array(z.string()) });
