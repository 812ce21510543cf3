import { test as baseTest } from 'vitest';
import type { CatalogueLineInput } from '../../dev/mangaupdates/catalogue-file.ts';
import { startTestStack, type TestStack } from '../support/stack.ts';

export const SERIES_ID = 78_000_000_001;

/** `stack` is shared by the tests of a file, and its catalogue is emptied after each one. */
export const test = baseTest.extend<{ sharedStack: TestStack; stack: TestStack }>({
  sharedStack: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads dependencies from this pattern.
    async ({}, provide) => {
      const stack = await startTestStack({ settings: { LOG_LEVEL: 'error' } });
      await provide(stack);
      await stack.close();
    },
    { scope: 'file' },
  ],
  async stack({ sharedStack }, provide) {
    await provide(sharedStack);
    sharedStack.standIns.mangaUpdates.resetSource();
    await sharedStack.context.pool.query(
      'delete from series; delete from catalogue_syncs; delete from users',
    );
  },
});

export function buildLine(overrides: Partial<CatalogueLineInput> = {}): CatalogueLineInput {
  return { muId: SERIES_ID, title: 'Crimson Ledger', type: 'manhwa', ...overrides };
}

/** Lines with the ids 1 to `count`; a higher id is more popular. */
export function buildLines(count: number): CatalogueLineInput[] {
  return Array.from({ length: count }, (_, index) =>
    buildLine({ muId: index + 1, title: `Series ${index + 1}`, anilistPopularity: index + 1 }),
  );
}

export function putLines(stack: TestStack, lines: CatalogueLineInput[]): void {
  for (const line of lines) stack.standIns.mangaUpdates.putSeries(line);
}

export function buildSeeds(count: number) {
  return Array.from({ length: count }, (_, index) => ({ title: `Series ${index}` }));
}

export function readSeriesRow({ db }: TestStack, id = SERIES_ID) {
  return db.selectFrom('series').selectAll().where('id', '=', id).executeTakeFirst();
}

export function updateSeries({ db }: Pick<TestStack, 'db'>, id: number, values: object) {
  return db.updateTable('series').set(values).where('id', '=', id).execute();
}

export async function countSeries({ db }: Pick<TestStack, 'db'>) {
  const rows = await db.selectFrom('series').select('detailedAt').execute();
  return { listed: rows.length, detailed: rows.filter((row) => row.detailedAt).length };
}

/** Returns a list that receives the id of each detail request to the stand-in. */
export function recordDetailRequests(stack: TestStack): number[] {
  const ids: number[] = [];
  stack.standIns.mangaUpdates.setInterceptor(({ params }) => {
    if (params.id) ids.push(Number(params.id));
  });
  return ids;
}
