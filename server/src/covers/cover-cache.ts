import { hash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { CoverSize } from '@tracker/core/catalogue/cover-sizes';
import type { FastifyBaseLogger } from 'fastify';
import PQueue from 'p-queue';
import { downloadImage, type DownloadOptions } from './download-image.ts';
import { resizeCover, type CoverImages } from './resize-cover.ts';

const DOWNLOAD_CONCURRENCY = 4;
const MAX_QUEUED_DOWNLOADS = 500;
const FAILURE_CACHE_MS = 60_000;

interface CoverSource {
  seriesId: number;
  url: string;
}

export type CoverCache = ReturnType<typeof createCoverCache>;

export function createCoverCache(options: DownloadOptions & { directory: string }) {
  const downloadQueue = new PQueue({ concurrency: DOWNLOAD_CONCURRENCY });
  // One decoded image at a time bounds the memory of the process.
  const resizeQueue = new PQueue({ concurrency: 1 });
  /** Downloads in flight and recent failures, by URL. */
  const downloads = new Map<string, Promise<CoverImages | null>>();

  function getSeriesDirectory({ seriesId }: CoverSource): string {
    return path.join(options.directory, String(seriesId));
  }

  function getFilePath(source: CoverSource, size: string): string {
    return path.join(getSeriesDirectory(source), `${hash('sha1', source.url)}-${size}.webp`);
  }

  async function replaceFiles(source: CoverSource, images: CoverImages): Promise<void> {
    const seriesDirectory = getSeriesDirectory(source);
    await rm(seriesDirectory, { recursive: true, force: true });
    await mkdir(seriesDirectory, { recursive: true });
    for (const [size, image] of Object.entries(images)) {
      // The rename is atomic, so no process reads a partial file.
      const temporaryPath = path.join(seriesDirectory, randomUUID());
      await writeFile(temporaryPath, image);
      await rename(temporaryPath, getFilePath(source, size));
    }
  }

  async function downloadCover(source: CoverSource, log: FastifyBaseLogger) {
    const { seriesId, url } = source;
    try {
      const images = await downloadQueue.add(async () => {
        const original = await downloadImage(url, options);
        return resizeQueue.add(() => resizeCover(original));
      });
      await replaceFiles(source, images).catch((err: unknown) => {
        log.warn({ err, seriesId }, 'Cover could not be written to COVER_DIRECTORY');
      });
      downloads.delete(url);
      return images;
    } catch (err) {
      log.info({ err, seriesId }, 'Cover download failed');
      void setTimeout(FAILURE_CACHE_MS, null, { ref: false }).then(() => downloads.delete(url));
      return null;
    }
  }

  return {
    /** Reads the image from disk, or downloads it. Resolves to null if neither is possible. */
    async readImage(source: CoverSource, size: CoverSize, log: FastifyBaseLogger) {
      const cachedImage = await readFile(getFilePath(source, size)).catch(() => null);
      if (cachedImage?.length) return cachedImage;

      if (!downloads.has(source.url) && downloadQueue.size < MAX_QUEUED_DOWNLOADS) {
        downloads.set(source.url, downloadCover(source, log));
      }
      return (await downloads.get(source.url))?.[size] ?? null;
    },
  };
}
