/** Crockford's base 32, which omits the letters that resemble digits. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** 5 bits per character: 120 bits. */
export const RECOVERY_CODE_LENGTH = 24;

const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${RECOVERY_CODE_LENGTH}}$`);
// Keyboards and notes apps replace a hyphen with other dashes and insert zero-width spaces.
const SEPARATORS = /[\s\u200B\u2010-\u2015\u2212_-]/g;

export function generateRecoveryCode(getRandomBytes: (byteCount: number) => Uint8Array): string {
  // 256 is a multiple of the alphabet's length, so the remainder is unbiased.
  const bytes = getRandomBytes(RECOVERY_CODE_LENGTH);
  return Array.from(bytes, (byte) => ALPHABET[byte % ALPHABET.length]).join('');
}

/** Returns the canonical form of a typed code, or null if `text` cannot be a code. */
export function parseRecoveryCode(text: string): string | null {
  const code = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(SEPARATORS, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return CODE_PATTERN.test(code) ? code : null;
}

export function splitRecoveryCode(code: string): string[] {
  return code.match(/.{4}/g) ?? [];
}
