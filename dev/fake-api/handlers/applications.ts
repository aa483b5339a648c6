import type { AnswerInput, AnswerResult, Task } from '@/services/api/generated/types.gen';

import { findAnswerProblem, normalizeAnswer } from '../../../server/src/domain/answers';
import { assertTransition } from '../../../server/src/domain/applicationState';
import { LIMITS } from '../../../server/src/domain/limits';
import { RefusalError } from '../../../server/src/domain/refusal';
import type { ApplicationRecord, ProjectRecord } from '../database';
import type { HandlerContext, Handlers } from '../operations';
import { filterByState, getById, listApplicationsBy, selectPage, sortLatestFirst } from '../queries';
import { changeApplicationState, createApplication } from '../rules/applications';
import { assertIsEligible } from '../rules/eligibility';
import { createNotification } from '../rules/notifications';
import { closeProject } from '../rules/projects';
import { toApplication, toApplicationSummary } from '../views/applications';
import { toOwnedProject } from '../views/projects';

const STATE_ORDER = ['inProgress', 'submitted', 'rejected', 'approved', 'expired', 'withdrawn'] as const;

function assertCanApply(
  { database, user, body }: HandlerContext<'applyToProject'>,
  project: ProjectRecord,
): void {
  const inProgressCount = filterByState(listApplicationsBy(database, user), 'inProgress').length;
  if (project.providerId === user.id) throw new RefusalError('OWN_PROJECT');
  if (project.state === 'draft') throw new RefusalError('NOT_FOUND');
  if (toOwnedProject(database, project).slotsFilled >= project.slots) throw new RefusalError('FULL');
  if (project.state === 'closed') throw new RefusalError('CLOSED');
  assertIsEligible(project.conditions, user);
  if (project.consentText !== null && !body?.consentAccepted) throw new RefusalError('CONSENT_REQUIRED');
  if (inProgressCount >= LIMITS.inProgressApplicationCount) throw new RefusalError('TOO_MANY_IN_PROGRESS');
}

function saveAnswer(application: ApplicationRecord, tasks: Task[], answer: AnswerInput): AnswerResult {
  const { taskId, revision = 0 } = answer;
  const value = normalizeAnswer(answer.value);
  const problem = findAnswerProblem(getById(tasks, taskId), value);
  if (problem && !problem.isIncomplete) return { taskId, status: 'refused', message: problem.message };

  const storedAnswer = application.answers.find((stored) => stored.taskId === taskId);
  if (storedAnswer && storedAnswer.revision > revision) return { taskId, status: 'stale' };

  application.answers = application.answers.filter((stored) => stored !== storedAnswer);
  application.answers.push({ taskId, value, revision });
  return { taskId, status: 'saved' };
}

function parseFinalAnswers(tasks: Task[], input: AnswerInput[]): ApplicationRecord['answers'] {
  const answers = tasks.map((task) => ({
    taskId: task.id,
    value: normalizeAnswer(input.find(({ taskId }) => taskId === task.id)?.value ?? null),
    revision: 0,
  }));
  const problems = answers.flatMap(({ taskId, value }) => {
    const problem = findAnswerProblem(getById(tasks, taskId), value);
    return problem ? [{ taskId, message: problem.message }] : [];
  });
  if (problems.length > 0) throw new RefusalError('INVALID_ANSWERS', { problems });
  return answers.filter(({ value }) => value !== null);
}

export const applicationHandlers = {
  applyToProject(context) {
    const { database, user, path } = context;
    const project = getById(database.projects, path.id);
    const existing = listApplicationsBy(database, user).find(({ projectId }) => projectId === project.id);
    if (existing) return toApplication(database, existing);

    assertCanApply(context, project);
    const application = createApplication(database, project, user);
    if (toOwnedProject(database, project).slotsFilled === project.slots)
      closeProject(database, project, 'full');
    return toApplication(database, application);
  },

  listApplications({ database, user, query }) {
    const applications = sortLatestFirst(listApplicationsBy(database, user), (row) => row.stateChangedAt);
    const items = STATE_ORDER.filter((state) => state === (query.state ?? state))
      .flatMap((state) => filterByState(applications, state))
      .map((application) => toApplicationSummary(database, application));
    const counts = { inProgress: 0, submitted: 0, rejected: 0, approved: 0, expired: 0, withdrawn: 0 };
    for (const { state } of applications) counts[state] += 1;
    return { ...selectPage(database, items, query.cursor), counts };
  },

  getApplication: ({ database, user, path }) =>
    toApplication(database, getById(listApplicationsBy(database, user), path.id)),

  saveAnswers({ database, user, path, body }) {
    const application = getById(listApplicationsBy(database, user), path.id);
    assertTransition(application.state, 'submitted');
    const { tasks } = getById(database.projects, application.projectId);
    return { results: body.answers.map((answer) => saveAnswer(application, tasks, answer)) };
  },

  submitApplication({ database, user, path, body }) {
    const application = getById(listApplicationsBy(database, user), path.id);
    if (application.submittedAt !== null) return toApplication(database, application);

    const project = getById(database.projects, application.projectId);
    assertTransition(application.state, 'submitted');
    assertIsEligible(project.conditions, user);
    application.answers = parseFinalAnswers(project.tasks, body.answers);
    changeApplicationState(application, 'submitted');
    createNotification(database, {
      type: 'submissionReceived',
      userId: project.providerId,
      projectId: project.id,
      applicationId: application.id,
    });
    return toApplication(database, application);
  },

  withdrawApplication({ database, user, path }) {
    const application = getById(listApplicationsBy(database, user), path.id);
    if (application.state !== 'withdrawn') changeApplicationState(application, 'withdrawn');
    application.answers = [];
    return toApplication(database, application);
  },
} satisfies Partial<Handlers>;
