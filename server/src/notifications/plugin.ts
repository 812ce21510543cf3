import { pushDeviceSchema } from '@tracker/core/api/notifications';
import { z } from 'zod';
import type { FeaturePlugin, ServerContext } from '../context.ts';
import { deleteOldChapterReleases, queueDigests } from './digest.ts';
import { deleteOldPushMessages } from './outbox-status.ts';
import { queueChapterReminders } from './queue-notices.ts';
import { readReceipts } from './receipts.ts';
import { registerDevice } from './register-device.ts';
import { runSender } from './sender.ts';

const PERIODIC_JOB = { name: 'notifications', cron: '*/10 * * * *' };

export async function runNotificationJob(
  context: Pick<ServerContext, 'db' | 'services' | 'log'>,
): Promise<void> {
  const { db, services } = context;
  const now = new Date(services.getTime());
  await deleteOldChapterReleases(db, now);
  await deleteOldPushMessages(db, now);
  await queueDigests(db, now);
  // Finds the reminders that a device synced after their chapter came out.
  await queueChapterReminders(db, now);
  await readReceipts(context, now);
}

export const notificationsPlugin: FeaturePlugin = async (app, { context }) => {
  const { db, jobs, services } = context;

  app.put(
    '/v1/push-device',
    {
      config: {
        access: 'reader',
        rateLimits: [{ per: 'user', maxRequests: 120, windowSeconds: 3_600 }],
      },
      schema: {
        summary: 'Register the push token of a device, or update its language and UTC offset',
        body: pushDeviceSchema,
        response: { 204: z.null() },
      },
    },
    async ({ session, body }, reply) => {
      await registerDevice(db, session, body, new Date(services.getTime()));
      return reply.code(204).send(null);
    },
  );

  await jobs.createQueue(PERIODIC_JOB.name, { policy: 'stately', retryLimit: 0 });
  await jobs.schedule(PERIODIC_JOB.name, PERIODIC_JOB.cron);

  const shutdown = new AbortController();
  let senderCompletion: Promise<void> | undefined;
  app.addHook('onReady', async () => {
    await jobs.work(PERIODIC_JOB.name, { pollingIntervalSeconds: 60 }, () =>
      runNotificationJob(context).catch((err: unknown) => {
        app.log.error({ err }, 'The notification job failed');
      }),
    );
    senderCompletion = runSender(context, shutdown.signal);
  });
  app.addHook('onClose', async () => {
    shutdown.abort();
    await senderCompletion;
  });
};
