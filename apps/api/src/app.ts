// Puts the middleware and every area's routes together.
import express, { type Express } from 'express';
import { env } from './config/env';
import { answerWithError, unknownRoute } from './middleware/errors';
import { requestLimit } from './middleware/rateLimits';
import { security } from './middleware/security';
import { webApp } from './middleware/webApp';
import { accountRoutes } from './modules/account/account.routes';
import { authRoutes } from './modules/auth/auth.routes';
import { healthRoutes } from './modules/health/health.routes';
import { mediaRoutes } from './modules/media/media.routes';
import { suggestRoutes } from './modules/suggest/suggest.routes';
import { syncRoutes } from './modules/sync/sync.routes';

export function createApp(webFolder?: string): Express {
  const app = express();
  app.set('trust proxy', env().TRUSTED_PROXIES);
  app.set('etag', false);
  app.use(security(), requestLimit);

  app.use('/health', healthRoutes);
  app.use('/auth', authRoutes);
  app.use('/suggest', suggestRoutes);
  app.use('/account', accountRoutes);
  app.use('/sync', syncRoutes);
  app.use('/media', mediaRoutes);

  if (webFolder) app.use(webApp(webFolder));
  app.use(unknownRoute, answerWithError);
  return app;
}
