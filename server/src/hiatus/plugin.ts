import { hiatusReportRequestSchema, hiatusReportResponseSchema } from '@tracker/core/api/hiatus';
import { catalogueSeriesIdSchema } from '@tracker/core/catalogue/series';
import { z } from 'zod';
import type { FeaturePlugin } from '../context.ts';
import { createReport, findLatestReport } from './reports.ts';

const REPORT_PATH = '/v1/series/:id/hiatus-report';
const paramsSchema = z.object({ id: catalogueSeriesIdSchema });

export const hiatusPlugin: FeaturePlugin = async (app, { context: { db, services } }) => {
  app.get(
    REPORT_PATH,
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Get the latest hiatus report of the caller on a series',
        params: paramsSchema,
        response: { 200: hiatusReportResponseSchema },
      },
    },
    async ({ params, session: { userId } }) => ({
      report: await findLatestReport(db, { seriesId: Number(params.id), userId }),
    }),
  );

  app.post(
    REPORT_PATH,
    {
      config: {
        access: 'reader',
        rateLimits: [
          { per: 'user', maxRequests: 20, windowSeconds: 3_600 },
          { per: 'address', maxRequests: 100, windowSeconds: 3_600 },
        ],
      },
      schema: {
        summary: 'Report that a series is back from hiatus',
        params: paramsSchema,
        body: hiatusReportRequestSchema,
        response: { 201: hiatusReportResponseSchema },
      },
    },
    async ({ params, body, session: { userId } }, reply) => {
      const key = { seriesId: Number(params.id), userId };
      const createdAt = new Date(services.getTime());
      await createReport(db, { ...key, evidenceUrl: body.evidenceUrl ?? null, createdAt });
      return reply.code(201).send({ report: await findLatestReport(db, key) });
    },
  );
};
