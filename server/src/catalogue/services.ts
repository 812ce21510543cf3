import type { Config } from '../config.ts';

// SCAFFOLD
export interface CatalogueServices {}

export function createCatalogueServices(_config: Config): CatalogueServices {
  return {};
}
