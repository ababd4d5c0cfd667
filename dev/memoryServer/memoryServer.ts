import { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';
import type { OperationId } from '../../src/types/api';
import { findSessionUser } from './resources/accountResource';
import { createRecords, handlers, type MemoryRecords } from './resources/registry';
import { ProblemResponse } from './responses';
import { matchRoute } from './routeTable';

type MemoryResponse = { status: number; body: unknown };
type MemoryRequest = { operationId: OperationId; params: object; query: unknown; body: unknown };

export type MemoryServer = {
  adapter: AxiosAdapter;
  records: MemoryRecords;
  /** The requests that reached the server, oldest first. */
  requests: MemoryRequest[];
  delayMs: number;
  isOffline: boolean;
  /** Responses that replace an operation's handler until they are deleted. */
  refusals: Map<OperationId, MemoryResponse>;
  /** Operations that are processed but whose response never arrives. */
  lostResponses: Set<OperationId>;
  /** Answers `operationId` with problem details. */
  refuse: (operationId: OperationId, status: number, code?: string) => void;
};

function buildProblem(status: number, code: string): MemoryResponse {
  return { status, body: { type: 'about:blank', title: code, status, code, detail: code } };
}

function parseRequest(config: InternalAxiosRequestConfig<unknown>): MemoryRequest {
  return {
    ...matchRoute(config.method ?? 'get', config.url ?? ''),
    query: JSON.parse(
      JSON.stringify(config.params ?? {}, (_key, value: unknown) => value ?? undefined),
    ),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

function runHandler(
  records: MemoryRecords,
  request: MemoryRequest,
  authorization: unknown,
): MemoryResponse {
  const handler = handlers[request.operationId];
  if (!handler) throw new Error(`The in-memory server has no handler for ${request.operationId}`);

  const user = findSessionUser(records, authorization);
  if (!user && request.operationId !== 'signIn') return buildProblem(401, 'invalid_token');

  try {
    // The services build each request from the same generated types that its handler declares.
    const body = handler({ ...request, records, user, formData: request.body } as never);
    return { status: body === undefined ? 204 : 200, body };
  } catch (error) {
    if (error instanceof ProblemResponse) return buildProblem(error.status, error.message);
    throw error;
  }
}

export function createMemoryServer(): MemoryServer {
  const server: MemoryServer = {
    records: createRecords(),
    requests: [],
    delayMs: 0,
    isOffline: false,
    refusals: new Map(),
    lostResponses: new Set(),
    refuse: (operationId, status, code = 'refused') => {
      server.refusals.set(operationId, buildProblem(status, code));
    },
    adapter: async (config) => {
      const { delayMs } = server;
      const timeoutMs = config.timeout || Infinity;
      await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, timeoutMs)));
      if (delayMs >= timeoutMs) throw new AxiosError('Timeout', AxiosError.ETIMEDOUT);
      if (server.isOffline) throw new AxiosError('Offline', AxiosError.ERR_NETWORK);

      const request = parseRequest(config);
      server.requests.push(request);
      const { status, body } =
        server.refusals.get(request.operationId) ??
        runHandler(server.records, request, config.headers.Authorization);
      if (server.lostResponses.has(request.operationId)) {
        throw new AxiosError('Response lost', AxiosError.ERR_NETWORK);
      }

      const data = typeof body === 'string' ? body : JSON.stringify(body);
      return { status, statusText: '', headers: {}, config, data };
    },
  };
  return server;
}
