import { z } from 'zod';
import { RefusalError } from '../../domain/refusal.ts';
import { renderAppLinkPage } from '../appLinkPage.ts';
import type { Api } from '../types.ts';

const APP_PATH_PATTERN = /^(earnings|review|(projects|my-projects|applications)\/[0-9a-f-]{36}(\/payment)?)$/;

/** Mail clients, messengers and checkout pages accept only web links, so this page forwards to the app. */
export function registerAppLinkRoutes(api: Api): void {
  api.get(
    '/open/*',
    { schema: { hide: true, security: [], params: z.object({ '*': z.string() }) } },
    (request, reply) => {
      const appPath = request.params['*'];
      if (!APP_PATH_PATTERN.test(appPath)) throw new RefusalError('NOT_FOUND');
      return reply.type('text/html; charset=utf-8').send(renderAppLinkPage(`tuppence://${appPath}`));
    },
  );
}
