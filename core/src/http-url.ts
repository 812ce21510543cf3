import { MAX_URL_LENGTH } from './limits.ts';
import { createTextSchema, sanitizeText } from './text.ts';

// Expo's URL skips IDNA and accepts hosts that the server refuses, so outside ASCII the authority
// may hold only letters, digits and marks.
const HTTP_URL = /^https?:\/\/(?:(?![/?#])[!-~\p{L}\p{N}\p{M}])+(?:[/?#]\S*)?$/iu;
const BARE_DOMAIN = /^[\w-]+(\.[\w-]+)+(:\d+)?([/?#]|$)/;

export const httpUrlSchema = createTextSchema(MAX_URL_LENGTH)
  .max(MAX_URL_LENGTH)
  .refine((text) => HTTP_URL.test(text) && URL.canParse(text), {
    error: 'Expected an http or https URL',
  });

/** Parses a typed link; a bare domain gets the https scheme. Returns null for any other scheme. */
export function parseHttpUrl(input: string): string | null {
  const text = sanitizeText(input);
  const candidate = BARE_DOMAIN.test(text) ? `https://${text}` : text;
  // Android resolves intents by a case-sensitive scheme.
  const url = candidate.replace(/^https?/i, (scheme) => scheme.toLowerCase());
  return httpUrlSchema.safeParse(url).success ? url : null;
}
