import { RefusalError, requireFound } from '../domain/refusal.ts';
import { listActiveProjectIds, lockProject } from '../repositories/projects.ts';
import { deleteUserSessions } from '../repositories/sessions.ts';
import { findUser, updateUser } from '../repositories/users.ts';
import type { ServiceContext } from './context.ts';
import { closeLockedProject, expireApplications } from './projectClosure.ts';

/** Closes the project, expires its work in progress and refunds it. Submitted work is still reviewed. */
export async function takeDownProject(context: ServiceContext, projectId: string): Promise<void> {
  const now = context.clock.getNow();
  await context.database.transaction().execute(async (transaction) => {
    const project = requireFound(await lockProject(transaction, projectId));
    if (project.state === 'draft') throw new RefusalError('NOT_PUBLISHED');
    if (project.closeReason === 'takedown') return;
    await expireApplications(transaction, project, now);
    await closeLockedProject(transaction, project, 'takedown', now);
  });
}

/** Ends the account's sessions, blocks its sign-in and takes down its projects that still collect answers. */
export async function suspendAccount(context: ServiceContext, emailOrId: string): Promise<void> {
  const userId = await getUserId(context, emailOrId);
  await context.database.transaction().execute(async (transaction) => {
    await updateUser(transaction, userId, { suspendedAt: context.clock.getNow() });
    await deleteUserSessions(transaction, userId);
  });
  for (const projectId of await listActiveProjectIds(context.database, userId)) {
    await takeDownProject(context, projectId);
  }
}

export async function liftSuspension(context: ServiceContext, emailOrId: string): Promise<void> {
  await updateUser(context.database, await getUserId(context, emailOrId), { suspendedAt: null });
}

async function getUserId(context: ServiceContext, emailOrId: string): Promise<string> {
  const column = emailOrId.includes('@') ? 'email' : 'id';
  return requireFound(await findUser(context.database, column, emailOrId.toLowerCase())).id;
}
