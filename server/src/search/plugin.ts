import { searchRequestSchema, searchResponseSchema } from '@tracker/core/api/search';
import { serializeSeries } from '../catalogue/serialize-series.ts';
import type { FeaturePlugin } from '../context.ts';
import { searchCatalogue } from './search-catalogue.ts';

export const searchPlugin: FeaturePlugin = async (app, { context }) => {
  app.get(
    '/v1/search',
    {
      config: { access: 'reader' },
      schema: {
        summary: 'Find series by any of their names',
        querystring: searchRequestSchema,
        response: { 200: searchResponseSchema },
      },
    },
    async ({ query }) => {
      const matches = await searchCatalogue(context, query.q);
      const results = matches.map((match) => ({
        ...match,
        series: serializeSeries(match.series, context.config.PUBLIC_URL),
      }));
      return { results };
    },
  );
};
