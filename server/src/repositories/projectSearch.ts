import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { ProjectFilter, ProjectSearch } from '../api/schemas/project.ts';
import type { Database } from '../core/database.ts';
import { UNPREPARED } from '../core/preparedStatements.ts';
import type { Viewer } from '../domain/model.ts';
import { buildIsEligible, buildProfileArguments } from './eligibility.ts';
import { createPage, cursorTimeSchema, decodeCursor, PAGE_SIZE, type Page } from './pagination.ts';
import { resolveTextQuery } from './searchTerms.ts';

export interface SearchCriteria extends Omit<ProjectFilter, 'q'> {
  viewer: Viewer;
  now: Date;
  /** A project must match one of these. Empty when there is no search text. */
  texts: string[];
}

export interface ProjectSearchRow {
  id: string;
  sortKey: Date | number;
  /** A ProjectSummary. PostgreSQL writes it, because parsing and serializing every column took a third of a request. */
  summaryJson: string;
}

const ROW_LIMIT = sql.lit(PAGE_SIZE + 1);

const SORTS = {
  newest: { column: 'published_at', direction: 'desc', keySchema: cursorTimeSchema },
  highestReward: { column: 'reward_cents', direction: 'desc', keySchema: z.int32() },
  bestPerHour: { column: 'hourly_rate_cents', direction: 'desc', keySchema: z.int32() },
  endingSoon: { column: 'closes_at', direction: 'asc', keySchema: cursorTimeSchema },
} as const;

/** Every sort key is frozen at publish, so a project never moves between pages. */
export async function findProjectPage(
  database: Database,
  criteria: SearchCriteria,
  { sort, cursor }: Pick<ProjectSearch, 'sort' | 'cursor'>,
): Promise<Page<ProjectSearchRow>> {
  const { column, direction, keySchema } = SORTS[sort];
  const sortKey = sql.raw(column);
  const order = sql.raw(`${column} ${direction}, id ${direction}`);
  let filter = buildFilter(criteria, await resolveTextQuery(database, criteria.texts));
  if (cursor !== undefined) {
    const [, key, id] = decodeCursor(cursor, z.tuple([z.literal(sort), keySchema, z.guid()]));
    filter = sql`${filter} and (${sortKey}, id) ${sql.raw(direction === 'asc' ? '>' : '<')} (${key}, ${id})`;
  }

  const summaries = buildSummaries(
    criteria,
    sql`from projects where ${filter} order by ${order} limit ${ROW_LIMIT}`,
  );
  const { rows } = await sql<ProjectSearchRow>`
    select id, ${sortKey} as sort_key, summary_json from (${summaries}) as summaries order by ${order}
  `.execute(database);
  return createPage(rows, (row) => [sort, row.sortKey, row.id]);
}

export async function countMatchingProjects(
  database: Database,
  criteria: SearchCriteria,
  limit: number,
): Promise<number> {
  const filter = buildFilter(criteria, await resolveTextQuery(database, criteria.texts));
  const { rows } = await sql<{ count: number }>`${UNPREPARED}
    select count(*) from (select from projects where ${filter} limit ${sql.lit(limit)}) as matches
  `.execute(database);
  return rows[0]?.count ?? 0;
}

/** Whether the best plan depends on the values: walking a sort index suits many matches, and sorting suits few. */
function hasSelectiveFilter({ texts, minReward, maxMinutes }: SearchCriteria): boolean {
  return texts.length > 0 || minReward !== undefined || maxMinutes !== undefined;
}

function buildFilter(criteria: SearchCriteria, textQuery: RawBuilder<unknown> | null): RawBuilder<boolean> {
  const { viewer, now, minReward, category, maxMinutes, eligibleOnly } = criteria;
  // PostgreSQL keeps a plan only if knowing the values would not improve its estimates. A subquery hides one.
  const currentTime = hasSelectiveFilter(criteria) ? now : sql`(select ${now}::timestamptz)`;
  const filters = [
    sql<boolean>`state = 'published' and closes_at > ${currentTime}`,
    sql<boolean>`provider_id <> all (array(select provider_id from hidden_providers where user_id = ${viewer.id}))`,
  ];
  if (textQuery) filters.push(sql`search_vector @@ ${textQuery}`);
  if (minReward !== undefined) filters.push(sql`reward_cents >= ${minReward}`);
  if (category !== undefined) filters.push(sql`category = ${category}`);
  if (maxMinutes !== undefined) filters.push(sql`est_minutes <= ${maxMinutes}`);
  if (eligibleOnly) filters.push(buildIsEligible(buildProfileArguments(viewer, now)));
  return sql`${sql.join(filters, sql` and `)}`;
}

/** Selects the id, sort keys and summary of each project in `matches`, which is a query without its select list. */
function buildSummaries(criteria: SearchCriteria, matches: RawBuilder<unknown>): RawBuilder<unknown> {
  const viewer = sql`${criteria.viewer.id}, ${buildProfileArguments(criteria.viewer, criteria.now)}`;
  // This form is planned on every request, so it leaves the summaries to a function that keeps its plan.
  if (hasSelectiveFilter(criteria))
    return sql`${UNPREPARED} select * from summarize_projects_by_id(array(select id ${matches}), ${viewer})`;

  return sql`
    select *, (select * from summarize_project(projects, ${viewer})) as summary_json
    from (select * ${matches}) as projects
  `;
}
