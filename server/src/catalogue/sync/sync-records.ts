import type { Updateable } from 'kysely';
import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import type { CatalogueTables } from '../tables.ts';
import { enqueueStoredSeries } from './detail-queue.ts';
import { INITIAL_SEARCHES } from './search-plan.ts';

export type SyncContext = Pick<ServerContext, 'db' | 'config' | 'services' | 'log'>;

export async function isCatalogueEmpty(db: Database): Promise<boolean> {
  return !(await db.selectFrom('series').select('id').limit(1).executeTakeFirst());
}

/** Records a new sync for a worker to run. Does nothing while another one is unfinished. */
export async function createCatalogueSync({ db, config, services }: SyncContext): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const sync = await transaction
      .insertInto('catalogueSyncs')
      .values({
        kind: (await isCatalogueEmpty(transaction)) ? 'fill' : 'nightly',
        startedAt: new Date(services.getTime()),
        pendingSearches: JSON.stringify(INITIAL_SEARCHES),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (sync) await enqueueStoredSeries(transaction, config.CATALOGUE_ROTATION_SIZE);
  });
}

export function findUnfinishedSync(db: Database) {
  return db
    .selectFrom('catalogueSyncs')
    .selectAll()
    .where('finishedAt', 'is', null)
    .executeTakeFirst();
}

export async function updateUnfinishedSync(
  db: Database,
  values: Updateable<CatalogueTables['catalogueSyncs']>,
): Promise<void> {
  await db.updateTable('catalogueSyncs').set(values).where('finishedAt', 'is', null).execute();
}
