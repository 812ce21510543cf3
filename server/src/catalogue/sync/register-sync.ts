import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context.ts';
import { resumeCatalogueSync } from './resume-sync.ts';
import { createCatalogueSync, isCatalogueEmpty } from './sync-records.ts';

const NIGHTLY_QUEUE = 'catalogue-nightly-sync';
const POLL_INTERVAL_MS = 5_000;
const MAX_RETRY_DELAY_MS = 15 * 60_000;

async function runWorker(context: ServerContext, signal: AbortSignal): Promise<void> {
  let delayMs = POLL_INTERVAL_MS;
  while (!signal.aborted) {
    try {
      await resumeCatalogueSync(context, signal);
      delayMs = POLL_INTERVAL_MS;
    } catch (err) {
      delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS);
      context.log.warn({ err, retryDelayMs: delayMs }, 'Catalogue sync interrupted');
    }
    // The timer rejects only on abort, which ends the loop.
    await setTimeout(delayMs, null, { signal }).catch(() => {});
  }
}

/** Fills an empty catalogue, resumes an interrupted sync and schedules the nightly one. */
export async function registerCatalogueSync(app: FastifyInstance, context: ServerContext) {
  const { db, jobs, config } = context;
  const cron = `0 ${config.CATALOGUE_SYNC_HOUR_UTC} * * *`;
  await jobs.createQueue(NIGHTLY_QUEUE);
  await jobs.schedule(NIGHTLY_QUEUE, cron, null, { missed: 'once' });

  const controller = new AbortController();
  let worker: Promise<void> | undefined;
  app.addHook('onReady', async () => {
    if (await isCatalogueEmpty(db)) await createCatalogueSync(context);
    await jobs.work(NIGHTLY_QUEUE, () => createCatalogueSync(context));
    worker = runWorker(context, controller.signal);
  });
  app.addHook('onClose', async () => {
    controller.abort();
    await worker;
  });
}
