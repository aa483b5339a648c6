import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import underPressure from '@fastify/under-pressure';
import helmet from 'helmet';
import type { Settings } from '../../core/settings.ts';
import type { Api } from '../types.ts';
import { isPublicRoute } from './authentication.ts';

type ProtectionSettings = Pick<
  Settings,
  'CORS_ORIGINS' | 'MAX_EVENT_LOOP_DELAY_MS' | 'RATE_LIMIT_PER_MINUTE'
>;

export async function registerProtection(api: Api, settings: ProtectionSettings): Promise<void> {
  // @fastify/helmet would build this middleware again for every request.
  const setSecurityHeaders = helmet();
  api.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, (error) => {
      done(error as Error | undefined);
    });
  });
  // iOS would otherwise keep responses on disk, where they outlive sign-out. Static files set their own value.
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  if (settings.CORS_ORIGINS) {
    await api.register(cors, {
      origin: settings.CORS_ORIGINS,
      methods: 'GET,HEAD,POST,PUT,PATCH,DELETE',
      maxAge: 7200,
    });
  }
  await api.register(underPressure, { maxEventLoopDelay: settings.MAX_EVENT_LOOP_DELAY_MS });
  await api.register(rateLimit, {
    max: settings.RATE_LIMIT_PER_MINUTE,
    timeWindow: '1 minute',
    // Counting per account keeps a classroom behind one IP address under the limit.
    keyGenerator: (request) => (isPublicRoute(request.routeOptions.schema) ? request.ip : request.viewer.id),
  });
}
