import type { DecimalSeparator } from './locale';

interface DecimalParts {
  isNegative: boolean;
  integerDigits: string;
  fractionDigits: string;
}

// Arabic-Indic, Persian, Devanagari and Bengali digits. Each range holds 0 to 9 in order.
const NON_LATIN_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF]/g;
const ZERO_CODE_POINTS = [0x09e6, 0x0966, 0x06f0, 0x0660];
// Normalizing the whole text would read "2²" as 22.
const FULL_WIDTH_PATTERN = /[\uFF0B-\uFF19]/g;

function toLatinDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  return String(codePoint - (ZERO_CODE_POINTS.find((zero) => zero <= codePoint) ?? 0));
}

function normalizeText(text: string, decimalSeparator: DecimalSeparator): string {
  return text
    .trim()
    .replace(/\s/g, ' ')
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(NON_LATIN_DIGIT_PATTERN, toLatinDigit)
    .replace(/\u066B/g, decimalSeparator)
    .replace(/^[\u2212\u2013]/, '-');
}

function matchDigits(text: string, decimalSeparator: DecimalSeparator): RegExpExecArray | null {
  const groupSeparator = decimalSeparator === '.' ? ',' : '.';
  const groupedInteger = `[1-9]\\d{0,2}(?:[${groupSeparator} '’]\\d{3})+`;
  return new RegExp(`^(${groupedInteger}|\\d*)(?:[${decimalSeparator}](\\d*))?$`).exec(text);
}

/**
 * Splits typed text into sign and digits, or returns null if it is not a number.
 *
 * The locale's reading comes first, so "1,000" is a thousand in English and one in German. Text
 * that has no reading in the locale, such as "2.5" in German, is read with the other separator.
 */
export function splitDecimal(text: string, decimalSeparator: DecimalSeparator): DecimalParts | null {
  const normalizedText = normalizeText(text, decimalSeparator);
  const unsignedText = normalizedText.replace(/^[+-]\s*/, '');
  const match =
    matchDigits(unsignedText, decimalSeparator) ??
    matchDigits(unsignedText, decimalSeparator === '.' ? ',' : '.');
  if (!match || !/\d/.test(unsignedText)) return null;

  const [, integerText = '', fractionDigits = ''] = match;
  return {
    isNegative: normalizedText.startsWith('-'),
    integerDigits: integerText.replace(/\D/g, '') || '0',
    fractionDigits,
  };
}
