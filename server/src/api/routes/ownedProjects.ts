import type { PaymentContext } from '../../services/context.ts';
import { getOwnedProject, listOwnedProjects, updateProjectText } from '../../services/ownedProjects.ts';
import { closeProject } from '../../services/projectClosure.ts';
import { publishProject } from '../../services/publish.ts';
import { getProjectKey } from '../resourceKeys.ts';
import { idParamsSchema } from '../schemas/common.ts';
import {
  ownedProjectPageSchema,
  ownedProjectQuerySchema,
  ownedProjectSchema,
  projectTextSchema,
  publishRequestSchema,
} from '../schemas/ownedProject.ts';
import type { Api } from '../types.ts';

export function registerOwnedProjectRoutes(api: Api, context: PaymentContext): void {
  const projectRoute = { params: idParamsSchema, response: { 200: ownedProjectSchema } };

  api.get(
    '/me/projects',
    {
      schema: {
        operationId: 'listOwnedProjects',
        querystring: ownedProjectQuerySchema,
        response: { 200: ownedProjectPageSchema },
      },
    },
    (request) => listOwnedProjects(context, request.viewer.id, request.query),
  );

  api.get('/me/projects/:id', { schema: { operationId: 'getOwnedProject', ...projectRoute } }, (request) =>
    getOwnedProject(context, getProjectKey(request)),
  );

  api.patch(
    '/projects/:id',
    { schema: { operationId: 'updateProjectText', body: projectTextSchema, ...projectRoute } },
    (request) => updateProjectText(context, getProjectKey(request), request.body),
  );

  api.post(
    '/projects/:id/publish',
    { schema: { operationId: 'publishProject', body: publishRequestSchema, ...projectRoute } },
    (request) => publishProject(context, getProjectKey(request), request.body?.revision),
  );

  api.post('/projects/:id/close', { schema: { operationId: 'closeProject', ...projectRoute } }, (request) =>
    closeProject(context, getProjectKey(request)),
  );
}
