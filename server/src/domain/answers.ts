import { LIMITS } from './limits.ts';
import type { AnswerValue, TaskRules } from './model.ts';
import { countCodePoints, formatCount, sanitizeText } from './text.ts';

export const UNKNOWN_TASK_MESSAGE = 'This task isn’t part of the project.';

export interface AnswerProblem {
  message: string;
  /** More input would fix it, so a draft may hold the answer. */
  isIncomplete: boolean;
}

/** Returns null for whitespace-only text and an empty selection. */
export function normalizeAnswer(value: AnswerValue | null): AnswerValue | null {
  if (typeof value === 'string') return sanitizeText(value) || null;
  if (Array.isArray(value)) return value.length > 0 ? [...new Set(value)] : null;
  return value;
}

export function getTextLengthLimit(type: 'shortText' | 'longText'): number {
  return type === 'shortText' ? LIMITS.shortTextLength : LIMITS.longTextLength;
}

/** `value` must come from normalizeAnswer. */
export function findAnswerProblem(task: TaskRules, value: AnswerValue | null): AnswerProblem | null {
  if (value === null) return task.required ? describeIncomplete('This task needs an answer.') : null;

  switch (task.type) {
    case 'singleChoice':
      return typeof value === 'string' && task.options.includes(value)
        ? null
        : describeInvalid('Choose one of the options.');
    case 'multiChoice':
      return findSelectionProblem(task, value);
    case 'shortText':
    case 'longText':
      return findTextProblem(value, task.min ?? 0, task.max ?? getTextLengthLimit(task.type));
    case 'rating':
      return findRatingProblem(value);
    case 'number':
      return findNumberProblem(
        value,
        task.min ?? -LIMITS.numberMagnitude,
        task.max ?? LIMITS.numberMagnitude,
      );
  }
}

function findSelectionProblem(task: TaskRules, value: AnswerValue): AnswerProblem | null {
  if (!Array.isArray(value) || !value.every((option) => task.options.includes(option))) {
    return describeInvalid('Choose from the options.');
  }
  if (task.max !== null && value.length > task.max) return describeInvalid(`Choose at most ${task.max}.`);
  if (task.min !== null && value.length < task.min) return describeIncomplete(`Choose at least ${task.min}.`);
  return null;
}

function findTextProblem(value: AnswerValue, minLength: number, maxLength: number): AnswerProblem | null {
  if (typeof value !== 'string') return describeInvalid('Answer in text.');
  const length = countCodePoints(value);
  if (length > maxLength) return describeInvalid(`Use at most ${formatCount(maxLength)} characters.`);
  if (length < minLength) return describeIncomplete(`Write at least ${formatCount(minLength)} characters.`);
  return null;
}

function findRatingProblem(value: AnswerValue): AnswerProblem | null {
  const { min, max } = LIMITS.rating;
  const isValid = typeof value === 'number' && Number.isInteger(value) && value >= min && value <= max;
  return isValid ? null : describeInvalid(`Choose a rating from ${min} to ${max}.`);
}

function findNumberProblem(value: AnswerValue, min: number, max: number): AnswerProblem | null {
  if (typeof value !== 'number') return describeInvalid('Enter a number.');
  if (value < min) return describeInvalid(`Enter ${min} or more.`);
  if (value > max) return describeInvalid(`Enter ${max} or less.`);
  return null;
}

function describeInvalid(message: string): AnswerProblem {
  return { message, isIncomplete: false };
}

function describeIncomplete(message: string): AnswerProblem {
  return { message, isIncomplete: true };
}
