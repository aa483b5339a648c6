import { z } from 'zod';
import { describeFileResponse } from '../schemas/common.ts';
import type { Api } from '../types.ts';

export function registerHelpRoutes(api: Api, supportEmail: string): void {
  api.get(
    '/help',
    {
      schema: {
        operationId: 'getHelp',
        security: [],
        response: { 200: z.object({ supportEmail: z.string() }) },
      },
    },
    () => ({ supportEmail }),
  );

  api.get(
    '/help/video.mp4',
    {
      schema: { operationId: 'getHelpVideo', security: [], response: describeFileResponse('video/mp4') },
    },
    (_request, reply) =>
      reply.header('cross-origin-resource-policy', 'cross-origin').sendFile('help-video.mp4'),
  );
}
