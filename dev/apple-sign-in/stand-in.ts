import { randomUUID } from 'node:crypto';
import { appleNonceSchema } from '@tracker/core/api/account';
import { createAccountServices } from '@tracker/server/accounts/services';
import type { Config } from '@tracker/server/config';
import { Eta } from 'eta';
import { z } from 'zod';
import type { StandInOptions } from '../stack/stand-in.ts';
import { APPLE_IDS } from './apple-ids.ts';
import { createIdentityProvider } from './identity-provider.ts';
import { AUTHORIZE_PATH, PATH_PREFIX } from './paths.ts';
import { protocolRoutes } from './protocol-routes.ts';

const selectionFormSchema = z.object({ subject: z.string() });
const eventFormSchema = z.object({ subject: z.string(), type: z.string() });

interface StandInState {
  /** The Apple ID of the next sign-in; with null the reader cancels. */
  selectedSubject: string | null;
  /** Apple's endpoints answer 503. */
  isUnavailable: boolean;
}

export async function createAppleSignInStandIn(options: StandInOptions) {
  const { http, standInUrl, serverUrl, getTime } = options;
  const provider = createIdentityProvider(getTime);
  const templates = new Eta({ views: import.meta.dirname });
  const state: StandInState = { selectedSubject: APPLE_IDS[0].subject, isUnavailable: false };

  /** Delivers a signed event to the server, as Apple does. */
  async function sendAccountEvent(subject: string, type: string): Promise<void> {
    const events = JSON.stringify({ type, sub: subject, event_time: getTime() });
    const response = await fetch(`${serverUrl}/webhooks/apple-sign-in`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ payload: await provider.signToken({ jti: randomUUID(), events }) }),
    });
    if (!response.ok) throw new Error(`The server answered ${response.status} to event ${type}`);
  }

  await http.register(protocolRoutes, {
    prefix: PATH_PREFIX,
    provider,
    isUnavailable: () => state.isUnavailable,
  });

  http.post(AUTHORIZE_PATH, async ({ body }) => {
    const { nonce } = appleNonceSchema.parse(body);
    return state.selectedSubject && provider.authorizeApp(state.selectedSubject, nonce);
  });

  http.post(`${PATH_PREFIX}/selection`, ({ body }, reply) => {
    state.selectedSubject = selectionFormSchema.parse(body).subject || null;
    return reply.redirect('/', 303);
  });

  http.post(`${PATH_PREFIX}/events`, async ({ body }, reply) => {
    const { subject, type } = eventFormSchema.parse(body);
    provider.revokeAuthorization(subject);
    await sendAccountEvent(subject, type);
    return reply.redirect('/', 303);
  });

  return {
    settings: provider.settings,
    createServices: (config: Config) => createAccountServices(config, standInUrl + PATH_PREFIX),
    renderControlSection: () =>
      templates.render('control-section', {
        appleIds: APPLE_IDS,
        selectedSubject: state.selectedSubject,
        pathPrefix: PATH_PREFIX,
      }),
    provider,
    state,
    sendAccountEvent,
  };
}
