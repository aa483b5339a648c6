import { i18n } from '@/i18n/i18n';
import type { Task } from '@/services/api/generated/types.gen';
import { formatCount, formatNumberInput } from '@/utils/formatNumber';

import { MAX_RATING, MIN_RATING } from './answerLimits';

const t = i18n.getFixedT(null, 'tasks');

function getBoundsKind({ min, max }: Task): 'none' | 'min' | 'max' | 'range' | 'exact' {
  if (min === null) return max === null ? 'none' : 'max';
  if (max === null) return 'min';
  return min === max ? 'exact' : 'range';
}

function getInstruction(task: Task): string {
  const formatBound = task.type === 'number' ? formatNumberInput : formatCount;
  const bounds = { min: formatBound(task.min ?? 0), max: formatBound(task.max ?? 0) };

  switch (task.type) {
    case 'singleChoice':
      return t('instructions.singleChoice');
    case 'rating':
      return t('instructions.rating', { min: MIN_RATING, max: MAX_RATING });
    case 'shortText':
    case 'longText':
      return t(`instructions.text.${getBoundsKind(task)}`, bounds);
    case 'multiChoice':
    case 'number':
      return t(`instructions.${task.type}.${getBoundsKind(task)}`, bounds);
  }
}

/** "Choose one · Required" */
export function describeTask(task: Task): string {
  return t('instructions.withRequirement', {
    instruction: getInstruction(task),
    requirement: t(task.required ? 'required' : 'optional'),
  });
}
