import { z } from 'zod';
import type { FeaturePlugin } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import type { Journal } from '../../journal/journal.ts';
import {
  banListOwner,
  dismissListReports,
  listReportedLists,
  takeDownList,
} from '../../lists/moderation.ts';
import type { ReportReason } from '../../lists/reports.ts';
import { slugSchema } from '../../lists/slug.ts';
import { appendLogEntry } from '../log/moderation-log.ts';
import { createPageResponders, defineModeratorRoute } from '../pages.ts';
import { ALREADY_HANDLED_MESSAGE, runModeration } from '../run-moderation.ts';

const PAGE_SIZE = 20;

const REASON_LABELS: Record<ReportReason, string> = {
  hate: 'Hate or harassment',
  sexual: 'Sexual content',
  spam: 'Spam',
  privacy: 'Personal information',
  other: 'Other',
};

const DECISIONS = {
  'take-down': { apply: takeDownList, action: 'list_taken_down', message: 'List taken down.' },
  'ban-owner': {
    apply: banListOwner,
    action: 'list_owner_banned',
    message: 'The owner’s links are down, and they can no longer share.',
  },
  dismiss: {
    apply: (db: Database, _: Journal, slug: string) => dismissListReports(db, slug),
    action: 'list_reports_dismissed',
    message: 'Reports dismissed.',
  },
} as const;

export const listRoutes: FeaturePlugin = async (app, { context }) => {
  const { sendPage, redirectWithMessage } = createPageResponders(context);

  app.get('/admin/lists', defineModeratorRoute({}), async (_, reply) =>
    sendPage(reply, 'lists/lists', {
      lists: await listReportedLists(context.db, PAGE_SIZE),
      reasonLabels: REASON_LABELS,
    }),
  );

  for (const [name, { apply, action, message }] of Object.entries(DECISIONS)) {
    app.post(
      `/admin/lists/:slug/${name}`,
      defineModeratorRoute({ params: z.object({ slug: slugSchema }) }),
      async ({ moderator, params }, reply) => {
        const outcome = await runModeration(context, moderator, async (transaction, actor) => {
          const isApplied = await apply(transaction, context.journal, params.slug);
          if (!isApplied) return ALREADY_HANDLED_MESSAGE;
          await appendLogEntry(transaction, actor, { action });
          return message;
        });
        return redirectWithMessage(reply, '/admin/lists', outcome);
      },
    );
  }
};
