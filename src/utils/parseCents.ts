import { i18n } from '@/i18n/i18n';

import { formatCentsInput } from './formatNumber';
import { getDecimalSeparator } from './locale';
import { splitDecimal } from './splitDecimal';

type AmountErrorReason = 'empty' | 'malformed' | 'fractionalCents' | 'tooLarge';

type ParsedCents = { ok: true; cents: number } | { ok: false; reason: AmountErrorReason };

const CURRENCY_PATTERN = /^(?:US\$|USD|\$)|(?:US\$|USD|\$)$/gi;

/** Reads a dollar amount as typed in the phone's locale, without floating-point arithmetic. */
export function parseCents(text: string, decimalSeparator = getDecimalSeparator()): ParsedCents {
  const amountText = text.trim().replace(CURRENCY_PATTERN, '').trim();
  if (amountText === '') return { ok: false, reason: 'empty' };

  const parts = splitDecimal(amountText, decimalSeparator);
  if (!parts || parts.isNegative) return { ok: false, reason: 'malformed' };

  const centDigits = parts.fractionDigits.replace(/0+$/, '').padEnd(2, '0');
  if (centDigits.length > 2) return { ok: false, reason: 'fractionalCents' };

  const cents = Number(parts.integerDigits + centDigits);
  return Number.isSafeInteger(cents) ? { ok: true, cents } : { ok: false, reason: 'tooLarge' };
}

export function getAmountErrorMessage(reason: AmountErrorReason): string {
  return i18n.t(`ui:amountErrors.${reason}`, { example: formatCentsInput(250) });
}
