import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { ImportFileError } from '@tracker/core/import/problems';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  buildAniListJson,
  buildMalXml,
  createFile,
  createFloat,
  encodeProtobuf,
} from './sample-files.ts';
import { openImportPhone } from './support.ts';

const SEED = Number(process.env.FUZZ_SEED ?? 8);
const RUN_COUNT = Number(process.env.FUZZ_RUNS ?? 300);

const MAL_XML = buildMalXml([
  { title: 'Crimson Ledger', chapter: 12, score: 9, startDate: '2024-02-03', comments: 'Good' },
  { title: 'Ash', status: 'Dropped' },
]);
const PROTOBUF = encodeProtobuf({
  1: [
    {
      1: 7,
      3: 'Crimson Ledger',
      13: 1_700_000_000_000,
      16: { 4: true, 9: createFloat(12.5) },
      17: 0,
      104: { 2: 1_710_000_000_000 },
    },
    {
      1: 7,
      3: 'Ash',
      18: { 1: 7, 6: createFloat(3), 8: createFloat(8), 9: 2, 100: 50_123_456_789 },
      110: 'Good',
    },
  ],
  2: { 1: 'Reading' },
  104: { 1: 'token' },
});

const SAMPLES = [
  { format: 'MyAnimeList', content: MAL_XML },
  { format: 'gzip', content: gzipSync(MAL_XML) },
  {
    format: 'AniList',
    content: buildAniListJson([
      {
        mediaId: 5,
        status: 'CURRENT',
        progress: 12,
        score: 8,
        updatedAt: 1_700_000_000,
        startedAt: { year: 2024, month: 2, day: 3 },
        media: { idMal: 7, title: { english: 'Crimson Ledger', native: '붉은 장부' } },
      },
    ]),
  },
  { format: 'Mihon', content: PROTOBUF, isCompressed: true },
  {
    format: 'Comick',
    content:
      'hid,title,type,rating,read,last_read,synonyms,mangaupdates\na1,Ash,reading,8,14,2025-14-09,"재,Salt",https://www.mangaupdates.com/series/n0y7k2d\n',
  },
  {
    format: 'Kenmei',
    content:
      'title,status,score,last_chapter_read,last_read_at,series_url\nAsh,on_hold,8,118.0,2021-11-01 13:11:30 UTC,https://example.com/a\n',
  },
  {
    format: 'MangaUpdates',
    content: 'Series\tVolume\tChapter\tDate Changed\tRating\nAsh\t1\t12\t2024-02-03\tN/A\n',
  },
  {
    format: 'CSV',
    content:
      'Titre;Statut;Chapitre;Note;Date\n"Ash; Salt";En pause;12,5;4,5;14/09/2025\nCrimson Ledger;;3;;\n',
  },
  {
    format: 'notes',
    content:
      'Reading:\n- Crimson Ledger - ch 120, 9/10\nAsh S2 ep 4 (slow)\nRoom 101 https://example.com/a\n',
  },
  {
    format: 'backup',
    content: JSON.stringify(
      JSON.parse(readFileSync(new URL('backup-v1.json', import.meta.url), 'utf8')),
    ),
  },
];

const SYNTAX_TOKENS = [
  ...'"\',;\t\n\r<>&{}[]()-./:\\\0',
  ']]>',
  '<manga>',
  '<!--',
  '&#0;',
  '&#xD800;',
  '\\ud800',
  'null',
  '1e999',
  '9'.repeat(20),
  '__proto__',
  '😀',
];
const mutationArbitrary = fc.record({
  offset: fc.noBias(fc.nat()),
  removedCount: fc.oneof(fc.constant(0), fc.nat(3), fc.nat(40)),
  inserted: fc.oneof(
    fc.uint8Array({ maxLength: 4 }),
    fc
      .oneof(
        fc.constantFrom(...SYNTAX_TOKENS),
        fc.string({ unit: 'binary', maxLength: 3 }),
        fc.nat().map(String),
      )
      .map((text) => Buffer.from(text)),
  ),
});

function applyMutation(bytes, { offset, removedCount, inserted }) {
  const start = offset % (bytes.length + 1);
  return Buffer.concat([bytes.subarray(0, start), inserted, bytes.subarray(start + removedCount)]);
}

/** The file is refused with a known cause, or every row is accounted for and the import commits. */
async function checkFile(phone, bytes) {
  await phone.flow.openFile(createFile(bytes));
  const step = phone.getStep();
  if (step.name === 'start') {
    expect(step.error).toBeInstanceOf(ImportFileError);
    return;
  }
  if (step.name === 'backup') {
    await phone.flow.restoreBackup(step);
  } else {
    expect(step.analysis.matches.length + step.analysis.refused.length).toBe(step.list.rows.length);
    await phone.flow.commitList(step);
  }
  expect(phone.getStep().name).toBe('done');
}

test.each(SAMPLES)(
  'a mutated $format file gives a result or a known refusal',
  async ({ content, isCompressed }) => {
    const phone = await openImportPhone();

    await fc.assert(
      fc.asyncProperty(fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }), (mutations) => {
        const bytes = mutations.reduce(applyMutation, Buffer.from(content));
        return checkFile(phone, isCompressed ? gzipSync(bytes) : bytes);
      }),
      { seed: SEED, numRuns: RUN_COUNT },
    );
  },
);
