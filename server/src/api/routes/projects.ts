import { applyToProject } from '../../services/apply.ts';
import type { LinkContext } from '../../services/context.ts';
import { getProjectDetail } from '../../services/projectDetail.ts';
import { createSlotQueue } from '../../services/slotQueue.ts';
import { applicationSchema, applyRequestSchema } from '../schemas/application.ts';
import { idParamsSchema } from '../schemas/common.ts';
import { projectDetailSchema } from '../schemas/project.ts';
import type { Api } from '../types.ts';

export function registerProjectRoutes(api: Api, context: LinkContext): void {
  const applyContext = { ...context, slotQueue: createSlotQueue(context) };

  api.get(
    '/projects/:id',
    { schema: { operationId: 'getProject', params: idParamsSchema, response: { 200: projectDetailSchema } } },
    (request) => getProjectDetail(context, request.viewer, request.params.id),
  );

  api.post(
    '/projects/:id/apply',
    {
      schema: {
        operationId: 'applyToProject',
        params: idParamsSchema,
        body: applyRequestSchema,
        response: { 200: applicationSchema },
      },
    },
    (request) =>
      applyToProject(applyContext, {
        participant: request.viewer,
        projectId: request.params.id,
        consentAccepted: request.body?.consentAccepted ?? false,
      }),
  );
}
