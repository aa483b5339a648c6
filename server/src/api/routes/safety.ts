import type { ServiceContext } from '../../services/context.ts';
import { hideProvider, listHiddenProviders, unhideProvider } from '../../services/hiddenProviders.ts';
import { reportProject } from '../../services/reports.ts';
import { idParamsSchema, noContentSchema, pageQuerySchema } from '../schemas/common.ts';
import { hiddenProviderPageSchema, reportSchema } from '../schemas/project.ts';
import type { Api } from '../types.ts';

export function registerSafetyRoutes(api: Api, context: ServiceContext): void {
  api.post(
    '/projects/:id/report',
    {
      schema: {
        operationId: 'reportProject',
        params: idParamsSchema,
        body: reportSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await reportProject(context, {
        reporterId: request.viewer.id,
        projectId: request.params.id,
        ...request.body,
      });
      reply.code(204);
    },
  );

  api.get(
    '/me/hidden-providers',
    {
      schema: {
        operationId: 'listHiddenProviders',
        querystring: pageQuerySchema,
        response: { 200: hiddenProviderPageSchema },
      },
    },
    (request) => listHiddenProviders(context, request.viewer.id, request.query.cursor),
  );

  api.put(
    '/me/hidden-providers/:id',
    { schema: { operationId: 'hideProvider', params: idParamsSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await hideProvider(context, request.viewer.id, request.params.id);
      reply.code(204);
    },
  );

  api.delete(
    '/me/hidden-providers/:id',
    { schema: { operationId: 'unhideProvider', params: idParamsSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await unhideProvider(context, request.viewer.id, request.params.id);
      reply.code(204);
    },
  );
}
