import { countCodePoints } from './countCodePoints';
import { countDaysUntil, formatDate, formatDay, formatDayInline, toDate } from './formatDate';
import { formatDuration } from './formatDuration';
import { formatList } from './formatList';
import { formatCents, formatCentsShort, formatHourlyRate } from './formatNumber';

const now = new Date(2027, 0, 11, 0, 30);

test.each([
  [0, '$0.00'],
  [5, '$0.05'],
  [123_456, '$1,234.56'],
  [-1260, '−$12.60'],
])('formats %d cents as %s', (cents, expected) => {
  expect(formatCents(cents)).toBe(expected);
});

test.each([
  [1000, '$10'],
  [250, '$2.50'],
])('shortens %d cents to %s', (cents, expected) => {
  expect(formatCentsShort(cents)).toBe(expected);
});

test('rounds an hourly rate to the cent', () => {
  expect(formatHourlyRate(200, 7)).toBe('$17.14/hr');
});

test.each([
  [new Date(2027, 0, 11, 23, 59), 'Today'],
  [new Date(2027, 0, 10, 23, 59), 'Yesterday'],
  ['2027-01-12', 'Tomorrow'],
  ['2027-01-09', 'Jan 9'],
])('names the day of %p as %s', (input, expected) => {
  expect(formatDay(input, now)).toBe(expected);
});

test('writes a relative day in lower case inside a sentence', () => {
  expect(formatDayInline('2027-01-10', now)).toBe('yesterday');
});

test('adds the year to a distant date', () => {
  expect(formatDate('2028-01-09', now)).toBe('Jan 9, 2028');
});

test('reads a calendar date as local midnight', () => {
  expect(toDate('2027-03-15')).toEqual(new Date(2027, 2, 15));
});

test('counts whole days across a daylight saving change', () => {
  expect(countDaysUntil('2027-04-01', '2027-03-01')).toBe(31);
});

test.each([
  [45, '45 sec'],
  [59.7, '1 min'],
  [3590, '1 hr'],
  [5400, '1 hr 30 min'],
  [86_400, '1 day'],
  [260_000, '3 days'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});

test.each([
  [['Canada'], 'Canada'],
  [['Canada', 'France'], 'Canada or France'],
  [['Canada', 'France', 'Spain'], 'Canada, France or Spain'],
])('joins %j as %s', (items, expected) => {
  expect(formatList(items, 'or')).toBe(expected);
});

test('counts an emoji as one character', () => {
  expect(countCodePoints('👍'.repeat(200))).toBe(200);
});
