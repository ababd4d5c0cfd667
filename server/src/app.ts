import type { Server } from 'node:http';
import compression from 'compression';
import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import type { Context } from './context.ts';
import { handleError } from './http/error-handler.ts';
import { createExpressServer } from './http/express-server.ts';
import { shedExcessLoad } from './http/load-shedding.ts';
import { logRequests } from './http/request-log.ts';
import { createRouter } from './http/router.ts';
import { routes } from './routes.ts';

export function createApiServer(context: Context): Server {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);

  app.use(logRequests(logger));
  // helmet's other headers protect HTML pages and cookie sessions. This server has neither.
  app.use(
    helmet.contentSecurityPolicy({
      useDefaults: false,
      directives: { defaultSrc: "'none'", frameAncestors: "'none'" },
    }),
    helmet.strictTransportSecurity(),
    helmet.xContentTypeOptions(),
  );
  app.use(compression({ level: 1 }));
  if (config.corsOrigins.length > 0) {
    app.use(cors({ origin: config.corsOrigins, exposedHeaders: ['ETag', 'Retry-After'] }));
  }
  app.use(shedExcessLoad());
  app.use(createRouter(context, routes));
  app.use(handleError);
  return createExpressServer(app);
}
