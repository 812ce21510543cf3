import { addCustomSeries, redirectCustomSeries } from '@tracker/core/library/actions/custom-series';
import { deleteList, moveSeriesInList, updateListDetails } from '@tracker/core/lists/actions';
import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { sendShareRequest } from '../support/lists.ts';
import { addEntries } from '../support/phone.ts';
import { insertSeries } from '../support/series.ts';
import { startTestStack } from '../support/stack.ts';
import { createSharedList, fetchPage, submitReport, syncActions } from './support.ts';

const stack = await startTestStack();
afterAll(() => stack.close());

const [ledger, tower, hidden, coverless] = await insertSeries(stack, [
  {
    title: 'Crimson Ledger',
    sourceOfficialUrl: 'https://comics.example/en/ledger',
    sourceOfficialUrlFr: 'https://comics.example/fr/ledger',
  },
  { title: 'The Tower Climber', sourceOfficialUrl: 'javascript:alert(1)' },
  { title: 'Hidden Series', hidden: true },
  { title: 'Coverless', sourceCoverUrl: null },
]);

async function fetchTitles(url) {
  const { html } = await fetchPage(url);
  return [...html.matchAll(/<h2[^>]*>(.*?)<\/h2>/g)].map(([, title]) => title);
}

async function fetchPreview(url) {
  const { html } = await fetchPage(url);
  const [, imageUrl] = /property="og:image" content="(.*?)"/.exec(html);
  const response = await fetch(imageUrl.replaceAll('&amp;', '&'));
  return sharp(await response.arrayBuffer());
}

async function computeMeanColor(image) {
  const { channels } = await sharp(await image.toBuffer()).stats();
  return channels.slice(0, 3).map(({ mean }) => mean);
}

test('shows the series in the order of the list, with redirects resolved', async () => {
  const { url } = await createSharedList(stack, {
    seriesIds: [ledger.id, 'custom-a', 'custom-b'],
    actions: [
      addCustomSeries('custom-a', { title: 'Old title', type: null, chapterCount: null }),
      addCustomSeries('custom-b', { title: 'Fan comic', type: null, chapterCount: null }),
      redirectCustomSeries('custom-a', tower.id),
      moveSeriesInList('list-1', ledger.id, 2),
    ],
  });

  expect(await fetchTitles(url)).toEqual(['The Tower Climber', 'Fan comic', 'Crimson Ledger']);
});

test('omits hidden and unknown series', async () => {
  const { url } = await createSharedList(stack, { seriesIds: [hidden.id, '404', ledger.id] });

  expect(await fetchTitles(url)).toEqual(['Crimson Ledger']);
});

test('does not change with the owner’s progress, rating, note, chosen title or own link', async () => {
  const { owner, url } = await createSharedList(stack, { seriesIds: [ledger.id] });
  const before = await fetchPage(url);

  const entry = { chapter: 77, rating: 5, displayTitle: 'Mine', readUrl: 'https://own.example/' };
  await syncActions(owner, [
    addEntries([{ seriesId: ledger.id, ...entry }]),
    () => ({
      patches: [{ kind: 'notes', id: 'n', fields: { seriesId: ledger.id, text: 'Note' } }],
    }),
  ]);

  expect((await fetchPage(url)).html).toBe(before.html);
});

test.each([
  ['fr-CA,fr;q=0.9,en;q=0.8', '', 'fr'],
  ['de,fr;q=0.5,en;q=0.7', '', 'en'],
  ['ko', '', 'en'],
  [';;q=,', '', 'en'],
  ['en', '?lang=fr', 'fr'],
  ['fr', '?lang=xx&lang=yy', 'fr'],
])('answers Accept-Language "%s" and query "%s" in %s', async (header, query, language) => {
  const { url } = await createSharedList(stack, { seriesIds: [ledger.id] });

  const { html } = await fetchPage(url + query, { headers: { 'accept-language': header } });

  expect(html).toContain(`<html lang="${language}">`);
  expect(html).toContain(`href="https://comics.example/${language}/ledger"`);
});

test('omits a Read link that is not http or https', async () => {
  const { url } = await createSharedList(stack, { seriesIds: [tower.id] });

  expect((await fetchPage(url)).html).not.toContain('javascript:');
});

test.each(['', '/preview.jpg'])('forbids caching and indexing of /l/:slug%s', async (suffix) => {
  const { url } = await createSharedList(stack);

  const { headers } = await fetchPage(url + suffix);

  expect(headers.get('cache-control')).toBe('no-store');
  expect(headers.get('x-robots-tag')).toBe('noindex');
});

test.each(['', '/preview.jpg', '/report'])(
  'unshared, deleted, unknown and malformed slugs give one 404 at /l/:slug%s',
  async (suffix) => {
    const unshared = await createSharedList(stack);
    const deleted = await createSharedList(stack);
    expect((await fetchPage(unshared.url + suffix)).status).toBe(200);
    await sendShareRequest(unshared.owner, 'DELETE');
    await syncActions(deleted.owner, [deleteList('list-1')]);

    const slugs = [unshared.slug, deleted.slug, 'A'.repeat(22), '%00', 'A'.repeat(300), ''];
    const responses = await Promise.all(
      slugs.map((slug) => fetchPage(`${stack.serverUrl}/l/${slug}${suffix}`)),
    );

    expect(responses[0].html).toContain('<h1>List unavailable</h1>');
    expect(responses).toMatchObject(slugs.map(() => ({ status: 404, html: responses[0].html })));
  },
);

test('the Open Graph image holds the first cover of the list', async () => {
  const { url } = await createSharedList(stack, { seriesIds: [coverless.id, ledger.id] });
  const cover = sharp(await (await fetch(ledger.coverUrl)).arrayBuffer());
  const center = { width: 180, height: 280 };

  const preview = await fetchPreview(url);

  const tileColor = await computeMeanColor(preview.extract({ left: 719, top: 160, ...center }));
  const coverColor = await computeMeanColor(
    cover.resize(236, 354).extract({ left: 28, top: 37, ...center }),
  );
  const distance = Math.hypot(...tileColor.map((mean, channel) => mean - coverColor[channel]));
  expect(distance).toBeLessThan(10);
});

test.each(['정주행 필수 🔥', '</span><svg onload="x">', '\u200b'])(
  'the Open Graph image of an empty list named %j is 1200×630',
  async (name) => {
    const { url } = await createSharedList(stack, {
      actions: [updateListDetails('list-1', { name })],
    });

    const metadata = await (await fetchPreview(url)).metadata();

    expect(metadata).toMatchObject({ format: 'jpeg', width: 1200, height: 630 });
  },
);

test('the eleventh report from one address in an hour is refused with a page', async () => {
  const limitedStack = await startTestStack({ settings: { RATE_LIMITS: 'on' } });
  onTestFinished(() => limitedStack.close());
  const { url } = await createSharedList(limitedStack);
  for (let reportCount = 0; reportCount < 10; reportCount++) await submitReport(url);

  const response = await submitReport(url);

  expect(response).toMatchObject({ status: 429, html: expect.stringContaining('<h1>Too many') });
});
