import { lightFormat } from 'date-fns/lightFormat';
import Papa from 'papaparse';
import type { Series } from '../catalogue/series.ts';
import type { Language } from '../language.ts';
import { getChapter, listEntries, resolveSeriesId } from '../library/selectors.ts';
import { createSeriesDisplay } from '../library/series-display.ts';
import type { LibraryState } from '../library/state.ts';
import { foldName } from '../search/fold.ts';
import { FORMULA_START } from './formula-escape.ts';

/** Without it Excel reads the file in a legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';

/** A French spreadsheet expects semicolons and decimal commas. The import knows these headers. */
const CSV_DIALECTS = {
  en: {
    delimiter: ',',
    decimalSeparator: '.',
    headers:
      'Title,Status,Chapter,Rating (out of 5),Notes,Date added,Last updated,Read link,MangaUpdates,Other IDs',
    statuses: {
      reading: 'Reading',
      on_hold: 'On hold',
      plan: 'Plan to read',
      completed: 'Completed',
      dropped: 'Dropped',
    },
  },
  fr: {
    delimiter: ';',
    decimalSeparator: ',',
    headers:
      'Titre,Statut,Chapitre,Note (sur 5),Commentaire,Date d’ajout,Mise à jour,Lien de lecture,MangaUpdates,Autres identifiants',
    statuses: {
      reading: 'En cours',
      on_hold: 'En pause',
      plan: 'À lire',
      completed: 'Terminé',
      dropped: 'Abandonné',
    },
  },
};

function indexNewestNotes(state: LibraryState): Map<string, string> {
  const oldestFirst = [...state.notes.values()]
    .filter((note) => !note.removed)
    .sort((first, second) => first.createdAt - second.createdAt);
  return new Map(
    oldestFirst.map((note) => [resolveSeriesId(state, note.seriesId ?? ''), note.text]),
  );
}

/** One row per library entry, by title. */
export function serializeLibraryCsv(
  state: LibraryState,
  seriesList: readonly Series[],
  language: Language,
): string {
  const { delimiter, decimalSeparator, headers, statuses } = CSV_DIALECTS[language];
  const seriesById = new Map(seriesList.map((series) => [series.id, series]));
  const noteBySeriesId = indexNewestNotes(state);
  // A fourth decimal keeps 1.125 from being read as a number with a thousands separator.
  const formatNumber = (value: number | null) =>
    String(value ?? '')
      .replace(/\.\d{3}$/, '$&0')
      .replace('.', decimalSeparator);
  const formatDate = (time: number) => (time ? lightFormat(time, 'yyyy-MM-dd') : '');

  const rows = listEntries(state).map((entry) => {
    const { id, displayTitle } = entry;
    const customSeries = state.customSeries.get(id);
    const display = createSeriesDisplay(id, {
      series: seriesById.get(id),
      customSeries,
      displayTitle,
    });
    const cells = [
      display.title || id,
      statuses[entry.status],
      formatNumber(getChapter(state, id)),
      formatNumber(entry.rating),
      noteBySeriesId.get(id),
      formatDate(entry.addedAt),
      formatDate(entry.updatedAt),
      entry.readUrl,
      display.isCustom ? '' : `https://www.mangaupdates.com/series/${Number(id).toString(36)}`,
      customSeries?.importKey,
    ];
    return { sortKey: foldName(display.title), cells };
  });
  rows.sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));

  const table = [headers.split(','), ...rows.map(({ cells }) => cells)];
  return `${BYTE_ORDER_MARK}${Papa.unparse(table, { delimiter, escapeFormulae: FORMULA_START })}\r\n`;
}
