import { serializeBackup } from '@tracker/core/export/backup';
import { serializeLibraryCsv } from '@tracker/core/export/library-csv';
import type { Language } from '@tracker/core/language';
import { listEntries } from '@tracker/core/library/selectors';
import { isCustomSeriesId } from '@tracker/core/sync/values';
import type { Runtime } from '../../data/runtime.ts';

type ExportSources = Pick<Runtime, 'library' | 'catalogue'>;

function readLibrarySeries({ library, catalogue }: ExportSources) {
  const seriesIds = listEntries(library.getState()).map(({ id }) => id);
  return catalogue.readSeries(seriesIds.filter((id) => !isCustomSeriesId(id)));
}

function formatDay(time: number): string {
  return new Date(time).toISOString().slice(0, 10);
}

export async function createBackupFile(sources: ExportSources) {
  const now = sources.library.getTime();
  const rows = await sources.library.exportRows();
  return {
    name: `webtoon-tracker-backup-${formatDay(now)}.json`,
    mimeType: 'application/json',
    content: serializeBackup(rows, await readLibrarySeries(sources), now),
  };
}

export async function createCsvFile(sources: ExportSources, language: Language) {
  const { library } = sources;
  return {
    name: `webtoon-tracker-library-${formatDay(library.getTime())}.csv`,
    mimeType: 'text/csv',
    content: serializeLibraryCsv(library.getState(), await readLibrarySeries(sources), language),
  };
}
