import type { Answer, AnswerResult, AnswerValue, Task } from '@/services/api/generated/types.gen';
import { isSameJson } from '@/utils/isSameJson';

import { type RawAnswer, checkAnswer, toRawAnswer } from './checkAnswer';

export interface DraftAnswer {
  input: RawAnswer;
  value: AnswerValue | null;
  revision: number;
  /** An `invalid` answer is not sent, because the server would refuse it. */
  status: 'pending' | 'synced' | 'invalid' | 'refused';
  refusalMessage?: string;
  /** An unsynced input that a higher revision from another phone replaced. The user can restore it. */
  replacedInput?: AnswerValue;
}

/** By task id. */
export type DraftAnswers = Readonly<Record<string, DraftAnswer>>;

export function createEditedAnswer(task: Task, input: RawAnswer, previous?: DraftAnswer): DraftAnswer {
  const { value, problem } = checkAnswer(task, input);
  // The time orders edits across phones. The increment keeps an edit above the revision that it
  // replaces when this phone's clock is behind.
  const revision = Math.max(Date.now(), (previous?.revision ?? 0) + 1);
  return { input, value, revision, status: problem?.kind === 'invalid' ? 'invalid' : 'pending' };
}

export function applySaveResult(answer: DraftAnswer, { status, message }: AnswerResult): DraftAnswer {
  if (status === 'saved') return { ...answer, status: 'synced' };
  if (status === 'refused') return { ...answer, status: 'refused', refusalMessage: message };
  // A stale answer stays pending until `mergeServerAnswer` has seen the higher revision.
  return answer;
}

/** Returns `local` itself when the server's answer changes nothing. */
export function mergeServerAnswer(task: Task, local: DraftAnswer | undefined, server: Answer): DraftAnswer {
  const { value, revision } = server;
  const adopted: DraftAnswer = { input: toRawAnswer(task, value), value, revision, status: 'synced' };
  if (!local) return adopted;

  const isSynced = local.status === 'synced';
  const hasSameValue = local.status !== 'invalid' && isSameJson(local.value, value);
  if (revision < local.revision) return local;
  // Two phones can produce the same revision, and the server keeps the one that arrives last.
  if (revision === local.revision && (hasSameValue || !isSynced)) return local;
  // The input stays as typed: it can differ from the value by a trailing space.
  if (hasSameValue) return { ...adopted, input: local.input, replacedInput: local.replacedInput };

  // Phone clocks cannot prove which edit came last, so an input that exists nowhere else is kept.
  const hasUnsyncedInput = !isSynced && (local.value !== null || local.status === 'invalid');
  return { ...adopted, replacedInput: hasUnsyncedInput ? (local.input ?? undefined) : local.replacedInput };
}
