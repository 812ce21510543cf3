import { createNameKey } from '../../search/fold.ts';
import type { ListFormat } from '../rows.ts';

/** Header names per column. If a file has several names of one column, the earliest here wins. */
const COLUMN_NAMES = {
  title: `title, titre, series title, manga title, series name, manga name, manhwa name, webtoon name,
    manhwa title, webtoon title, english title, nom de la série, titre de la série, series, série,
    name, nom, titles, titres, webtoon, webtoons, manhwa, manhwas, manhua, manga, mangas, comic, œuvre`,
  status: `reading status, my status, read status, statut de lecture, mon statut, état de lecture,
    status, statut, état, state, list, liste, shelf`,
  chapter: `last chapter read, last read chapter, chapters read, chapter read, read chapters,
    my read chapters, current chapter, my chapter, dernier chapitre lu, chapitres lus, chapitre lu,
    chapitre actuel, chapitre en cours, chapter, chapitre, chapter no, chapter number, ch, chap,
    current episode, last episode read, episodes read, épisodes lus, episode, ep, progress, progression,
    avancement, read, lu, last chapter, dernier chapitre, last episode, dernier épisode, chapters,
    chapitres, episodes`,
  chapterCount: `total chapters, chapter count, chapitres au total, total chapitres, total`,
  rating: `my rating, my score, ma note, rating, score, stars, étoiles, évaluation, notation`,
  note: `notes, my notes, comments, comment, my comments, commentaires, commentaire, remarques,
    remarque, avis, review, memo`,
  /** A rating in French and a note in English. */
  noteOrRating: 'note',
  lastReadAt: `last read at, last read, last read date, date read, dernière lecture, date de lecture,
    lu le, date changed, last updated, last update, updated, updated at, mis à jour, mise à jour,
    finish date, date finished, end date, date de fin, date`,
  startedAt: `start date, started, started at, date started, date de début, commencé le, début,
    date added, added, added on, date d’ajout, ajouté le`,
  readUrl: 'read link, lien de lecture, series url, link, lien, url',
  synonyms: 'synonyms',
  origin: 'origination',
  mangaUpdatesId: 'mangaupdates, mangaupdates id, mangaupdates url, mangaupdates link, mu id',
  malId: 'mal, mal id',
  aniListId: 'anilist, anilist id',
  comickId: 'hid',
  importKey: 'other ids, autres identifiants',
};

export type ColumnName = keyof typeof COLUMN_NAMES;
export type ColumnIndexes = Partial<Record<ColumnName, number>>;

const COLUMN_KEYS = Object.entries(COLUMN_NAMES).map(([column, names]) => ({
  column: column as ColumnName,
  keys: names.split(',').map(createNameKey),
}));

const RATING_SCALE_SUFFIX = /(?:\/|\bout of|\bsur|\b[01] ?(?:-|to|à)|\() ?(5|10|20|100)\b/i;
const ANIME_HEADER = /^anime|animedb|watched|episodesvus/;

/** Ignores a unit or a scale: `Rating (out of 10)` has the key of `Rating`. */
function createHeaderKey(header: string): string {
  return createNameKey(header.replace(/\(.*/, '').replace(RATING_SCALE_SUFFIX, ''));
}

export function detectTableFormat(headers: readonly string[]): ListFormat {
  const keys = new Set(headers.map(createHeaderKey));
  if (keys.has('hid') || (keys.has('type') && keys.has('synonyms'))) return 'comick';
  if (keys.has('lastchapterread') && keys.has('lastreadat')) return 'kenmei';
  if (keys.has('series') && keys.has('datechanged')) return 'mangaupdates';
  return 'csv';
}

export function findColumns(headers: readonly string[]): ColumnIndexes {
  const headerKeys = headers.map(createHeaderKey);
  const columns: ColumnIndexes = {};
  for (const { column, keys } of COLUMN_KEYS) {
    const key = keys.find((candidate) => headerKeys.includes(candidate));
    if (key) columns[column] = headerKeys.indexOf(key);
  }
  if (detectTableFormat(headers) === 'comick' && headerKeys.includes('type')) {
    columns.status = headerKeys.indexOf('type');
  }
  return columns;
}

export function isAnimeTable(headers: readonly string[]): boolean {
  const keys = headers.map(createHeaderKey);
  const hasChapters = keys.some((key) => /^ch(ap|$)|chapter|chapitre/.test(key));
  return !hasChapters && keys.some((key) => ANIME_HEADER.test(key));
}

/** The scale that a header such as `Note /20` or `Score (1-10)` states. */
export function findDeclaredScale(header: string): number | undefined {
  const scale = RATING_SCALE_SUFFIX.exec(header)?.[1];
  return scale ? Number(scale) : undefined;
}
