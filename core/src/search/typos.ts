import { hasCjkCharacter } from './fold.ts';

/** In code points. */
const MIN_KEY_LENGTH = { oneTypo: 5, oneCjkTypo: 3, twoTypos: 11 };

export function getMaxTypoCount(queryKey: string): number {
  const { length } = [...queryKey];
  if (length >= MIN_KEY_LENGTH.twoTypos) return 2;
  const minLength = hasCjkCharacter(queryKey) ? MIN_KEY_LENGTH.oneCjkTypo : MIN_KEY_LENGTH.oneTypo;
  return length >= minLength ? 1 : 0;
}

/**
 * The furthest offset in `nameKey` at which `queryKey` can end when it begins at `startOffset`
 * and has at most `typoCount` wrong, extra, missing or transposed characters; otherwise -1.
 */
export function findTypoMatchEnd(
  queryKey: string,
  nameKey: string,
  startOffset: number,
  typoCount: number,
): number {
  function findEnd(queryStart: number, nameStart: number, remainingTypos: number): number {
    let queryIndex = queryStart;
    let nameIndex = nameStart;
    while (queryIndex < queryKey.length && queryKey[queryIndex] === nameKey[nameIndex]) {
      queryIndex++;
      nameIndex++;
    }
    if (nameIndex > nameKey.length) return -1;
    if (queryIndex === queryKey.length) return nameIndex;
    if (remainingTypos === 0) return -1;

    const isTransposed =
      queryKey[queryIndex] === nameKey[nameIndex + 1] &&
      queryKey[queryIndex + 1] === nameKey[nameIndex];
    return Math.max(
      findEnd(queryIndex + 1, nameIndex + 1, remainingTypos - 1),
      findEnd(queryIndex + 1, nameIndex, remainingTypos - 1),
      findEnd(queryIndex, nameIndex + 1, remainingTypos - 1),
      isTransposed ? findEnd(queryIndex + 2, nameIndex + 2, remainingTypos - 1) : -1,
    );
  }
  return findEnd(0, startOffset, typoCount);
}
