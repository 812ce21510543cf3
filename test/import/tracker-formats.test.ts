import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { buildAniListJson, buildMalXml, buildMihonBackup, createFloat } from './sample-files.ts';
import { getLocalNoon, openImportPhone, readRows } from './support.ts';

describe('MyAnimeList', () => {
  const xml = buildMalXml([
    {
      id: 77,
      title: 'Crimson Ledger',
      status: 'On-Hold',
      chapter: 12,
      chapterCount: 54,
      score: 9,
      comments: 'After the duel',
      startDate: '2024-02-24',
      finishDate: '2024-05-00',
    },
  ]);

  test('every field carries over', async () => {
    expect((await readRows(xml)).rows).toMatchObject([
      {
        line: 4,
        title: 'Crimson Ledger',
        sourceIds: ['mal:77'],
        status: 'on_hold',
        chapter: 12,
        chapterCount: 54,
        rating: 4.5,
        note: 'After the duel',
        startedAt: getLocalNoon(2024, 2, 24),
        lastReadAt: getLocalNoon(2024, 5, 1),
      },
    ]);
  });

  test('a gzipped file reads as the plain one', async () => {
    expect(await readRows(gzipSync(xml))).toEqual(await readRows(xml));
  });

  test('an entry inside a comment is read', async () => {
    const commented = xml.replace('<manga>', '<!--manga>').replace('</manga>', '</manga-->');

    expect(await readRows(commented)).toEqual(await readRows(xml));
  });

  test.each([
    ['007', '007'],
    ['Salt &amp; Ash', 'Salt & Ash'],
    ['Salt & Ash </manga>', 'Salt & Ash </manga>'],
  ])('the title %j reads as %j', async (title, expected) => {
    expect((await readRows(buildMalXml([{ title }]))).rows[0].title).toBe(expected);
  });

  test('a malformed entry is refused alone', async () => {
    const { rows, refused } = await readRows(
      buildMalXml([{ title: 'First', chapter: '<b>3' }, { title: 'Second' }]),
    );

    expect(rows.map((row) => row.title)).toEqual(['Second']);
    expect(refused).toMatchObject([{ line: 4, code: 'malformed_entry' }]);
  });

  test.each([
    ['a slug', 'n0y7k2d', [`mangaupdates:${parseInt('n0y7k2d', 36)}`]],
    ['an id of the older numbering', '151025', []],
  ])('manga_mangaupdates_id with %s', async (_name, id, expected) => {
    const extraXml = `<manga_mangaupdates_id>${id}</manga_mangaupdates_id>`;

    const { rows } = await readRows(buildMalXml([{ id: 0, title: 'Ash', extraXml }]));

    expect(rows[0].sourceIds).toEqual(expected);
  });
});

describe('AniList', () => {
  const media = {
    idMal: 77,
    title: { romaji: 'Bulgeun Jangbu', native: '붉은 장부', english: 'Crimson Ledger' },
  };

  test('every field carries over', async () => {
    const entry = {
      mediaId: 5,
      status: 'PAUSED',
      progress: 12,
      score: 85,
      notes: 'After the duel',
      startedAt: { year: 2024, month: 2, day: 3 },
      updatedAt: 1_720_000_000,
      media,
    };

    expect((await readRows(buildAniListJson([entry]))).rows).toMatchObject([
      {
        title: 'Crimson Ledger',
        otherNames: ['Bulgeun Jangbu', '붉은 장부'],
        sourceIds: ['anilist:5', 'mal:77'],
        status: 'on_hold',
        chapter: 12,
        rating: 4.5,
        note: 'After the duel',
        startedAt: getLocalNoon(2024, 2, 3),
        lastReadAt: 1_720_000_000_000,
      },
    ]);
  });

  test('a score that fits several scales raises a question', async () => {
    const { questions } = await readRows(buildAniListJson([{ score: 8, media }]));

    expect(questions.ratingScale).toEqual({ choices: [10, 100], value: 10 });
  });

  test('an anime in a mixed list is refused alone', async () => {
    const { refused } = await readRows(
      buildAniListJson([{ media }, { media: { ...media, type: 'ANIME' } }]),
    );

    expect(refused).toMatchObject([{ line: 2, code: 'anime_entry' }]);
  });
});

describe('Mihon', () => {
  const createChapter = (number, isRead) => ({ 1: '/chapter', 4: isRead, 9: createFloat(number) });
  const readManga = (fields, rootFields) =>
    readRows(
      buildMihonBackup({
        1: { 1: 2 ** 60, 2: '/ash', 3: 'Salt and Ash', ...fields },
        ...rootFields,
      }),
    );

  test('progress is the highest read chapter, without float noise', async () => {
    const chapters = [
      createChapter(-1, true),
      createChapter(100.2, true),
      createChapter(3, true),
      createChapter(101, false),
    ];

    expect((await readManga({ 16: chapters })).rows[0].chapter).toBe(100.2);
  });

  test('an entry that is not a favourite is refused', async () => {
    expect((await readManga({ 100: false })).refused).toMatchObject([{ code: 'not_in_library' }]);
  });

  test.each([
    ['MyAnimeList', { 1: 1, 3: 77, 8: createFloat(7), 9: 6 }, 'mal:77', 'plan', 3.5],
    ['AniList', { 1: 2, 100: 5, 8: createFloat(90), 9: 6 }, 'anilist:5', 'reading', 4.5],
    [
      'MangaUpdates',
      { 1: 7, 100: 50_123_456_789, 8: createFloat(8.1), 9: 4 },
      'mangaupdates:50123456789',
      'on_hold',
      4,
    ],
    ['MangaUpdates without a status', { 1: 7, 100: 9 }, 'mangaupdates:9', 'reading', null],
  ])(
    'tracking on %s gives the id, status and rating',
    async (_name, tracking, sourceId, status, rating) => {
      expect((await readManga({ 18: tracking })).rows).toMatchObject([
        { sourceIds: [sourceId], status, rating },
      ]);
    },
  );

  test('a category that names a status sets it', async () => {
    const { rows } = await readManga(
      { 17: [0, 1] },
      { 2: [{ 1: 'Action' }, { 1: 'Dropped', 2: 1, 3: 9 }] },
    );

    expect(rows[0].status).toBe('dropped');
  });

  test('the last read date is the latest in the history', async () => {
    const { rows } = await readManga({ 104: [{ 2: 1_720_000_000_000 }, { 2: 1_710_000_000_000 }] });

    expect(rows[0].lastReadAt).toBe(1_720_000_000_000);
  });

  test('preferences and unknown fields do not reach the result', async () => {
    const secrets = { 3: 'fork', 104: { 1: 'password', 2: 'hunter2' }, 105: { 1: 'token' } };

    expect(await readManga({ 600: 'fork' }, secrets)).toEqual(await readManga({}));
  });
});

describe('Comick', () => {
  const header = 'hid,title,type,rating,read,last_read,synonyms,mal,anilist,mangaupdates';

  test('every field carries over', async () => {
    const { format, rows } = await readRows(
      `${header}\naB3,Ash,reading,4,14,2025-14-09,"재,Salt, Then Ash",https://myanimelist.net/manga/77?utm_source=x,https://anilist.co/manga/5,https://www.mangaupdates.com/series/zz?utm_source=x`,
    );

    expect(format).toBe('comick');
    expect(rows).toMatchObject([
      {
        otherNames: ['재', 'Salt, Then Ash'],
        sourceIds: ['mangaupdates:1295', 'mal:77', 'anilist:5', 'comick:aB3'],
        status: 'reading',
        chapter: 14,
        rating: 2,
      },
    ]);
  });

  test('a link with an id of the older numbering gives no id', async () => {
    const { rows } = await readRows(
      `${header}\n,Ash,reading,,1,,,,,https://www.mangaupdates.com/series.html?id=190000`,
    );

    expect(rows[0].sourceIds).toEqual([]);
  });

  test.each([
    ['2025-14-09', getLocalNoon(2025, 9, 6)],
    ['2025-09-14', getLocalNoon(2025, 6, 9)],
  ])('%s decides the date order of the whole file', async (decidingDate, expected) => {
    const { rows } = await readRows(
      `${header}\na,Ash,reading,,1,2025-06-09\nb,Salt,reading,,1,${decidingDate}`,
    );

    expect(rows[0].lastReadAt).toBe(expected);
  });
});

test('every field of a Kenmei row carries over', async () => {
  const { format, rows } = await readRows(
    'title,status,score,last_volume_read,last_chapter_read,last_chapter_title_read,last_read_at,migratable,source_to_be_removed_at,notes,tracked_site,series_url,tags\n' +
      'Ash,on_hold,4,2,118.0,The Duel,2021-11-01 13:11:30 UTC,false,,Slow arc,Site,https://example.com/ash,',
  );

  expect(format).toBe('kenmei');
  expect(rows).toMatchObject([
    {
      status: 'on_hold',
      rating: 2,
      chapter: 118,
      note: 'Slow arc',
      readUrl: 'https://example.com/ash',
      lastReadAt: Date.UTC(2021, 10, 1, 13, 11, 30),
    },
  ]);
});

describe('MangaUpdates', () => {
  const list =
    'Series\tVolume\tChapter\tDate Changed\tRating\n"Ash" and Salt\t1\t12\t2024-02-03 10:00:00\tN/A\nCrimson Ledger\t1\t5\t2024-02-04 10:00:00\t8.0\n';

  test('a title may start with a quotation mark', async () => {
    expect((await readRows(list)).rows).toMatchObject([
      { title: '"Ash" and Salt', chapter: 12, rating: null },
      { title: 'Crimson Ledger', chapter: 5, rating: 4 },
    ]);
  });

  test('the reader is asked which list it is', async () => {
    expect((await readRows(list)).questions.status).toEqual({ rowCount: 2 });
  });

  test.each([
    ['read_2024.txt', 'reading'],
    ['mu-unfinished.tsv', 'dropped'],
    ['export.txt', undefined],
  ])('the file name %s preselects %s', async (fileName, expected) => {
    const phone = await openImportPhone();

    expect((await phone.openContent(list, fileName)).options.defaultStatus).toBe(expected);
  });
});
