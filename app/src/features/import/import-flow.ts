import { analyzeList } from '@tracker/core/import/analyze-list';
import { assertBackupFits, summarizeBackup } from '@tracker/core/import/backup-contents';
import { createInitialOptions, type ReadOptions } from '@tracker/core/import/conventions';
import { importRows } from '@tracker/core/import/import-action';
import { scaleProgress, type ReportProgress } from '@tracker/core/progress';
import {
  isBackup,
  parseImportFile,
  parsePastedText,
  type ParsedFile,
} from '@tracker/core/import/read-file';
import { listEntries } from '@tracker/core/library/selectors';
import { createStore } from 'zustand/vanilla';
import { downloadCatalogue } from '../../data/catalogue/download-catalogue.ts';
import type { Library } from '../../data/library/library.ts';
import type { PickedFile } from '../../platform/picked-file.ts';
import { createCatalogueLookup } from './catalogue-lookup.ts';
import type {
  BackupStep,
  DoneStep,
  ImportStep,
  ListSource,
  ListStep,
  ProgressStep,
} from './import-steps.ts';
import { createYieldingReporter, yieldToUi } from './yielding-reporter.ts';

const READING_SHARE = 0.5;

type FlowDependencies = Parameters<typeof downloadCatalogue>[0] & { library: Library };

export type ImportFlow = ReturnType<typeof createImportFlow>;

async function countStoredEvents(library: Library): Promise<number> {
  const [row] = await library.runQuery((database) =>
    database.getAllAsync<{ count: number }>('SELECT count(*) AS count FROM chapter_events', []),
  );
  return row?.count ?? 0;
}

/** The state of one visit to the Import screen. It has no dependency on React. */
export function createImportFlow(runtime: FlowDependencies) {
  const { library, catalogue } = runtime;
  const lookup = createCatalogueLookup(catalogue);
  const stepStore = createStore<ImportStep>(() => ({ name: 'start' }));
  const setStep = (step: ImportStep) => stepStore.setState(step, true);
  let abortController = new AbortController();

  function startStage(stage: ProgressStep['stage'], initialFraction: number, signal?: AbortSignal) {
    const showProgress = (fraction: number) => setStep({ name: 'progress', stage, fraction });
    showProgress(initialFraction);
    return createYieldingReporter(showProgress, signal);
  }

  /** Cancels the running task. A cancelled task changes no step. */
  async function runReadTask(task: (signal: AbortSignal) => Promise<ImportStep>): Promise<void> {
    abortController.abort();
    abortController = new AbortController();
    const { signal } = abortController;
    const step = await task(signal).catch((error: unknown): ImportStep => ({
      name: 'start',
      error,
    }));
    if (!signal.aborted) setStep(step);
  }

  /** If the write fails, returns to the current step with the reader's answers, and rejects. */
  async function runWriteTask(
    stage: ProgressStep['stage'],
    task: (reportProgress: ReportProgress) => Promise<ImportStep>,
  ): Promise<void> {
    const previousStep = stepStore.getState();
    if (previousStep.name === 'progress') return;
    const reportProgress = startStage(stage, 0);
    try {
      await yieldToUi();
      setStep(await task(reportProgress));
    } catch (error) {
      setStep(previousStep);
      throw error;
    }
  }

  async function matchList({ fileName, list }: ListSource, signal: AbortSignal): Promise<ListStep> {
    const reportProgress = scaleProgress(
      startStage('matching', READING_SHARE, signal),
      READING_SHARE,
      1,
    );
    const options = createInitialOptions(list, fileName);
    const analysis = await analyzeList(list, options, lookup, reportProgress);
    return {
      name: 'list',
      fileName,
      list,
      options,
      analysis,
      isStale: false,
      choices: new Map(),
      prefersFile: false,
    };
  }

  async function matchWithWholeCatalogue(
    source: ListSource,
    signal: AbortSignal,
  ): Promise<ImportStep> {
    if (!catalogue.feedStore.getState().isComplete && !signal.aborted) {
      setStep({ ...source, name: 'catalogue', isDownloading: true });
      // The catalogue step that follows reports the failure.
      await downloadCatalogue(runtime).catch(() => {});
    }
    return catalogue.feedStore.getState().isComplete && !signal.aborted
      ? matchList(source, signal)
      : { ...source, name: 'catalogue', isDownloading: false };
  }

  function openSource(
    fileName: string | null,
    parseSource: (reportProgress: ReportProgress) => Promise<ParsedFile>,
  ) {
    return runReadTask(async (signal) => {
      const reportProgress = scaleProgress(startStage('reading', 0, signal), 0, READING_SHARE);
      await yieldToUi();
      const parsed = await parseSource(reportProgress);
      return isBackup(parsed)
        ? { name: 'backup', backup: parsed }
        : matchWithWholeCatalogue({ fileName, list: parsed }, signal);
    });
  }

  return {
    stepStore,

    openFile: (file: PickedFile) =>
      openSource(file.name, (reportProgress) =>
        parseImportFile(file, reportProgress).finally(file.releaseFile),
      ),
    openText: (text: string) =>
      openSource(null, (reportProgress) => parsePastedText(text, reportProgress)),
    retryDownload: (source: ListSource) =>
      runReadTask((signal) => matchWithWholeCatalogue(source, signal)),
    skipDownload: (source: ListSource) => runReadTask((signal) => matchList(source, signal)),
    resetFlow: () => runReadTask(async () => ({ name: 'start' })),

    updateAnswers: (step: ListStep, answers: Partial<Pick<ListStep, 'choices' | 'prefersFile'>>) =>
      setStep({ ...step, ...answers }),

    /** No option changes which rows are refused, so the indexes in `choices` stay valid. */
    updateOptions: (step: ListStep, changedOptions: ReadOptions) =>
      runReadTask(async (signal) => {
        const options = { ...step.options, ...changedOptions };
        setStep({ ...step, options, isStale: true });
        const analysis = await analyzeList(
          step.list,
          options,
          lookup,
          createYieldingReporter(() => {}, signal),
        );
        const currentStep = stepStore.getState();
        return currentStep.name === 'list'
          ? { ...currentStep, analysis, isStale: false }
          : currentStep;
      }),

    commitList: ({ analysis, choices, prefersFile }: ListStep) =>
      runWriteTask('saving', async (reportProgress) => {
        const request = {
          matches: analysis.matches,
          choices,
          prefersFile,
          plan: library.getPlan(),
        };
        const previousEntries = library.getState().entries;
        const action = importRows(request, await countStoredEvents(library));
        const result = await library.runAction(action, reportProgress);
        if (result.outcome === 'blocked') throw new Error(`Import exceeded ${result.limit}`);
        const changedEntries = listEntries(library.getState()).filter(
          (entry) => entry !== previousEntries.get(entry.id),
        );
        return { name: 'done', seriesIds: changedEntries.map(({ id }) => id), undo: result.undo };
      }),

    restoreBackup: ({ backup }: BackupStep) =>
      runWriteTask('saving', async (reportProgress) => {
        assertBackupFits(library.getState(), backup.rows);
        await library.restoreBackup(backup.rows, reportProgress);
        return { name: 'done', seriesIds: summarizeBackup(backup.rows).seriesIds };
      }),

    undoImport: ({ undo }: DoneStep) =>
      runWriteTask('undoing', async (reportProgress) => {
        await undo?.(reportProgress);
        return { name: 'start' };
      }),
  };
}
