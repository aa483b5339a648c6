import { z } from 'zod';
import type { ServiceContext } from '../../services/context.ts';
import { assertDatabaseIsReachable } from '../../services/health.ts';
import type { Api } from '../types.ts';

export function registerHealthRoutes(api: Api, context: ServiceContext): void {
  api.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: {
        operationId: 'getHealth',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await assertDatabaseIsReachable(context);
      return { status: 'ok' as const };
    },
  );
}
