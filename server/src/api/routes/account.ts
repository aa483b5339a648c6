import { deleteAccount, getDeletionSummary } from '../../services/accountDeletion.ts';
import type { ServiceContext } from '../../services/context.ts';
import { getUser, updateProfile } from '../../services/profile.ts';
import { deletionSummarySchema, profileUpdateSchema, userSchema } from '../schemas/account.ts';
import { noContentSchema } from '../schemas/common.ts';
import type { Api } from '../types.ts';

export function registerAccountRoutes(api: Api, context: ServiceContext): void {
  api.get('/me', { schema: { operationId: 'getCurrentUser', response: { 200: userSchema } } }, (request) =>
    getUser(context, request.viewer.id),
  );

  api.patch(
    '/me',
    { schema: { operationId: 'updateProfile', body: profileUpdateSchema, response: { 200: userSchema } } },
    (request) => updateProfile(context, request.viewer.id, request.body),
  );

  api.get(
    '/me/deletion-summary',
    { schema: { operationId: 'getDeletionSummary', response: { 200: deletionSummarySchema } } },
    (request) => getDeletionSummary(context, request.viewer.id),
  );

  api.delete(
    '/me',
    { schema: { operationId: 'deleteAccount', response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteAccount(context, request.viewer.id);
      reply.code(204);
    },
  );
}
