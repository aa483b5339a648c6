import { formatDuration } from './formatDuration';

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
