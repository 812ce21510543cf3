import type { FeaturePlugin } from '../context.ts';
import { registerAsset } from '../pages/assets.ts';
import { registerGuard } from './auth/guard.ts';
import { authRoutes } from './auth/routes.ts';
import { listRoutes } from './lists/routes.ts';
import { logRoutes } from './log/routes.ts';
import { sendErrorPage } from './pages.ts';
import { returnRoutes } from './returns/routes.ts';
import { seriesRoutes } from './series/routes.ts';
import { statusRoutes } from './status/routes.ts';

const ROUTE_PLUGINS = [authRoutes, returnRoutes, seriesRoutes, listRoutes, statusRoutes, logRoutes];

export const adminPlugin: FeaturePlugin = async (app, { context }) => {
  registerAsset(app, 'admin-layout.css', new URL('layout/layout.css', import.meta.url));
  registerAsset(app, 'admin-components.css', new URL('layout/components.css', import.meta.url));
  app.setErrorHandler(sendErrorPage);
  await registerGuard(app, context);
  for (const plugin of ROUTE_PLUGINS) await app.register(plugin, { context });
};
