import type { ServiceContext } from '../../services/context.ts';
import { getResults, listTextAnswers } from '../../services/results.ts';
import { createCodebookStream, createResultsStream } from '../../services/resultsExport.ts';
import { getProjectKey } from '../resourceKeys.ts';
import { describeFileResponse, idParamsSchema, pageQuerySchema } from '../schemas/common.ts';
import { resultsSchema, taskParamsSchema, textAnswerPageSchema } from '../schemas/results.ts';
import type { Api } from '../types.ts';

const CSV_EXPORTS = [
  { fileName: 'results.csv', operationId: 'exportResults', createStream: createResultsStream },
  { fileName: 'codebook.csv', operationId: 'exportCodebook', createStream: createCodebookStream },
];

export function registerResultRoutes(api: Api, context: ServiceContext): void {
  api.get(
    '/projects/:id/results',
    { schema: { operationId: 'getResults', params: idParamsSchema, response: { 200: resultsSchema } } },
    (request) => getResults(context, getProjectKey(request)),
  );

  api.get(
    '/projects/:id/tasks/:taskId/answers',
    {
      schema: {
        operationId: 'listTextAnswers',
        params: taskParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: textAnswerPageSchema },
      },
    },
    (request) =>
      listTextAnswers(context, getProjectKey(request), {
        taskId: request.params.taskId,
        cursor: request.query.cursor,
      }),
  );

  for (const { fileName, operationId, createStream } of CSV_EXPORTS) {
    api.get(
      `/projects/:id/${fileName}`,
      { schema: { operationId, params: idParamsSchema, response: describeFileResponse('text/csv') } },
      async (request, reply) => {
        const stream = await createStream(context, getProjectKey(request));
        return reply
          .type('text/csv; charset=utf-8')
          .header('content-disposition', `attachment; filename="${fileName}"`)
          .send(stream);
      },
    );
  }
}
