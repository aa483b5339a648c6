import type { Viewer } from '../../domain/model.ts';
import { RefusalError } from '../../domain/refusal.ts';
import type { ServiceContext } from '../../services/context.ts';
import { createViewerLoader } from '../../services/sessions.ts';
import type { Api } from '../types.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route except those that opt out with `security: []`. */
    viewer: Viewer;
  }
}

export function isPublicRoute(schema: { security?: readonly unknown[] } | undefined): boolean {
  return schema?.security?.length === 0;
}

export function registerAuthentication(api: Api, context: ServiceContext): void {
  const viewerLoader = createViewerLoader(context);
  api.decorateRequest('viewer');

  api.addHook('onRequest', async (request) => {
    if (isPublicRoute(request.routeOptions.schema)) return;

    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const viewer = token === undefined ? undefined : await viewerLoader.load(token);
    if (viewer === undefined) throw new RefusalError('UNAUTHORIZED');
    request.viewer = viewer;
  });
}
