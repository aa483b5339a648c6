import { z } from 'zod';
import { calculateFundingQuote } from '../../domain/money.ts';
import { estimateAudience } from '../../services/audience.ts';
import type { LinkContext } from '../../services/context.ts';
import { createDraft, deleteDraft, duplicateProject, replaceDraft } from '../../services/drafts.ts';
import { idParamsSchema, noContentSchema } from '../schemas/common.ts';
import { audienceEstimateSchema, conditionListSchema } from '../schemas/eligibility.ts';
import {
  createDraftQuerySchema,
  fundingQuoteQuerySchema,
  fundingQuoteSchema,
  ownedProjectSchema,
  projectDraftSchema,
  replaceDraftQuerySchema,
} from '../schemas/ownedProject.ts';
import { getProjectKey } from '../resourceKeys.ts';
import { LARGE_BODY_LIMIT_BYTES, type Api } from '../types.ts';

export function registerDraftRoutes(api: Api, context: LinkContext): void {
  api.post(
    '/projects',
    {
      bodyLimit: LARGE_BODY_LIMIT_BYTES,
      schema: {
        operationId: 'createProject',
        querystring: createDraftQuerySchema,
        body: projectDraftSchema,
        response: { 200: ownedProjectSchema },
      },
    },
    (request) => createDraft(context, request.viewer.id, request.body, request.query.idempotencyKey),
  );

  api.put(
    '/projects/:id',
    {
      bodyLimit: LARGE_BODY_LIMIT_BYTES,
      schema: {
        operationId: 'replaceDraft',
        querystring: replaceDraftQuerySchema,
        params: idParamsSchema,
        body: projectDraftSchema,
        response: { 200: ownedProjectSchema },
      },
    },
    (request) => replaceDraft(context, getProjectKey(request), request.body, request.query.revision),
  );

  api.delete(
    '/projects/:id',
    { schema: { operationId: 'deleteDraft', params: idParamsSchema, response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteDraft(context, getProjectKey(request));
      reply.code(204);
    },
  );

  api.post(
    '/projects/:id/duplicate',
    {
      schema: {
        operationId: 'duplicateProject',
        params: idParamsSchema,
        response: { 200: ownedProjectSchema },
      },
    },
    (request) => duplicateProject(context, getProjectKey(request)),
  );

  api.get(
    '/funding-quote',
    {
      schema: {
        operationId: 'getFundingQuote',
        querystring: fundingQuoteQuerySchema,
        response: { 200: fundingQuoteSchema },
      },
    },
    (request) => calculateFundingQuote(request.query.rewardCents, request.query.slots),
  );

  api.post(
    '/audience-estimate',
    {
      schema: {
        operationId: 'estimateAudience',
        body: z.object({ conditions: conditionListSchema }),
        response: { 200: audienceEstimateSchema },
      },
    },
    (request) => estimateAudience(context, request.body.conditions),
  );
}
