import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Request, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Context } from './context.ts';
import { handleError } from './http/error-handler.ts';
import { createRouter } from './http/router.ts';
import { routes } from './routes.ts';

export function createApp(context: Context): Express {
  const { config, logger } = context;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.set('etag', false);

  app.use(
    pinoHttp({
      logger,
      wrapSerializers: false,
      // Headers carry tokens and query strings carry customer data, so neither is logged.
      serializers: {
        req: (request: Request) => ({ method: request.method, path: request.path }),
        res: (response: Response) => ({ statusCode: response.statusCode }),
      },
    }),
  );
  app.use(helmet());
  app.use(compression({ level: 1 }));
  app.use(cors({ origin: config.corsOrigins, exposedHeaders: ['ETag', 'Retry-After'] }));
  app.use(createRouter(context, routes));
  app.use(handleError);
  return app;
}
