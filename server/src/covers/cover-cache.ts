import { hash, randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { CoverSize } from '@tracker/core/catalogue/cover-sizes';
import type { FastifyBaseLogger } from 'fastify';
import PQueue from 'p-queue';
import { downloadImage, type DownloadOptions } from './download-image.ts';
import { resizeCover } from './resize-cover.ts';

const DOWNLOAD_CONCURRENCY = 4;
const MAX_QUEUED_COVERS = 500;
const FAILURE_CACHE_MS = 60_000;

/** The rename is atomic, so no process reads a partial file. */
async function writeFileAtomically(filePath: string, content: Buffer): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, content);
  await rename(temporaryPath, filePath);
}

export type CoverCache = ReturnType<typeof createCoverCache>;

export function createCoverCache(options: DownloadOptions & { directory: string }) {
  const coverQueue = new PQueue({ concurrency: DOWNLOAD_CONCURRENCY });
  // One decoded image at a time bounds the memory of the process.
  const resizeQueue = new PQueue({ concurrency: 1 });
  /** Creations in flight and recent failures, by file path. */
  const creations = new Map<string, Promise<Buffer>>();

  async function createFile(
    filePath: string,
    createContent: () => Promise<Buffer>,
    log: FastifyBaseLogger,
  ): Promise<Buffer> {
    try {
      const content = await createContent();
      await writeFileAtomically(filePath, content).catch((err: unknown) => {
        log.warn({ err }, 'Cover could not be written to COVER_DIRECTORY');
      });
      creations.delete(filePath);
      return content;
    } catch (error) {
      void setTimeout(FAILURE_CACHE_MS, null, { ref: false }).then(() =>
        creations.delete(filePath),
      );
      throw error;
    }
  }

  async function readOrCreateFile(
    filePath: string,
    createContent: () => Promise<Buffer>,
    log: FastifyBaseLogger,
  ): Promise<Buffer> {
    const cachedContent = await readFile(filePath).catch(() => null);
    if (cachedContent?.length) return cachedContent;
    if (coverQueue.size > MAX_QUEUED_COVERS) throw new Error('The cover queue is full');
    const creation = creations.get(filePath) ?? createFile(filePath, createContent, log);
    creations.set(filePath, creation);
    return creation;
  }

  return {
    /** Downloads `url` once, and derives each size on its first use. Rejects if either fails. */
    readImage(url: string, size: CoverSize, log: FastifyBaseLogger): Promise<Buffer> {
      const urlHash = hash('sha1', url);
      const originalPath = path.join(options.directory, urlHash.slice(0, 2), urlHash);
      const createImage = async () => {
        const original = await readOrCreateFile(
          originalPath,
          () => downloadImage(url, options),
          log,
        );
        return resizeQueue.add(() => resizeCover(original, size));
      };
      return readOrCreateFile(
        `${originalPath}-${size}.webp`,
        () => coverQueue.add(createImage),
        log,
      );
    },
  };
}
