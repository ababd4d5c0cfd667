import { once } from 'node:events';
import { createServer, type RequestListener, type Server, type ServerResponse } from 'node:http';
import type { Config } from '../config.ts';
import { getErrorMessage, SetupError } from './setup-error.ts';

/** Longer than a proxy's idle timeout, so that the proxy never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
/** Node's default of 5 minutes would abort a 50 MB video on a slow mobile connection. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;

type HttpServer = {
  address: ReturnType<Server['address']>;
  /** Refuses new connections, and resolves when the requests in flight have been answered. */
  stop: () => Promise<void>;
};

export async function startHttpServer(
  app: RequestListener,
  { host, port }: Config,
): Promise<HttpServer> {
  const pendingResponses = new Set<ServerResponse>();
  const server = createServer({
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });

  // server.close() alone waits for each keep-alive connection that was not idle when it was called.
  function closeConnectionsIfDrained(): void {
    if (!server.listening && pendingResponses.size === 0) server.closeAllConnections();
  }

  server.on('request', (request, response) => {
    if (!server.listening) response.setHeader('Connection', 'close');
    pendingResponses.add(response);
    response.once('close', () => {
      pendingResponses.delete(response);
      closeConnectionsIfDrained();
    });
    app(request, response);
  });

  async function stop(): Promise<void> {
    for (const response of pendingResponses) {
      if (!response.headersSent) response.setHeader('Connection', 'close');
    }
    server.close();
    closeConnectionsIfDrained();
    await once(server, 'close');
  }

  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    throw new SetupError(`Cannot listen on HOST ${host}, PORT ${port}: ${getErrorMessage(error)}`);
  }
  return { address: server.address(), stop };
}
