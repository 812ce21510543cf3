import type { PubStatus } from '@tracker/core/catalogue/series';
import { splitMarkdownLines } from './description-links.ts';

// Any other label, such as "S2:" or "Side Story:", marks a line about one part of the series.
const WHOLE_SERIES_LABEL = /^(main story|original|total|webtoon|web|digital)\s*:\s*/i;
const WHOLE_SERIES_LINE = /^(\(|\d[\d,.]*\+?\s*(chapter|episode|volume)|one-?shot)/i;
const CHAPTER_COUNT = /(\d[\d,]{0,6}(?:\.\d)?)\+?\s*(?:chapter|episode)/i;
const BRACKETED_TEXT = /[([][^()[\]]*/g;

/** The first match wins: "(Complete/Discontinued)" is cancelled. */
const STATUS_PATTERNS: [PubStatus, RegExp][] = [
  ['cancelled', /\b(cancell?ed|discontinued|axed|dropped)\b/i],
  ['hiatus', /(?<!from )\bhiatus\b/i],
  ['ongoing', /(?<!(stor(y|ies)|extras?|specials?) )\bon-?going\b/i],
  ['hiatus', /\b(s|season )\d+ (complete|end)/i],
  ['finished', /\b(completed?|finished)\b/i],
];

interface ParsedStatus {
  pubStatus: PubStatus;
  chapterCount: number | null;
}

function findStatusKeyword(text: string): PubStatus | undefined {
  return STATUS_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];
}

function findBracketedStatus(text: string): PubStatus | undefined {
  return text.match(BRACKETED_TEXT)?.map(findStatusKeyword).find(Boolean);
}

/** Reads the hand-edited Markdown of the `status` field. The overall chapter line decides. */
export function parseStatusText(statusText: string): ParsedStatus {
  const lines = splitMarkdownLines(statusText.replace(/[*_\\]/g, '')).map((line) =>
    line.trim().replace(WHOLE_SERIES_LABEL, ''),
  );
  const wholeSeriesLines = lines.filter((line) => WHOLE_SERIES_LINE.test(line));
  const chapterLine = wholeSeriesLines.find((line) => CHAPTER_COUNT.test(line)) ?? '';
  const countMatch = CHAPTER_COUNT.exec(chapterLine);
  const singleWordLine = lines.find((line) => /^\w+$/.test(line)) ?? '';

  return {
    pubStatus:
      findBracketedStatus(chapterLine.slice(countMatch?.index)) ??
      findBracketedStatus(wholeSeriesLines.join('\n')) ??
      findStatusKeyword(singleWordLine) ??
      'unknown',
    chapterCount: countMatch?.[1] ? Number(countMatch[1].replaceAll(',', '')) : null,
  };
}
