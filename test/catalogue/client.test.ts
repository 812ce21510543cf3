import { createMangaUpdatesClient } from '@tracker/server/catalogue/mangaupdates/client';
import { expect, onTestFinished, vi } from 'vitest';
import { buildLine, putLines, SERIES_ID, test } from './support.ts';

const { signal } = new AbortController();

function createClient(stack, options = {}) {
  putLines(stack, [buildLine()]);
  const baseUrl = stack.settings.MANGAUPDATES_URL;
  return createMangaUpdatesClient({ baseUrl, requestIntervalMs: 0, ...options });
}

test.for([429, 500, 503])('retries after a %i response', async (status, { stack }) => {
  const interceptor = vi.fn().mockImplementationOnce((_, reply) => reply.code(status).send());
  stack.standIns.mangaUpdates.setInterceptor(interceptor);

  expect(await createClient(stack).getSeries(SERIES_ID, signal)).toMatchObject({ id: SERIES_ID });
});

test('retries a request that times out', async ({ stack }) => {
  stack.standIns.mangaUpdates.setInterceptor(vi.fn().mockReturnValueOnce(new Promise(() => {})));
  const client = createClient(stack, { timeoutMs: 500 });

  expect(await client.getSeries(SERIES_ID, signal)).toMatchObject({ id: SERIES_ID });
});

test('does not retry before Retry-After has elapsed', async ({ stack }) => {
  const interceptor = vi.fn((_, reply) => reply.code(429).header('retry-after', 600).send());
  stack.standIns.mangaUpdates.setInterceptor(interceptor);

  const request = createClient(stack).getSeries(SERIES_ID, AbortSignal.timeout(1_000));

  await expect(request).rejects.toThrow(/abort/);
  expect(interceptor.mock.calls.length).toBeLessThanOrEqual(1);
});

test('does not retry a 404', async ({ stack }) => {
  const interceptor = vi.fn();
  stack.standIns.mangaUpdates.setInterceptor(interceptor);

  expect(await createClient(stack).getSeries(404, signal)).toBeNull();
  expect(interceptor).toHaveBeenCalledOnce();
});

test('rejects when every endpoint fails', async ({ stack }) => {
  stack.standIns.mangaUpdates.setInterceptor((_, reply) => reply.code(503).send());

  await expect(createClient(stack).getSeries(SERIES_ID, signal)).rejects.toThrow('503');
});

test('starts one request per interval', async ({ stack }) => {
  const client = createClient(stack, { requestIntervalMs: 600_000 });
  const fetchSpy = vi.spyOn(globalThis, 'fetch');
  onTestFinished(() => fetchSpy.mockRestore());
  const controller = new AbortController();

  const requests = [SERIES_ID, SERIES_ID].map((id) => client.getSeries(id, controller.signal));
  await requests[0];
  controller.abort();
  await Promise.allSettled(requests);

  expect(fetchSpy).toHaveBeenCalledOnce();
});
