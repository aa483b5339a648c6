import { saveDraftAnswers } from '../../services/draftAnswers.ts';
import { getApplication, listApplications } from '../../services/applications.ts';
import type { ServiceContext } from '../../services/context.ts';
import { submitApplication } from '../../services/submit.ts';
import { withdrawApplication } from '../../services/withdraw.ts';
import { getApplicationKey } from '../resourceKeys.ts';
import {
  answerListSchema,
  applicationPageSchema,
  applicationQuerySchema,
  applicationSchema,
  savedAnswersSchema,
} from '../schemas/application.ts';
import { idParamsSchema } from '../schemas/common.ts';
import { LARGE_BODY_LIMIT_BYTES, type Api } from '../types.ts';

export function registerApplicationRoutes(api: Api, context: ServiceContext): void {
  const applicationRoute = { params: idParamsSchema, response: { 200: applicationSchema } };

  api.get(
    '/me/applications',
    {
      schema: {
        operationId: 'listApplications',
        querystring: applicationQuerySchema,
        response: { 200: applicationPageSchema },
      },
    },
    (request) => listApplications(context, request.viewer.id, request.query),
  );

  api.get(
    '/applications/:id',
    { schema: { operationId: 'getApplication', ...applicationRoute } },
    (request) => getApplication(context, getApplicationKey(request)),
  );

  api.put(
    '/applications/:id/answers',
    {
      bodyLimit: LARGE_BODY_LIMIT_BYTES,
      schema: {
        operationId: 'saveAnswers',
        params: idParamsSchema,
        body: answerListSchema,
        response: { 200: savedAnswersSchema },
      },
    },
    (request) => saveDraftAnswers(context, getApplicationKey(request), request.body.answers),
  );

  api.post(
    '/applications/:id/submit',
    {
      bodyLimit: LARGE_BODY_LIMIT_BYTES,
      schema: { operationId: 'submitApplication', body: answerListSchema, ...applicationRoute },
    },
    (request) => submitApplication(context, getApplicationKey(request), request.body.answers),
  );

  api.post(
    '/applications/:id/withdraw',
    { schema: { operationId: 'withdrawApplication', ...applicationRoute } },
    (request) => withdrawApplication(context, getApplicationKey(request)),
  );
}
