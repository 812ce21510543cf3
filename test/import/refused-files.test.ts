import { gzipSync } from 'node:zlib';
import { IMPORT_LIMITS } from '@tracker/core/import/limits';
import { parseImportFile } from '@tracker/core/import/read-file';
import { ignoreProgress } from '@tracker/core/progress';
import { expect, test, vi } from 'vitest';
import { buildAniListJson, buildMalXml, buildMihonBackup, encodeProtobuf } from './sample-files.ts';
import { openImportPhone, readRows } from './support.ts';

const MAL_XML = buildMalXml([{ title: 'Ash' }, { title: 'Salt' }]);
const createBytes = (text) => Buffer.from(text, 'latin1');

test.each([
  ['an empty file', '', 'empty'],
  ['a table without rows', 'Title,Chapter\n', 'empty'],
  [
    'a MyAnimeList anime list',
    '<myanimelist><anime><series_title>Ash</series_title></anime></myanimelist>',
    'anime_list',
  ],
  [
    'an AniList anime list',
    buildAniListJson([{ media: { title: { romaji: 'Ash' } } }], 'Watching'),
    'anime_list',
  ],
  ['an anime spreadsheet', 'Title,Episodes watched\nAsh,3', 'anime_list'],
  [
    "AniList's account export",
    '{"user":{},"lists":[{"series_id":5,"series_type":1}]}',
    'anilist_without_titles',
  ],
  [
    'an AniList collection without titles',
    buildAniListJson([{ mediaId: 5 }]),
    'anilist_without_titles',
  ],
  ['a PNG', createBytes('\x89PNG\r\n\x1a\n'), 'picture'],
  ['a JPEG', createBytes('\xff\xd8\xff\xe0'), 'picture'],
  ['a HEIC photo', createBytes('\0\0\0\x18ftypheic'), 'picture'],
  ['a PDF', '%PDF-1.7', 'document'],
  ['a workbook', createBytes('PK\x03\x04....xl/workbook.xml'), 'spreadsheet'],
  ['a ZIP archive', createBytes('PK\x03\x04....list.csv'), 'archive'],
  ['a web page', '<!DOCTYPE html><html></html>', 'web_page'],
  ['other JSON', '{"name":"package"}', 'unknown_format'],
  ['prose', 'Dear diary\nNothing happened today.\nIt rained.', 'unknown_format'],
  ['a table without titles', 'Status,Chapter\nReading,3', 'no_title_column'],
  ['an unrelated table', 'Payee,Amount\nBakery,12\nRent,800', 'no_title_column'],
  ['Windows-1252 text', createBytes('Titre;Statut\nAsh;Terminé'), 'not_utf8'],
  ['UTF-16 text', Buffer.from('\ufeffTitle\tChapter\nAsh\t3', 'utf16le'), 'not_utf8'],
  ['UTF-16 text without a byte-order mark', Buffer.from('Ash ch 3', 'utf16le'), 'not_utf8'],
  ['truncated XML', MAL_XML.slice(0, -200), 'damaged'],
  ['truncated JSON', '{"data":{"MediaListCollection":', 'damaged'],
  ['truncated gzip', gzipSync(MAL_XML).subarray(0, -20), 'damaged'],
  [
    'truncated protobuf',
    gzipSync(encodeProtobuf({ 1: { 1: 1, 3: 'Salt and Ash' } }).subarray(0, -3)),
    'damaged',
  ],
])('%s is refused with its cause', async (_name, content, code) => {
  const phone = await openImportPhone();

  await expect(phone.openContent(content)).rejects.toMatchObject({ code });
});

test('a file over the size limit is refused without being loaded', async () => {
  const readBytes = vi.fn(async (byteCount) => new Uint8Array(byteCount));

  const parsing = parseImportFile({ size: IMPORT_LIMITS.fileBytes + 1, readBytes }, ignoreProgress);

  await expect(parsing).rejects.toMatchObject({ code: 'too_large' });
  expect(readBytes.mock.calls).toEqual([[2048]]);
});

test('a gzip file that unpacks past the limit is refused', async () => {
  const content = gzipSync(Buffer.alloc(IMPORT_LIMITS.unpackedBytes + 1));

  await expect(readRows(content)).rejects.toMatchObject({ code: 'too_large_unpacked' });
});

const repeatRow = (row, rowCount) => Array.from({ length: rowCount }, () => row);
const LIST_BUILDERS = [
  ['CSV', (rowCount) => `Title,Chapter\n${'Ash,1\n'.repeat(rowCount)}`],
  ['notes', (rowCount) => 'Ash ch 1\n'.repeat(rowCount)],
  [
    'XML',
    (rowCount) =>
      `<myanimelist>${'<manga><manga_title>Ash</manga_title></manga>'.repeat(rowCount)}</myanimelist>`,
  ],
  [
    'JSON',
    (rowCount) => buildAniListJson(repeatRow({ media: { title: { romaji: 'Ash' } } }, rowCount)),
  ],
  ['protobuf', (rowCount) => buildMihonBackup({ 1: repeatRow({ 3: 'Ash' }, rowCount) })],
];

test.each(LIST_BUILDERS)('%s at the row limit is read', async (_name, buildList) => {
  expect((await readRows(buildList(IMPORT_LIMITS.rows))).rows.length).toBe(IMPORT_LIMITS.rows);
});

test.each(LIST_BUILDERS)('%s past the row limit is refused', async (_name, buildList) => {
  await expect(readRows(buildList(IMPORT_LIMITS.rows + 1))).rejects.toMatchObject({
    code: 'too_many_rows',
  });
});
