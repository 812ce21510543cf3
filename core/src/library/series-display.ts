import {
  getSeriesTitle,
  listSeriesNames,
  type PubStatus,
  type Series,
  type SeriesType,
} from '../catalogue/series.ts';
import type { CustomSeries } from '../sync/records.ts';
import { isCustomSeriesId } from '../sync/values.ts';

/** What a screen needs to draw a catalogue series or a custom series. */
export interface SeriesDisplay {
  id: string;
  isCustom: boolean;
  /** The reader's chosen name or the main title; empty while the series is not on the device. */
  title: string;
  names: string[];
  type: SeriesType | null;
  genres: string[];
  pubStatus: PubStatus;
  latestChapter: number | null;
  coverUrl: string | null;
  sourceCoverUrl: string | null;
}

interface DisplaySources {
  series?: Series;
  customSeries?: CustomSeries;
  displayTitle?: string | null;
}

export function createSeriesDisplay(id: string, sources: DisplaySources): SeriesDisplay {
  const { series, customSeries, displayTitle } = sources;
  const mainTitle = series ? getSeriesTitle(series) : (customSeries?.title ?? '');
  return {
    id,
    isCustom: isCustomSeriesId(id),
    title: displayTitle ?? mainTitle,
    names: series ? listSeriesNames(series) : [mainTitle],
    type: series?.type ?? customSeries?.type ?? null,
    genres: series?.genres ?? [],
    pubStatus: series?.pubStatus ?? 'unknown',
    latestChapter: series?.latestChapter ?? customSeries?.chapterCount ?? null,
    coverUrl: series?.coverUrl ?? null,
    sourceCoverUrl: series?.sourceCoverUrl ?? null,
  };
}
