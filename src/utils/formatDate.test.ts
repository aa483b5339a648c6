import { countDaysUntil, formatDate, formatDay, formatDayInline, toDate } from './formatDate';

const now = new Date(2027, 0, 11, 0, 30);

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
