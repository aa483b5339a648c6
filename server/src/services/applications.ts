import type {
  Application,
  ApplicationPage,
  ApplicationQuery,
  ApplicationSummary,
} from '../api/schemas/application.ts';
import { getEffectiveApplicationState } from '../domain/applicationState.ts';
import type { ApplicationKey } from '../domain/model.ts';
import { requireFound } from '../domain/refusal.ts';
import { getAutoApprovalTime } from '../domain/review.ts';
import { listAnswers } from '../repositories/answers.ts';
import { countApplicationsByState } from '../repositories/applications.ts';
import {
  findApplicationPage,
  findApplicationView,
  type ApplicationView,
} from '../repositories/applicationViews.ts';
import { listTasks } from '../repositories/tasks.ts';
import type { ServiceContext } from './context.ts';
import { closeOverdueProject } from './projectClosure.ts';

export async function getApplication(
  { database, clock }: ServiceContext,
  key: ApplicationKey,
): Promise<Application> {
  const view = requireFound(await findApplicationView(database, key));
  const [tasks, answers] = await Promise.all([
    listTasks(database, view.projectId),
    listAnswers(database, view.id),
  ]);
  const state = getEffectiveApplicationState(view.state, view.closesAt, clock.getNow());
  return { ...presentApplication(view), state, tasks, answers };
}

export async function listApplications(
  context: ServiceContext,
  participantId: string,
  query: ApplicationQuery,
): Promise<ApplicationPage> {
  const [page, counts] = await Promise.all([
    findApplicationPage(context.database, participantId, query),
    countApplicationsByState(context.database, participantId),
  ]);

  // The order and the counts come from stored states, so an expiry that the job has not stored yet is stored now.
  const now = context.clock.getNow();
  const overdue = page.items.find(
    ({ state, closesAt }) => getEffectiveApplicationState(state, closesAt, now) !== state,
  );
  if (overdue) {
    await closeOverdueProject(context, overdue.projectId);
    return listApplications(context, participantId, query);
  }
  return { items: page.items.map(presentApplication), nextCursor: page.nextCursor, counts };
}

function presentApplication(view: ApplicationView): ApplicationSummary {
  const { projectId, title, category, rewardCents, estMinutes, taskCount, deadline, closesAt, providerName } =
    view;
  return {
    ...view,
    autoApprovesAt:
      view.state === 'submitted' && view.submittedAt ? getAutoApprovalTime(view.submittedAt) : null,
    project: {
      id: projectId,
      title,
      category,
      rewardCents,
      estMinutes,
      taskCount,
      deadline,
      closesAt,
      providerName,
    },
  };
}
