import { catalogueSeriesIdSchema } from '@tracker/core/catalogue/series';
import type { FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../context.ts';
import { classifyError } from '../http/errors.ts';
import { countReportedLists } from '../lists/moderation.ts';
import { createPageSender } from '../pages/templates.ts';
import { getCookieOptions } from './auth/guard.ts';
import * as formatters from './formatters.ts';
import { countPendingReturns } from './returns/pending-returns.ts';

const FLASH_COOKIE = 'moderator_flash';

const ERROR_MESSAGES: Record<number, string> = {
  401: 'Your session has ended. Sign in in another tab, then reload this page to send the form again.',
  403: 'This form has expired. Go back, copy anything you typed, and reload the page.',
  429: 'Too many requests. Wait a few minutes, then try again.',
};

export const seriesParamsSchema = z.object({ id: catalogueSeriesIdSchema.transform(Number) });

export const sendTemplate = createPageSender(import.meta.dirname);

export function defineModeratorRoute<Schema extends FastifySchema>(schema: Schema) {
  return { config: { access: 'moderator' as const }, schema: { ...schema, hide: true } };
}

export function createCsrfToken(reply: FastifyReply): string {
  return reply.generateCsrf({ userInfo: reply.request.moderator });
}

export function sendErrorPage(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, message } = classifyError(error, request);
  return sendTemplate(reply.code(statusCode), 'layout/error', {
    statusCode,
    message: ERROR_MESSAGES[statusCode] ?? message,
  });
}

export function createPageResponders({
  db,
  config,
  services,
}: Pick<ServerContext, 'db' | 'config' | 'services'>) {
  const cookieOptions = getCookieOptions(config);
  return {
    /** Sends `template` with the data that the navigation and the partials need. */
    sendPage: async (reply: FastifyReply, template: string, data: object) => {
      const { moderator, cookies } = reply.request;
      const flashMessage = cookies[FLASH_COOKIE];
      if (flashMessage) reply.clearCookie(FLASH_COOKIE, cookieOptions);
      return sendTemplate(reply, template, {
        ...formatters,
        ...data,
        moderator,
        flashMessage,
        now: services.getTime(),
        csrfToken: createCsrfToken(reply),
        pendingReturnCount: await countPendingReturns(db),
        reportedListCount: await countReportedLists(db),
      });
    },

    /** The page at `path` shows `message` once. */
    redirectWithMessage: (reply: FastifyReply, path: string, message: string) =>
      reply.setCookie(FLASH_COOKIE, message, cookieOptions).redirect(path, 303),
  };
}
