import { handleSourceChanges } from '@tracker/server/hiatus/source-changes';
import { readSeriesRow } from '../hiatus/support.ts';

/** Changes the latest chapter as the catalogue sync does. */
export async function setLatestChapter(stack, series, latestChapter) {
  const previous = await readSeriesRow(stack, series);
  const change = { seriesId: previous.id, previous, current: { ...previous, latestChapter } };
  await stack.db
    .updateTable('series')
    .set({ latestChapter })
    .where('id', '=', previous.id)
    .execute();
  await handleSourceChanges(stack.db, [change], new Date(stack.context.services.getTime()));
}
