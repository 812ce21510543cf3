import { createCoverCache } from '@tracker/server/covers/cover-cache';
import { downloadImage } from '@tracker/server/covers/download-image';
import Fastify from 'fastify';
import sharp from 'sharp';
import { describe, expect, onTestFinished, vi } from 'vitest';
import { rebaseCoverUrls } from '../../dev/mangaupdates/rebase-cover-urls.ts';
import { insertSeries } from '../support/series.ts';
import { test, updateSeries } from './support.ts';

function createPng(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
}

/** A loopback image host whose only route is `url`. */
async function startImageHost(sendImage) {
  const handler = vi.fn(sendImage);
  const host = Fastify({ forceCloseConnections: true }).get('/cover', handler);
  const origin = await host.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => host.close());
  return { url: `${origin}/cover`, allowedOrigins: [origin], handler };
}

describe('GET /covers/:id', () => {
  async function insertCoveredSeries(stack, seed = {}) {
    const [series] = await insertSeries(stack, [{ title: 'Crimson Ledger', ...seed }]);
    return series;
  }

  test.for([
    ['small', 192, 288],
    ['medium', 384, 576],
    ['large', 600, 900],
  ])(
    'serves a 600 by 900 source in size %s at %i by %i',
    async ([size, width, height], { stack }) => {
      const { id } = await insertCoveredSeries(stack);

      const { rawPayload } = await stack.app.inject(`/covers/${id}?size=${size}`);

      expect(await sharp(rawPayload).metadata()).toMatchObject({ format: 'webp', width, height });
    },
  );

  test('lets any origin read and cache the image', async ({ stack }) => {
    const { id } = await insertCoveredSeries(stack);

    expect((await stack.app.inject(`/covers/${id}`)).headers).toMatchObject({
      'access-control-allow-origin': '*',
      'cache-control': 'public, max-age=2592000, immutable',
    });
  });

  test('serves the new image after the source URL changes', async ({ stack }) => {
    const { sourceId } = await insertCoveredSeries(stack);
    const before = await stack.app.inject(`/covers/${sourceId}`);
    await updateSeries(stack, sourceId, { sourceCoverUrl: `${stack.standInUrl}/covers/2.jpg` });

    const after = await stack.app.inject(`/covers/${sourceId}`);

    expect(after.statusCode).toBe(200);
    expect(after.rawPayload.equals(before.rawPayload)).toBe(false);
  });

  test('serves a cover stored under an earlier stand-in port after rebaseCoverUrls', async ({
    stack,
  }) => {
    const { id } = await insertCoveredSeries(stack, {
      sourceCoverUrl: 'http://127.0.0.1:1/covers/1.jpg',
    });

    await rebaseCoverUrls(stack);

    expect((await stack.app.inject(`/covers/${id}`)).statusCode).toBe(200);
  });

  test('answers 404 for a series without a cover', async ({ stack }) => {
    const { id } = await insertCoveredSeries(stack, { sourceCoverUrl: null });

    expect((await stack.app.inject(`/covers/${id}`)).statusCode).toBe(404);
  });

  test('never contacts an origin outside COVER_ORIGINS', async ({ stack }) => {
    const host = await startImageHost(() => createPng(20, 30));
    const { id } = await insertCoveredSeries(stack, { sourceCoverUrl: host.url });

    expect((await stack.app.inject(`/covers/${id}`)).statusCode).toBe(404);
    expect(host.handler).not.toHaveBeenCalled();
  });
});

describe('cover cache', () => {
  function createImageReader(stack, host, directory = stack.settings.COVER_DIRECTORY) {
    const cache = createCoverCache({ directory, allowedOrigins: host.allowedOrigins });
    return (size = 'small') => cache.readImage(host.url, size, stack.context.log);
  }

  test('downloads once for concurrent requests in several sizes', async ({ stack }) => {
    const host = await startImageHost(() => createPng(20, 30));
    const readImage = createImageReader(stack, host);

    await Promise.all(['small', 'small', 'medium', 'large'].map((size) => readImage(size)));

    expect(host.handler).toHaveBeenCalledOnce();
  });

  test('serves from disk after a restart', async ({ stack }) => {
    const host = await startImageHost(() => createPng(20, 30));
    const image = await createImageReader(stack, host)();

    expect(await createImageReader(stack, host)()).toEqual(image);
    expect(host.handler).toHaveBeenCalledOnce();
  });

  test('does not repeat a failed download at once', async ({ stack }) => {
    const host = await startImageHost((_, reply) => reply.code(503).send());
    const readImage = createImageReader(stack, host);

    await expect(readImage()).rejects.toThrow('503');
    await expect(readImage()).rejects.toThrow('503');

    expect(host.handler).toHaveBeenCalledOnce();
  });

  test('serves the image when its directory cannot be written', async ({ stack }) => {
    const host = await startImageHost(() => createPng(20, 30));

    const image = await createImageReader(stack, host, import.meta.filename)();

    expect(await sharp(image).metadata()).toMatchObject({ format: 'webp' });
  });

  test('rejects an image with too many pixels', async ({ stack }) => {
    const host = await startImageHost(() => createPng(4_000, 4_000));

    await expect(createImageReader(stack, host)()).rejects.toThrow('pixel limit');
  });
});

describe('downloadImage', () => {
  test('rejects SVG that is labelled as PNG', async () => {
    const host = await startImageHost((_, reply) => reply.type('image/png').send('<svg></svg>'));

    await expect(downloadImage(host.url, host)).rejects.toThrow('Expected a JPEG');
  });

  test('rejects a body above 5 MB', async () => {
    const host = await startImageHost(async () => Buffer.alloc(5 * 1024 * 1024 + 1));

    await expect(downloadImage(host.url, host)).rejects.toThrow('exceeds');
  });

  test('times out on a host that does not answer', async () => {
    const host = await startImageHost(() => new Promise(() => {}));

    await expect(downloadImage(host.url, { ...host, timeoutMs: 50 })).rejects.toThrow('timeout');
  });

  test('does not follow a redirect', async () => {
    const otherHost = await startImageHost(() => createPng(20, 30));
    const host = await startImageHost((_, reply) => reply.redirect(otherHost.url));

    await expect(downloadImage(host.url, host)).rejects.toThrow();

    expect(otherHost.handler).not.toHaveBeenCalled();
  });
});
