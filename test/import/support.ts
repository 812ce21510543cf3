import { createImportFlow } from '@tracker/app/src/features/import/import-flow.ts';
import { inferConventions } from '@tracker/core/import/conventions';
import { interpretRows } from '@tracker/core/import/interpret-rows';
import { previewImport } from '@tracker/core/import/preview-import';
import { parseImportFile } from '@tracker/core/import/read-file';
import { getChapter, listEntries } from '@tracker/core/library/selectors';
import { ignoreProgress } from '@tracker/core/progress';
import { buildSeries } from '../support/build-series.ts';
import { openTestPhone } from '../support/phone.ts';
import { createFile } from './sample-files.ts';

/** Parses and interprets `content` without a catalogue. */
export async function readRows(content, options = {}) {
  const list = await parseImportFile(createFile(content), ignoreProgress);
  const conventions = inferConventions(list, options);
  const { rows, refused } = await interpretRows(list.rows, conventions, ignoreProgress);
  return { ...list, rows, refused, questions: conventions.questions };
}

export function getLocalNoon(year, month, day) {
  return new Date(year, month - 1, day, 12).getTime();
}

export const LEDGER = buildSeries(50_123_456_789, 'Crimson Ledger', {
  aliases: ['Red Account Book', '붉은 장부의 주인'],
});

/** A phone with no network and, by default, a whole catalogue that holds `series`. */
export async function openImportPhone({ series = [LEDGER], isCatalogueComplete = true } = {}) {
  const requestUrls = [];
  const phone = await openTestPhone(
    { serverUrl: 'http://localhost' },
    {
      async fetch(url) {
        requestUrls.push(url);
        throw new TypeError('Network request failed');
      },
    },
  );
  await phone.catalogue.saveSeries(series);
  phone.catalogue.feedStore.setState({ isComplete: isCatalogueComplete });
  const flow = createImportFlow(phone);
  const getStep = flow.stepStore.getState;

  async function openContent(content, fileName) {
    await flow.openFile(createFile(content, fileName));
    if (getStep().error) throw getStep().error;
    return getStep();
  }

  return {
    ...phone,
    flow,
    requestUrls,
    getStep,
    openContent,
    upgradeToPro: () => phone.library.checkpointStore.setState({ proExpiresAt: Date.UTC(2100, 0) }),

    async previewContent(content) {
      const { analysis, choices, prefersFile } = await openContent(content);
      const request = { ...analysis, choices, prefersFile, plan: phone.library.getPlan() };
      return previewImport(phone.library.getState(), request);
    },

    async importContent(content, answers = {}) {
      const step = await openContent(content);
      await (step.name === 'backup'
        ? flow.restoreBackup(step)
        : flow.commitList({ ...step, ...answers }));
      return getStep();
    },

    listLibrary() {
      const state = phone.library.getState();
      return listEntries(state).map((entry) => ({
        ...entry,
        customTitle: state.customSeries.get(entry.id)?.title,
        chapter: getChapter(state, entry.id),
      }));
    },
  };
}
