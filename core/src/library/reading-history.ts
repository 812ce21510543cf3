import type { ChapterEvent } from '../sync/chapter-event.ts';

export type HistoryItem = Pick<ChapterEvent, 'id' | 'from' | 'to' | 'source' | 'localDay'>;

function continuesItem(item: HistoryItem, event: HistoryItem): boolean {
  return item.source === event.source && item.localDay === event.localDay && item.to === event.from;
}

/**
 * Merges each run of `events` (oldest first) with one day and one source, and drops the runs that
 * end where they began. Returns the newest first.
 */
export function summarizeHistory(events: readonly HistoryItem[]): HistoryItem[] {
  const items: HistoryItem[] = [];
  for (const event of events) {
    const lastItem = items.at(-1);
    if (lastItem && continuesItem(lastItem, event)) lastItem.to = event.to;
    else items.push({ ...event });
  }
  return items.filter(({ from, to }) => from !== to).reverse();
}
