import { sql, type NotNull, type RawBuilder } from 'kysely';
import type { ReviewQueueQuery, ReviewSummary, Submission } from '../api/schemas/review.ts';
import type { Database } from '../core/database.ts';
import type { SubmissionKey } from '../domain/model.ts';
import { buildCursorFilter, createPage, PAGE_SIZE, type Page } from './pagination.ts';

export type SubmissionView = Omit<
  Submission,
  'autoApprovesAt' | 'secondsTaken' | 'isFast' | 'tasks' | 'answers'
> & {
  startedAt: Date;
};

export async function findSubmissionView(
  database: Database,
  key: SubmissionKey,
): Promise<SubmissionView | undefined> {
  const filter = sql<boolean>`applications.id = ${key.applicationId} and submitted_at is not null`;
  const [view] = await selectSubmissionViews(database, key.providerId, filter);
  return view;
}

export async function findReviewQueuePage(
  database: Database,
  providerId: string,
  { projectId, cursor }: ReviewQueueQuery,
): Promise<Page<SubmissionView>> {
  const cursorFilter = buildCursorFilter(['submittedAt', 'applications.id'], '>', cursor);
  const projectFilter = projectId ? sql`project_id = ${projectId}` : sql`true`;
  const filter = sql<boolean>`applications.state = 'submitted' and ${projectFilter} and ${cursorFilter}`;
  return createPage(await selectSubmissionViews(database, providerId, filter), (row) => [
    row.submittedAt,
    row.id,
  ]);
}

function selectSubmissionViews(
  database: Database,
  providerId: string,
  filter: RawBuilder<boolean>,
): Promise<SubmissionView[]> {
  return database
    .selectFrom('applications')
    .innerJoin('projects', 'projects.id', 'applications.projectId')
    .select([
      'applications.id',
      'applications.state',
      'projectId',
      'title as projectTitle',
      'rewardCents',
      'estMinutes',
      'participantCode',
      'startedAt',
      'submittedAt',
      'reviewedAt',
      'rejectReason',
      'isProfileChanged',
      'attributes',
    ])
    .$narrowType<{ submittedAt: NotNull }>()
    .where('applications.providerId', '=', providerId)
    .where(filter)
    .orderBy('submittedAt')
    .orderBy('applications.id')
    .limit(PAGE_SIZE + 1)
    .execute();
}

export function listProjectsAwaitingReview(
  database: Database,
  providerId: string,
  dueSoonCutoff: Date,
): Promise<ReviewSummary['projects']> {
  const queue = sql`from applications where project_id = projects.id and state = 'submitted'`;
  return database
    .selectFrom('projects')
    .select([
      'id',
      'title',
      'rewardCents',
      'submittedCount',
      sql<number>`(select count(*) ${queue} and submitted_at <= ${dueSoonCutoff})`.as('dueSoonCount'),
      sql<Date>`(select max(submitted_at) ${queue})`.as('latestSubmittedAt'),
    ])
    .where('providerId', '=', providerId)
    .where('submittedCount', '>', 0)
    .orderBy('createdAt')
    .execute();
}

export async function countReviewQueue(database: Database, providerId: string): Promise<number> {
  const { count } = await database
    .selectFrom('projects')
    .select(sql<number>`coalesce(sum(submitted_count), 0)`.as('count'))
    .where('providerId', '=', providerId)
    .executeTakeFirstOrThrow();
  return count;
}

/** Returns the project of each of `applicationIds` that is a submission to this provider. */
export async function findSubmissionProjectIds(
  database: Database,
  providerId: string,
  applicationIds: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('applications')
    .select('projectId')
    .where('id', '=', sql<string>`any(${applicationIds})`)
    .where('providerId', '=', providerId)
    .where('submittedAt', 'is not', null)
    .execute();
  return rows.map((row) => row.projectId);
}

export async function findProjectIdsWithOverdueReview(
  database: Database,
  submittedUntil: Date,
  limit: number,
): Promise<string[]> {
  const rows = await database
    .selectFrom('applications')
    .select('projectId')
    .distinct()
    .where('state', '=', 'submitted')
    .where('submittedAt', '<=', submittedUntil)
    .limit(limit)
    .execute();
  return rows.map((row) => row.projectId);
}
