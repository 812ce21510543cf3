import {
  SYNC_MAX_REQUEST_BYTES,
  syncRequestSchema,
  syncResponseSchema,
} from '@tracker/core/api/sync';
import type { FeaturePlugin } from '../context.ts';
import { syncAccount } from './sync-account.ts';

export const syncPlugin: FeaturePlugin = async (app, { context }) => {
  app.post(
    '/v1/sync',
    {
      config: { access: 'reader', checksCredential: true },
      bodyLimit: SYNC_MAX_REQUEST_BYTES,
      schema: {
        summary: 'Send changed rows and receive a page of changes',
        body: syncRequestSchema,
        response: { 200: syncResponseSchema },
      },
    },
    ({ session, body }) => syncAccount(context, session, body, context.services.getTime()),
  );
};
