// SCAFFOLD
export interface CatalogueSnapshot {}
