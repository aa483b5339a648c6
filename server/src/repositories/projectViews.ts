import { sql } from 'kysely';
import type { ProjectDetail, ProviderRecord } from '../api/schemas/project.ts';
import type { Database } from '../core/database.ts';
import { buildProviderName } from './users.ts';

const RECORD_REVIEW_COUNT = { min: 10, max: 200 };

export type ProjectView = Omit<
  ProjectDetail,
  'eligible' | 'needsProfile' | 'isOwn' | 'conditions' | 'providerRecord' | 'shareUrl'
>;

/** Drafts are visible to their provider only; a project that was taken down also to its applicants. */
export function findProjectView(
  database: Database,
  projectId: string,
  viewerId: string,
): Promise<ProjectView | undefined> {
  return database
    .selectFrom('projects')
    .innerJoin('users', 'users.id', 'projects.providerId')
    .leftJoin('applications', (join) =>
      join
        .onRef('applications.projectId', '=', 'projects.id')
        .on('applications.participantId', '=', viewerId),
    )
    .select([
      'projects.id',
      'projects.providerId',
      'projects.state',
      'projects.createdAt',
      'title',
      'description',
      'consentText',
      'category',
      'rewardCents',
      'feeCents',
      'hourlyRateCents',
      'estMinutes',
      'slots',
      'slotsFilled',
      'taskCount',
      'deadline',
      'timeZone',
      'closesAt',
      'closeReason',
      'fundingStatus',
      'fundedCents',
      'applications.id as applicationId',
      'applications.state as applicationState',
      buildProviderName().as('providerName'),
    ])
    .where('projects.id', '=', projectId)
    .where((builder) =>
      builder.or([
        builder('projects.providerId', '=', viewerId),
        builder('applications.id', 'is not', null),
        builder('projects.state', '<>', 'draft').and('closeReason', 'is distinct from', 'takedown'),
      ]),
    )
    .executeTakeFirst();
}

export async function findProviderRecord(
  database: Database,
  providerId: string,
): Promise<ProviderRecord | null> {
  const { rows } = await sql<ProviderRecord>`
    select
      round(100 * avg((state = 'approved')::integer))::integer as approval_percent,
      greatest(1, round(percentile_cont(0.5) within group (order by review_hours)))::integer as typical_review_hours
    from (
      select state, date_part('epoch', reviewed_at - submitted_at) / 3600 as review_hours
      from applications
      where provider_id = ${providerId} and reviewed_at is not null
      order by reviewed_at desc
      limit ${sql.lit(RECORD_REVIEW_COUNT.max)}
    ) as reviews
    having count(*) >= ${sql.lit(RECORD_REVIEW_COUNT.min)}
  `.execute(database);
  return rows[0] ?? null;
}
