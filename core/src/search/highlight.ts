import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { createNameKey } from './fold.ts';
import type { TextRange } from './match.ts';

/** For each of the first `keyLength` code units of the key of `name`, its grapheme in `name`. */
function listGraphemeRanges(name: string, keyLength: number): TextRange[] {
  const graphemeRanges: TextRange[] = [];
  let start = 0;
  for (const grapheme of splitGraphemes(name)) {
    if (graphemeRanges.length >= keyLength) break;
    const end = start + grapheme.length;
    // Folding the whole prefix also accounts for characters that compose across graphemes.
    const prefixKeyLength = createNameKey(name.slice(0, end)).length;
    while (graphemeRanges.length < prefixKeyLength) graphemeRanges.push([start, end]);
    start = end;
  }
  return graphemeRanges;
}

function mergeRanges(ranges: readonly TextRange[]): TextRange[] {
  const mergedRanges: TextRange[] = [];
  for (const [start, end] of [...ranges].sort((first, second) => first[0] - second[0])) {
    const lastRange = mergedRanges.at(-1);
    if (lastRange && start <= lastRange[1]) lastRange[1] = Math.max(lastRange[1], end);
    else mergedRanges.push([start, end]);
  }
  return mergedRanges;
}

/** Converts ranges of the key of `name` to ordered, disjoint ranges of `name` as written. */
export function convertKeyRanges(name: string, keyRanges: readonly TextRange[]): TextRange[] {
  const graphemeRanges = listGraphemeRanges(name, Math.max(...keyRanges.map(([, end]) => end)));
  return mergeRanges(
    mergeRanges(keyRanges).map(([start, end]) => [
      graphemeRanges[start]?.[0] ?? 0,
      graphemeRanges[end - 1]?.[1] ?? name.length,
    ]),
  );
}

/** Splits `text` at `ranges`, which are ordered and disjoint. */
export function splitHighlightedText(text: string, ranges: readonly TextRange[]) {
  const boundaries = [0, ...ranges.flat()];
  return boundaries
    .map((start, index) => ({
      text: text.slice(start, boundaries[index + 1]),
      isHighlighted: index % 2 === 1,
    }))
    .filter((segment) => segment.text !== '');
}
