import type { ServiceContext } from '../../services/context.ts';
import { countProjects, searchProjects, type SearchResult } from '../../services/projectSearch.ts';
import { describeSerializedResponse } from '../schemas/common.ts';
import {
  projectCountSchema,
  projectFilterSchema,
  projectPageSchema,
  projectSearchSchema,
} from '../schemas/project.ts';
import type { Api } from '../types.ts';

export function registerSearchRoutes(api: Api, context: ServiceContext): void {
  api.get(
    '/projects',
    {
      schema: {
        operationId: 'searchProjects',
        querystring: projectSearchSchema,
        response: describeSerializedResponse(projectPageSchema),
      },
    },
    async (request, reply) => {
      const result = await searchProjects(context, request.viewer, request.query);
      return reply.type('application/json').send(serializeProjectPage(result));
    },
  );

  api.get(
    '/projects/count',
    {
      schema: {
        operationId: 'countProjects',
        querystring: projectFilterSchema,
        response: { 200: projectCountSchema },
      },
    },
    (request) => countProjects(context, request.viewer, request.query),
  );
}

function serializeProjectPage({ items, nextCursor, correctedQuery }: SearchResult): string {
  return (
    `{"items":[${items.map((item) => item.summaryJson).join()}],` +
    `"nextCursor":${JSON.stringify(nextCursor)},"correctedQuery":${JSON.stringify(correctedQuery)}}`
  );
}
