import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { FeaturePlugin } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { classifyError, HttpError } from '../../http/errors.ts';
import { registerAsset } from '../../pages/assets.ts';
import { resolvePageLanguage, sendPublicPage } from '../../pages/public-page.ts';
import { readListContent } from '../list-content.ts';
import { createPreviewRenderer } from '../preview/preview-renderer.ts';
import { MAX_REPORT_DETAILS_LENGTH, reportSchema, storeReport } from '../reports.ts';
import { findSharedListKey } from '../shares.ts';
import { slugSchema } from '../slug.ts';
import { findTextRefusal } from '../text-filter.ts';
import { createListView } from './list-view.ts';
import { LIST_PAGE_STRINGS, type MessageName } from './strings.ts';

const ERROR_MESSAGES: Record<number, MessageName> = { 404: 'unavailable', 429: 'rateLimited' };
const EMPTY_REPORT_FORM = { reason: '', details: '' };

/** Accepts any body, so that an invalid form is shown again with what was typed. */
const reportFormSchema = z
  .object({
    reason: z.string().catch(''),
    // A browser counts a line break as one character for maxlength, and submits two.
    details: z
      .string()
      .transform((text) => text.replaceAll('\r\n', '\n'))
      .catch(''),
  })
  .catch(EMPTY_REPORT_FORM);

function createRouteOptions(maxRequests: number, windowSeconds: number) {
  return {
    config: {
      access: 'public' as const,
      rateLimits: [{ per: 'address' as const, maxRequests, windowSeconds }],
    },
    schema: { hide: true, params: z.object({ slug: z.string() }) },
  };
}

/** Sync accepts any text, so the filter runs on each read and thereby covers later edits. */
async function requirePublicList(db: Database, slug: string) {
  const key = slugSchema.safeParse(slug).success && (await findSharedListKey(db, slug));
  const content = key && (await readListContent(db, key));
  if (!key || !content || findTextRefusal(content)) {
    throw new HttpError(404, 'not_found', 'slug is not a public list');
  }
  return { key, content };
}

function sendMessage(reply: FastifyReply, name: MessageName, slug?: string) {
  return sendPublicPage(reply, 'lists/pages/message', (language) => {
    const strings = LIST_PAGE_STRINGS[language];
    return { strings, slug, ...strings.messages[name] };
  });
}

function sendReportForm(reply: FastifyReply, slug: string, invalidForm?: object) {
  return sendPublicPage(reply, 'lists/pages/report', (language) => ({
    strings: LIST_PAGE_STRINGS[language],
    slug,
    form: invalidForm ?? EMPTY_REPORT_FORM,
    isInvalid: invalidForm !== undefined,
    maxDetailsLength: MAX_REPORT_DETAILS_LENGTH,
  }));
}

export const listPagesPlugin: FeaturePlugin = async (app, { context }) => {
  const { db, config, services } = context;
  const renderListPreview = createPreviewRenderer(context);
  registerAsset(app, 'list.css', new URL('list.css', import.meta.url));

  // No cache may keep a list once it is unshared, and no search engine may index it.
  app.addHook('onRequest', async (_, reply) => {
    reply.headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex' });
  });
  app.setErrorHandler((error, request, reply) => {
    const { statusCode } = classifyError(error, request);
    return sendMessage(reply.code(statusCode), ERROR_MESSAGES[statusCode] ?? 'failed');
  });

  app.get('/l/:slug', createRouteOptions(120, 60), async ({ params: { slug } }, reply) => {
    const { content } = await requirePublicList(db, slug);
    return sendPublicPage(reply, 'lists/pages/list', (language) => ({
      slug,
      ...createListView(content, `${config.PUBLIC_URL}/l/${slug}`, language),
    }));
  });

  app.get('/l/:slug/preview.jpg', createRouteOptions(30, 60), async (request, reply) => {
    const { content } = await requirePublicList(db, request.params.slug);
    const image = await renderListPreview(content, resolvePageLanguage(request));
    return reply.type('image/jpeg').send(image);
  });

  app.get('/l/:slug/report', createRouteOptions(30, 60), async ({ params: { slug } }, reply) => {
    await requirePublicList(db, slug);
    return sendReportForm(reply, slug);
  });

  app.post('/l/:slug/report', createRouteOptions(10, 3_600), async ({ params, body }, reply) => {
    const { key } = await requirePublicList(db, params.slug);
    const form = reportFormSchema.parse(body);
    const report = reportSchema.safeParse(form).data;
    if (!report) return sendReportForm(reply.code(400), params.slug, form);
    await storeReport(db, key, { ...report, createdAt: new Date(services.getTime()) });
    return sendMessage(reply, 'reportSent', params.slug);
  });

  app.get('/l/*', { config: { access: 'public' }, schema: { hide: true } }, (_, reply) =>
    sendMessage(reply.code(404), 'unavailable'),
  );
};
