import type { CatalogueSnapshot } from '../data/catalogue/snapshot.ts';

// SCAFFOLD
export const bundledCatalogue: CatalogueSnapshot | null = null;
