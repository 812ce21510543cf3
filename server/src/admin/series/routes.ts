import { MAX_QUERY_LENGTH } from '@tracker/core/api/search';
import { catalogueSeriesIdSchema, PUB_STATUSES } from '@tracker/core/catalogue/series';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { FeaturePlugin } from '../../context.ts';
import { HttpError } from '../../http/errors.ts';
import { searchCatalogue } from '../../search/search-catalogue.ts';
import { listLogEntries } from '../log/moderation-log.ts';
import { createPageResponders, defineModeratorRoute, seriesParamsSchema } from '../pages.ts';
import { runModeration } from '../run-moderation.ts';
import { editSeries } from './edit-series.ts';
import {
  findNextInSummaryQueue,
  findSeries,
  listHiddenSeries,
  listSummaryQueue,
} from './read-series.ts';
import {
  computeRevision,
  MAX_SUMMARY_LENGTH,
  parseSeriesForm,
  seriesFormSchema,
} from './series-form.ts';

const PAGE_SIZE = 50;
const HISTORY_LENGTH = 10;
const querystring = z.object({ q: z.string().trim().max(MAX_QUERY_LENGTH).default('') });

export const seriesRoutes: FeaturePlugin = async (app, { context }) => {
  const { db } = context;
  const { sendPage, redirectWithMessage } = createPageResponders(context);

  async function searchByIdOrName(query: string) {
    const isId = catalogueSeriesIdSchema.safeParse(query).success;
    const seriesWithId = isId && (await findSeries(db, Number(query)));
    if (seriesWithId) return [seriesWithId];
    const results = await searchCatalogue(context, query, { includeHidden: true });
    return results.map(({ series, matched }) => ({ ...series, matched }));
  }

  /** `overrides` holds a refused form and the reason. */
  async function sendEditPage(reply: FastifyReply, seriesId: number, overrides: object = {}) {
    const series = await findSeries(db, seriesId);
    if (!series) throw new HttpError(404, 'not_found', `No series has id ${seriesId}.`);
    return sendPage(reply, 'series/edit', {
      series,
      form: series,
      revision: computeRevision(series),
      errors: {},
      entries: await listLogEntries(db, { seriesId, limit: HISTORY_LENGTH }),
      pubStatuses: PUB_STATUSES,
      maxSummaryLength: MAX_SUMMARY_LENGTH,
      ...overrides,
    });
  }

  app.get('/admin/series', defineModeratorRoute({ querystring }), async ({ query: { q } }, reply) =>
    sendPage(reply, 'series/search', {
      query: q,
      maxQueryLength: MAX_QUERY_LENGTH,
      seriesList: q ? await searchByIdOrName(q) : await listHiddenSeries(db, PAGE_SIZE),
    }),
  );

  app.get('/admin/summaries', defineModeratorRoute({}), async (_, reply) =>
    sendPage(reply, 'series/summaries', { seriesList: await listSummaryQueue(db, PAGE_SIZE) }),
  );

  app.get(
    '/admin/series/:id',
    defineModeratorRoute({ params: seriesParamsSchema }),
    ({ params }, reply) => sendEditPage(reply, params.id),
  );

  app.post(
    '/admin/series/:id',
    defineModeratorRoute({ params: seriesParamsSchema, body: seriesFormSchema }),
    async ({ moderator, params: { id: seriesId }, body: form }, reply) => {
      const { revision } = form;
      const { fields, errors } = parseSeriesForm(form);
      if (Object.keys(errors).length > 0) {
        return sendEditPage(reply.code(400), seriesId, { form, revision, errors });
      }
      const isSaved = await runModeration(context, moderator, (transaction, actor) =>
        editSeries(transaction, context.journal, actor, { seriesId, revision, fields }),
      );
      if (!isSaved) return sendEditPage(reply.code(409), seriesId, { form, hasConflict: true });

      if (!form.destination)
        return redirectWithMessage(reply, `/admin/series/${seriesId}`, 'Saved.');
      const next = await findNextInSummaryQueue(db, seriesId);
      if (!next) return redirectWithMessage(reply, '/admin/summaries', 'Saved.');
      return redirectWithMessage(reply, `/admin/series/${next.id}`, 'Saved. Here is the next one.');
    },
  );
};
