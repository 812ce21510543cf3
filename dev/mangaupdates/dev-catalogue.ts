import { createDatabaseIfMissing, findPostgres, replaceDatabaseName } from '../stack/postgres.ts';
import type { CatalogueChoice } from './stand-in.ts';

// SCAFFOLD: must read CATALOGUE, and never let two catalogues mix in one database.
export async function prepareDevCatalogue(): Promise<{
  catalogue: CatalogueChoice;
  databaseUrl: string;
}> {
  const postgresUrl = await findPostgres();
  const databaseUrl =
    process.env.DATABASE_URL || replaceDatabaseName(postgresUrl, 'webtoon_tracker_dev');
  await createDatabaseIfMissing(databaseUrl);
  return { catalogue: { kind: 'sample' }, databaseUrl };
}

// SCAFFOLD
export function reportCatalogueProgress(_serverUrl: string): void {}
