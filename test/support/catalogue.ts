import { setTimeout } from 'node:timers/promises';
import { resumeCatalogueSync } from '@tracker/server/catalogue/sync/resume-sync';
import {
  createCatalogueSync,
  findUnfinishedSync,
} from '@tracker/server/catalogue/sync/sync-records';
import type { Stack } from '../../dev/stack/start-stack.ts';

const POLL_INTERVAL_MS = 100;

/** Resolves when the fill, or any other sync in progress, has finished. */
export async function waitForCatalogueSync({ db }: Pick<Stack, 'db'>): Promise<void> {
  while (await findUnfinishedSync(db)) await setTimeout(POLL_INTERVAL_MS);
}

/** Runs a whole sync against the stand-in, as the nightly job does. Rejects on an outage. */
export async function runCatalogueSync({ context }: Pick<Stack, 'context'>): Promise<void> {
  await createCatalogueSync(context);
  await resumeCatalogueSync(context, new AbortController().signal);
  await waitForCatalogueSync(context);
}
