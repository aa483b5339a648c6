import { sql, type Selectable, type Updateable } from 'kysely';
import type { Database, DatabaseTransaction } from '../core/database.ts';
import type { Applications } from '../core/databaseTypes.generated.ts';
import type { ApplicationKey, ApplicationState, SubmissionKey } from '../domain/model.ts';
import { RefusalError, requireFound } from '../domain/refusal.ts';
import { lockProject, type ProjectRow } from './projects.ts';

export type ApplicationRow = Selectable<Applications>;
export type ChangedApplication = Pick<ApplicationRow, 'id' | 'participantId'>;

export interface ApplicationTransition {
  projectId: string;
  from: ApplicationState;
  to: ApplicationState;
  now: Date;
  changes?: Updateable<Applications>;
  /** Without a filter, every application of the project in state `from` changes. */
  filter?: ApplicationFilter;
}

export interface ApplicationFilter {
  ids?: string[];
  participantId?: string;
  submittedUntil?: Date;
}

/** Locks the project and then its application. Refuses with NOT_FOUND unless the key's owner matches. */
export async function lockProjectAndApplication(
  transaction: DatabaseTransaction,
  { applicationId, ...owner }: ApplicationKey | SubmissionKey,
): Promise<{ project: ProjectRow; application: ApplicationRow }> {
  const query = transaction
    .selectFrom('applications')
    .where((builder) => builder.and({ id: applicationId, ...owner }));
  const { projectId } = requireFound(await query.select('projectId').executeTakeFirst());
  const project = requireFound(await lockProject(transaction, projectId));
  const application = await query.selectAll().forNoKeyUpdate().executeTakeFirstOrThrow();
  return { project, application };
}

/** Refuses with NOT_FOUND before Submit, because a provider must not learn of unsubmitted work. */
export async function lockProjectAndSubmission(
  transaction: DatabaseTransaction,
  key: SubmissionKey,
): Promise<{ project: ProjectRow; application: ApplicationRow & { submittedAt: Date } }> {
  const { project, application } = await lockProjectAndApplication(transaction, key);
  const { submittedAt } = application;
  if (submittedAt === null) throw new RefusalError('NOT_FOUND');
  return { project, application: { ...application, submittedAt } };
}

/** Enough for writing draft answers, which change nothing on the project. */
export function lockApplication(
  transaction: DatabaseTransaction,
  key: ApplicationKey,
): Promise<{ projectId: string; state: ApplicationState; closesAt: Date } | undefined> {
  return transaction
    .selectFrom('applications')
    .innerJoin('projects', 'projects.id', 'applications.projectId')
    .select(['projectId', 'applications.state', 'closesAt'])
    .where('applications.id', '=', key.applicationId)
    .where('participantId', '=', key.participantId)
    .forNoKeyUpdate('applications')
    .executeTakeFirst();
}

/** The only writer of an application's state; it keeps the project's counters in step. Needs the project's lock. */
export async function transitionApplications(
  transaction: DatabaseTransaction,
  { projectId, from, to, now, changes, filter = {} }: ApplicationTransition,
): Promise<ChangedApplication[]> {
  let query = transaction
    .updateTable('applications')
    .set({ ...changes, state: to, stateChangedAt: now })
    .where((builder) => builder.and({ projectId, state: from, participantId: filter.participantId }));
  if (filter.ids) query = query.where('id', '=', sql<string>`any(${filter.ids})`);
  if (filter.submittedUntil) query = query.where('submittedAt', '<=', filter.submittedUntil);
  const applications = await query.returning(['id', 'participantId']).execute();
  if (applications.length === 0) return applications;

  function getCountChange(state: ApplicationState): number {
    if (state === to) return applications.length;
    return state === from ? -applications.length : 0;
  }
  await transaction
    .updateTable('projects')
    .set((builder) => ({
      slotsFilled: builder('slotsFilled', '-', getCountChange('expired') + getCountChange('withdrawn')),
      submittedCount: builder('submittedCount', '+', getCountChange('submitted')),
      approvedCount: builder('approvedCount', '+', getCountChange('approved')),
      rejectedCount: builder('rejectedCount', '+', getCountChange('rejected')),
    }))
    .where('id', '=', projectId)
    .execute();
  return applications;
}

export async function countApplicationsByState(
  database: Database,
  participantId: string,
): Promise<Record<ApplicationState, number>> {
  const rows = await database
    .selectFrom('applications')
    .select(({ fn }) => ['state', fn.countAll<number>().as('count')])
    .where('participantId', '=', participantId)
    .groupBy('state')
    .execute();
  const counts = { inProgress: 0, submitted: 0, rejected: 0, approved: 0, expired: 0, withdrawn: 0 };
  for (const { state, count } of rows) counts[state] = count;
  return counts;
}
