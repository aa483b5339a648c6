import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { i18n } from '@/i18n/i18n';

import { DISPLAY_LOCALE } from './locale';

/** A Date, epoch milliseconds, an ISO timestamp, or a calendar date such as "2027-01-24". */
type DateInput = Date | number | string;

const HALF_YEAR_DAY_COUNT = 182;
const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

export function toDate(input: DateInput): Date {
  // Date reads a bare calendar date as UTC midnight, which is the previous day in the Americas.
  return typeof input === 'string' ? parseISO(input) : new Date(input);
}

/** The phone's calendar date of `input`, as "2027-01-24". */
export function toCalendarDate(input: DateInput): string {
  return formatISO(toDate(input), { representation: 'date' });
}

/** Calendar days from `now` to `input` in the phone's time zone; negative for the past. */
export function countDaysUntil(input: DateInput, now: DateInput = new Date()): number {
  return differenceInCalendarDays(toDate(input), toDate(now));
}

/** `closesAt` is the first closed instant, which would read as 12:00 AM of the following day. */
export function getLastOpenTime(closesAt: DateInput): number {
  return toDate(closesAt).getTime() - 1;
}

/** "Jan 31, 2027" */
export function formatFullDate(input: DateInput): string {
  return toDate(input).toLocaleDateString(DISPLAY_LOCALE, {
    month: 'short',
    day: 'numeric',
    year: 'numeric',
  });
}

/** "Jan 9", with the year when that is more than half a year from `now`. */
export function formatDate(input: DateInput, now: DateInput = new Date()): string {
  if (Math.abs(countDaysUntil(input, now)) > HALF_YEAR_DAY_COUNT) return formatFullDate(input);
  return toDate(input).toLocaleDateString(DISPLAY_LOCALE, { month: 'short', day: 'numeric' });
}

/** "Today", "Yesterday", "Tomorrow" or "Jan 9" */
export function formatDay(input: DateInput, now: DateInput = new Date()): string {
  const key = RELATIVE_DAY_KEYS.get(countDaysUntil(input, now));
  return key ? i18n.t(`ui:format.${key}`) : formatDate(input, now);
}

/** As `formatDay`, for use inside a sentence: "Sent today". */
export function formatDayInline(input: DateInput, now: DateInput = new Date()): string {
  const key = RELATIVE_DAY_KEYS.get(countDaysUntil(input, now));
  return key ? i18n.t(`ui:format.${key}Inline`) : formatDate(input, now);
}

/** "9:41 AM" */
export function formatTime(input: DateInput): string {
  return toDate(input).toLocaleTimeString(DISPLAY_LOCALE, { hour: 'numeric', minute: '2-digit' });
}

/** "Today, 9:41 AM" */
export function formatDateTime(input: DateInput, now: DateInput = new Date()): string {
  return i18n.t('ui:format.dateTime', { date: formatDay(input, now), time: formatTime(input) });
}
