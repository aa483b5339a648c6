import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import type { ApplicationQuery, ApplicationSummary } from '../api/schemas/application.ts';
import type { Database } from '../core/database.ts';
import { APPLICATION_STATES, type ApplicationKey } from '../domain/model.ts';
import { buildCursorFilter, createPage, cursorTimeSchema, PAGE_SIZE, type Page } from './pagination.ts';
import { buildProviderName } from './users.ts';

export type ApplicationView = Omit<ApplicationSummary, 'project' | 'autoApprovesAt'> &
  Omit<ApplicationSummary['project'], 'id'>;

const cursorSchema = z.tuple([z.enum(APPLICATION_STATES), cursorTimeSchema, z.guid()]);

export async function findApplicationView(
  database: Database,
  key: ApplicationKey,
): Promise<ApplicationView | undefined> {
  const [view] = await selectApplicationViews(
    database,
    key.participantId,
    sql`applications.id = ${key.applicationId}`,
  );
  return view;
}

export async function findApplicationPage(
  database: Database,
  participantId: string,
  { state, cursor }: ApplicationQuery,
): Promise<Page<ApplicationView>> {
  const sortColumns = ['applications.state', 'stateChangedAt', 'applications.id'];
  const cursorFilter = buildCursorFilter(sortColumns, '<', cursor, cursorSchema);
  const filter = state ? sql<boolean>`applications.state = ${state} and ${cursorFilter}` : cursorFilter;
  const rows = await selectApplicationViews(database, participantId, filter);
  return createPage(rows, (row) => [row.state, row.stateChangedAt, row.id]);
}

function selectApplicationViews(
  database: Database,
  participantId: string,
  filter: RawBuilder<boolean>,
): Promise<ApplicationView[]> {
  const answeredCount = sql<number>`(select count(value) from answers where application_id = applications.id)`;
  return database
    .selectFrom('applications')
    .innerJoin('projects', 'projects.id', 'applications.projectId')
    .innerJoin('users', 'users.id', 'applications.providerId')
    .leftJoin('payouts', 'payouts.applicationId', 'applications.id')
    .select([
      'applications.id',
      'applications.participantId',
      'applications.state',
      'projectId',
      'participantCode',
      'startedAt',
      'stateChangedAt',
      'submittedAt',
      'reviewedAt',
      'isAutoApproved',
      'rejectReason',
      'payouts.status as payoutStatus',
      'paidAt',
      'title',
      'category',
      'rewardCents',
      'estMinutes',
      'taskCount',
      'deadline',
      'closesAt',
      buildProviderName().as('providerName'),
      answeredCount.as('answeredCount'),
    ])
    .where('applications.participantId', '=', participantId)
    .where(filter)
    .orderBy('applications.state', 'desc')
    .orderBy('stateChangedAt', 'desc')
    .orderBy('applications.id', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
}
