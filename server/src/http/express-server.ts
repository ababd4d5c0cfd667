import { createServer, IncomingMessage, type Server, ServerResponse } from 'node:http';
import type { Express } from 'express';

/** Longer than a proxy's idle timeout, so that the proxy never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
/** Node's default of 5 minutes would abort a 50 MB video on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;

/**
 * Creates the HTTP server of `app`. Its requests and responses are constructed with the app's
 * prototypes. Express otherwise replaces the prototype of each, which triples its time on Node 20.
 */
export function createExpressServer(app: Express): Server {
  class AppRequest extends IncomingMessage {}
  class AppResponse<Request extends IncomingMessage> extends ServerResponse<Request> {}
  Object.setPrototypeOf(AppRequest.prototype, app.request);
  Object.setPrototypeOf(AppResponse.prototype, app.response);
  Object.assign(app, { request: AppRequest.prototype, response: AppResponse.prototype });

  return createServer(
    {
      IncomingMessage: AppRequest,
      ServerResponse: AppResponse,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
    },
    app,
  );
}
