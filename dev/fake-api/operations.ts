import type * as sdk from '@/services/api/generated/sdk.gen';
import type { User } from '@/services/api/generated/types.gen';

import type { FakeDatabase } from './database';

/** Every operation that the app sends through axios. */
export type FakeOperationId = Exclude<keyof typeof sdk, 'getHealth' | 'getHelpVideo' | 'receivePaymentEvent'>;

type OptionsOf<Id extends FakeOperationId> = NonNullable<Parameters<(typeof sdk)[Id]>[0]>;
type ResultOf<Id extends FakeOperationId> = Exclude<Awaited<ReturnType<(typeof sdk)[Id]>>['data'], undefined>;

export interface FakeRequest {
  operationId: FakeOperationId;
  path: unknown;
  query: Partial<Record<string, string>>;
  body: unknown;
}

export interface HandlerContext<Id extends FakeOperationId> {
  database: FakeDatabase;
  token: string;
  /** Reading it refuses a caller who has no session. */
  user: User;
  path: OptionsOf<Id>['path'];
  query: FakeRequest['query'];
  body: OptionsOf<Id>['body'];
}

export type Handlers = { [Id in FakeOperationId]: (context: HandlerContext<Id>) => ResultOf<Id> };
