import swagger from '@fastify/swagger';
import { errorResponseSchema } from '@tracker/core/api/error';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Adds what every route shares: the error response, and the token if its access needs one. */
const transformRoute: typeof jsonSchemaTransform = (input) => {
  const response = { ...(input.schema?.response as object), default: errorResponseSchema };
  const security = input.route.config?.access === 'reader' ? [{ session: [] }] : [];
  return jsonSchemaTransform({ ...input, schema: { ...input.schema, response, security } });
};

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Webtoon Reading Tracker API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: transformRoute,
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
