import type { OwnedProject } from '../api/schemas/ownedProject.ts';
import type { DatabaseTransaction } from '../core/database.ts';
import type { CloseReason, OwnedProjectKey } from '../domain/model.ts';
import { RefusalError, requireFound } from '../domain/refusal.ts';
import { transitionApplications } from '../repositories/applications.ts';
import {
  findOverdueProjectIds,
  lockOwnedProject,
  lockProject,
  updateProject,
  type ProjectRow,
} from '../repositories/projects.ts';
import { processInBatches } from './batches.ts';
import type { LinkContext, ServiceContext } from './context.ts';
import { createNotifications, describeSubject } from './notifications.ts';
import { getOwnedProject } from './ownedProjects.ts';
import { requestOwedRefund } from './refunds.ts';

export async function closeProject(context: LinkContext, key: OwnedProjectKey): Promise<OwnedProject> {
  await context.database.transaction().execute(async (transaction) => {
    const project = await lockOwnedProject(transaction, key);
    if (project.state === 'draft') throw new RefusalError('NOT_PUBLISHED');
    if (project.state === 'published')
      await closeLockedProject(transaction, project, 'provider', context.clock.getNow());
  });
  return getOwnedProject(context, key);
}

/** Stops new applicants and requests the refund. Work in progress and review go on. */
export async function closeLockedProject(
  transaction: DatabaseTransaction,
  project: ProjectRow,
  closeReason: CloseReason,
  now: Date,
): Promise<void> {
  await updateProject(transaction, project.id, { state: 'closed', closeReason, updatedAt: now });
  await requestOwedRefund(transaction, project.id, now);
  if (closeReason !== 'provider') {
    const subject = describeSubject(project, null);
    await createNotifications(
      transaction,
      [{ ...subject, type: 'projectClosed', userId: project.providerId }],
      now,
    );
  }
}

export async function expireApplications(
  transaction: DatabaseTransaction,
  project: ProjectRow,
  now: Date,
): Promise<void> {
  const applications = await transitionApplications(transaction, {
    projectId: project.id,
    from: 'inProgress',
    to: 'expired',
    now,
  });
  await requestOwedRefund(transaction, project.id, now);
  await createNotifications(
    transaction,
    applications.map(({ id, participantId }) => ({
      ...describeSubject(project, id),
      type: 'applicationExpired',
      userId: participantId,
    })),
    now,
  );
}

export function closeOverdueProject({ database, clock }: ServiceContext, projectId: string): Promise<void> {
  const now = clock.getNow();
  return database.transaction().execute(async (transaction) => {
    const project = requireFound(await lockProject(transaction, projectId));
    await expireApplications(transaction, project, now);
    if (project.state === 'published') await closeLockedProject(transaction, project, 'deadline', now);
  });
}

export function closeOverdueProjects(context: ServiceContext): Promise<void> {
  return processInBatches(
    (limit) => findOverdueProjectIds(context.database, context.clock.getNow(), limit),
    (projectId) => closeOverdueProject(context, projectId),
  );
}
