import { openAsBlob, statSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import {
  describeFileError,
  describeRowProblem,
} from '@tracker/app/src/features/import/describe-problem.ts';
import { createI18n } from '@tracker/app/src/i18n/i18n.ts';
import type { Backup } from '@tracker/core/export/backup';
import { analyzeList } from '@tracker/core/import/analyze-list';
import {
  createInitialOptions,
  type OpenQuestions,
  type ReadOptions,
} from '@tracker/core/import/conventions';
import { DATE_ORDERS } from '@tracker/core/import/fields/date';
import { ImportFileError, type RowProblem } from '@tracker/core/import/problems';
import { isBackup, parseImportFile, wrapBlob } from '@tracker/core/import/read-file';
import { getRowStatus, type RawList } from '@tracker/core/import/rows';
import { getChapter, listEntries } from '@tracker/core/library/selectors';
import { EMPTY_LIBRARY, replaceRows } from '@tracker/core/library/state';
import { ignoreProgress } from '@tracker/core/progress';
import { mergeChanges } from '@tracker/core/sync/merge-changes';
import { isCustomSeriesId, READING_STATUSES } from '@tracker/core/sync/values';
import { CommandError } from '@tracker/server/command-error';
import { runCommand } from '@tracker/server/run-command';
import { z } from 'zod';
import { createMemoryLookup, loadCatalogueSeries } from './import-catalogue.ts';

const USAGE = `Usage: npm run -s import:preview -- FILE [--status ${READING_STATUSES.join('|')}] [--rating-scale N] [--date-order ${DATE_ORDERS.join('|')}]`;

const argumentsSchema = z.object({
  positionals: z.tuple([z.string()]),
  values: z.strictObject({
    status: z.enum(READING_STATUSES).optional(),
    'rating-scale': z.coerce.number().positive().optional(),
    'date-order': z.enum(DATE_ORDERS).optional(),
  }),
});

const { t } = createI18n('en');

function parseArguments(): { filePath: string; options: ReadOptions } {
  const stringOption = { type: 'string' } as const;
  const { data } = argumentsSchema.safeParse(
    parseArgs({
      strict: false,
      options: { status: stringOption, 'rating-scale': stringOption, 'date-order': stringOption },
    }),
  );
  if (!data) throw new CommandError(USAGE);
  const { positionals, values } = data;
  // npm runs scripts in the workspace root, and sets INIT_CWD to the caller's directory.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', positionals[0]);
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new CommandError(`There is no file ${filePath}`);
  }
  return {
    filePath,
    options: {
      defaultStatus: values.status,
      ratingScale: values['rating-scale'],
      dateOrder: values['date-order'],
    },
  };
}

/** Prints what the app's preview would ask, on standard error. */
function printAssumptions({ status, ratingScale, dateOrder }: OpenQuestions, options: ReadOptions) {
  if (status && !options.defaultStatus) {
    console.warn(
      `Rows without a status (${status.rowCount}) are reading if they have a chapter, else plan; see --status`,
    );
  }
  if (ratingScale && !options.ratingScale) {
    console.warn(`Ratings are read as out of ${ratingScale.value}; see --rating-scale`);
  }
  if (dateOrder && !options.dateOrder) {
    console.warn(
      `Dates such as ${dateOrder.example} are read as ${dateOrder.value}; see --date-order`,
    );
  }
}

function formatProblem(problem: RowProblem) {
  return { line: problem.line, title: problem.title, cause: describeRowProblem(t, problem) };
}

async function previewList(list: RawList, options: ReadOptions) {
  const lookup = createMemoryLookup(loadCatalogueSeries(process.env.CATALOGUE));
  const { matches, refused, questions } = await analyzeList(list, options, lookup, ignoreProgress);
  printAssumptions(questions, options);
  if (list.ignoredColumns?.length)
    console.warn(`Ignored columns: ${list.ignoredColumns.join(', ')}`);
  for (const { line, cause } of matches.flatMap(({ row }) => row.warnings).map(formatProblem)) {
    console.warn(`Line ${line}: ${cause}`);
  }
  const rows = matches.map(({ row, seriesId }) => ({
    title: row.title,
    status: getRowStatus(row),
    chapter: row.chapter,
    rating: row.rating,
    seriesId,
  }));
  return { rows, refused: refused.map(formatProblem) };
}

function previewBackup(backup: Backup) {
  const { changes, progress } = mergeChanges(
    { ...EMPTY_LIBRARY, seriesIdByEventId: new Map() },
    backup.rows,
  );
  const state = replaceRows(EMPTY_LIBRARY, changes, progress);
  const rows = listEntries(state).map(({ id, status, rating }) => ({
    title: state.customSeries.get(id)?.title ?? backup.titles[id] ?? '',
    status,
    chapter: getChapter(state, id),
    rating,
    seriesId: isCustomSeriesId(id) ? null : id,
  }));
  return { rows, refused: [] };
}

async function previewFile(filePath: string, options: ReadOptions) {
  const parsed = await parseImportFile(wrapBlob(await openAsBlob(filePath)), ignoreProgress);
  if (isBackup(parsed)) return previewBackup(parsed);
  const { defaultStatus } = createInitialOptions(parsed, path.basename(filePath));
  return previewList(parsed, { ...options, defaultStatus: options.defaultStatus ?? defaultStatus });
}

await runCommand(async () => {
  const { filePath, options } = parseArguments();
  try {
    console.log(JSON.stringify(await previewFile(filePath, options), null, 2));
  } catch (error) {
    if (!(error instanceof ImportFileError)) throw error;
    const { title, message } = describeFileError(t, error);
    throw new CommandError(`${title}. ${message}`);
  }
});
