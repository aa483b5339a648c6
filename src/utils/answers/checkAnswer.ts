import { i18n } from '@/i18n/i18n';
import type { AnswerValue, Task } from '@/services/api/generated/types.gen';
import { countCodePoints } from '@/utils/countCodePoints';
import { formatCount, formatNumberInput } from '@/utils/formatNumber';
import { parseNumber } from '@/utils/parseNumber';

import { getMaxTextLength } from './answerLimits';

/** What a task's control holds. A number task holds the text as typed. */
export type RawAnswer = AnswerValue | null;

export interface AnswerProblem {
  /** The server stores a `missing` or `incomplete` answer in a draft, and refuses an `invalid` one. */
  kind: 'missing' | 'incomplete' | 'invalid';
  message: string;
}

interface CheckedAnswer {
  /** The answer as the server stores it. Null when there is none, or the input is not readable. */
  value: AnswerValue | null;
  problem?: AnswerProblem;
}

const t = i18n.getFixedT(null, 'tasks', 'problems');

const INVISIBLE_TEXT_PATTERN = /^[\s\p{Default_Ignorable_Code_Point}]*$/u;

/** As on the server: NUL characters are dropped, and text with no visible character is empty. */
function sanitizeText(text: string): string {
  const storableText = text.replaceAll('\0', '');
  return INVISIBLE_TEXT_PATTERN.test(storableText) ? '' : storableText.trim();
}

export function checkAnswer(task: Task, input: RawAnswer): CheckedAnswer {
  const value = typeof input === 'string' ? sanitizeText(input) : input;

  if (typeof value === 'number') return { value };
  if (value === null || value.length === 0) {
    return { value: null, problem: task.required ? { kind: 'missing', message: t('missing') } : undefined };
  }
  if (Array.isArray(value)) return { value, problem: findSelectionProblem(task, value.length) };
  if (task.type === 'singleChoice') return { value };
  if (task.type === 'number') return checkNumber(task, value);
  return { value, problem: findLengthProblem(task, countCodePoints(value)) };
}

/** Returns the input that `checkAnswer` reads back as `value`. */
export function toRawAnswer(task: Task, value: AnswerValue | null): RawAnswer {
  return task.type === 'number' && typeof value === 'number' ? formatNumberInput(value) : value;
}

function findSelectionProblem({ min, max }: Task, selectionCount: number): AnswerProblem | undefined {
  if (max !== null && selectionCount > max) return { kind: 'invalid', message: t('tooManyOptions', { max }) };
  if (min !== null && selectionCount < min)
    return { kind: 'incomplete', message: t('tooFewOptions', { min }) };
  return undefined;
}

function findLengthProblem(task: Task, length: number): AnswerProblem | undefined {
  const min = task.min ?? 0;
  const max = getMaxTextLength(task);
  if (length > max) return { kind: 'invalid', message: t('tooLong', { max: formatCount(max) }) };
  if (length < min) return { kind: 'incomplete', message: t('tooShort', { min: formatCount(min) }) };
  return undefined;
}

function checkNumber(task: Task, text: string): CheckedAnswer {
  const parsed = parseNumber(text);
  if (parsed.ok) return { value: parsed.value, problem: findRangeProblem(task, parsed.value) };

  const message =
    parsed.reason === 'tooManyDigits'
      ? t('tooManyDigits')
      : t('malformed', { example: formatNumberInput(7.5) });
  return { value: null, problem: { kind: 'invalid', message } };
}

function findRangeProblem({ min, max }: Task, value: number): AnswerProblem | undefined {
  if (min !== null && value < min) {
    return { kind: 'invalid', message: t('tooSmall', { min: formatNumberInput(min) }) };
  }
  if (max !== null && value > max) {
    return { kind: 'invalid', message: t('tooLarge', { max: formatNumberInput(max) }) };
  }
  return undefined;
}
