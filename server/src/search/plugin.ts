import { searchRequestSchema, searchResponseSchema } from '@tracker/core/api/search';
import { serializeSeries } from '../catalogue/serialize-series.ts';
import type { FeaturePlugin } from '../context.ts';
import { createUnauthorizedError } from '../http/access.ts';
import { isCredentialActive } from '../sessions/credentials.ts';
import { searchCatalogue } from './search-catalogue.ts';

export const searchPlugin: FeaturePlugin = async (app, { context }) => {
  app.get(
    '/v1/search',
    {
      config: { access: 'reader', checksCredential: true },
      schema: {
        summary: 'Find series by any of their names',
        querystring: searchRequestSchema,
        response: { 200: searchResponseSchema },
      },
    },
    async ({ query, session }) => {
      const [matches, isAuthorized] = await Promise.all([
        searchCatalogue(context, query.q),
        isCredentialActive(context.pool, session),
      ]);
      if (!isAuthorized) throw createUnauthorizedError();
      const results = matches.map((match) => ({
        ...match,
        series: serializeSeries(match.series, context.config.PUBLIC_URL),
      }));
      return { results };
    },
  );
};
