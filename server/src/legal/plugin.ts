import { FREE_PLAN_LIMITS } from '@tracker/core/limits';
import type { FeaturePlugin } from '../context.ts';
import { sendPublicPage } from '../pages/public-page.ts';

export const legalPlugin: FeaturePlugin = async (app, { context: { config } }) => {
  for (const documentName of ['terms', 'privacy']) {
    app.get(
      `/${documentName}`,
      { config: { access: 'public' }, schema: { hide: true } },
      (_, reply) =>
        sendPublicPage(reply, 'legal/document', () => ({
          documentName,
          contactEmail: config.CONTACT_EMAIL,
          freeLimits: FREE_PLAN_LIMITS,
        })),
    );
  }
};
