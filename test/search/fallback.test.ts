import { downloadCatalogue } from '@tracker/app/src/data/catalogue/download-catalogue.ts';
import { searchCatalogue } from '@tracker/app/src/data/search/search-catalogue.ts';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { openTestPhone } from '../support/phone.ts';
import { insertSeries } from '../support/series.ts';
import { startTestStack } from '../support/stack.ts';

const LEDGER_RESULTS = [{ matched: 'Crimson Ledger' }];

let stack, seriesList;

beforeAll(async () => {
  stack = await startTestStack();
  seriesList = await insertSeries(stack, [{ title: 'Crimson Ledger' }, { title: 'Paper Crown' }]);
});
afterAll(() => stack.close());
afterEach(() => vi.useRealTimers());

async function openPhoneWithCatalogue(fetchResponse = fetch) {
  const phone = await openTestPhone(stack, { fetch: fetchResponse });
  await phone.catalogue.saveSeries(seriesList);
  return phone;
}

test('uses the server when it answers', async () => {
  const outcome = await searchCatalogue(await openTestPhone(stack), 'ledger');

  expect(outcome).toMatchObject({ isLimited: false, results: LEDGER_RESULTS });
});

test('searches the device after a server error', async () => {
  const phone = await openPhoneWithCatalogue(async () => new Response(null, { status: 503 }));

  expect(await searchCatalogue(phone, 'ledger')).toMatchObject({
    isLimited: true,
    results: LEDGER_RESULTS,
  });
});

test('searches the device after 3 seconds, even while the session request hangs', async () => {
  const phone = await openPhoneWithCatalogue(() => new Promise(() => {}));
  const handleOutcome = vi.fn();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });

  const search = searchCatalogue(phone, 'ledger').then(handleOutcome);
  await vi.advanceTimersByTimeAsync(2_999);
  expect(handleOutcome).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  await search;

  expect(handleOutcome.mock.lastCall).toMatchObject([{ isLimited: true, results: LEDGER_RESULTS }]);
});

test('does not find on the device a series that was hidden before its last download', async () => {
  const fetchResponse = vi.fn(fetch);
  const phone = await openPhoneWithCatalogue(fetchResponse);
  await stack.db
    .updateTable('series')
    .set({ hidden: true })
    .where('title', '=', 'Paper Crown')
    .execute();
  await downloadCatalogue(phone);
  fetchResponse.mockRejectedValue(new TypeError('Network request failed'));

  expect(await searchCatalogue(phone, 'paper crown')).toEqual({ isLimited: true, results: [] });
});
