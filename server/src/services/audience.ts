import type { AudienceEstimate } from '../api/schemas/eligibility.ts';
import { KNOWN_VALUES } from '../core/knownValues.ts';
import { assertConditionsAreValid, normalizeCondition } from '../domain/conditions.ts';
import type { Condition } from '../domain/model.ts';
import { countEligibleParticipants } from '../repositories/eligibility.ts';
import type { ServiceContext } from './context.ts';

const MINIMUM_REPORTED_COUNT = 25;

/** The count is rounded and has a floor, so that narrow conditions cannot single out a participant. */
export async function estimateAudience(
  context: ServiceContext,
  input: Condition[],
): Promise<AudienceEstimate> {
  const conditions = input.map(normalizeCondition);
  assertConditionsAreValid(conditions, KNOWN_VALUES);
  const count = await countEligibleParticipants(context.database, conditions, context.clock.getNow());
  return { participantCount: count < MINIMUM_REPORTED_COUNT ? null : Math.round(count / 10) * 10 };
}
