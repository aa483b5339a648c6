import { RefusalError } from '../domain/refusal.ts';
import { pingDatabase } from '../repositories/health.ts';
import type { ServiceContext } from './context.ts';

export async function assertDatabaseIsReachable(context: ServiceContext): Promise<void> {
  try {
    await pingDatabase(context.database);
  } catch (cause) {
    throw new RefusalError('UNAVAILABLE', {}, { cause });
  }
}
