import { expect, test } from 'vitest';
import { buildSeries } from '../support/build-series.ts';
import { buildAniListJson, buildMalXml } from './sample-files.ts';
import { LEDGER, openImportPhone } from './support.ts';

async function listOutcomes(content, series = [LEDGER]) {
  const phone = await openImportPhone({ series });
  const { rows } = await phone.previewContent(content);
  return rows.map(({ outcome, seriesId }) => (outcome === 'matched' ? seriesId : outcome));
}

const buildLinkedCsv = (title, id) =>
  `Title,MangaUpdates\n${title},https://www.mangaupdates.com/series/${id.toString(36)}/slug`;
const buildAniListRow = (title, media) => buildAniListJson([{ media: { title, ...media } }]);

test('a MangaUpdates id matches whatever the title', async () => {
  expect(await listOutcomes(buildLinkedCsv('Another Name', LEDGER.sourceId))).toEqual([LEDGER.id]);
});

test('a known name with an unknown MangaUpdates id goes to review', async () => {
  expect(await listOutcomes(buildLinkedCsv('Crimson Ledger', 987_654_321))).toEqual(['review']);
});

test.each(['CRIMSON-LEDGER!', 'Réd Account Book', '붉은장부의 주인'])(
  'the name %j matches',
  async (title) => {
    expect(await listOutcomes(buildMalXml([{ title }]))).toEqual([LEDGER.id]);
  },
);

test('an unknown name becomes a custom series', async () => {
  expect(await listOutcomes(buildMalXml([{ title: 'Crimson Ledger Zero' }]))).toEqual(['custom']);
});

test('a name that several series have goes to review', async () => {
  const homonym = buildSeries(2, 'Other', { aliases: ['Crimson Ledger'] });

  expect(await listOutcomes('Crimson Ledger ch 3', [LEDGER, homonym])).toEqual(['review']);
});

test('a promotional one-shot does not make its series ambiguous', async () => {
  const promo = buildSeries(2, 'Crimson Ledger (Promo)', { aliases: ['Crimson Ledger'] });

  expect(await listOutcomes('Crimson Ledger ch 3', [LEDGER, promo])).toEqual([LEDGER.id]);
});

test('a name that the catalogue qualifies with an author goes to review', async () => {
  const series = buildSeries(2, 'Beast (KIM Dana)', { aliases: ['Beast'] });

  expect(await listOutcomes('Beast ch 3', [series])).toEqual(['review']);
});

test('a short name of a little-read series goes to review', async () => {
  const series = buildSeries(2, 'Lemon', { followers: 12 });

  expect(await listOutcomes(buildMalXml([{ title: 'Lemon' }]), [series])).toEqual(['review']);
});

test('a very different chapter total goes to review', async () => {
  expect(await listOutcomes(buildMalXml([{ title: 'Crimson Ledger', chapterCount: 550 }]))).toEqual(
    ['review'],
  );
});

test('two rows with different ids that reach one series both go to review', async () => {
  const xml = buildMalXml([
    { id: 1, title: 'Crimson Ledger' },
    { id: 2, title: 'Red Account Book' },
  ]);

  expect(await listOutcomes(xml)).toEqual(['review', 'review']);
});

test('two rows without ids that reach one series are merged', async () => {
  expect(await listOutcomes('Crimson Ledger ch 3\nRed Account Book ch 5')).toEqual([
    LEDGER.id,
    'merged',
  ]);
});

test('two unknown rows with one title and different ids stay apart', async () => {
  expect(await listOutcomes(buildMalXml([{ title: 'Ash' }, { title: 'Ash' }]))).toEqual([
    'custom',
    'custom',
  ]);
});

test('a Japanese manga with the English name of a manhwa goes to review', async () => {
  expect(
    await listOutcomes(buildAniListRow({ english: 'Crimson Ledger', native: 'あかい帳簿' })),
  ).toEqual(['review']);
});

test('the novel of a manhwa goes to review', async () => {
  const json = buildAniListRow(
    { english: 'Crimson Ledger', native: '붉은 장부의 주인' },
    { format: 'NOVEL' },
  );

  expect(await listOutcomes(json)).toEqual(['review']);
});

test('the Korean title decides between two series with one English name', async () => {
  const json = buildAniListRow({ english: 'Crimson Ledger', native: '붉은 장부의 주인' });

  expect(await listOutcomes(json, [LEDGER, buildSeries(2, 'Crimson Ledger')])).toEqual([LEDGER.id]);
});

test('a typed title with a spelling mistake goes to review', async () => {
  expect(await listOutcomes('Crimson Legder ch 3')).toEqual(['review']);
});
