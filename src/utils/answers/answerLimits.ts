import type { Task } from '@/services/api/generated/types.gen';
import { zLongTextAnswer, zRatingAnswer, zShortTextAnswer } from '@/services/api/generated/zod.gen';

export const MIN_RATING = Number(zRatingAnswer.minValue);
export const MAX_RATING = Number(zRatingAnswer.maxValue);
export const RATINGS = Array.from({ length: MAX_RATING - MIN_RATING + 1 }, (_, index) => MIN_RATING + index);

/** Returns the most code points that a text task accepts. */
export function getMaxTextLength({ type, max }: Task): number {
  return max ?? Number((type === 'shortText' ? zShortTextAnswer : zLongTextAnswer).maxLength);
}
