import { once } from 'node:events';
import type { Server, ServerResponse } from 'node:http';
import type { Config } from '../config.ts';
import { getErrorMessage, SetupError } from './setup-error.ts';

type HttpServer = {
  address: ReturnType<Server['address']>;
  /** Refuses new connections, and resolves when the requests in flight have been answered. */
  stop: () => Promise<void>;
};

export async function startHttpServer(server: Server, { host, port }: Config): Promise<HttpServer> {
  // Not a Set: V8 keeps the entries that were deleted from it alive until a full collection.
  const pendingResponses: ServerResponse[] = [];

  // server.close() alone waits for each keep-alive connection that was not idle when it was called.
  function closeConnectionsIfDrained(): void {
    if (!server.listening && pendingResponses.length === 0) server.closeAllConnections();
  }

  server.prependListener('request', (_request, response) => {
    if (!server.listening) response.setHeader('Connection', 'close');
    pendingResponses.push(response);
    response.on('close', () => {
      pendingResponses.splice(pendingResponses.indexOf(response), 1);
      closeConnectionsIfDrained();
    });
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
