import express from 'express';
import helmet from 'helmet';
import { createDatabase } from './db/database.js';
import { createRouter } from './http/createRouter.js';
import { handleError, rejectUnknownRoute } from './http/errorHandler.js';
import { createRateLimiter } from './http/rateLimiter.js';
import { createRequestLogger } from './http/requestLogger.js';
import { servePageAssets } from './pages/rendering.js';
import { routes } from './routes.js';

const MAX_JSON_BODY_SIZE = '256kb';

/** Keeps private responses out of the HTTP caches of phones and proxies. */
function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

export function createApp({ config, pool, mailer, pushSender, logger }) {
  const dependencies = {
    config,
    db: createDatabase(pool),
    mailer,
    pushSender,
    rateLimiter: createRateLimiter(pool, config.appSecret),
  };

  const app = express();
  app.set('trust proxy', config.proxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(helmet());
  app.use('/assets', servePageAssets);
  app.use(disableCaching);
  app.use(express.json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(createRouter(routes, dependencies));
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
