import { i18n } from '@/i18n/i18n';
import { formatNumberInput } from '@/utils/formatNumber';

import { hasOptions, LIMIT_KIND_BY_TYPE, type EditorTask } from './taskForm';

function describeRange({ min, max }: EditorTask): string | undefined {
  const minText = min === null ? undefined : formatNumberInput(min);
  const maxText = max === null ? undefined : formatNumberInput(max);
  if (minText && maxText) return i18n.t('editor:tasks.range.between', { min: minText, max: maxText });
  if (minText) return i18n.t('editor:tasks.range.atLeast', { min: minText });
  return maxText && i18n.t('editor:tasks.range.atMost', { max: maxText });
}

/** Returns the parts of a task's summary line, such as ["4 options", "Required"]. */
export function summarizeTask(task: EditorTask): string[] {
  const limitKind = LIMIT_KIND_BY_TYPE[task.type];
  const range = describeRange(task);
  return [
    hasOptions(task.type) ? i18n.t('editor:tasks.optionCount', { count: task.options.length }) : undefined,
    limitKind && range && i18n.t(`editor:tasks.limits.${limitKind}`, { range }),
    i18n.t(task.required ? 'tasks:required' : 'tasks:optional'),
  ].filter((part) => part !== undefined);
}
