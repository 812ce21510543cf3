import { getPlaceholderStyle } from '@tracker/core/catalogue/placeholder';
import type { Language } from '@tracker/core/language';
import PQueue from 'p-queue';
import type { ServerContext } from '../../context.ts';
import { readCover } from '../../covers/read-cover.ts';
import { HttpError } from '../../http/errors.ts';
import type { ListContent, ListedSeries } from '../list-content.ts';
import { LIST_PAGE_STRINGS } from '../pages/strings.ts';
import { PREVIEW_TILE_COUNT, renderPreview } from './render-preview.ts';

const MAX_QUEUED_PREVIEWS = 20;

function hasCover(series: ListedSeries): boolean {
  return Boolean(series.catalogueRow?.sourceCoverUrl);
}

/** Renders one image at a time, which bounds the memory that previews take. */
export function createPreviewRenderer(context: Pick<ServerContext, 'db' | 'services' | 'log'>) {
  const queue = new PQueue({ concurrency: 1 });

  async function readTile({ title, catalogueRow }: ListedSeries) {
    const cover = catalogueRow && (await readCover(context, catalogueRow.id, 'medium'));
    return { cover, color: getPlaceholderStyle(title).color };
  }

  return async ({ name, displayName, series }: ListContent, language: Language) => {
    const featuredSeries = series
      .toSorted((first, second) => Number(hasCover(second)) - Number(hasCover(first)))
      .slice(0, PREVIEW_TILE_COUNT);
    const tiles = await Promise.all(featuredSeries.map(readTile));
    if (queue.size >= MAX_QUEUED_PREVIEWS) {
      throw new HttpError(429, 'rate_limited', `${MAX_QUEUED_PREVIEWS} previews are queued`);
    }
    const { formatByline, formatSeriesCount } = LIST_PAGE_STRINGS[language];
    const caption = `${formatByline(displayName)} · ${formatSeriesCount(series.length)}`;
    return queue.add(() => renderPreview({ title: name, caption, tiles }));
  };
}
