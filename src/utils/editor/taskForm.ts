import { z } from 'zod';

import { i18n } from '@/i18n/i18n';
import type { Task, TaskType } from '@/services/api/generated/types.gen';
import { zTaskType } from '@/services/api/generated/zod.gen';
import { countCodePoints } from '@/utils/countCodePoints';
import { formatNumberInput } from '@/utils/formatNumber';
import { parseNumber } from '@/utils/parseNumber';

import { editorLimits } from './editorLimits';
import { createTextSchema, getIntegerErrorMessage, parseInteger } from './fieldSchemas';

export type EditorTask = Omit<Task, 'id' | 'order'>;

/** What a task's `min` and `max` bound. */
type LimitKind = 'value' | 'length' | 'selections';

export const TASK_TYPES = zTaskType.options;

export const LIMIT_KIND_BY_TYPE: Partial<Record<TaskType, LimitKind>> = {
  multiChoice: 'selections',
  shortText: 'length',
  longText: 'length',
  number: 'value',
};

export function hasOptions(type: TaskType): boolean {
  return type === 'singleChoice' || type === 'multiChoice';
}

/** Reads one option from each line that is not blank, without the bullet of a pasted list. */
export function parseOptions(text: string): string[] {
  return text
    .split(/[\n\r\u2028\u2029]/)
    .map((line) => line.replace(/^\s*[•◦▪]/, '').trim())
    .filter((option) => option !== '');
}

function findOptionsProblem(options: string[]): string | undefined {
  const { optionCount, option: optionLength } = editorLimits;
  if (options.length < optionCount.min) return i18n.t('editor:errors.tooFewOptions', optionCount);
  if (options.length > optionCount.max) {
    return i18n.t('editor:errors.tooManyOptions', { max: optionCount.max, total: options.length });
  }

  const longIndex = options.findIndex((option) => countCodePoints(option) > optionLength.max);
  if (longIndex !== -1) {
    return i18n.t('editor:errors.optionTooLong', { position: longIndex + 1, max: optionLength.max });
  }

  const keys = options.map((option) => option.normalize().toLowerCase());
  const duplicateIndex = keys.findIndex((key, index) => keys.indexOf(key) !== index);
  if (duplicateIndex === -1) return undefined;
  return i18n.t('editor:errors.duplicateOption', { option: options[duplicateIndex] });
}

function parseLimit(
  text: string,
  type: TaskType,
  optionCount: number,
): { value: number | null; problem?: string } {
  if (!LIMIT_KIND_BY_TYPE[type] || text.trim() === '') return { value: null };

  if (type === 'number') {
    const parsed = parseNumber(text);
    if (parsed.ok) return { value: parsed.value };
    const problemKey = parsed.reason === 'tooManyDigits' ? 'tooManyDigits' : 'notANumber';
    return { value: null, problem: i18n.t(`editor:errors.${problemKey}`) };
  }

  const isText = type === 'shortText' || type === 'longText';
  const bounds = { min: 1, max: isText ? editorLimits[type].max : Math.max(optionCount, 1) };
  const value = parseInteger(text, bounds);
  return value === undefined
    ? { value: null, problem: getIntegerErrorMessage(bounds, 'taskLimit') }
    : { value };
}

const promptSchema = createTextSchema(editorLimits.prompt, i18n.t('editor:errors.noPrompt'));

/** Fields that the task's type does not use keep their text in the form, and are left out of the task. */
export const taskFormSchema = z
  .object({
    type: zTaskType,
    prompt: z.string(),
    options: z.string(),
    required: z.boolean(),
    min: z.string(),
    max: z.string(),
  })
  .transform(({ type, required, ...texts }, context): EditorTask => {
    const prompt = texts.prompt.trim();
    const options = hasOptions(type) ? parseOptions(texts.options) : [];
    const min = parseLimit(texts.min, type, options.length);
    const max = parseLimit(texts.max, type, options.length);
    const isRangeReversed = min.value !== null && max.value !== null && min.value > max.value;

    const problems = {
      prompt: promptSchema.safeParse(prompt).error?.issues[0]?.message,
      options: hasOptions(type) ? findOptionsProblem(options) : undefined,
      min: isRangeReversed ? i18n.t('editor:errors.reversedRange') : min.problem,
      max: max.problem,
    };
    for (const [name, message] of Object.entries(problems)) {
      if (message !== undefined) context.addIssue({ code: 'custom', path: [name], message });
    }
    return { type, prompt, options, required, min: min.value, max: max.value };
  });

export type TaskFormValues = z.input<typeof taskFormSchema>;

export function createTaskFormValues(type: TaskType): TaskFormValues {
  return { type, prompt: '', options: '', required: true, min: '', max: '' };
}

export function toTaskFormValues({ type, prompt, options, required, min, max }: EditorTask): TaskFormValues {
  return {
    type,
    prompt,
    options: options.join('\n'),
    required,
    min: min === null ? '' : formatNumberInput(min),
    max: max === null ? '' : formatNumberInput(max),
  };
}

/** Leaves out identifiers, such as the server's and the form's. */
export function toEditorTask({ type, prompt, options, required, min, max }: EditorTask): EditorTask {
  return { type, prompt, options, required, min, max };
}
