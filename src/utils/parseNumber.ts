import { getDecimalSeparator } from './locale';
import { splitDecimal } from './splitDecimal';

type ParsedNumber =
  { ok: true; value: number } | { ok: false; reason: 'empty' | 'malformed' | 'tooManyDigits' };

// A double holds any 15 decimal digits exactly; more would be stored as a different number.
const MAX_DIGIT_COUNT = 15;

/** Reads a number as typed in the phone's locale. */
export function parseNumber(text: string, decimalSeparator = getDecimalSeparator()): ParsedNumber {
  if (text.trim() === '') return { ok: false, reason: 'empty' };

  const parts = splitDecimal(text, decimalSeparator);
  if (!parts) return { ok: false, reason: 'malformed' };

  const { isNegative, integerDigits, fractionDigits } = parts;
  const digits = integerDigits.replace(/^0+/, '') + fractionDigits.replace(/0+$/, '');
  if (digits.length > MAX_DIGIT_COUNT) return { ok: false, reason: 'tooManyDigits' };

  const magnitude = Number(`${integerDigits}.${fractionDigits}`);
  return { ok: true, value: isNegative && magnitude !== 0 ? -magnitude : magnitude };
}
