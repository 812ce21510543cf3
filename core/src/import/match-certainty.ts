import { getSeriesTitle, type Series } from '../catalogue/series.ts';
import { createNameKey, foldName } from '../search/fold.ts';
import { isTypedFormat, type ImportRow, type ListFormat } from './rows.ts';

// Other trackers mostly hold Japanese manga and novels, which the catalogue lacks. Such a row can
// share its name with exactly one unrelated catalogue series, so a unique name is not yet certain.

const WELL_KNOWN_FOLLOWERS = 1_000;
const LONG_RUNNING_CHAPTERS = 200;
/** Databases count prologues and side stories differently. */
const CHAPTER_COUNT_TOLERANCE = { share: 0.2, chapters: 5 };
const MIN_DISTINCTIVE_KEY_LENGTH = 5;

const HANGUL_OR_HAN = /[\uac00-\ud7a3\u4e00-\u9fff]/;
const KANA = /[\u3041-\u30fa]/;
const PROMO_TITLE = /\((promo|pre-serialization|pilot)\)$/i;
const QUALIFIED_TITLE = /^(.+) \([^()]+\)$/;

/** A series that has at least one of the row's names. */
export interface Candidate {
  series: Series;
  matchedNames: string[];
}

function isKoreanOrChinese(name: string): boolean {
  return HANGUL_OR_HAN.test(name) && !KANA.test(name);
}

/** The original title identifies a series if it is long, or if a second name agrees. */
function hasOriginalTitle(row: ImportRow, { matchedNames }: Candidate): boolean {
  return matchedNames
    .filter(isKoreanOrChinese)
    .some(
      (name) =>
        createNameKey(name).length >= MIN_DISTINCTIVE_KEY_LENGTH ||
        (name === row.nativeTitle && matchedNames.length > 1),
    );
}

function hasOtherNativeTitle({ nativeTitle }: ImportRow, { series, matchedNames }: Candidate) {
  if (nativeTitle === null) return false;
  if (!isKoreanOrChinese(nativeTitle)) return true;
  return !matchedNames.includes(nativeTitle) && series.aliases.some(isKoreanOrChinese);
}

function exceedsChapterCount(chapter: number, chapterCount: number): boolean {
  const { share, chapters } = CHAPTER_COUNT_TOLERANCE;
  return chapter > chapterCount * (1 + share) + chapters;
}

function hasOtherChapterCount({ chapterCount }: ImportRow, { latestChapter }: Series): boolean {
  if (!chapterCount || !latestChapter) return false;
  return exceedsChapterCount(
    Math.max(chapterCount, latestChapter),
    Math.min(chapterCount, latestChapter),
  );
}

/** MangaUpdates adds the author or the year to a title that several series have. */
function hasKnownHomonym(row: ImportRow, series: Series): boolean {
  const baseTitle = QUALIFIED_TITLE.exec(getSeriesTitle(series))?.[1];
  return baseTitle !== undefined && createNameKey(baseTitle) === row.titleKey;
}

/** A short name of a little-read series, such as "Orange", more likely means a famous manga. */
function isCommonName(row: ImportRow, series: Series, format: ListFormat): boolean {
  if (isKoreanOrChinese(row.title) || series.followers >= WELL_KNOWN_FOLLOWERS) return false;
  const wordCount = foldName(row.title).split(' ').length;
  if (wordCount > 2) return false;
  if (!isTypedFormat(format)) return true;

  // A list typed for this app is mostly about series that the catalogue has.
  const { latestChapter } = series;
  if (latestChapter && exceedsChapterCount(row.chapter, latestChapter)) return true;
  return wordCount === 1 && (latestChapter ?? 0) < LONG_RUNNING_CHAPTERS;
}

function getOnlyItem<Item>(items: readonly Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}

function identifySeries(row: ImportRow, candidates: readonly Candidate[], format: ListFormat) {
  const titleMatches = candidates.filter(({ matchedNames }) => matchedNames.includes(row.title));
  const contenders = titleMatches.length > 0 ? titleMatches : candidates;
  const confirmed = getOnlyItem(contenders.filter((candidate) => hasOriginalTitle(row, candidate)));
  const match = confirmed ?? getOnlyItem(titleMatches);
  if (!match || hasOtherNativeTitle(row, match)) return undefined;
  if (confirmed) return confirmed.series;
  const isDoubtful = hasKnownHomonym(row, match.series) || isCommonName(row, match.series, format);
  return isDoubtful ? undefined : match.series;
}

/** The series that the names of `row` certainly refer to, if there is one. */
export function findCertainMatch(
  row: ImportRow,
  candidates: readonly Candidate[],
  format: ListFormat,
): Series | undefined {
  if (row.isOutsideCatalogue) return undefined;
  // A promotional one-shot has the names of the series that followed it.
  const serials = candidates.filter(({ series }) => !PROMO_TITLE.test(getSeriesTitle(series)));
  const series = identifySeries(row, serials.length > 0 ? serials : candidates, format);
  // A total typed in a spreadsheet may be years old, so only a tracker's is evidence.
  return series && !isTypedFormat(format) && hasOtherChapterCount(row, series) ? undefined : series;
}
