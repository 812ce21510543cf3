import { execFile } from 'node:child_process';
import { hash } from 'node:crypto';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { serialize } from 'node:v8';
import { getPlaceholderStyle } from '@tracker/core/catalogue/placeholder';
import type { Language } from '@tracker/core/language';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { ServerContext } from '../../context.ts';
import { readCover } from '../../covers/read-cover.ts';
import { HttpError } from '../../http/errors.ts';
import { APP_NAME } from '../../pages/public-page.ts';
import type { ListContent, ListedSeries } from '../list-content.ts';
import { LIST_PAGE_STRINGS } from '../pages/strings.ts';
import { TILE_POSITIONS } from './layout.ts';
import type { PreviewContent } from './render-preview.ts';

const MAX_QUEUED_PREVIEWS = 8;
/** An image takes about 150 KB. */
const MAX_CACHED_PREVIEWS = 50;
const RENDER_TIMEOUT_MS = 30_000;
const RENDER_COMMAND_PATH = path.join(import.meta.dirname, 'render-command.ts');

/** Repeated drawing fragments glibc's heap, and only a process exit releases that memory. */
async function renderInChildProcess(content: PreviewContent): Promise<Buffer> {
  const execution = promisify(execFile)(process.execPath, [RENDER_COMMAND_PATH], {
    encoding: 'buffer',
    timeout: RENDER_TIMEOUT_MS,
  });
  const inputWrite = pipeline([serialize(content)], execution.child.stdin as NodeJS.WritableStream);
  const [{ stdout }] = await Promise.all([execution, inputWrite]);
  return stdout;
}

function hashContent({ title, caption, tiles }: PreviewContent): string {
  const tileKeys = tiles.map(({ cover, color }) => (cover ? hash('sha256', cover) : color));
  return hash('sha256', JSON.stringify([title, caption, tileKeys]));
}

function hasCover(series: ListedSeries): boolean {
  return Boolean(series.catalogueRow?.sourceCoverUrl);
}

/** Renders one image at a time, which bounds the memory that previews take. */
export function createPreviewRenderer(context: Pick<ServerContext, 'db' | 'services' | 'log'>) {
  const queue = new PQueue({ concurrency: 1 });
  // In memory, so that no file keeps the text of a deleted list.
  const imagesByContent = new LRUCache<string, Promise<Buffer>>({ max: MAX_CACHED_PREVIEWS });

  function getOrRenderImage(content: PreviewContent): Promise<Buffer> {
    const key = hashContent(content);
    const cachedImage = imagesByContent.get(key);
    if (cachedImage) return cachedImage;
    if (queue.size >= MAX_QUEUED_PREVIEWS) {
      throw new HttpError(429, 'rate_limited', `${MAX_QUEUED_PREVIEWS} previews are queued`);
    }
    const image = queue.add(() => renderInChildProcess(content));
    imagesByContent.set(key, image);
    image.catch(() => imagesByContent.delete(key));
    return image;
  }

  async function readTile({ title, catalogueRow }: ListedSeries) {
    const cover = catalogueRow && (await readCover(context, catalogueRow.id, 'medium'));
    return { cover, color: getPlaceholderStyle(title).color };
  }

  return async ({ name, displayName, series }: ListContent, language: Language) => {
    const featuredSeries = series
      .toSorted((first, second) => Number(hasCover(second)) - Number(hasCover(first)))
      .slice(0, TILE_POSITIONS.length);
    const tiles = await Promise.all(featuredSeries.map(readTile));
    const { formatByline, formatSeriesCount } = LIST_PAGE_STRINGS[language];
    const caption = `${formatByline(displayName)} · ${formatSeriesCount(series.length)}`;
    return getOrRenderImage({ appName: APP_NAME, title: name, caption, tiles });
  };
}
