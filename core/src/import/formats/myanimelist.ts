import { decodeHTMLStrict } from 'entities/decode';
import { XMLParser } from 'fast-xml-parser';
import { assertRowCount, ImportFileError } from '../problems.ts';
import type { ReportProgress } from '../../progress.ts';
import type { RawList, RawRow } from '../rows.ts';
import { createSourceIds, parseMangaUpdatesId } from '../source-ids.ts';

const MAX_ENTRY_LENGTH = 100_000;

/** Lists converted from Kitsu keep some entries in comments: `<!--manga>…</manga-->`. */
const ENTRY_TOKEN = /<!\[CDATA\[|<(?:!--)?(?:manga|anime)\s*>|<\/(?:manga|anime)(?:--|\s*)>/g;

/** Third-party writers use MyAnimeList's numeric codes. */
const STATUS_BY_CODE = new Map(
  Object.entries({ 1: 'reading', 2: 'completed', 3: 'on_hold', 4: 'dropped', 6: 'plan' }),
);

// Entities are decoded after parsing, because some writers also escape them inside CDATA.
const xmlParser = new XMLParser({ parseTagValue: false, processEntities: false });

interface EntryElement {
  line: number;
  isAnime: boolean;
  content: string;
}

/** Returns a function from offset to line number; the offsets must not decrease. */
function createLineCounter(text: string) {
  let line = 1;
  let nextLineBreak = text.indexOf('\n');
  return (offset: number) => {
    while (nextLineBreak !== -1 && nextLineBreak < offset) {
      line += 1;
      nextLineBreak = text.indexOf('\n', nextLineBreak + 1);
    }
    return line;
  };
}

/** Entries are parsed one at a time: each has a line number, and a malformed one fails alone. */
function splitEntries(xml: string): EntryElement[] {
  const getLine = createLineCounter(xml);
  const tokens = new RegExp(ENTRY_TOKEN);
  const entries: EntryElement[] = [];
  let contentStart: number | null = null;
  for (let token = tokens.exec(xml); token; token = tokens.exec(xml)) {
    const [tag] = token;
    if (tag === '<![CDATA[') {
      const cdataEnd = xml.indexOf(']]>', token.index);
      if (cdataEnd === -1) throw new ImportFileError('damaged');
      tokens.lastIndex = cdataEnd;
    } else if (contentStart === null && !tag.startsWith('</')) {
      contentStart = tokens.lastIndex;
    } else if (contentStart !== null && tag.startsWith('</')) {
      const content = xml.slice(contentStart, token.index);
      entries.push({ line: getLine(contentStart), isAnime: tag.includes('anime'), content });
      assertRowCount(entries.length);
      contentStart = null;
    } else {
      throw new ImportFileError('damaged');
    }
  }
  if (contentStart !== null) throw new ImportFileError('damaged');
  return entries;
}

function parseChildElements(content: string): Record<string, unknown> | undefined {
  try {
    const { entry } = xmlParser.parse(`<entry>${content}</entry>`) as { entry?: object };
    const elements = Object.entries(entry ?? {});
    // An unclosed or repeated element parses as an object or an array.
    if (elements.some(([, value]) => typeof value !== 'string')) return undefined;
    return Object.fromEntries(elements);
  } catch {
    return undefined;
  }
}

function parseEntry({ line, isAnime, content }: EntryElement): RawRow {
  const elements = content.length <= MAX_ENTRY_LENGTH && parseChildElements(content);
  if (!elements) return { line, title: '', refusal: { code: 'malformed_entry' } };
  const getText = (name: string) => {
    const value = elements[name];
    return typeof value === 'string' ? decodeHTMLStrict(value).trim() : '';
  };
  return {
    line,
    title: getText('manga_title') || getText('series_title'),
    sourceIds: [
      ...createSourceIds('mangaupdates', parseMangaUpdatesId(getText('manga_mangaupdates_id'))),
      ...createSourceIds('mal', getText('manga_mangadb_id') || getText('series_mangadb_id')),
      ...createSourceIds('anilist', getText('manga_anilist_id')),
    ],
    status: STATUS_BY_CODE.get(getText('my_status')) ?? getText('my_status'),
    chapter: getText('my_read_chapters'),
    chapterCount: getText('manga_chapters'),
    rating: getText('my_score'),
    note: getText('my_comments'),
    startedAt: getText('my_start_date'),
    lastReadAt: getText('my_finish_date'),
    refusal: isAnime ? { code: 'anime_entry' } : undefined,
  };
}

export async function parseMyAnimeList(
  xml: string,
  reportProgress: ReportProgress,
): Promise<RawList> {
  if (!xml.includes('<myanimelist')) {
    if (/<html|<!doctype html/i.test(xml)) throw new ImportFileError('web_page');
    throw new ImportFileError(xml.includes('<svg') ? 'picture' : 'unknown_format');
  }
  if (!xml.includes('</myanimelist')) throw new ImportFileError('damaged');

  const entries = splitEntries(xml);
  const isAnimeList =
    entries.length > 0
      ? entries.every(({ isAnime }) => isAnime)
      : xml.includes('<user_export_type>1<');
  if (isAnimeList) throw new ImportFileError('anime_list');

  const rows: RawRow[] = [];
  for (const entry of entries) {
    await reportProgress(rows.length / entries.length);
    rows.push(parseEntry(entry));
  }
  return { format: 'myanimelist', rows, ratingScales: [10] };
}
