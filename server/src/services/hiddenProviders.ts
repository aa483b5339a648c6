import type { HiddenProviderPage } from '../api/schemas/project.ts';
import { RefusalError } from '../domain/refusal.ts';
import {
  deleteHiddenProvider,
  findHiddenProviderPage,
  hasPublishedProject,
  insertHiddenProvider,
} from '../repositories/hiddenProviders.ts';
import type { ServiceContext } from './context.ts';

export async function hideProvider(
  context: ServiceContext,
  userId: string,
  providerId: string,
): Promise<void> {
  if (!(await hasPublishedProject(context.database, providerId))) throw new RefusalError('NOT_FOUND');
  await insertHiddenProvider(context.database, userId, providerId, context.clock.getNow());
}

export function unhideProvider(context: ServiceContext, userId: string, providerId: string): Promise<void> {
  return deleteHiddenProvider(context.database, userId, providerId);
}

export function listHiddenProviders(
  context: ServiceContext,
  userId: string,
  cursor: string | undefined,
): Promise<HiddenProviderPage> {
  return findHiddenProviderPage(context.database, userId, cursor);
}
