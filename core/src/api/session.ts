import { z } from 'zod';

const secretSchema = z.string().regex(/^[0-9a-fA-F]{64}$/, 'Expected 64 hexadecimal digits');
export const sessionRequestSchema = z.object({ secret: secretSchema });
export const sessionResponseSchema = z.object({ token: z.string(), userId: z.string() });
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

/** Error code of the 403 response to a revoked secret. */
export const SECRET_REVOKED = 'secret_revoked';
/** Error code of the 410 response to a secret of a deleted account. */
export const ACCOUNT_DELETED = 'account_deleted';
