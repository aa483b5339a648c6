import { i18n } from '@/i18n/i18n';

import { DISPLAY_LOCALE, getDecimalSeparator } from './locale';

const countFormat = new Intl.NumberFormat(DISPLAY_LOCALE, { maximumFractionDigits: 0 });
const decimalFormat = new Intl.NumberFormat(DISPLAY_LOCALE, { maximumFractionDigits: 2 });
const inputFormat = new Intl.NumberFormat(DISPLAY_LOCALE, {
  maximumSignificantDigits: 15,
  useGrouping: false,
});

/** 1240 → "1,240" */
export function formatCount(count: number): string {
  return countFormat.format(count);
}

/** 3.2456 → "3.25". For statistics; it rounds to two decimal places. */
export function formatDecimal(value: number): string {
  return decimalFormat.format(value);
}

/** 0.514 → "51%" */
export function formatPercent(ratio: number): string {
  return `${formatCount(ratio * 100)}%`;
}

function formatCentsPart(cents: number): string {
  return String(cents % 100).padStart(2, '0');
}

/** 123456 → "$1,234.56" */
export function formatCents(cents: number): string {
  const magnitude = Math.abs(cents);
  const sign = cents < 0 ? '−' : '';
  return `${sign}$${formatCount(Math.floor(magnitude / 100))}.${formatCentsPart(magnitude)}`;
}

/** 500 → "$5", 250 → "$2.50" */
export function formatCentsShort(cents: number): string {
  return formatCents(cents).replace(/\.00$/, '');
}

export function getHourlyRateCents(rewardCents: number, minutes: number): number {
  return Math.round((rewardCents * 60) / minutes);
}

/** (200, 8) → "$15.00/hr" */
export function formatHourlyRate(rewardCents: number, minutes: number): string {
  const amount = formatCents(getHourlyRateCents(rewardCents, minutes));
  return i18n.t('ui:format.hourlyRate', { amount });
}

/** 250 → "2.50", or "2,50" in a German locale: the text that `parseCents` reads back. */
export function formatCentsInput(cents: number, decimalSeparator = getDecimalSeparator()): string {
  return [Math.floor(cents / 100), formatCentsPart(cents)].join(decimalSeparator);
}

/** 2.5 → "2.5", or "2,5" in a German locale: the text that `parseNumber` reads back. */
export function formatNumberInput(value: number, decimalSeparator = getDecimalSeparator()): string {
  return inputFormat.format(value).replace('.', decimalSeparator);
}
