import { randomBytes } from 'node:crypto';
import { z } from 'zod';

const SLUG_BYTE_COUNT = 16;

export const slugSchema = z.string().regex(/^[\w-]{22}$/);

export function createSlug(): string {
  return randomBytes(SLUG_BYTE_COUNT).toString('base64url');
}
