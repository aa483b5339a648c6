import { z } from 'zod';

import { i18n } from '@/i18n/i18n';
import { formatCents, formatCount } from '@/utils/formatNumber';
import { getAmountErrorMessage, parseCents } from '@/utils/parseCents';
import { parseNumber } from '@/utils/parseNumber';

import { editorLimits, type Bounds } from './editorLimits';

type IntegerName = 'slots' | 'estMinutes' | 'age' | 'taskLimit';

export function createTextSchema({ min, max }: Bounds, tooShortMessage?: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(min, tooShortMessage)
    .max(max, i18n.t('editor:errors.tooLong', { max: formatCount(max) }));
}

/** Returns the whole number in `text`, or undefined if there is none within `bounds`. */
export function parseInteger(text: string, { min, max }: Bounds): number | undefined {
  const parsed = parseNumber(text);
  const isValid = parsed.ok && Number.isInteger(parsed.value) && parsed.value >= min && parsed.value <= max;
  return isValid ? parsed.value : undefined;
}

export function getIntegerErrorMessage({ min, max }: Bounds, name: IntegerName): string {
  return i18n.t(`editor:errors.integerRange.${name}`, { min: formatCount(min), max: formatCount(max) });
}

export function createIntegerSchema(name: 'slots' | 'estMinutes'): z.ZodType<number, string> {
  const bounds = editorLimits[name];
  return z
    .string()
    .transform((text) => parseInteger(text, bounds))
    .pipe(z.number(getIntegerErrorMessage(bounds, name)));
}

const { min: minRewardCents, max: maxRewardCents } = editorLimits.rewardCents;

/** Reads a typed dollar amount into cents. */
export const rewardSchema = z
  .string()
  .transform((text, context) => {
    const parsed = parseCents(text);
    if (parsed.ok) return parsed.cents;
    context.addIssue(getAmountErrorMessage(parsed.reason));
    return undefined;
  })
  .pipe(
    z
      .number()
      .min(minRewardCents, i18n.t('editor:errors.minimumReward', { amount: formatCents(minRewardCents) }))
      .max(maxRewardCents, i18n.t('editor:errors.maximumReward', { amount: formatCents(maxRewardCents) })),
  );
