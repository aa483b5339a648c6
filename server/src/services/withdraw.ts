import type { Application } from '../api/schemas/application.ts';
import type { DatabaseTransaction } from '../core/database.ts';
import { assertTransition, getEffectiveApplicationState } from '../domain/applicationState.ts';
import type { ApplicationKey } from '../domain/model.ts';
import { deleteAnswers } from '../repositories/answers.ts';
import { lockProjectAndApplication, transitionApplications } from '../repositories/applications.ts';
import { getApplication } from './applications.ts';
import type { ServiceContext } from './context.ts';
import { requestOwedRefund } from './refunds.ts';

export async function withdrawApplication(
  context: ServiceContext,
  key: ApplicationKey,
): Promise<Application> {
  const now = context.clock.getNow();
  await context.database.transaction().execute(async (transaction) => {
    const { project, application } = await lockProjectAndApplication(transaction, key);
    if (application.state === 'withdrawn') return;
    assertTransition(getEffectiveApplicationState(application.state, project.closesAt, now), 'withdrawn');
    await withdrawFromLockedProject(transaction, project.id, key.participantId, now);
  });
  return getApplication(context, key);
}

export async function withdrawFromLockedProject(
  transaction: DatabaseTransaction,
  projectId: string,
  participantId: string,
  now: Date,
): Promise<void> {
  const [application] = await transitionApplications(transaction, {
    projectId,
    filter: { participantId },
    from: 'inProgress',
    to: 'withdrawn',
    now,
  });
  if (!application) return;
  await deleteAnswers(transaction, application.id);
  await requestOwedRefund(transaction, projectId, now);
}
