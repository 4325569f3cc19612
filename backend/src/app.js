import compression from 'compression';
import cors from 'cors';
import express from 'express';
import { createErrorHandler, handleNotFound } from './middleware/errors.js';
import { assignRequestId, logRequests } from './middleware/requestLog.js';
import { setSecurityHeaders } from './middleware/securityHeaders.js';
import { createAdminPanelRoutes } from './routes/desk.js';
import { addHealthRoute } from './routes/health.js';
import { createApiRouter } from './routes/index.js';
import { createLinkPreviewRouter } from './routes/sharing.js';
import { webAppRoutes } from './routes/webApp.js';

const PREFLIGHT_SECONDS = 7200;

export function createApp(ctx) {
  const { config, log } = ctx;
  const app = express()
    .set('trust proxy', config.trustProxy)
    .set('etag', false)
    .use(assignRequestId, logRequests(log), setSecurityHeaders(config));
  addHealthRoute(app, ctx);
  return app
    .use(
      '/api',
      cors({ origin: config.appUrl, maxAge: PREFLIGHT_SECONDS }),
      createApiRouter(ctx),
      handleNotFound,
    )
    .use(compression())
    .use('/admin', createAdminPanelRoutes())
    .use(createLinkPreviewRouter(ctx), webAppRoutes(config))
    .use(handleNotFound, createErrorHandler(log));
}
