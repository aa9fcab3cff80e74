import axios, { isAxiosError } from 'axios';

import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

/** The instance behind every generated operation. */
export const http = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

client.setConfig({ axios: http });

export function setApiUrl(apiUrl: string): void {
  http.defaults.baseURL = apiUrl.replace(/\/$/, '');
}

export function setBearerToken(token: string | null): void {
  client.setConfig({ auth: token ?? undefined });
}

/** Calls `listener` when the server rejects `token`. A late 401 for another token is ignored. */
export function subscribeToTokenRejection(token: string, listener: () => void): () => void {
  const interceptorId = http.interceptors.response.use(undefined, (error: unknown) => {
    const isRejected =
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.Authorization === `Bearer ${token}`;
    if (isRejected) listener();
    throw error;
  });
  return () => http.interceptors.response.eject(interceptorId);
}
