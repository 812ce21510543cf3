import path from 'node:path';
import type { SeriesType } from '@tracker/core/catalogue/series';
import { readCatalogueFile, type CatalogueLine } from '../catalogue-file.ts';
import { createRandom, type Random } from '../random.ts';
import { generateAuthor, generateNames } from './generate-names.ts';
import { readThemes, type Theme } from './themes.ts';

const DEFAULT_SERIES_COUNT = 9_200;
const POPULAR_SERIES_COUNT = 60;
const MAX_TITLE_ATTEMPTS = 8;
const MIN_SERIES_ID = 2 ** 32;
const MAX_SERIES_ID = 80_000_000_000;

function generateType(random: Random): SeriesType {
  if (random.getBoolean(0.68)) return 'manhwa';
  return random.getBoolean(0.8) ? 'manhua' : 'webtoon';
}

function generateStatus(random: Random): CatalogueLine['status'] {
  if (random.getBoolean(0.8)) return random.pickItem(['releasing', 'completed'] as const);
  return random.pickItem(['hiatus', 'hiatus', 'cancelled', null, null] as const);
}

function generateSeries(random: Random, theme: Theme): CatalogueLine {
  const type = generateType(random);
  const author = generateAuthor(random, type);
  return {
    muId: random.getInteger(MIN_SERIES_ID, MAX_SERIES_ID),
    ...generateNames(random, theme, type),
    type,
    longStrip: true,
    genres: [...theme.genres, ...theme.optionalGenres.filter(() => random.getBoolean(0.3))].sort(),
    authors: random.getBoolean() ? [author] : [author, generateAuthor(random, type)],
    status: generateStatus(random),
    chapters: random.getBoolean(0.96) ? Math.round(2 ** random.getFloat(3.5, 8.4)) : null,
    year: random.getBoolean(0.9) ? random.getInteger(2010, 2026) : null,
  };
}

function generateUniqueSeries(random: Random, themes: Theme[], usedTitles: ReadonlySet<string>) {
  for (let attempt = 1; ; attempt++) {
    const line = generateSeries(random, random.pickItem(themes));
    // The source distinguishes namesakes by their author.
    if (attempt > MAX_TITLE_ATTEMPTS || usedTitles.size > DEFAULT_SERIES_COUNT) {
      line.title += ` (${line.authors[0]})`;
    }
    if (!usedTitles.has(line.title)) return line;
  }
}

/** Invented figures. The links open a platform's search page, as the ids there are unknown. */
function generateFigures(random: Random, title: string, rankIndex: number) {
  const buildSearchUrl = (language: string) =>
    `https://www.webtoons.com/${language}/search?keyword=${encodeURIComponent(title)}`;
  const isPopular = rankIndex < POPULAR_SERIES_COUNT;
  const rating = isPopular ? random.getFloat(8.2, 9.4) : random.getFloat(5.8, 8.8);
  return {
    anilistPopularity: Math.round(2_400_000 / (rankIndex + 9) ** 1.1),
    muRating: isPopular || random.getBoolean(0.85) ? Number(rating.toFixed(2)) : null,
    officialUrlEn: isPopular || random.getBoolean(0.4) ? buildSearchUrl('en') : null,
    officialUrlFr: isPopular || random.getBoolean(0.1) ? buildSearchUrl('fr') : null,
  };
}

/** Well-known titles, then generated ones, most popular first. A shorter sample is a prefix. */
export function generateSampleSeries(seriesCount = DEFAULT_SERIES_COUNT): CatalogueLine[] {
  const random = createRandom('sample');
  const themes = readThemes();
  const leadingSeries = readCatalogueFile(path.join(import.meta.dirname, 'leading-series.jsonl'));
  const usedTitles = new Set(leadingSeries.map(({ title }) => title));
  const linesById = new Map<number, CatalogueLine>();
  while (linesById.size < seriesCount) {
    const rankIndex = linesById.size;
    const line = leadingSeries[rankIndex] ?? generateUniqueSeries(random, themes, usedTitles);
    usedTitles.add(line.title);
    linesById.set(line.muId, { ...line, ...generateFigures(random, line.title, rankIndex) });
  }
  return [...linesById.values()];
}
