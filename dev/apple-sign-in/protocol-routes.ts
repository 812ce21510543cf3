import type { FastifyPluginAsync } from 'fastify';
import { z } from 'zod';
import type { IdentityProvider } from './identity-provider.ts';

const clientSchema = z.object({ client_id: z.string(), client_secret: z.string() });
const tokenRequestSchema = z.object({
  grant_type: z.literal('authorization_code'),
  code: z.string(),
  redirect_uri: z.never().optional(),
});
const revokeRequestSchema = z.object({
  token: z.string(),
  token_type_hint: z.literal('refresh_token'),
});

interface ProtocolOptions {
  provider: IdentityProvider;
  isUnavailable: () => boolean;
}

/** The endpoints of appleid.apple.com that the server calls. */
export const protocolRoutes: FastifyPluginAsync<ProtocolOptions> = async (
  http,
  { provider, isUnavailable },
) => {
  // Apple accepts only form-encoded bodies.
  http.removeContentTypeParser('application/json');

  http.addHook('preHandler', async ({ method, body }, reply) => {
    if (isUnavailable()) return reply.code(503).send();
    if (method !== 'POST') return;
    const client = clientSchema.safeParse(body).data;
    if (!client || !(await provider.isClientValid(client.client_id, client.client_secret))) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
  });

  http.get('/auth/keys', () => provider.getKeySet());

  http.post('/auth/token', async ({ body }, reply) => {
    const request = tokenRequestSchema.safeParse(body).data;
    if (!request) return reply.code(400).send({ error: 'invalid_request' });
    const tokens = await provider.exchangeCode(request.code);
    return tokens ?? reply.code(400).send({ error: 'invalid_grant' });
  });

  http.post('/auth/revoke', async ({ body }, reply) => {
    const request = revokeRequestSchema.safeParse(body).data;
    if (!request) return reply.code(400).send({ error: 'invalid_request' });
    provider.revokeRefreshToken(request.token);
    return reply.send();
  });
};
