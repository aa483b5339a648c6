import { sql, type RawBuilder } from 'kysely';
import type { EvaluatedCondition } from '../api/schemas/eligibility.ts';
import type { Database } from '../core/database.ts';
import type { Condition, ConditionStatus, ProfileAttributes } from '../domain/model.ts';
import { calculateAge } from '../domain/profile.ts';

/** SQL for a profile's age, country, gender and languages, separated by commas. */
type ProfileArguments = RawBuilder<unknown>;

/** Takes the age in the year of `at`. */
export function buildProfileArguments(profile: ProfileAttributes, at: Date): ProfileArguments {
  return sql`${calculateAge(profile.birthYear, at)}, ${profile.country}, ${profile.gender}, ${profile.languages}`;
}

/** The status of the `eligibility_conditions` row in scope. */
function buildConditionStatus(profile: ProfileArguments): RawBuilder<ConditionStatus> {
  return sql`evaluate_eligibility_condition(
    eligibility_conditions.field, eligibility_conditions.operator, eligibility_conditions.value, ${profile}
  )`;
}

/** Whether the profile meets every condition of the `projects` row in scope. */
export function buildIsEligible(profile: ProfileArguments): RawBuilder<boolean> {
  return sql`not exists (
    select from eligibility_conditions
    where eligibility_conditions.project_id = projects.id and ${buildConditionStatus(profile)} <> 'met'
  )`;
}

export function evaluateConditions(
  database: Database,
  projectId: string,
  profile: ProfileAttributes,
  at: Date,
): Promise<EvaluatedCondition[]> {
  return database
    .selectFrom('eligibilityConditions')
    .select([
      'id',
      'field',
      'operator',
      'value',
      buildConditionStatus(buildProfileArguments(profile, at)).as('status'),
    ])
    .where('projectId', '=', projectId)
    .orderBy('order')
    .execute();
}

export function listConditions(database: Database, projectId: string): Promise<Condition[]> {
  return database
    .selectFrom('eligibilityConditions')
    .select(['field', 'operator', 'value'])
    .where('projectId', '=', projectId)
    .orderBy('order')
    .execute();
}

export async function countEligibleParticipants(
  database: Database,
  conditions: Condition[],
  now: Date,
): Promise<number> {
  const conditionFilters = conditions.map(
    ({ field, operator, value }) => sql<boolean>`evaluate_eligibility_condition(
      ${field}, ${operator}, ${value}, ${now.getUTCFullYear()} - birth_year, country, gender::text, languages
    ) = 'met'`,
  );
  const { count } = await database
    .selectFrom('users')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where(sql<boolean>`'participant' = any(roles)`)
    .where('suspendedAt', 'is', null)
    .where((builder) => builder.and(conditionFilters))
    .executeTakeFirstOrThrow();
  return count;
}
