import type { CatalogueSnapshot } from '../data/catalogue/snapshot.ts';
import { readAsset } from './read-asset';

interface AssetContext {
  (key: string): number;
  keys: () => string[];
}

// Metro's extension of `require`, which Node's types lack.
declare const require: {
  context: (directory: string, isRecursive: boolean, filter: RegExp) => AssetContext;
};

// Unlike an import, a context may be empty, so the app also bundles without a snapshot.
const assets = require.context('../../assets/catalogue', false, /snapshot\.zip$/);
const [snapshotKey] = assets.keys();

export const bundledCatalogue: CatalogueSnapshot | null = snapshotKey
  ? { readArchive: () => readAsset(assets(snapshotKey)) }
  : null;
