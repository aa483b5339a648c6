import fc from 'fast-check';

import { formatNumberInput } from './formatNumber';
import { parseNumber } from './parseNumber';

test.each([
  ['0', '.', 0],
  ['-0', '.', 0],
  ['2.5', '.', 2.5],
  ['2,5', ',', 2.5],
  ['2.5', ',', 2.5],
  ['1,000', '.', 1000],
  ['1,000', ',', 1],
  ['1.234,5', ',', 1234.5],
  ['−5', '.', -5],
  [' +7 ', '.', 7],
  ['٢٫٥', '.', 2.5],
  ['४२', '.', 42],
] as const)('reads %j with separator %j as %d', (text, separator, expected) => {
  expect(parseNumber(text, separator)).toEqual({ ok: true, value: expected });
});

test.each(['.', ','] as const)('refuses "1,2.3" with separator %j', (separator) => {
  expect(parseNumber('1,2.3', separator)).toEqual({ ok: false, reason: 'malformed' });
});

test.each(['-', 'ten', '1e3', '0x10', 'Infinity', '1 2', '--1', '2²', '½'])('refuses %j', (text) => {
  expect(parseNumber(text, '.')).toEqual({ ok: false, reason: 'malformed' });
});

test('tells blank text apart from malformed text', () => {
  expect(parseNumber('  ', '.')).toEqual({ ok: false, reason: 'empty' });
});

test('refuses a number that would be stored as a different one', () => {
  expect(parseNumber('9007199254740993', '.')).toEqual({ ok: false, reason: 'tooManyDigits' });
});

test('reads back any number formatted for an input, in either locale', () => {
  const thousandths = fc.integer().map((integer) => integer / 1000);
  fc.assert(
    fc.property(thousandths, fc.constantFrom('.' as const, ',' as const), (value, separator) => {
      const text = formatNumberInput(value, separator);
      expect(parseNumber(text, separator)).toEqual({ ok: true, value });
    }),
    { seed: 1 },
  );
});
