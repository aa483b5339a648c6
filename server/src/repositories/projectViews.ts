import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Application } from '../api/schemas/application.ts';
import type { ProjectDetail, ProviderRecord } from '../api/schemas/project.ts';
import type { Database } from '../core/database.ts';
import { buildTaskQuery } from './tasks.ts';
import { buildProviderName } from './users.ts';

const RECORD_REVIEW_COUNT = { min: 10, max: 200 };

export type ProjectView = Omit<
  ProjectDetail,
  'eligible' | 'needsProfile' | 'isOwn' | 'conditions' | 'providerRecord' | 'shareUrl'
>;

export type ApplyTarget = Application['project'] &
  Pick<ProjectView, 'providerId' | 'state' | 'closeReason' | 'applicationId'> & {
    isFull: boolean;
    hasConsentText: boolean;
    /** Empty unless the project is published. */
    tasks: Application['tasks'];
  };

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
    .where(buildIsVisible(viewerId))
    .executeTakeFirst();
}

/** Reads what Apply needs to refuse or to reply. Plain SQL, because the query builder would double its cost. */
export async function findApplyTarget(
  database: Database,
  projectId: string,
  participantId: string,
): Promise<ApplyTarget | undefined> {
  const { rows } = await sql<ApplyTarget>`
    select projects.id, title, category, reward_cents, est_minutes, task_count, deadline, closes_at,
      projects.provider_id, ${buildProviderName()} as provider_name, projects.state, close_reason,
      slots_filled = slots as is_full, consent_text is not null as has_consent_text,
      applications.id as application_id,
      case projects.state when 'published' then ${jsonArrayFrom(buildTaskQuery(projectId))} else '[]' end as tasks
    from projects
    join users on users.id = projects.provider_id
    left join applications on project_id = projects.id and participant_id = ${participantId}
    where projects.id = ${projectId} and ${buildIsVisible(participantId)}
  `.execute(database);
  return rows[0];
}

/**
 * Drafts are visible to their provider only; a project that was taken down also to its applicants.
 * Needs the `projects` row and the viewer's `applications` row in scope.
 */
function buildIsVisible(viewerId: string): RawBuilder<boolean> {
  return sql`(
    projects.provider_id = ${viewerId} or applications.id is not null
    or (projects.state <> 'draft' and close_reason is distinct from 'takedown')
  )`;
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
