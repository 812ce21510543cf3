import { hash } from 'node:crypto';
import { getSizedCoverUrl } from '@tracker/core/catalogue/cover-sizes';
import { getPlaceholderStyle } from '@tracker/core/catalogue/placeholder';
import { getOfficialUrl, type Series } from '@tracker/core/catalogue/series';
import { parseHttpUrl } from '@tracker/core/http-url';
import type { Language } from '@tracker/core/language';
import { serializeSeries } from '../../catalogue/serialize-series.ts';
import { APP_NAME } from '../../pages/public-page.ts';
import type { ListContent, ListedSeries } from '../list-content.ts';
import { PREVIEW_SIZE } from '../preview/layout.ts';
import { LIST_PAGE_STRINGS } from './strings.ts';

function createReadLink(title: string, series: Series, language: Language) {
  const url = parseHttpUrl(getOfficialUrl(series, language) ?? '');
  if (!url) return null;
  const host = new URL(url).hostname.replace(/^(www|m)\./, '');
  return { url, label: LIST_PAGE_STRINGS[language].formatReadLabel(title, host) };
}

function createSeriesView({ title, catalogueRow }: ListedSeries, language: Language) {
  const placeholder = getPlaceholderStyle(title);
  if (!catalogueRow) return { title, placeholder };

  const strings = LIST_PAGE_STRINGS[language];
  // An empty origin makes the cover URL relative, as the page's content security policy requires.
  const series = serializeSeries(catalogueRow, '');
  const facts = [strings.seriesType[series.type], strings.pubStatus[series.pubStatus]];
  return {
    title,
    placeholder,
    coverUrl: series.coverUrl && getSizedCoverUrl(series.coverUrl, 'medium'),
    facts: facts.filter(Boolean).join(' · '),
    readLink: createReadLink(title, series, language),
  };
}

/** The data of `list.eta`. `pageUrl` is absolute. */
export function createListView(content: ListContent, pageUrl: string, language: Language) {
  const strings = LIST_PAGE_STRINGS[language];
  const byline = strings.formatByline(content.displayName);
  const seriesCount = strings.formatSeriesCount(content.series.length);
  const titles = content.series.map(({ title }) => title);
  // Chat apps cache a preview by its URL, so the URL changes with the content.
  const revision = hash('sha256', JSON.stringify([content.name, byline, titles])).slice(0, 8);
  const summary = content.description || `${byline} · ${seriesCount}`;
  return {
    strings,
    title: content.name,
    description: content.description,
    byline,
    seriesCount,
    series: content.series.map((series) => createSeriesView(series, language)),
    metaTags: {
      description: summary,
      'og:type': 'website',
      'og:site_name': APP_NAME,
      'og:url': pageUrl,
      'og:title': content.name,
      'og:description': summary,
      'og:image': `${pageUrl}/preview.jpg?lang=${language}&revision=${revision}`,
      'og:image:width': PREVIEW_SIZE.width,
      'og:image:height': PREVIEW_SIZE.height,
      'og:image:alt': content.name,
      'twitter:card': 'summary_large_image',
    },
  };
}
