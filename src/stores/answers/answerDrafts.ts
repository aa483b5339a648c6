import type { AnswerInput, AnswerResult, Application, Task } from '@/services/api/generated/types.gen';
import { selectUserId, useSessionStore } from '@/stores/useSessionStore';
import type { RawAnswer } from '@/utils/answers/checkAnswer';
import {
  applySaveResult,
  createEditedAnswer,
  type DraftAnswer,
  mergeServerAnswer,
} from '@/utils/answers/draftAnswer';

import { type StoredApplication, useAnswerDraftStore } from './useAnswerDraftStore';
import {
  readDrafts,
  removeAccountEntries,
  removeApplicationEntries,
  writeAnswer,
  writeApplication,
  writeTasks,
} from './draftStorage';

const { getState, setState, getInitialState } = useAnswerDraftStore;

function isSignedIn(userId: string): boolean {
  return selectUserId(useSessionStore.getState()) === userId;
}

/** Reads the signed-in account's drafts into memory, unless they are there already. */
export async function loadAnswerDrafts(userId: string): Promise<void> {
  if (getState().userId === userId) return;
  const drafts = await readDrafts(userId);
  // A concurrent call may have finished first, and edits may have followed it.
  if (isSignedIn(userId) && getState().userId !== userId)
    setState({ ...getInitialState(), ...drafts, userId });
}

function getAnswer(applicationId: string, taskId: string): DraftAnswer | undefined {
  return getState().answers[applicationId]?.[taskId];
}

function setAnswer(applicationId: string, taskId: string, answer: DraftAnswer): void {
  const { userId, answers } = getState();
  if (userId === null || answer === getAnswer(applicationId, taskId)) return;
  writeAnswer(userId, applicationId, taskId, answer);
  setState({ answers: { ...answers, [applicationId]: { ...answers[applicationId], [taskId]: answer } } });
}

function setApplication(application: StoredApplication): void {
  const { userId, applications } = getState();
  if (userId === null) return;
  const applicationId = application.summary.id;
  // A published project's tasks never change.
  if (!applications[applicationId]) writeTasks(userId, applicationId, application.tasks);
  writeApplication(userId, application);
  setState({ applications: { ...applications, [applicationId]: application } });
}

export function editAnswer(applicationId: string, task: Task, input: RawAnswer): void {
  setAnswer(applicationId, task.id, createEditedAnswer(task, input, getAnswer(applicationId, task.id)));
}

export function markSummarySeen(applicationId: string): void {
  const application = getState().applications[applicationId];
  if (application && !application.hasSeenSummary) setApplication({ ...application, hasSeenSummary: true });
}

/** Applies the server's results for `sentAnswers`. An answer edited since then stays pending. */
export function recordSaveResults(
  applicationId: string,
  sentAnswers: AnswerInput[],
  results: AnswerResult[],
): void {
  for (const result of results) {
    const answer = getAnswer(applicationId, result.taskId);
    const sentAnswer = sentAnswers.find(({ taskId }) => taskId === result.taskId);
    if (answer && answer.revision === sentAnswer?.revision) {
      setAnswer(applicationId, result.taskId, applySaveResult(answer, result));
    }
  }
}

/** Stores an in-progress application and merges its answers. In any other state, deletes its draft. */
export async function receiveApplication({ tasks, answers, ...summary }: Application): Promise<void> {
  await loadAnswerDrafts(summary.participantId);
  if (!isSignedIn(summary.participantId)) return;
  if (summary.state !== 'inProgress') {
    deleteAnswerDraft(summary.id);
    return;
  }

  // Answers come first, so that the Task Runner never opens without them.
  for (const answer of answers) {
    const task = tasks.find(({ id }) => id === answer.taskId);
    if (task) setAnswer(summary.id, task.id, mergeServerAnswer(task, getAnswer(summary.id, task.id), answer));
  }
  setApplication({ tasks, hasSeenSummary: false, ...getState().applications[summary.id], summary });
}

export function deleteAnswerDraft(applicationId: string): void {
  const { userId, applications, answers } = getState();
  const { [applicationId]: application, ...otherApplications } = applications;
  const { [applicationId]: draftAnswers, ...otherAnswers } = answers;
  // After a 401, memory still holds the drafts of the account that was signed in.
  if (userId === null || !isSignedIn(userId) || (!application && !draftAnswers)) return;

  setState({ applications: otherApplications, answers: otherAnswers });
  // Entries that remain after a failure are loaded at the next start, and deleted again.
  removeApplicationEntries(userId, applicationId).catch(() => undefined);
}

export async function hasUnsyncedAnswers(userId: string): Promise<boolean> {
  await loadAnswerDrafts(userId);
  return Object.values(getState().answers)
    .flatMap((answers) => Object.values(answers))
    .some(({ status }) => status !== 'synced');
}

export async function clearAnswerDrafts(userId: string): Promise<void> {
  if (getState().userId === userId) setState(getInitialState());
  await removeAccountEntries(userId);
}
