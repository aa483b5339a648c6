import type { Answer, Application } from '../api/schemas/application.ts';
import type { Task } from '../api/schemas/task.ts';
import { findAnswerProblem, normalizeAnswer, UNKNOWN_TASK_MESSAGE } from '../domain/answers.ts';
import { assertTransition, getEffectiveApplicationState } from '../domain/applicationState.ts';
import type { ApplicationKey } from '../domain/model.ts';
import { selectSubmittedAttributes } from '../domain/profile.ts';
import { RefusalError } from '../domain/refusal.ts';
import { deleteAnswers, upsertAnswers } from '../repositories/answers.ts';
import { lockProjectAndApplication, transitionApplications } from '../repositories/applications.ts';
import { listTasks } from '../repositories/tasks.ts';
import { getUserRow } from '../repositories/users.ts';
import { getApplication } from './applications.ts';
import type { ServiceContext } from './context.ts';
import { requireEligibility } from './eligibility.ts';
import { createNotifications, describeSubject } from './notifications.ts';

/** `input` is the full set of answers, and replaces every draft. */
export async function submitApplication(
  context: ServiceContext,
  key: ApplicationKey,
  input: Answer[],
): Promise<Application> {
  await context.database.transaction().execute(async (transaction) => {
    const { project, application } = await lockProjectAndApplication(transaction, key);
    if (application.submittedAt !== null) return;
    // Read under the lock, so that a project's submission times follow the order of their commits.
    const now = context.clock.getNow();
    assertTransition(getEffectiveApplicationState(application.state, project.closesAt, now), 'submitted');

    const answers = validateAnswers(await listTasks(transaction, project.id), input);
    const profile = await getUserRow(transaction, key.participantId);
    const fields = await requireEligibility(transaction, project.id, profile, application.startedAt);

    await deleteAnswers(transaction, application.id);
    await upsertAnswers(transaction, application.id, answers);
    await transitionApplications(transaction, {
      projectId: project.id,
      filter: { ids: [application.id] },
      from: 'inProgress',
      to: 'submitted',
      changes: {
        submittedAt: now,
        attributes: selectSubmittedAttributes(profile, fields, application.startedAt),
      },
      now,
    });
    const subject = describeSubject(project, application.id);
    await createNotifications(
      transaction,
      [{ ...subject, type: 'submissionReceived', userId: project.providerId }],
      now,
    );
  });
  return getApplication(context, key);
}

/** Returns the normalized answers without the skipped tasks, or refuses with every problem. */
function validateAnswers(tasks: Task[], input: Answer[]): Answer[] {
  const valuesByTaskId = new Map(input.map(({ taskId, value }) => [taskId, normalizeAnswer(value)]));
  const taskProblems = tasks.flatMap((task) => {
    const problem = findAnswerProblem(task, valuesByTaskId.get(task.id) ?? null);
    return problem ? [{ taskId: task.id, message: problem.message }] : [];
  });
  const unknownTaskProblems = input
    .filter(({ taskId }) => !tasks.some(({ id }) => id === taskId))
    .map(({ taskId }) => ({ taskId, message: UNKNOWN_TASK_MESSAGE }));

  const problems = [...taskProblems, ...unknownTaskProblems];
  if (problems.length > 0) throw new RefusalError('INVALID_ANSWERS', { problems });
  return [...valuesByTaskId]
    .filter(([, value]) => value !== null)
    .map(([taskId, value]) => ({ taskId, value, revision: 0 }));
}
