import { expect, test } from 'vitest';
import { getLocalNoon, readRows } from './support.ts';

const CLEAN_CSV =
  'Title,Status,Chapter,Rating\n"Salt, Then Ash",On hold,100.2,4.5\nCrimson Ledger,Reading,12,\n';
const EXPECTED_ROWS = [
  { title: 'Salt, Then Ash', status: 'on_hold', chapter: 100.2, rating: 4.5 },
  { title: 'Crimson Ledger', status: 'reading', chapter: 12, rating: null },
];

test.each([
  ['no irregularity', CLEAN_CSV],
  [
    'semicolons and decimal commas',
    'Title;Status;Chapter;Rating\nSalt, Then Ash;On hold;100,2;4,5\nCrimson Ledger;Reading;12;',
  ],
  [
    'tabs',
    'Title\tStatus\tChapter\tRating\nSalt, Then Ash\tOn hold\t100.2\t4.5\nCrimson Ledger\tReading\t12\t',
  ],
  ['a byte-order mark', `\ufeff${CLEAN_CSV}`],
  ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
  ['a title above the header', `Webtoons,,,\n\n${CLEAN_CSV}`],
  ['blank rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,\n  \n')],
  ['On-Hold', CLEAN_CSV.replace('On hold', 'On-Hold')],
  ['on hold', CLEAN_CSV.replace('On hold', 'on hold')],
  [
    'French headers and statuses',
    'Titre;Statut;Chapitre;Note\nSalt, Then Ash;En pause;100,2;4,5\nCrimson Ledger;En cours;12;',
  ],
  [
    'a space after each comma',
    'Status, Title, Chapter, Rating\nOn hold, "Salt, Then Ash", 100.2, 4.5\nReading, Crimson Ledger, 12, ',
  ],
  [
    'the layout of a Markdown table',
    '| Title | Status | Chapter | Rating |\n|---|---|---|---|\n| Salt, Then Ash | On hold | 100.2 | 4.5 |\n| Crimson Ledger | Reading | 12 | |',
  ],
])('a file with %s reads as the clean file', async (_name, content) => {
  expect(await readRows(content)).toMatchObject({ rows: EXPECTED_ROWS, refused: [] });
});

test.each([
  [',Reading,3', 'no_title', ''],
  ['Ash,Reading,twelve', 'invalid_chapter', 'twelve'],
  ['Ash,Reading,"1,234"', 'ambiguous_chapter', '1,234'],
  ['Ash,Favourite,3', 'unknown_status', 'Favourite'],
  ['Ash,Reading,12,5', 'extra_cells', ''],
  ['Total,,340', 'totals_row', ''],
  [`${'a'.repeat(301)},Reading,3`, 'title_too_long', '300'],
])('row %# is refused with its line and cause', async (line, code, value) => {
  const { refused } = await readRows(`Title,Status,Chapter\n"Two\nLines",Reading,1\n\n${line}`);

  expect(refused).toMatchObject([{ line: 5, code, value }]);
});

test('line numbers stay right across parser batches', async () => {
  const lines = Array.from({ length: 1_200 }, (_, index) => `Series ${index + 2},1`);

  const { rows } = await readRows(['Title,Chapter', ...lines].join('\n'));

  expect(rows.map((row) => `Series ${row.line},1`)).toEqual(lines);
});

test('an unclosed quotation mark refuses the file and names the line', async () => {
  await expect(readRows('Title,Chapter\nAsh,1\n"Salt,2\nLedger,3')).rejects.toMatchObject({
    code: 'broken_quotes',
    detail: '3',
  });
});

test('the chapters read win over the chapter total', async () => {
  expect((await readRows('Title,Chapters,Chapters read\nAsh,200,12')).rows[0].chapter).toBe(12);
});

test('a "Note" column of text is a note', async () => {
  expect((await readRows('Title,Note\nAsh,Slow arc')).rows).toMatchObject([
    { note: 'Slow arc', rating: null },
  ]);
});

test('a "Last read" column of numbers is the chapter', async () => {
  expect((await readRows('Title,Last read\nAsh,12')).rows[0].chapter).toBe(12);
});

test('a scale in the header is used', async () => {
  expect((await readRows('Titre;Note /20\nAsh;8')).rows[0].rating).toBe(2);
});

test('a row of totals does not change the rating scale', async () => {
  expect((await readRows('Title,Rating\nAsh,4\nSalt,5\nTotal,9')).rows[0].rating).toBe(4);
});

test('the reader can correct the inferred rating scale', async () => {
  expect((await readRows('Title,Score\nAsh,4', { ratingScale: 10 })).rows[0].rating).toBe(2);
});

test('an invalid rating gives a warning and keeps the row', async () => {
  expect((await readRows('Title,Rating\nAsh,S tier')).rows).toMatchObject([
    { rating: null, warnings: [{ line: 2, code: 'invalid_rating', value: 'S tier' }] },
  ]);
});

test('an overlong note is truncated with a warning', async () => {
  expect((await readRows(`Title,Notes\nAsh,${'가'.repeat(501)}`)).rows).toMatchObject([
    { note: '가'.repeat(500), warnings: [{ code: 'note_truncated' }] },
  ]);
});

test('an ambiguous date raises a question', async () => {
  expect((await readRows('Title,Date\nAsh,01/02/2024')).questions.dateOrder.example).toBe(
    '01/02/2024',
  );
});

test('the answer to the date question is applied', async () => {
  const { rows } = await readRows('Title,Date\nAsh,01/02/2024', { dateOrder: 'month_first' });

  expect(rows[0].lastReadAt).toBe(getLocalNoon(2024, 1, 2));
});

test('unknown columns are reported', async () => {
  expect((await readRows('Title,Where I am\nAsh,12')).ignoredColumns).toEqual(['Where I am']);
});
