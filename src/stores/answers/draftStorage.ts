import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Task } from '@/services/api/generated/types.gen';
import { listStorageKeys } from '@/stores/listStorageKeys';
import type { DraftAnswer } from '@/utils/answers/draftAnswer';

import { removeEntries, writeEntry } from './storageWriter';
import type { AnswerDrafts, StoredApplication } from './useAnswerDraftStore';

// Android cannot read an AsyncStorage entry above about 2 MB, which the tasks of one project can
// exceed. With an entry per task and per answer, a keystroke also writes only its own answer.
type DraftEntry = { applicationId: string } & (
  | ({ kind: 'application'; taskCount: number } & Omit<StoredApplication, 'tasks'>)
  | { kind: 'task'; task: Task }
  | { kind: 'answer'; taskId: string; answer: DraftAnswer }
);

const FORMAT_VERSION = 1;
/** Far above the longest valid answer. It keeps an accidental paste under the entry size limit. */
const MAX_STORED_TEXT_LENGTH = 100_000;

function getAccountPrefix(userId: string): string {
  return `tuppence.drafts/${userId}/`;
}

function getApplicationPrefix(userId: string, applicationId: string): string {
  return `${getAccountPrefix(userId)}${applicationId}/`;
}

function writeDraftEntry(userId: string, name: string, entry: DraftEntry): void {
  const key = getApplicationPrefix(userId, entry.applicationId) + name;
  writeEntry(key, JSON.stringify({ version: FORMAT_VERSION, ...entry }));
}

export function writeApplication(userId: string, { tasks, ...fields }: StoredApplication): void {
  const applicationId = fields.summary.id;
  writeDraftEntry(userId, 'application', {
    kind: 'application',
    applicationId,
    taskCount: tasks.length,
    ...fields,
  });
}

export function writeTasks(userId: string, applicationId: string, tasks: Task[]): void {
  for (const task of tasks)
    writeDraftEntry(userId, `tasks/${task.id}`, { kind: 'task', applicationId, task });
}

function limitLength<Value>(value: Value): Value | string {
  return typeof value === 'string' ? value.slice(0, MAX_STORED_TEXT_LENGTH) : value;
}

export function writeAnswer(
  userId: string,
  applicationId: string,
  taskId: string,
  answer: DraftAnswer,
): void {
  const { input, value, replacedInput } = answer;
  writeDraftEntry(userId, `answers/${taskId}`, {
    kind: 'answer',
    applicationId,
    taskId,
    answer: {
      ...answer,
      input: limitLength(input),
      value: limitLength(value),
      replacedInput: limitLength(replacedInput),
    },
  });
}

export function removeApplicationEntries(userId: string, applicationId: string): Promise<void> {
  return removeEntries(getApplicationPrefix(userId, applicationId));
}

export function removeAccountEntries(userId: string): Promise<void> {
  return removeEntries(getAccountPrefix(userId));
}

/** Returns no entry for damaged text or an unknown format, so that the other entries still open. */
function parseEntry(text: string | null): DraftEntry[] {
  try {
    const entry = JSON.parse(text ?? '') as DraftEntry & { version: number };
    return entry.version === FORMAT_VERSION ? [entry] : [];
  } catch {
    return [];
  }
}

export async function readDrafts(userId: string): Promise<AnswerDrafts> {
  const keys = await listStorageKeys(getAccountPrefix(userId));
  const entries = (await AsyncStorage.multiGet(keys)).flatMap(([, text]) => parseEntry(text));
  const applications: Record<string, StoredApplication> = {};
  const answers: Record<string, Record<string, DraftAnswer>> = {};

  for (const entry of entries) {
    const { applicationId } = entry;
    if (entry.kind === 'answer') (answers[applicationId] ??= {})[entry.taskId] = entry.answer;
    if (entry.kind !== 'application') continue;

    const tasks = entries
      .flatMap((other) =>
        other.kind === 'task' && other.applicationId === applicationId ? [other.task] : [],
      )
      .sort((first, second) => first.order - second.order);
    // An application whose tasks were only partly written is downloaded again.
    if (tasks.length === entry.taskCount) {
      applications[applicationId] = { summary: entry.summary, hasSeenSummary: entry.hasSeenSummary, tasks };
    }
  }
  return { applications, answers };
}
