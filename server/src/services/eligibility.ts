import type { Database } from '../core/database.ts';
import type { ConditionField, ProfileAttributes } from '../domain/model.ts';
import { RefusalError } from '../domain/refusal.ts';
import { evaluateConditions } from '../repositories/eligibility.ts';

/** Refuses with the status of every condition unless all are met. Returns the fields that they use. */
export async function requireEligibility(
  database: Database,
  projectId: string,
  profile: ProfileAttributes,
  appliedAt: Date,
): Promise<ConditionField[]> {
  const conditions = await evaluateConditions(database, projectId, profile, appliedAt);
  if (conditions.some(({ status }) => status !== 'met'))
    throw new RefusalError('NOT_ELIGIBLE', { conditions });
  return conditions.map(({ field }) => field);
}
