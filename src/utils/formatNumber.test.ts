import { formatCents, formatCentsShort, formatHourlyRate } from './formatNumber';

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
