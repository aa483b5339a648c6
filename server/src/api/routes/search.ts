import type { ServiceContext } from '../../services/context.ts';
import { countProjects, searchProjects } from '../../services/projectSearch.ts';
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
        response: { 200: projectPageSchema },
      },
    },
    (request) => searchProjects(context, request.viewer, request.query),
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
