import { resumeCatalogueSync } from '@tracker/server/catalogue/sync/resume-sync';
import { readLastCatalogueSync } from '@tracker/server/catalogue/sync/status';
import { expect, onTestFinished, vi } from 'vitest';
import { runCatalogueSync, waitForCatalogueSync } from '../support/catalogue.ts';
import { startProductionServer } from '../support/production-server.ts';
import { createReader } from '../support/reader.ts';
import { startTestStack } from '../support/stack.ts';
import {
  buildLine,
  buildLines,
  countSeries,
  putLines,
  recordDetailRequests,
  SERIES_ID,
  test,
} from './support.ts';

/** Runs the list pages of a fill, which an outage then interrupts. */
async function listWithoutDetails(stack): Promise<void> {
  stack.standIns.mangaUpdates.setInterceptor(
    ({ method }, reply) => method === 'GET' && reply.code(403).send(),
  );
  await expect(runCatalogueSync(stack)).rejects.toThrow('403');
  stack.standIns.mangaUpdates.setInterceptor(null);
}

/** Resumes with batches of one series, so that the order of the requests is exact. */
function resumeSequentially({ context }) {
  const config = { ...context.config, MANGAUPDATES_REQUEST_INTERVAL_MS: 60_000 };
  return resumeCatalogueSync({ ...context, config }, new AbortController().signal);
}

test('a server with an empty catalogue fills it by itself', async () => {
  const stack = await startTestStack({ catalogue: { kind: 'sample', seriesCount: 300 } });
  onTestFinished(() => stack.close());

  await waitForCatalogueSync(stack);

  const response = await stack.app.inject('/health');
  expect(response.json()).toEqual({ ok: true, series: 300, detailed: 300 });
});

test('serves every field of the source', async ({ stack }) => {
  putLines(stack, [
    buildLine({
      title: "The Clerk's Salt & Iron",
      aliases: [{ title: '소금과 철' }],
      genres: ['Sci-Fi', "Boys' Love"],
      authors: ['Han Sora'],
      status: 'hiatus',
      chapters: 412,
      year: 2019,
      anilistPopularity: 5_001,
      muRating: 8.4,
      officialUrlEn: 'https://tapas.io/series/salt?a=1&b=2',
      officialUrlFr: 'https://www.delitoon.com/detail/sel',
    }),
  ]);
  await runCatalogueSync(stack);
  const reader = await createReader(stack);

  const response = await reader.sendRequest('GET', `/v1/series/${SERIES_ID}`);

  expect(response.json()).toMatchObject({
    id: String(SERIES_ID),
    titles: ["The Clerk's Salt & Iron"],
    aliases: ['소금과 철'],
    genres: ['Sci-Fi', "Boys' Love"],
    authors: ['Han Sora'],
    pubStatus: 'hiatus',
    latestChapter: 412,
    year: 2019,
    followers: 5_001,
    avgRating: 4.2,
    summaryEn: null,
    officialUrl: 'https://tapas.io/series/salt?a=1&b=2',
    officialUrlFr: 'https://www.delitoon.com/detail/sel',
  });
});

test('lists past the 10,000-hit cap, also series without a genre or a year', async ({ stack }) => {
  const genreLists = [['Romance'], ['Drama'], []];
  const lines = buildLines(10_050).map((line) => ({ ...line, genres: genreLists[line.muId % 3] }));
  putLines(stack, lines);

  await listWithoutDetails(stack);

  expect(await countSeries(stack)).toEqual({ listed: 10_050, detailed: 0 });
});

test('lists everything when the source serves smaller pages than requested', async ({ stack }) => {
  putLines(stack, buildLines(60));
  stack.standIns.mangaUpdates.setInterceptor(({ body }) => {
    if (body) body.perpage = 25;
  });

  await runCatalogueSync(stack);

  expect(await countSeries(stack)).toEqual({ listed: 60, detailed: 60 });
});

test('requests an empty page again', async ({ stack }) => {
  putLines(stack, buildLines(3));
  const sendEmptyPage = (_, reply) => reply.send({ total_hits: 3, results: [] });
  stack.standIns.mangaUpdates.setInterceptor(vi.fn().mockImplementationOnce(sendEmptyPage));

  await runCatalogueSync(stack);

  expect(await countSeries(stack)).toEqual({ listed: 3, detailed: 3 });
});

test('skips a malformed record and stores the rest of its page', async ({ stack }) => {
  putLines(stack, [...buildLines(2), buildLine({ title: '' })]);

  await runCatalogueSync(stack);

  expect(await readLastCatalogueSync(stack.db)).toMatchObject({
    state: 'succeeded',
    addedCount: 2,
    skippedCount: 1,
  });
});

test.for(['Adult', 'Hentai', 'Smut'])('leaves out the genre %s', async (genre, { stack }) => {
  putLines(stack, [...buildLines(1), buildLine({ genres: ['Drama', genre] })]);

  await runCatalogueSync(stack);

  expect(await countSeries(stack)).toEqual({ listed: 1, detailed: 1 });
});

test('fetches the details of the most popular series first', async ({ stack }) => {
  putLines(stack, [...buildLines(2), buildLine({ type: 'manhua', anilistPopularity: 9 })]);
  await listWithoutDetails(stack);
  const requestedIds = recordDetailRequests(stack);

  await resumeSequentially(stack);

  expect(requestedIds).toEqual([SERIES_ID, 2, 1]);
});

test('opening a series moves its details to the front', async ({ stack }) => {
  putLines(stack, buildLines(3));
  await listWithoutDetails(stack);
  const requestedIds = recordDetailRequests(stack);
  const reader = await createReader(stack);

  await reader.sendRequest('GET', '/v1/series/1');
  await resumeSequentially(stack);

  expect(requestedIds).toEqual([1, 3, 2]);
});

test('a new process resumes an interrupted fill without listing again', async ({ stack }) => {
  putLines(stack, buildLines(3));
  await listWithoutDetails(stack);
  const methods: string[] = [];
  stack.standIns.mangaUpdates.setInterceptor(({ method }) => methods.push(method));

  const server = await startProductionServer(stack, { settings: { CATALOGUE_SYNC: 'on' } });
  onTestFinished(() => server.stop());
  await waitForCatalogueSync(stack);

  expect(await countSeries(stack)).toEqual({ listed: 3, detailed: 3 });
  expect(methods).toEqual(['GET', 'GET', 'GET']);
});
