import { ZodType } from 'zod';

import * as schemas from '@/services/api/generated/zod.gen';

import { RefusalError } from '../../server/src/domain/refusal';
import type { FakeDatabase } from './database';
import { accountHandlers } from './handlers/account';
import { applicationHandlers } from './handlers/applications';
import { earningsHandlers } from './handlers/earnings';
import { notificationHandlers } from './handlers/notifications';
import { ownedProjectHandlers } from './handlers/ownedProjects';
import { projectHandlers } from './handlers/projects';
import { resultHandlers } from './handlers/results';
import { reviewHandlers } from './handlers/review';
import type { FakeOperationId, FakeRequest, HandlerContext, Handlers } from './operations';

const HANDLERS: Handlers = {
  ...accountHandlers,
  ...applicationHandlers,
  ...earningsHandlers,
  ...notificationHandlers,
  ...ownedProjectHandlers,
  ...projectHandlers,
  ...resultHandlers,
  ...reviewHandlers,
};

const SCHEMA_BY_LOWERCASE_NAME = new Map(
  Object.entries(schemas).map(([name, schema]) => [name.toLowerCase(), schema]),
);

function assertBodyIsValid({ operationId, body }: FakeRequest): void {
  const schema = SCHEMA_BY_LOWERCASE_NAME.get(`z${operationId.toLowerCase()}body`);
  const issue = schema instanceof ZodType ? schema.safeParse(body ?? null).error?.issues[0] : undefined;
  if (issue) throw new RefusalError('INVALID_INPUT', { field: issue.path.join('.'), message: issue.message });
}

function callHandler<Id extends FakeOperationId>(operationId: Id, context: HandlerContext<Id>): unknown {
  return HANDLERS[operationId](context);
}

/** Returns the response body, or throws a RefusalError. */
export function handleRequest(database: FakeDatabase, request: FakeRequest, token: string): unknown {
  assertBodyIsValid(request);
  const { path, query, body } = request;
  // Babel compiles an object spread to Object.assign, which would run the `user` getter at once.
  const context = {
    path,
    query,
    body,
    database,
    token,
    get user() {
      const user = database.users.find(({ id }) => id === database.userIdByToken.get(token));
      if (!user) throw new RefusalError('UNAUTHORIZED');
      return user;
    },
  };
  // The route's pattern gave `path` its parameters, and the operation's schema has checked `body`.
  return callHandler(request.operationId, context as HandlerContext<FakeOperationId>);
}
