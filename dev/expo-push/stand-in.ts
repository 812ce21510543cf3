import { gunzipSync } from 'node:zlib';
import { createNotificationServices } from '@tracker/server/notifications/services';
import { Eta } from 'eta';
import type { FastifyInstance } from 'fastify';
import type { StandInOptions } from '../stack/stand-in.ts';
import { createPushService, PushRequestError } from './push-service.ts';

const ACCESS_TOKEN = 'expo-push-stand-in';
const LISTED_DELIVERY_COUNT = 30;

/** An HTTP status to answer with, a dropped connection, or a request that gets no response. */
type Fault = number | 'disconnect' | 'hang';

interface ApiState {
  /** Each request consumes the first fault. */
  faults: Fault[];
  /** The status of every response, oldest first. */
  responseStatuses: number[];
  /** Called after a batch is delivered and before its tickets are returned. */
  beforeTickets?: () => void;
}

function registerPushApi(
  api: FastifyInstance,
  service: ReturnType<typeof createPushService>,
  state: ApiState,
): void {
  api.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    async (request: { headers: Record<string, unknown> }, body: Buffer): Promise<unknown> => {
      const isGzipped = request.headers['content-encoding'] === 'gzip';
      return JSON.parse((isGzipped ? gunzipSync(body) : body).toString());
    },
  );
  api.setErrorHandler<Partial<PushRequestError>>((error, _, reply) => {
    const { statusCode = 400, code = 'VALIDATION_ERROR', message, details } = error;
    return reply.code(statusCode).send({ errors: [{ code, message, details }] });
  });
  api.addHook('preHandler', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      throw new PushRequestError(401, 'UNAUTHORIZED');
    }
    const fault = state.faults.shift();
    if (typeof fault === 'number') throw new PushRequestError(fault, 'INJECTED_FAULT');
    if (fault) reply.hijack();
    if (fault === 'disconnect') request.socket.destroy();
  });
  api.addHook('onResponse', async (_, reply) => {
    state.responseStatuses.push(reply.statusCode);
  });

  api.post('/send', ({ body }) => {
    const tickets = service.sendMessages(body);
    state.beforeTickets?.();
    return { data: tickets };
  });
  api.post('/getReceipts', ({ body }) => ({ data: service.getReceipts(body) }));
}

export async function createExpoPushStandIn({ http, standInUrl, getTime }: StandInOptions) {
  const service = createPushService(getTime);
  const { deliveries, tokenBehaviors, receipts } = service;
  const api: ApiState = { faults: [], responseStatuses: [] };
  /** The notification setting of every device's operating system. */
  const systemSettings = { isBlocked: false };
  const eta = new Eta({ views: import.meta.dirname });

  await http.register(async (scope) => registerPushApi(scope, service, api), {
    prefix: '/--/api/v2/push',
  });
  // The device adapter polls this in place of APNs or FCM.
  http.get<{ Querystring: { token: string } }>('/expo-push/deliveries', ({ query }) =>
    deliveries.filter(({ to }) => to === query.token),
  );
  http.get('/expo-push/system-settings', () => systemSettings);
  http.post('/expo-push/system-settings/toggle', (_, reply) => {
    systemSettings.isBlocked = !systemSettings.isBlocked;
    return reply.redirect('/#expo-push');
  });

  return {
    settings: { EXPO_PUSH_URL: standInUrl, EXPO_ACCESS_TOKEN: ACCESS_TOKEN },
    createServices: createNotificationServices,
    renderControlSection: () =>
      eta.render('control-section', {
        ...systemSettings,
        deliveryCount: deliveries.length,
        deliveries: deliveries.slice(-LISTED_DELIVERY_COUNT).reverse(),
      }),
    deliveries,
    tokenBehaviors,
    receipts,
    api,
    systemSettings,
  };
}
