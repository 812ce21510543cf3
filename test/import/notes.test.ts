import { expect, test } from 'vitest';
import { buildSeries } from '../support/build-series.ts';
import { openImportPhone, readRows } from './support.ts';

test.each([
  'Crimson Ledger - ch 120',
  'Crimson Ledger ch.120',
  'Crimson Ledger: Chapter 120',
  'Crimson Ledger : chapitre 120',
  'Crimson Ledger — Épisode 120',
  'Crimson Ledger c120',
  'Crimson Ledger E120',
  'Crimson Ledger...120',
  'Crimson Ledger => 120',
  'Crimson Ledger 120 ✅',
  'Crimson Ledger (ch ~120)',
  '"Crimson Ledger",120',
  'Crimson Ledger 120',
  'Crimson Ledger-120',
  'Crimson Ledger #120',
  'Crimson Ledger (120)',
  'Crimson Ledger [ch 120]',
  'Crimson Ledger,120',
  'Crimson Ledger\t120',
  'Crimson Ledger -> 120',
  'Crimson Ledger 120/200',
  'Crimson Ledger - 120 of 200',
  'Crimson Ledger - 120 chapters',
  'Crimson Ledger ch 1-120',
  'Crimson Ledger vol. 3 ch. 120',
  'Crimson Ledger, stopped at ch 120',
  'Crimson Ledger j’en suis au chap 120',
  'Crimson Ledger １２０',
  'ch 120 - Crimson Ledger',
  'Chapitre 120 de Crimson Ledger',
  '- [x] **Crimson Ledger** - ch 120',
  '•\tCrimson Ledger\u00a0- ch 120',
  '3. Crimson Ledger ch 120.',
])('%j is Crimson Ledger at chapter 120', async (line) => {
  expect((await readRows(line)).rows).toMatchObject([
    { title: 'Crimson Ledger', chapter: 120, status: null, note: null },
  ]);
});

test.each([
  ['Room 101 - ch 5', { title: 'Room 101', chapter: 5 }],
  ['Room 101 5', { title: 'Room 101', chapter: 5 }],
  ['Room 101: 5', { title: 'Room 101', chapter: 5 }],
  ['Beast No. 8 (reading)', { title: 'Beast No. 8', chapter: 0 }],
  ['11:59 - ch 3', { title: '11:59', chapter: 3 }],
  ['100 - ch 3', { title: '100', chapter: 3 }],
  ['+99 Iron Stick 12', { title: '+99 Iron Stick', chapter: 12 }],
  ['Back After 4000 Years ch 7', { title: 'Back After 4000 Years', chapter: 7 }],
  ['Ash: Second Dawn - The Return, ch 7', { title: 'Ash: Second Dawn - The Return', chapter: 7 }],
  ['Ash (2023) - 7', { title: 'Ash (2023)', chapter: 7 }],
  ['[Ash no Ko] ch 7', { title: '[Ash no Ko]', chapter: 7 }],
  ['Ash chapitre 12,5', { title: 'Ash', chapter: 12.5 }],
  ['Ash 12 dropped', { title: 'Ash', chapter: 12, status: 'dropped' }],
  ['Ash ch 12 en pause', { title: 'Ash', chapter: 12, status: 'on_hold' }],
  ['Ash dropped at ch 12', { title: 'Ash', chapter: 12, status: 'dropped' }],
  ['Ash terminé', { title: 'Ash', status: 'completed' }],
  ['Ash (completed) 9/10', { title: 'Ash', chapter: 0, status: 'completed', rating: 4.5 }],
  ['Ash - ch 12 - 16/20', { chapter: 12, rating: 4 }],
  ['Ash 12 ★★★★☆', { title: 'Ash', chapter: 12, rating: 4 }],
  ['Ash - ch 12 (waiting for season 2)', { title: 'Ash', note: 'waiting for season 2' }],
  ['Ash 12 (waiting for season 2)', { title: 'Ash', chapter: 12, note: 'waiting for season 2' }],
  ['Ash 12 - great art', { title: 'Ash', chapter: 12, note: 'great art' }],
  ['Ash ch 12 https://example.com/a?b=1', { title: 'Ash', readUrl: 'https://example.com/a?b=1' }],
  ['Ash S2E12', { title: 'Ash', chapter: 12, warnings: [{ code: 'season_chapter', value: 'S2' }] }],
])('%j is parsed', async (line, expected) => {
  expect((await readRows(line)).rows).toMatchObject([expected]);
});

test('a status heading applies until the next heading', async () => {
  const { rows } = await readRows(
    '## En pause (2)\nAsh 3\nSalt 4, dropped\n\nTerminés :\nLedger\nFavourites:\nDawn 5',
  );

  expect(rows.map((row) => row.status)).toEqual(['on_hold', 'dropped', 'completed', null]);
});

test('a title that is also a status name is not a heading in the middle of a list', async () => {
  const { rows } = await readRows('Ash\nAbandoned\nSalt');

  expect(rows.map((row) => row.status)).toEqual([null, null, null]);
});

test.each(['abc', '-3', '1e99'])('the chapter %j is refused', async (value) => {
  expect((await readRows(`Ash - ch ${value}`)).refused).toMatchObject([
    { code: 'invalid_chapter', value },
  ]);
});

test('a line with two series is refused', async () => {
  expect((await readRows('Ash - ch 5, Salt - ch 9')).refused).toMatchObject([
    { code: 'several_chapters' },
  ]);
});

test('another heading is reported and not imported', async () => {
  expect((await readRows('My webtoons\nAsh ch 3')).refused).toMatchObject([
    { line: 1, code: 'heading' },
  ]);
});

test('a line with two unlabelled numbers is refused', async () => {
  expect((await readRows('Ash;5;120')).refused).toMatchObject([
    { code: 'several_chapters', value: '5, 120' },
  ]);
});

const ROOM = buildSeries(1, 'Room 101');
const STRAY = buildSeries(2, 'Stray');
const STRAY_SEQUEL = buildSeries(3, 'Stray 2');

async function matchLine(line) {
  const phone = await openImportPhone({ series: [ROOM, STRAY, STRAY_SEQUEL] });
  await phone.flow.openText(line);
  return phone.getStep().analysis.matches[0];
}

test('a trailing number stays in a title that the catalogue knows', async () => {
  expect(await matchLine('Room 101')).toMatchObject({
    seriesId: ROOM.id,
    row: { title: 'Room 101', chapter: 0, warnings: [] },
  });
});

test('a trailing number after a title that the catalogue knows is the chapter', async () => {
  expect(await matchLine('Stray 40')).toMatchObject({
    seriesId: STRAY.id,
    row: { chapter: 40, warnings: [] },
  });
});

test('a line that names either a sequel or a chapter goes to review', async () => {
  expect(await matchLine('Stray 2')).toMatchObject({
    seriesId: null,
    suggestions: [
      { series: { id: STRAY_SEQUEL.id }, row: { chapter: 0 } },
      { series: { id: STRAY.id }, row: { chapter: 2 } },
    ],
  });
});

test('a trailing number after an unknown title is the chapter, with a warning', async () => {
  expect((await matchLine('Quiet Psychic 100')).row).toMatchObject({
    chapter: 100,
    warnings: [{ code: 'uncertain_title', value: '100' }],
  });
});
