import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ServerConnection } from '../platform/platformAdapters';
import { useConnectivityStore } from '../stores/connectivityStore';
import { getSessionToken, getSessionUserId } from '../stores/sessionStore';
import { ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

// 204 and 304 have no body, and a reverse proxy answers 413 in HTML.
const STATUSES_WITHOUT_JSON = [204, 304, 413];

type AccessDeniedListener = (status: 401 | 403) => void;

const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  validateStatus: null,
  transitional: { clarifyTimeoutError: true },
});

let accessDeniedListener: AccessDeniedListener | undefined;

export function configureApiClient(
  connection: ServerConnection,
  onAccessDenied?: AccessDeniedListener,
): void {
  Object.assign(httpClient.defaults, connection);
  accessDeniedListener = onAccessDenied;
}

function buildAuthorizationHeaders(token: string | undefined): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Returns the URL and headers with which a native component can load the server file at `path`. */
export function buildFileRequest(path: string): { uri: string; headers: Record<string, string> } {
  return {
    uri: httpClient.getUri({ url: path, allowAbsoluteUrls: false }),
    headers: buildAuthorizationHeaders(getSessionToken()),
  };
}

function findResponseError({ status, data }: AxiosResponse<unknown>): ApiError | null {
  const isJson = typeof data === 'object' && data !== null;
  if (!isJson && !STATUSES_WITHOUT_JSON.includes(status)) {
    return new ApiError('unexpected_response', status);
  }
  return status >= 400 ? new ApiError('http', status, isJson ? data : {}) : null;
}

function throwTransportError(error: unknown, elapsedMs: number): never {
  if (!axios.isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) throw error;

  useConnectivityStore.setState({ isOffline: true });
  // React Native on Android reports an elapsed timeout as a network error.
  const timeoutMs = error.config?.timeout || Infinity;
  const hasTimedOut = error.code === AxiosError.ETIMEDOUT || elapsedMs >= timeoutMs;
  throw new ApiError(hasTimedOut ? 'timeout' : 'network');
}

/** Sends a request as the signed-in user. Rejects with an ApiError unless it was aborted. */
export async function sendRequest<Data>(config: AxiosRequestConfig): Promise<AxiosResponse<Data>> {
  const token = getSessionToken();
  const userId = getSessionUserId();
  const headers = { ...buildAuthorizationHeaders(token), ...config.headers };
  const startedAt = performance.now();
  const response = await httpClient
    .request<Data>({ ...config, headers, allowAbsoluteUrls: false })
    .catch((error) => throwTransportError(error, performance.now() - startedAt));

  // The caller would cache this response for the next user.
  if (userId !== undefined && userId !== getSessionUserId()) throw new ApiError('http', 401);

  const error = findResponseError(response);
  useConnectivityStore.setState({ isOffline: error?.kind === 'unexpected_response' });
  if (error === null) return response;

  const isCurrentSession = token !== undefined && token === getSessionToken();
  if (isCurrentSession && error.kind === 'http' && (error.status === 401 || error.status === 403)) {
    accessDeniedListener?.(error.status);
  }
  throw error;
}

export async function requestJson<Data>(config: AxiosRequestConfig): Promise<Data> {
  return (await sendRequest<Data>(config)).data;
}

/** A template tag that percent-encodes each interpolated value as one path segment. */
export function buildPath(literals: TemplateStringsArray, ...segments: string[]): string {
  return String.raw(literals, ...segments.map(encodeURIComponent));
}
