import { mkdirSync, rmdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { fetchLatestCode } from '../../dev/devServerApi';
import type { AuthTokens } from '../../src/services/TokenStorage';
import { SERVER_URL } from './environment';

export interface ApiClient {
  get<Body>(path: string): Promise<Body>;
  post<Body>(path: string, body?: object): Promise<Body>;
  patch<Body>(path: string, body: object): Promise<Body>;
  delete(path: string): Promise<void>;
}

/** Every method throws unless the response is a success. */
export function createApiClient(accessToken?: string): ApiClient {
  async function sendRequest<Body>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Body> {
    const response = await fetch(SERVER_URL + path, {
      method,
      headers: {
        ...(body && { 'Content-Type': 'application/json' }),
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text === '' ? (undefined as Body) : JSON.parse(text);
  }

  return {
    get: path => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: path => sendRequest('DELETE', path),
  };
}

export async function waitForCode(email: string): Promise<string> {
  await expect.poll(() => fetchLatestCode(SERVER_URL, email)).toBeDefined();
  return (await fetchLatestCode(SERVER_URL, email))!;
}

/** Signs `email` in with a one-time code, as the app does. */
export async function createTokens(email: string): Promise<AuthTokens> {
  const api = createApiClient();
  // Workers share the demo accounts, and a new code cancels the previous one.
  const { outputDir } = test.info().project;
  const lockPath = `${outputDir}/${email}.lock`;
  mkdirSync(outputDir, { recursive: true });
  await expect(() => mkdirSync(lockPath)).toPass({ intervals: [50] });
  try {
    await api.post('/auth/code', { email });
    const code = await waitForCode(email);
    return await api.post('/auth/verify', { email, code });
  } finally {
    rmdirSync(lockPath);
  }
}

export async function createApiClientFor(email: string): Promise<ApiClient> {
  return createApiClient((await createTokens(email)).accessToken);
}
