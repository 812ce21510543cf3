import { openRuntime } from '@tracker/app/src/data/runtime.ts';
import { resumeHeldEntries } from '@tracker/core/import/held-entries';
import { importRows } from '@tracker/core/import/import-action';
import { incrementChapter } from '@tracker/core/library/actions/chapters';
import { listNotes } from '@tracker/core/library/selectors';
import { ACCOUNT_ROW_LIMITS } from '@tracker/core/limits';
import { describe, expect, test, vi } from 'vitest';
import { buildSeries } from '../support/build-series.ts';
import { addEntries } from '../support/phone.ts';
import { buildAniListJson, buildMalXml, createFile } from './sample-files.ts';
import { getLocalNoon, LEDGER, openImportPhone } from './support.ts';

const HOMONYMS = [buildSeries(1, 'Beast'), buildSeries(2, 'Other', { aliases: ['Beast'] })];
const MIXED_XML = buildMalXml([
  {
    title: 'Crimson Ledger',
    status: 'Completed',
    chapter: 54,
    score: 8,
    comments: 'Great end',
    startDate: '2024-02-03',
    finishDate: '2024-05-06',
  },
  { title: 'Ash', chapter: 3, comments: 'Slow' },
  { title: 'Ash', chapter: 9 },
  { title: 'Beast', chapter: 4 },
]);

test('status, chapter, rating, notes and dates carry over', async () => {
  const phone = await openImportPhone();

  await phone.importContent(MIXED_XML);

  expect(phone.listLibrary()[0]).toMatchObject({
    id: LEDGER.id,
    status: 'completed',
    chapter: 54,
    rating: 4,
    addedAt: getLocalNoon(2024, 2, 3),
    updatedAt: getLocalNoon(2024, 5, 6),
  });
  expect(listNotes(phone.library.getState(), LEDGER.id)).toMatchObject([{ text: 'Great end' }]);
});

test('a row without a date does not sort before the dated ones', async () => {
  const phone = await openImportPhone();

  await phone.importContent(MIXED_XML);

  expect(phone.listLibrary()[1].updatedAt).toBe(getLocalNoon(2024, 5, 6));
});

test('a preview writes nothing', async () => {
  const phone = await openImportPhone();
  const rowsBefore = await phone.library.exportRows();

  await phone.previewContent(MIXED_XML);

  expect(await phone.library.exportRows()).toEqual(rowsBefore);
});

test('reading and matching a file make no request', async () => {
  const phone = await openImportPhone();

  await phone.previewContent('Crimson Ledger ch 3\nUnknown Title ch 4');

  expect(phone.requestUrls).toEqual([]);
});

test.each(['Crimson Ledger', 'Unknown Title'])(
  'importing %s at 10, 15 and 10 leaves one entry at 15',
  async (title) => {
    const phone = await openImportPhone();

    for (const chapter of [10, 15, 10]) await phone.importContent(`${title} - ch ${chapter}`);

    expect(phone.listLibrary()).toMatchObject([{ chapter: 15 }]);
  },
);

test('duplicate rows give one entry at the furthest chapter', async () => {
  const phone = await openImportPhone();

  await phone.importContent('Title,Chapter,Rating\nAsh,3,4\nash,9,');

  expect(phone.listLibrary()).toMatchObject([{ customTitle: 'Ash', chapter: 9, rating: 4 }]);
});

describe('a second import', () => {
  test.each([
    ['unanswered', new Map()],
    ['answered', new Map([[3, '2']])],
  ])('changes nothing after an %s review', async (_name, choices) => {
    const phone = await openImportPhone({ series: [LEDGER, ...HOMONYMS] });
    await phone.importContent(MIXED_XML, { choices });
    const rowsBefore = await phone.library.exportRows();

    await phone.importContent(MIXED_XML);

    expect(await phone.library.exportRows()).toEqual(rowsBefore);
  });

  test('respects a match that the reader rejected', async () => {
    const phone = await openImportPhone();
    await phone.library.runAction(addEntries([{ seriesId: LEDGER.id }]));
    await phone.importContent('Crimson Ledger ch 4', { choices: new Map([[0, null]]) });

    expect((await phone.previewContent('Crimson Ledger ch 4')).updatedCount).toBe(0);
  });

  test('from another tracker finds a custom series by a shared id', async () => {
    const phone = await openImportPhone();
    await phone.importContent(buildMalXml([{ id: 77, title: 'Hai to Shio', chapter: 3 }]));

    await phone.importContent(
      buildAniListJson([
        { mediaId: 5, progress: 8, media: { idMal: 77, title: { english: 'Ash and Salt' } } },
      ]),
    );

    expect(phone.listLibrary()).toMatchObject([{ customTitle: 'Hai to Shio', chapter: 8 }]);
  });

  test('does not duplicate a custom series that the catalogue has gained since', async () => {
    const phone = await openImportPhone({ series: [] });
    await phone.importContent('Crimson Ledger ch 3');
    await phone.catalogue.saveSeries([LEDGER]);

    await phone.importContent('Crimson Ledger ch 5');

    expect(phone.listLibrary()).toMatchObject([{ chapter: 5 }]);
  });
});

test('an answer in the review decides the series', async () => {
  const phone = await openImportPhone({ series: HOMONYMS });

  await phone.importContent('Beast ch 4', { choices: new Map([[0, '2']]) });

  expect(phone.listLibrary()).toMatchObject([{ id: '2', chapter: 4 }]);
});

test('the reader can reject a match', async () => {
  const phone = await openImportPhone();

  await phone.importContent('Crimson Ledger ch 4', { choices: new Map([[0, null]]) });

  expect(phone.listLibrary()).toMatchObject([{ customTitle: 'Crimson Ledger' }]);
});

describe('an entry that is already in the library', () => {
  async function openPhoneWithEntry(fields) {
    const phone = await openImportPhone();
    await phone.library.runAction(
      addEntries([{ seriesId: LEDGER.id, status: 'dropped', chapter: 20, ...fields }]),
    );
    return phone;
  }

  test('keeps its status and rating', async () => {
    const phone = await openPhoneWithEntry({ rating: 2 });

    await phone.importContent(MIXED_XML);

    expect(phone.listLibrary()[0]).toMatchObject({ status: 'dropped', rating: 2, chapter: 54 });
  });

  test("takes the file's status and rating on request", async () => {
    const phone = await openPhoneWithEntry({ rating: 2 });

    await phone.importContent(MIXED_XML, { prefersFile: true });

    expect(phone.listLibrary()[0]).toMatchObject({ status: 'completed', rating: 4 });
  });

  test('gains a rating that it lacked', async () => {
    const phone = await openPhoneWithEntry({});

    await phone.importContent(MIXED_XML);

    expect(phone.listLibrary()[0].rating).toBe(4);
  });

  test('keeps progress made after the preview', async () => {
    const phone = await openPhoneWithEntry({});
    const step = await phone.openContent('Crimson Ledger ch 20.5');
    await phone.library.runAction(incrementChapter(LEDGER.id));

    await phone.flow.commitList(step);

    expect(phone.listLibrary()[0].chapter).toBe(21);
  });

  test('is all that remains, unchanged, after Undo', async () => {
    const phone = await openPhoneWithEntry({ rating: 2 });

    await phone.flow.undoImport(await phone.importContent(MIXED_XML, { prefersFile: true }));

    expect(phone.listLibrary()).toMatchObject([{ status: 'dropped', rating: 2, chapter: 20 }]);
    expect(listNotes(phone.library.getState(), LEDGER.id)).toEqual([]);
  });
});

test('Undo forgets an answer in the review', async () => {
  const phone = await openImportPhone({ series: HOMONYMS });
  await phone.library.runAction(addEntries([{ seriesId: '2' }]));

  await phone.flow.undoImport(
    await phone.importContent('Beast ch 4', { choices: new Map([[0, '2']]) }),
  );

  expect((await phone.previewContent('Beast ch 4')).rows[0].outcome).toBe('review');
});

test('an import after Undo reuses the custom series', async () => {
  const phone = await openImportPhone();
  await phone.flow.undoImport(await phone.importContent(MIXED_XML));

  await phone.importContent(MIXED_XML);

  expect(phone.listLibrary().map((entry) => entry.chapter)).toEqual([54, 3, 9, 4]);
  expect(phone.library.getState().customSeries.size).toBe(3);
});

describe('the free reading limit', () => {
  // Series N was last read in the year 1990 + N, at chapter N.
  const csv = [
    'Title,Status,Chapter,Last read',
    ...Array.from(
      { length: 33 },
      (_, index) => `Series ${index + 1},Reading,${index + 1},${1991 + index}-01-01`,
    ),
  ].join('\n');
  const listChaptersOnHold = (phone) =>
    phone
      .listLibrary()
      .filter((entry) => entry.status === 'on_hold')
      .map((entry) => entry.chapter);

  test('puts the least recently read rows on hold with their progress', async () => {
    const phone = await openImportPhone();

    await phone.importContent(csv);

    expect(listChaptersOnHold(phone)).toEqual([1, 2, 3]);
  });

  test('counts the series that are already being read', async () => {
    const phone = await openImportPhone();
    await phone.library.runAction(addEntries([{ seriesId: LEDGER.id }]));

    expect((await phone.previewContent(csv)).heldCount).toBe(4);
  });

  test('does not make a second import change anything', async () => {
    const phone = await openImportPhone();
    await phone.importContent(csv);

    expect(await phone.previewContent(csv)).toMatchObject({
      addedCount: 0,
      updatedCount: 0,
      conflictCount: 0,
    });
  });

  test('does not apply to Pro', async () => {
    const phone = await openImportPhone();
    phone.upgradeToPro();

    await phone.importContent(csv);

    expect(listChaptersOnHold(phone)).toEqual([]);
  });

  test('is reversed after an upgrade only for the entries that it held', async () => {
    const phone = await openImportPhone();
    await phone.importContent(`${csv}\nPaused by choice,On hold,77,`);
    phone.upgradeToPro();

    await phone.library.runAction(resumeHeldEntries);

    expect(listChaptersOnHold(phone)).toEqual([77]);
  });
});

test("an import past the account's row limits is refused whole", async () => {
  const phone = await openImportPhone();
  const step = await phone.openContent(MIXED_XML);

  const action = importRows({ ...step, ...step.analysis, plan: 'pro' }, ACCOUNT_ROW_LIMITS.events);

  await expect(phone.library.runAction(action)).rejects.toMatchObject({ code: 'account_full' });
  expect(phone.listLibrary()).toEqual([]);
});

test('an import of several batches stores every row', async () => {
  const phone = await openImportPhone();
  const chapters = Array.from({ length: 1_500 }, (_, index) => index + 1);

  await phone.importContent(
    buildMalXml(chapters.map((chapter) => ({ title: `Manga ${chapter}`, chapter }))),
  );

  expect(phone.listLibrary().map((entry) => entry.chapter)).toEqual(chapters);
  expect((await openRuntime(phone.services)).library.getState()).toEqual(phone.library.getState());
});

test('a failed write stores nothing and returns to the preview', async () => {
  const phone = await openImportPhone();
  const step = await phone.openContent(MIXED_XML);
  const rowsBefore = await phone.library.exportRows();
  await phone.services.databases
    .get('library.db')
    .execAsync(
      `CREATE TRIGGER fail BEFORE INSERT ON chapter_events BEGIN SELECT RAISE(FAIL, 'disk full'); END`,
    );

  await expect(phone.flow.commitList(step)).rejects.toThrow('disk full');

  expect(await phone.library.exportRows()).toEqual(rowsBefore);
  expect(phone.getStep()).toBe(step);
});

test('matching does not start on an incomplete catalogue', async () => {
  const phone = await openImportPhone({ isCatalogueComplete: false });

  expect(await phone.openContent(MIXED_XML)).toMatchObject({
    name: 'catalogue',
    isDownloading: false,
  });
});

test('a cancelled import stays cancelled', async () => {
  const phone = await openImportPhone();

  await Promise.all([phone.flow.openFile(createFile(MIXED_XML)), phone.flow.resetFlow()]);

  expect(phone.getStep()).toEqual({ name: 'start' });
});

test('the temporary copy of a refused file is released', async () => {
  const phone = await openImportPhone();
  const releaseFile = vi.fn();

  await phone.flow.openFile({ ...createFile('%PDF-1.7'), releaseFile });

  expect(releaseFile).toHaveBeenCalledOnce();
});
