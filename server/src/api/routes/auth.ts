import type { SignInContext } from '../../services/context.ts';
import { signOut } from '../../services/sessions.ts';
import { sendSignInCode, signIn } from '../../services/signIn.ts';
import { codeRequestSchema, sessionSchema, signInSchema } from '../schemas/account.ts';
import { noContentSchema } from '../schemas/common.ts';
import type { Api } from '../types.ts';

export function registerAuthRoutes(api: Api, context: SignInContext): void {
  api.post(
    '/auth/code',
    {
      schema: {
        operationId: 'requestSignInCode',
        security: [],
        body: codeRequestSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await sendSignInCode(context, request.body.email, request.ip);
      reply.code(204);
    },
  );

  api.post(
    '/auth/session',
    { schema: { operationId: 'signIn', security: [], body: signInSchema, response: { 200: sessionSchema } } },
    (request) => signIn(context, request.body),
  );

  api.delete(
    '/auth/session',
    { schema: { operationId: 'signOut', response: { 204: noContentSchema } } },
    async (request, reply) => {
      await signOut(context, request.viewer.sessionId);
      reply.code(204);
    },
  );
}
