import { getTextLengthLimit } from './answers.ts';
import { LIMITS } from './limits.ts';
import type { TaskRules, TaskType } from './model.ts';
import { RefusalError } from './refusal.ts';
import { formatCount } from './text.ts';

function isChoiceTask(type: TaskType): boolean {
  return type === 'singleChoice' || type === 'multiChoice';
}

/** Drops the options and limits that the task's type does not use. */
export function normalizeTask<Task extends TaskRules>(task: Task): Task {
  const hasLimits = task.type !== 'singleChoice' && task.type !== 'rating';
  return {
    ...task,
    options: isChoiceTask(task.type) ? task.options : [],
    min: hasLimits ? task.min : null,
    max: hasLimits ? task.max : null,
  };
}

/** Refuses a normalized task that nobody could answer. */
export function assertTaskIsAnswerable(task: TaskRules, taskIndex: number): void {
  function refuseField(field: keyof TaskRules, message: string): never {
    throw new RefusalError('INVALID_INPUT', {
      field: `tasks.${taskIndex}.${field}`,
      message: `Task ${taskIndex + 1}: ${message}`,
    });
  }

  if (isChoiceTask(task.type) && task.options.length < LIMITS.optionCount.min) {
    refuseField('options', `add at least ${LIMITS.optionCount.min} options.`);
  }
  if (new Set(task.options.map((option) => option.normalize().toLowerCase())).size < task.options.length) {
    refuseField('options', 'two options are the same.');
  }
  if (task.min !== null && task.max !== null && task.min > task.max) {
    refuseField('min', 'the minimum is above the maximum.');
  }

  const countLimit = getCountLimit(task);
  if (countLimit === null) return;
  for (const field of ['min', 'max'] as const) {
    const count = task[field];
    if (count !== null && !(Number.isInteger(count) && count >= 1 && count <= countLimit)) {
      refuseField(field, `limits must be whole numbers from 1 to ${formatCount(countLimit)}.`);
    }
  }
}

/** The highest `min` or `max` of a task whose limits count options or characters. */
function getCountLimit(task: TaskRules): number | null {
  if (task.type === 'multiChoice') return task.options.length;
  if (task.type === 'shortText' || task.type === 'longText') return getTextLengthLimit(task.type);
  return null;
}
