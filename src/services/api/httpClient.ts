import axios, { type AxiosAdapter, isAxiosError } from 'axios';

import { client } from './generated/client.gen';

export const REQUEST_TIMEOUT_MS = 15_000;

interface HttpClientOptions {
  apiUrl: string;
  adapter?: AxiosAdapter;
  getToken: () => string | undefined;
  onUnauthorized: () => void;
}

/** Gives the generated API client its address, timeout and bearer token. */
export function configureHttpClient({ apiUrl, adapter, getToken, onUnauthorized }: HttpClientOptions): void {
  const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS, adapter });

  httpClient.interceptors.request.use((request) => {
    const token = getToken();
    if (token) request.headers.Authorization = `Bearer ${token}`;
    return request;
  });

  httpClient.interceptors.response.use(undefined, (error: unknown) => {
    const token = getToken();
    // A late 401 for an earlier token must not end the session that replaced it.
    const isCurrentTokenRefused =
      token !== undefined &&
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.Authorization === `Bearer ${token}`;
    if (isCurrentTokenRefused) onUnauthorized();
    throw error;
  });

  client.setConfig({ axios: httpClient, baseURL: apiUrl.replace(/\/+$/, '') });
}

/** Returns the absolute URL of `path` on the server. */
export function getApiUrl(path: string): string {
  return client.buildUrl({ url: path, baseURL: client.getConfig().baseURL });
}
