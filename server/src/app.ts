import compression from 'compression';
import cors from 'cors';
import express, { type Express, type Request, type Response } from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import type { Context } from './context.ts';
import { handleError } from './http/error-handler.ts';
import { shedExcessLoad } from './http/load-shedding.ts';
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
      customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
      wrapSerializers: false,
      // Headers carry tokens and query strings carry customer data, so neither is logged.
      serializers: {
        req: (request: Request) => ({ method: request.method, path: request.path }),
        // A database error's other properties can hold row values.
        err: (error: Error) => ({ message: error.message, stack: error.stack }),
        res: (response: Response) => ({ statusCode: response.statusCode }),
      },
    }),
  );
  app.use(helmet());
  app.use(compression({ level: 1 }));
  app.use(cors({ origin: config.corsOrigins, exposedHeaders: ['ETag', 'Retry-After'] }));
  app.use(shedExcessLoad());
  app.use(createRouter(context, routes));
  app.use(handleError);
  return app;
}
