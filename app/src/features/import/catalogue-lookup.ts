import type { CatalogueLookup } from '@tracker/core/import/match-rows';
import type { Catalogue } from '../../data/catalogue/catalogue.ts';
import { findSeriesIdsByNameKeys } from '../../data/catalogue/name-index.ts';
import { searchDevice } from '../../data/search/search-device.ts';

/** Matching uses the device's copy only, so no title from a file reaches the network. */
export function createCatalogueLookup(catalogue: Catalogue): CatalogueLookup {
  return {
    readSeries: catalogue.readSeries,
    findIdsByNameKeys: (keys) =>
      catalogue.runQuery((database) => findSeriesIdsByNameKeys(database, keys)),
    searchSeries: (text) => searchDevice(catalogue, text),
  };
}
