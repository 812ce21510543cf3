import { readFileSync } from 'node:fs';
import { createBackupFile, createCsvFile } from '@tracker/app/src/features/import/export-files.ts';
import { IMPORT_LIMITS } from '@tracker/core/import/limits';
import { setChapter } from '@tracker/core/library/actions/chapters';
import { getChapter } from '@tracker/core/library/selectors';
import {
  ACCOUNT_ROW_LIMITS,
  MAX_SERIES_PER_LIST,
  MAX_URL_LENGTH,
  TEXT_LIMITS,
} from '@tracker/core/limits';
import { ROW_KINDS } from '@tracker/core/sync/change-set';
import { describe, expect, test } from 'vitest';
import { addEntries } from '../support/phone.ts';
import { buildMalXml } from './sample-files.ts';
import { LEDGER, openImportPhone } from './support.ts';

// Readers keep their backups for years: this file must never be edited.
const BACKUP_V1 = readFileSync(new URL('backup-v1.json', import.meta.url), 'utf8');

function editBackup(applyEdit) {
  const backup = JSON.parse(BACKUP_V1);
  applyEdit(backup);
  return JSON.stringify(backup);
}

describe('a backup', () => {
  test('of version 1 restores whole', async () => {
    const phone = await openImportPhone();

    await phone.importContent(BACKUP_V1);

    expect(await phone.library.exportRows()).toMatchObject(JSON.parse(BACKUP_V1).rows);
    expect(getChapter(phone.library.getState(), LEDGER.id)).toBe(100.2);
  });

  test('restored into a new account gives the same library, notes, lists and history', async () => {
    const [oldPhone, newPhone] = [await openImportPhone(), await openImportPhone()];
    await oldPhone.importContent(BACKUP_V1);
    await oldPhone.importContent('Dawn - ch 7, on hold, slow arc');

    await newPhone.importContent((await createBackupFile(oldPhone)).content);

    expect(await newPhone.library.exportRows()).toEqual(await oldPhone.library.exportRows());
    expect(newPhone.library.getState()).toEqual(oldPhone.library.getState());
  });

  test('restores past the free limit', async () => {
    const [proPhone, freePhone] = [await openImportPhone(), await openImportPhone()];
    proPhone.upgradeToPro();
    await proPhone.library.runAction(
      addEntries(Array.from({ length: 40 }, (_, index) => ({ seriesId: String(index + 1) }))),
    );

    await freePhone.importContent((await createBackupFile(proPhone)).content);

    expect(freePhone.library.getState().readingIds.size).toBe(40);
  });

  test('does not undo a later edit', async () => {
    const phone = await openImportPhone();
    await phone.importContent(BACKUP_V1);
    await phone.library.runAction(setChapter(LEDGER.id, 30));

    await phone.importContent(BACKUP_V1);

    expect(getChapter(phone.library.getState(), LEDGER.id)).toBe(30);
  });

  test('may exceed the size limit of other files', async () => {
    const phone = await openImportPhone();

    const step = await phone.openContent(BACKUP_V1 + ' '.repeat(IMPORT_LIMITS.fileBytes));

    expect(step.name).toBe('backup');
  });

  test('of a full account with the longest texts is within the size limit', () => {
    const { rows } = JSON.parse(BACKUP_V1);
    const title = '가'.repeat(TEXT_LIMITS.title);
    const longestFields = {
      entries: { displayTitle: title, readUrl: 'a'.repeat(MAX_URL_LENGTH) },
      customSeries: { title },
      notes: { text: '가'.repeat(TEXT_LIMITS.note) },
      lists: {
        description: '가'.repeat(TEXT_LIMITS.listDescription),
        seriesOrder: Array(MAX_SERIES_PER_LIST).fill(rows.customSeries[0].id),
      },
      events: { seriesId: rows.customSeries[0].id, replaces: [rows.events[0].id] },
    };

    const byteCount = ROW_KINDS.reduce((sum, kind) => {
      const rowJson = JSON.stringify({ ...rows[kind][0], ...longestFields[kind] });
      return sum + Buffer.byteLength(rowJson) * ACCOUNT_ROW_LIMITS[kind];
    }, 0);

    expect(byteCount).toBeLessThan(IMPORT_LIMITS.backupBytes);
  });

  test('of a later version is refused', async () => {
    const phone = await openImportPhone();

    await expect(
      phone.openContent(editBackup((backup) => (backup.version = 2))),
    ).rejects.toMatchObject({ code: 'backup_too_new' });
  });

  test('with an invalid value is refused, and the value is named', async () => {
    const phone = await openImportPhone();

    await expect(
      phone.openContent(editBackup((backup) => (backup.rows.entries[1].rating = 9))),
    ).rejects.toMatchObject({ code: 'backup_invalid', detail: 'entries.1.rating' });
  });
});

describe('the CSV export', () => {
  const xml = buildMalXml([
    {
      title: 'Crimson Ledger',
      status: 'On-Hold',
      chapter: 100.2,
      score: 9,
      comments: 'Said "wow",\nthen left',
      startDate: '2024-02-03',
    },
    { title: '=1+1', chapter: '1.1250', startDate: '2024-02-03' },
    { title: "'@home", chapter: 2 },
    { title: 'Twin', chapter: 3 },
    { title: 'Twin', chapter: 4 },
  ]);
  const listValues = (phone) =>
    phone
      .listLibrary()
      .map(({ customTitle, status, chapter, rating }) => ({ customTitle, status, chapter, rating }))
      .toSorted((first, second) => first.chapter - second.chapter);

  async function exportCsv(language) {
    const phone = await openImportPhone();
    await phone.importContent(xml);
    return { phone, csv: (await createCsvFile(phone, language)).content };
  }

  test('starts with a byte-order mark and a header', async () => {
    expect((await exportCsv('en')).csv).toMatch(/^\ufeffTitle,Status,Chapter,.*\r\n/);
  });

  test('keeps a formula as text', async () => {
    expect((await exportCsv('en')).csv).toContain(`\r\n"'=1+1",Reading,`);
  });

  test('uses semicolons and decimal commas in French', async () => {
    expect((await exportCsv('fr')).csv).toContain('Crimson Ledger;En pause;100,2;4,5;');
  });

  test.each(['en', 'fr'])(
    'in %s imports into a new account with the same values',
    async (language) => {
      const { phone, csv } = await exportCsv(language);
      const newPhone = await openImportPhone();

      await newPhone.importContent(csv);

      expect(listValues(newPhone)).toEqual(listValues(phone));
    },
  );

  test('changes nothing in the library that it came from', async () => {
    const { phone, csv } = await exportCsv('en');

    expect(await phone.previewContent(csv)).toMatchObject({ addedCount: 0, updatedCount: 0 });
  });
});
