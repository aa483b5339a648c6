import fc from 'fast-check';

import { formatCents, formatCentsInput } from './formatNumber';
import { getAmountErrorMessage, parseCents } from './parseCents';

const cents = fc.integer({ min: 0, max: 99_999_999_999 });

test.each([
  ['2', 200],
  ['2.5', 250],
  ['$2.50', 250],
  [' 2.50 ', 250],
  ['1.15', 115],
  ['.5', 50],
  ['2.', 200],
  ['2.500', 250],
  ['1,000', 100_000],
  ['2,50', 250],
  ['2.50 usd', 250],
  ['２．５０', 250],
])('reads %j in an English locale as %d cents', (text, expected) => {
  expect(parseCents(text, '.')).toEqual({ ok: true, cents: expected });
});

test.each([
  ['2,50', 250],
  ['2.50', 250],
  ['1.000', 100_000],
  ['1 000,5', 100_050],
  ['2,50 $', 250],
])('reads %j in a German locale as %d cents', (text, expected) => {
  expect(parseCents(text, ',')).toEqual({ ok: true, cents: expected });
});

test.each([
  ['', 'empty'],
  [' $ ', 'empty'],
  ['0.975', 'fractionalCents'],
  ['0,975', 'fractionalCents'],
  ['1,2.3', 'malformed'],
  ['-2', 'malformed'],
  ['1e3', 'malformed'],
  ['€2', 'malformed'],
  ['.', 'malformed'],
  ['9'.repeat(20), 'tooLarge'],
])('refuses %j as %s', (text, reason) => {
  expect(parseCents(text, '.')).toEqual({ ok: false, reason });
});

test('names cents in the message for a fractional amount', () => {
  expect(getAmountErrorMessage('fractionalCents')).toBe('Use whole cents: at most two decimal places.');
});

test('reads back any amount formatted for an input, in either locale', () => {
  fc.assert(
    fc.property(cents, fc.constantFrom('.' as const, ',' as const), (amount, separator) => {
      const text = formatCentsInput(amount, separator);
      expect(parseCents(text, separator)).toEqual({ ok: true, cents: amount });
    }),
    { seed: 1 },
  );
});

test('reads back any displayed amount, in either locale', () => {
  fc.assert(
    fc.property(cents, fc.constantFrom('.' as const, ',' as const), (amount, separator) => {
      expect(parseCents(formatCents(amount), separator)).toEqual({ ok: true, cents: amount });
    }),
    { seed: 2 },
  );
});

test('gives whole, non-negative cents or a refusal for any text', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0123456789.,$- e') });
  fc.assert(
    fc.property(text, (typedText) => {
      const result = parseCents(typedText, '.');
      return !result.ok || (Number.isSafeInteger(result.cents) && result.cents >= 0);
    }),
    { seed: 3, numRuns: 1000 },
  );
});
