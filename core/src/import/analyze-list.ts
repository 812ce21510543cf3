import { inferConventions, type OpenQuestions, type ReadOptions } from './conventions.ts';
import { interpretRows } from './interpret-rows.ts';
import { matchRows, type CatalogueLookup, type RowMatch } from './match-rows.ts';
import { ImportFileError, type RefusalCode, type RowProblem } from './problems.ts';
import { scaleProgress, type ReportProgress } from '../progress.ts';
import { isTypedFormat, type RawList } from './rows.ts';
import { suggestCloseSpellings } from './suggest-spellings.ts';

/** The share of a text file's lines that must look like series. */
const MIN_RECOGNIZED_SHARE = 0.2;

/** Every row of the file is either in `matches` or in `refused`. */
export interface ListAnalysis {
  matches: RowMatch[];
  refused: RowProblem<RefusalCode>[];
  questions: OpenQuestions;
}

/** Reads the values of `list` and matches its rows. The result does not depend on the library. */
export async function analyzeList(
  list: RawList,
  options: ReadOptions,
  lookup: CatalogueLookup,
  reportProgress: ReportProgress,
): Promise<ListAnalysis> {
  const conventions = inferConventions(list, options);
  const { rows, refused } = await interpretRows(
    list.rows,
    conventions,
    scaleProgress(reportProgress, 0, 0.3),
  );
  const exactMatches = await matchRows(
    rows,
    list.format,
    lookup,
    scaleProgress(reportProgress, 0.3, 0.8),
  );
  const matches = isTypedFormat(list.format)
    ? await suggestCloseSpellings(exactMatches, lookup, scaleProgress(reportProgress, 0.8, 1))
    : exactMatches;

  // Any text parses as notes, so a file of prose or code must not become a list of custom series.
  if (list.format === 'notes' && !list.isPasted) {
    const recognized = matches.filter(
      ({ row, suggestions }) => row.chapter > 0 || row.status || suggestions.length > 0,
    );
    if (recognized.length < matches.length * MIN_RECOGNIZED_SHARE) {
      throw new ImportFileError('unknown_format');
    }
  }
  return { matches, refused, questions: conventions.questions };
}
