import { z } from 'zod';

const MAX_JWT_LENGTH = 8_192;
const MAX_CODE_LENGTH = 512;

/** Error codes that the app explains to the reader. */
export const INVALID_APPLE_TOKEN = 'invalid_apple_token';
export const APPLE_UNAVAILABLE = 'apple_unavailable';
export const INVALID_RECOVERY_CODE = 'invalid_recovery_code';
export const INVALID_TICKET = 'invalid_ticket';
export const LIBRARY_TOO_LARGE = 'library_too_large';

export const jwtSchema = z.string().min(1).max(MAX_JWT_LENGTH);
const codeSchema = z.string().min(1).max(MAX_CODE_LENGTH);

export const accountStatusSchema = z.object({
  isAppleSignInEnabled: z.boolean().describe('False on a server without Apple settings.'),
  isAppleLinked: z.boolean(),
  recoveryCodeCreatedAt: z.int().nullable(),
});
export type AccountStatus = z.infer<typeof accountStatusSchema>;

export const appleNonceSchema = z.object({ nonce: z.string() });
export const appleCredentialSchema = z.object({
  identityToken: jwtSchema,
  authorizationCode: codeSchema,
});
export type AppleCredential = z.infer<typeof appleCredentialSchema>;

export const recoveryCodeSchema = z.object({ code: codeSchema });

const librarySummarySchema = z.object({
  seriesCount: z.int(),
  chapterCount: z.number(),
  listCount: z.int(),
  recentEntries: z.array(z.object({ id: z.string(), updatedAt: z.int() })),
});
export type LibrarySummary = z.infer<typeof librarySummarySchema>;

export const signInResponseSchema = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('same_account') }),
  z.object({
    outcome: z.literal('other_account'),
    ticket: z.string().describe('Send it to /v1/account/merge with a choice.'),
    library: librarySummarySchema,
  }),
]);
export type SignInResponse = z.infer<typeof signInResponseSchema>;

/** "This" is the caller's library; "that" belongs to the account being signed into. */
export const LIBRARY_CHOICES = ['merge', 'keep_this', 'keep_that'] as const;
export type LibraryChoice = (typeof LIBRARY_CHOICES)[number];

export const mergeRequestSchema = z.object({ ticket: jwtSchema, choice: z.enum(LIBRARY_CHOICES) });
export const mergeResponseSchema = z.object({ userId: z.string() });

export const deletionResponseSchema = z.object({
  needsManualAppleRevocation: z
    .boolean()
    .describe('The server has no usable Apple token: the reader must remove the app themselves.'),
});
export type DeletionResponse = z.infer<typeof deletionResponseSchema>;
