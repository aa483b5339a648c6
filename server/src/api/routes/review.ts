import { approveApplication, approveApplications, approveProjectQueue } from '../../services/approval.ts';
import type { ServiceContext } from '../../services/context.ts';
import { rejectApplication } from '../../services/rejection.ts';
import { getReviewSummary, getSubmission, listReviewQueue } from '../../services/reviewQueue.ts';
import { getProjectKey, getSubmissionKey } from '../resourceKeys.ts';
import { idParamsSchema } from '../schemas/common.ts';
import {
  approvalTotalSchema,
  bulkApprovalSchema,
  projectApprovalSchema,
  rejectionSchema,
  reviewQueueQuerySchema,
  reviewSummarySchema,
  submissionPageSchema,
  submissionSchema,
  submissionSummarySchema,
} from '../schemas/review.ts';
import type { Api } from '../types.ts';

export function registerReviewRoutes(api: Api, context: ServiceContext): void {
  const decisionRoute = { params: idParamsSchema, response: { 200: submissionSummarySchema } };

  api.get(
    '/me/review-queue',
    {
      schema: {
        operationId: 'listReviewQueue',
        querystring: reviewQueueQuerySchema,
        response: { 200: submissionPageSchema },
      },
    },
    (request) => listReviewQueue(context, request.viewer.id, request.query),
  );

  api.get(
    '/me/review-summary',
    { schema: { operationId: 'getReviewSummary', response: { 200: reviewSummarySchema } } },
    (request) => getReviewSummary(context, request.viewer.id),
  );

  api.get(
    '/submissions/:id',
    { schema: { operationId: 'getSubmission', params: idParamsSchema, response: { 200: submissionSchema } } },
    (request) => getSubmission(context, getSubmissionKey(request)),
  );

  api.post(
    '/applications/:id/approve',
    { schema: { operationId: 'approveApplication', ...decisionRoute } },
    (request) => approveApplication(context, getSubmissionKey(request)),
  );

  api.post(
    '/applications/:id/reject',
    { schema: { operationId: 'rejectApplication', body: rejectionSchema, ...decisionRoute } },
    (request) => rejectApplication(context, getSubmissionKey(request), request.body.reason),
  );

  api.post(
    '/applications/approve',
    {
      schema: {
        operationId: 'approveApplications',
        body: bulkApprovalSchema,
        response: { 200: approvalTotalSchema },
      },
    },
    (request) => approveApplications(context, request.viewer.id, request.body.applicationIds),
  );

  api.post(
    '/projects/:id/approve-all',
    {
      schema: {
        operationId: 'approveProjectQueue',
        params: idParamsSchema,
        body: projectApprovalSchema,
        response: { 200: approvalTotalSchema },
      },
    },
    (request) => approveProjectQueue(context, getProjectKey(request), new Date(request.body.submittedUntil)),
  );
}
