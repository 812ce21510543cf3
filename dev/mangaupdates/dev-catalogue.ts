import { hash } from 'node:crypto';
import { realpathSync, statSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { CommandError } from '@tracker/server/command-error';
import {
  createDatabaseIfMissing,
  findPostgres,
  replaceDatabaseName,
  runSql,
} from '../stack/postgres.ts';
import type { CatalogueChoice } from './stand-in.ts';

const PROGRESS_INTERVAL_MS = 3_000;

export function parseCatalogueSetting(setting: string | undefined): CatalogueChoice {
  if (!setting) return { kind: 'sample' };
  if (setting === 'live') return { kind: 'live' };
  // npm runs scripts in the workspace root, and sets INIT_CWD to the caller's directory.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', setting);
  if (!statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
    throw new CommandError(`CATALOGUE must be "live" or a file; there is no file ${filePath}`);
  }
  return { kind: 'file', path: realpathSync(filePath) };
}

function getDefaultDatabaseName(catalogue: CatalogueChoice): string {
  const suffix =
    catalogue.kind === 'file' ? hash('sha1', catalogue.path).slice(0, 8) : catalogue.kind;
  return `webtoon_tracker_${suffix}`;
}

/** Records which catalogue the database holds, and refuses any other. */
export async function claimDatabase(databaseUrl: string, catalogue: CatalogueChoice) {
  const source = catalogue.kind === 'file' ? catalogue.path : catalogue.kind;
  await runSql(databaseUrl, 'create table if not exists dev_catalogue (source text not null)');
  // A database that was migrated without a claim belongs to a production server.
  await runSql(
    databaseUrl,
    `insert into dev_catalogue
     select case when to_regclass('series') is null then $1 else 'live' end
     where not exists (select from dev_catalogue)`,
    [source],
  );
  const [claim] = await runSql<{ source: string }>(databaseUrl, 'select source from dev_catalogue');
  if (claim?.source === source) return;
  throw new CommandError(
    `The database at DATABASE_URL holds the catalogue "${claim?.source}", not "${source}".\n` +
      'Name another database, or unset DATABASE_URL to get one database per catalogue.',
  );
}

export async function prepareDevCatalogue() {
  const catalogue = parseCatalogueSetting(process.env.CATALOGUE);
  const postgresUrl = await findPostgres();
  const databaseUrl =
    process.env.DATABASE_URL || replaceDatabaseName(postgresUrl, getDefaultDatabaseName(catalogue));
  await createDatabaseIfMissing(databaseUrl);
  await claimDatabase(databaseUrl, catalogue);
  return { catalogue, databaseUrl };
}

async function printProgress(serverUrl: string): Promise<void> {
  let previousMessage = '';
  let isComplete = false;
  while (!isComplete) {
    await setTimeout(PROGRESS_INTERVAL_MS, null, { ref: false });
    const response = await fetch(`${serverUrl}/health`);
    if (!response.ok) continue;
    const { series, detailed } = (await response.json()) as { series: number; detailed: number };
    isComplete = series > 0 && detailed === series;
    const message = isComplete
      ? `Catalogue ready: ${series} series`
      : `Filling the catalogue: ${series} series listed, ${detailed} with details`;
    if (message !== previousMessage) console.log(message);
    previousMessage = message;
  }
}

export function reportCatalogueProgress(serverUrl: string): void {
  // The request fails only once the server is shutting down.
  printProgress(serverUrl).catch(() => {});
}
