import type { Credentials, Session } from '../../src/types/api';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Sends `body` as JSON, or as multipart if it is FormData. Rejects unless the status is 2xx. */
export type ApiCaller = <Result = unknown>(
  method: Method,
  path: string,
  body?: object,
) => Promise<Result>;

export type ApiSession = Session & { call: ApiCaller };

export function createApiCaller(serverUrl: string, token?: string): ApiCaller {
  return async <Result>(method: Method, path: string, body?: object) => {
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(!(body instanceof FormData) && { 'Content-Type': 'application/json' }),
      },
      body: body instanceof FormData ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    // The caller names the generated type of the route's response.
    return JSON.parse(text || 'null') as Result;
  };
}

export async function openApiSession(
  serverUrl: string,
  { email, password }: { email: string; password: string },
): Promise<ApiSession> {
  const credentials: Credentials = { identifier: email, password };
  const session = await createApiCaller(serverUrl)<Session>('POST', '/auth/login', credentials);
  return { ...session, call: createApiCaller(serverUrl, session.token) };
}
