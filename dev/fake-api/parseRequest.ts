import type { InternalAxiosRequestConfig } from 'axios';

import { paths } from '../../server/openapi.json';
import type { FakeOperationId, FakeRequest } from './operations';

const ROUTES = Object.entries(paths)
  .flatMap(([template, operationByMethod]) =>
    Object.entries<{ operationId: string }>(operationByMethod).map(([method, { operationId }]) => ({
      method,
      operationId: operationId as FakeOperationId,
      parameterCount: template.split('{').length - 1,
      pattern: new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
    })),
  )
  // /projects/count must match before /projects/{id}.
  .sort((first, second) => first.parameterCount - second.parameterCount);

/** Finds the operation of the server's OpenAPI file that an axios request addresses. */
export function parseRequest({ method, url = '', data }: InternalAxiosRequestConfig): FakeRequest {
  const { pathname, searchParams } = new URL(url, 'http://localhost');
  const route = ROUTES.find((candidate) => candidate.method === method && candidate.pattern.test(pathname));
  if (!route) throw new Error(`openapi.json has no route for method=${String(method)}, path=${pathname}`);

  return {
    operationId: route.operationId,
    path: { ...route.pattern.exec(pathname)?.groups },
    query: Object.fromEntries(searchParams),
    body: typeof data === 'string' ? JSON.parse(data) : undefined,
  };
}
