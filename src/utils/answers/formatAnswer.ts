import { i18n } from '@/i18n/i18n';
import type { AnswerValue, Task } from '@/services/api/generated/types.gen';
import { formatNumberInput } from '@/utils/formatNumber';

import { MAX_RATING } from './answerLimits';

export function formatAnswer(task: Task, value: AnswerValue | null): string {
  if (value === null) return i18n.t('tasks:skipped');
  if (typeof value === 'string') return value;
  if (typeof value === 'number') {
    return task.type === 'rating'
      ? i18n.t('tasks:ratingValue', { rating: value, max: MAX_RATING })
      : formatNumberInput(value);
  }
  // Commas could not separate options such as "Yes, often".
  return value.join(value.some((option) => option.includes(',')) ? '; ' : ', ');
}
