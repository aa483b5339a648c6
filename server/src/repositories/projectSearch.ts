import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { ProjectFilter, ProjectSearch, ProjectSummary } from '../api/schemas/project.ts';
import type { Database } from '../core/database.ts';
import type { Viewer } from '../domain/model.ts';
import { buildConditionStatus, buildIsEligible } from './eligibility.ts';
import { createPage, cursorTimeSchema, decodeCursor, PAGE_SIZE, type Page } from './pagination.ts';
import { buildProviderName } from './users.ts';

export interface SearchCriteria extends Omit<ProjectFilter, 'q'> {
  viewer: Viewer;
  now: Date;
  /** A project must match one of these. Empty when there is no search text. */
  texts: string[];
}

type ProjectSearchRow = ProjectSummary & { publishedAt: Date };

const SORTS = {
  newest: { column: 'publishedAt', direction: 'desc', keySchema: cursorTimeSchema },
  highestReward: { column: 'rewardCents', direction: 'desc', keySchema: z.int32() },
  bestPerHour: { column: 'hourlyRateCents', direction: 'desc', keySchema: z.int32() },
  endingSoon: { column: 'closesAt', direction: 'asc', keySchema: cursorTimeSchema },
} as const;

/** Every sort key is frozen at publish, so a project never moves between pages. */
export async function findProjectPage(
  database: Database,
  criteria: SearchCriteria,
  { sort, cursor }: Pick<ProjectSearch, 'sort' | 'cursor'>,
): Promise<Page<ProjectSummary>> {
  const { viewer, now } = criteria;
  const { column, direction, keySchema } = SORTS[sort];
  const sortKey = sql.ref(`projects.${column}`);
  const order = sql`${sortKey} ${sql.raw(direction)}, projects.id ${sql.raw(direction)}`;
  const filters = buildFilters(criteria);
  if (cursor !== undefined) {
    const [, key, id] = decodeCursor(cursor, z.tuple([z.literal(sort), keySchema, z.guid()]));
    filters.push(sql`(${sortKey}, projects.id) ${sql.raw(direction === 'asc' ? '>' : '<')} (${key}, ${id})`);
  }

  const { rows } = await sql<ProjectSearchRow>`
    select projects.id, title, category, reward_cents, est_minutes, task_count, deadline, closes_at,
      projects.provider_id, hourly_rate_cents, slots, slots_filled, published_at,
      ${buildProviderName()} as provider_name,
      projects.provider_id = ${viewer.id} as is_own,
      applications.id as application_id, applications.state as application_state,
      not (has_unmet or has_missing) as eligible, has_missing and not has_unmet as needs_profile
    from (
      select * from projects where ${sql.join(filters, sql` and `)} order by ${order} limit ${sql.lit(PAGE_SIZE + 1)}
    ) as projects
    join users on users.id = projects.provider_id
    left join applications on applications.project_id = projects.id and participant_id = ${viewer.id}
    cross join lateral (
      select count(*) filter (where status = 'unmet') > 0, count(*) filter (where status = 'missing') > 0
      from (
        select ${buildConditionStatus(viewer, now)} from eligibility_conditions where project_id = projects.id
      ) as conditions (status)
    ) as verdict (has_unmet, has_missing)
    order by ${order}
  `.execute(database);
  return createPage(rows, (row) => [sort, row[column], row.id]);
}

export async function countMatchingProjects(
  database: Database,
  criteria: SearchCriteria,
  limit: number,
): Promise<number> {
  const { rows } = await sql<{ count: number }>`
    select count(*) from (
      select from projects where ${sql.join(buildFilters(criteria), sql` and `)} limit ${sql.lit(limit)}
    ) as matches
  `.execute(database);
  return rows[0]?.count ?? 0;
}

function buildFilters(criteria: SearchCriteria): RawBuilder<boolean>[] {
  const { viewer, now, texts, minReward, category, maxMinutes, eligibleOnly } = criteria;
  const filters = [
    sql<boolean>`state = 'published' and closes_at > ${now}`,
    sql<boolean>`provider_id not in (select provider_id from hidden_providers where user_id = ${viewer.id})`,
  ];
  if (texts.length > 0) {
    const queries = texts.map((text) => sql`build_search_query(${text})`);
    filters.push(sql`search_vector @@ (${sql.join(queries, sql` || `)})`);
  }
  if (minReward !== undefined) filters.push(sql`reward_cents >= ${minReward}`);
  if (category !== undefined) filters.push(sql`category = ${category}`);
  if (maxMinutes !== undefined) filters.push(sql`est_minutes <= ${maxMinutes}`);
  if (eligibleOnly) filters.push(buildIsEligible(viewer, now));
  return filters;
}
