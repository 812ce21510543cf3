import { z } from 'zod';
import type { FeaturePlugin } from '../../context.ts';
import { closePendingReports } from '../../hiatus/reports.ts';
import { confirmReturn, withdrawReturn } from '../../hiatus/returns.ts';
import { formatCount } from '../formatters.ts';
import { appendLogEntry } from '../log/moderation-log.ts';
import { createPageResponders, defineModeratorRoute, seriesParamsSchema } from '../pages.ts';
import { ALREADY_HANDLED_MESSAGE, runModeration } from '../run-moderation.ts';
import { listPendingReturns } from './pending-returns.ts';

const PAGE_SIZE = 50;
const rejectionSchema = z.object({ maxReportId: z.coerce.number().int().positive() });

export const returnRoutes: FeaturePlugin = async (app, { context }) => {
  const { sendPage, redirectWithMessage } = createPageResponders(context);

  app.get('/admin', defineModeratorRoute({}), async (_, reply) =>
    sendPage(reply, 'returns/returns', {
      returns: await listPendingReturns(context.db, PAGE_SIZE),
    }),
  );

  app.get('/admin/', defineModeratorRoute({}), (_, reply) => reply.redirect('/admin'));

  app.post(
    '/admin/returns/:id/confirm',
    defineModeratorRoute({ params: seriesParamsSchema }),
    async ({ moderator, params: { id: seriesId } }, reply) => {
      const message = await runModeration(context, moderator, async (transaction, actor) => {
        const pushCount = await confirmReturn(transaction, seriesId, actor.now);
        if (pushCount === null) return ALREADY_HANDLED_MESSAGE;
        const detail = `${formatCount(pushCount, 'notification')} queued`;
        await appendLogEntry(transaction, actor, { action: 'return_confirmed', seriesId, detail });
        return `Return confirmed: ${detail}.`;
      });
      return redirectWithMessage(reply, '/admin', message);
    },
  );

  app.post(
    '/admin/returns/:id/reject',
    defineModeratorRoute({ params: seriesParamsSchema, body: rejectionSchema }),
    async ({ moderator, params: { id: seriesId }, body: { maxReportId } }, reply) => {
      const message = await runModeration(context, moderator, async (transaction, actor) => {
        // A report filed after the page was loaded has a higher id and stays pending.
        const seenReports = { seriesId, maxReportId };
        const count = await closePendingReports(transaction, seenReports, 'rejected', actor.now);
        if (count === 0) return ALREADY_HANDLED_MESSAGE;
        const detail = formatCount(count, 'report');
        await appendLogEntry(transaction, actor, { action: 'return_rejected', seriesId, detail });
        return `Rejected ${detail}.`;
      });
      return redirectWithMessage(reply, '/admin', message);
    },
  );

  app.post(
    '/admin/returns/:id/withdraw',
    defineModeratorRoute({ params: seriesParamsSchema }),
    async ({ moderator, params: { id: seriesId } }, reply) => {
      const message = await runModeration(context, moderator, async (transaction, actor) => {
        if (!(await withdrawReturn(transaction, seriesId))) return ALREADY_HANDLED_MESSAGE;
        await appendLogEntry(transaction, actor, { action: 'return_withdrawn', seriesId });
        return 'Return withdrawn.';
      });
      return redirectWithMessage(reply, `/admin/series/${seriesId}`, message);
    },
  );
};
