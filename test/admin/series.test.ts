import { beforeEach, expect, test } from 'vitest';
import { insertHiatusSeries, readSeriesRow, setUpStack } from '../hiatus/support.ts';
import { signInModerator } from '../support/moderator.ts';
import { createReader } from '../support/reader.ts';
import { insertSeries } from '../support/series.ts';

const { stack, moderator } = setUpStack();
let series;
let submitForm;

beforeEach(async () => {
  series = await insertHiatusSeries(stack, { sourceOfficialUrl: 'https://source.example/read' });
  submitForm = await moderator.openSeriesForm(series.id);
});

async function fetchAsReader(url) {
  const reader = await createReader(stack);
  return (await reader.sendRequest('GET', url)).json();
}

const listLinkedIds = (html) =>
  [...html.matchAll(/href="\/admin\/series\/(\d+)"/g)].map(([, id]) => id);

test('readers get the edited summaries, link and state', async () => {
  await submitForm({
    summaryEn: ' First line.\r\nSecond line. ',
    summaryFr: 'Un résumé.',
    officialUrlOverride: 'official.example/read',
    pubStatusOverride: 'finished',
  });

  expect(await fetchAsReader(`/v1/series/${series.id}`)).toMatchObject({
    summaryEn: 'First line.\nSecond line.',
    summaryFr: 'Un résumé.',
    officialUrl: 'https://official.example/read',
    pubStatus: 'finished',
  });
});

test('cleared fields fall back to the source', async () => {
  await submitForm({
    officialUrlOverride: 'https://official.example',
    pubStatusOverride: 'finished',
  });
  const submitNextForm = await moderator.openSeriesForm(series.id);

  await submitNextForm({});

  expect(await fetchAsReader(`/v1/series/${series.id}`)).toMatchObject({
    officialUrl: 'https://source.example/read',
    pubStatus: 'hiatus',
  });
});

test.each([
  ['a script link', { officialUrlOverride: 'javascript:alert(1)' }],
  ['a summary that is too long', { summaryFr: 'a'.repeat(2_001) }],
])('%s saves nothing and keeps what was typed', async (_, invalidField) => {
  const response = await submitForm({ summaryEn: 'Typed with care.', ...invalidField });

  expect(response.statusCode).toBe(400);
  expect(response.body).toContain('Typed with care.</textarea>');
  expect(await readSeriesRow(stack, series)).toMatchObject({ summaryEn: null });
});

test('a stale form does not overwrite the edit of another moderator', async () => {
  const colleague = await signInModerator(stack, 'colleague');
  const submitColleagueForm = await colleague.openSeriesForm(series.id);
  await submitColleagueForm({ summaryEn: 'Saved first.' });

  const response = await submitForm({ summaryFr: 'Saisi ensuite.' });

  expect(response.statusCode).toBe(409);
  expect(response.body).toContain('Saisi ensuite.</textarea>');
  expect(await readSeriesRow(stack, series)).toMatchObject({ summaryEn: 'Saved first.' });
});

test('a hidden series is found by moderators and not by readers', async () => {
  const { id } = await insertHiatusSeries(stack, { title: 'Velvet Orchard' });
  const submitHidingForm = await moderator.openSeriesForm(id);

  await submitHidingForm({ hidden: 'on' });

  expect(await fetchAsReader('/v1/search?q=velvet')).toEqual({ results: [] });
  expect(listLinkedIds((await moderator.getPage('/admin/series?q=velvet')).body)).toEqual([id]);
});

test('a series is found by its id', async () => {
  const { body } = await moderator.getPage(`/admin/series?q=${series.id}`);

  expect(listLinkedIds(body)).toEqual([series.id]);
});

test('the summary queue starts with the most followed visible series that lack one', async () => {
  const [second, first] = await insertSeries(stack, [
    { title: 'No summary', sourceFollowers: 6_000 },
    { title: 'English only', sourceFollowers: 7_000, summaryEn: 'Text.' },
    { title: 'Both', sourceFollowers: 8_000, summaryEn: 'Text.', summaryFr: 'Texte.' },
    { title: 'Hidden', sourceFollowers: 9_000, hidden: true },
  ]);

  const { body } = await moderator.getPage('/admin/summaries');

  expect(listLinkedIds(body).slice(0, 2)).toEqual([first.id, second.id]);
});

test('saving can open the next series of the summary queue', async () => {
  const [current, next] = await insertSeries(stack, [
    { title: 'Current', sourceFollowers: 20 },
    { title: 'Next', sourceFollowers: 10 },
  ]);
  const submitCurrentForm = await moderator.openSeriesForm(current.id);

  const response = await submitCurrentForm({ summaryEn: 'Text.', destination: 'next' });

  expect(response.headers.location).toBe(`/admin/series/${next.id}`);
});

test('the log records who changed which field, with both values', async () => {
  await submitForm({ summaryEn: 'New text.' });

  const log = stack.db
    .selectFrom('moderationLog')
    .selectAll()
    .where('seriesId', '=', series.sourceId);
  expect(await log.execute()).toMatchObject([
    {
      username: 'moderator',
      action: 'series_edited',
      changes: [{ label: 'English summary', previous: '', current: 'New text.' }],
    },
  ]);
});

test('markup in a summary stays text in the form and in the log', async () => {
  await submitForm({ summaryEn: '</textarea><b>bold</b>' });

  for (const url of [`/admin/series/${series.id}`, '/admin/log']) {
    const { body } = await moderator.getPage(url);
    expect(body).toContain('&lt;b&gt;bold');
    expect(body).not.toContain('<b>');
  }
});
