import { CATALOGUE_PAGE_SIZE, seriesLookupResponseSchema } from '@tracker/core/api/catalogue';
import { parseListItemId } from '@tracker/core/library/list-item-id';
import { getProfile, listEntries } from '@tracker/core/library/selectors';
import type { LibraryState } from '@tracker/core/library/state';
import { isCustomSeriesId } from '@tracker/core/sync/values';
import type { Runtime } from '../runtime.ts';
import { selectMissingIds } from './series-table.ts';

/** The catalogue series that `state` refers to, those of the first screen first. */
function listReferencedIds(state: LibraryState): string[] {
  const ids = new Set([
    ...listEntries(state, 'reading').map(({ id }) => id),
    ...getProfile(state).topFive.filter((id) => id !== null),
    ...state.entries.keys(),
    ...Array.from(state.listItems.keys(), (id) => parseListItemId(id).seriesId),
  ]);
  return [...ids].filter((id) => !isCustomSeriesId(id));
}

/** Constant time, as it runs on every tap. Removal is a marker, so a new id changes a size. */
export function mayReferenceNewSeries(state: LibraryState, previous: LibraryState): boolean {
  return (
    state.entries.size !== previous.entries.size ||
    state.listItems.size !== previous.listItems.size ||
    getProfile(state).topFive !== getProfile(previous).topFive
  );
}

/** Fetches the series of the library, the lists and the top 5 that the device lacks. */
export async function fetchMissingSeries({
  catalogue,
  library,
  api,
}: Pick<Runtime, 'catalogue' | 'library' | 'api'>): Promise<void> {
  const referencedIds = listReferencedIds(library.getState());
  const missingIds = await catalogue.runQuery((database) =>
    selectMissingIds(database, referencedIds),
  );
  for (let offset = 0; offset < missingIds.length; offset += CATALOGUE_PAGE_SIZE) {
    const { series } = await api.sendRequest({
      method: 'POST',
      path: '/v1/catalogue/lookup',
      body: { ids: missingIds.slice(offset, offset + CATALOGUE_PAGE_SIZE) },
      schema: seriesLookupResponseSchema,
    });
    await catalogue.saveSeries(series);
  }
}
