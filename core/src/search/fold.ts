/** Folds `name` to lower-case words without accents, apostrophes or punctuation. */
export function foldName(name: string): string {
  return name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’‘`ʼ]/g, '')
    .normalize('NFC')
    .replace(/[^\p{L}\p{N}\p{M}]+/gu, ' ')
    .trim();
}

/** Two spellings of one name have the same key. */
export function createNameKey(name: string): string {
  return foldName(name).replaceAll(' ', '');
}
