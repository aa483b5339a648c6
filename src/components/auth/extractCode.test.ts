import fc from 'fast-check';

import { extractCode } from './extractCode';

test.each([
  ['481', '481'],
  ['481 223', '481223'],
  [' 481-223\n', '481223'],
  ['４８１２２３', '481223'],
  ['Within 10 minutes, enter 481223.', '481223'],
  ['48481223', '481223'],
  ['abc', ''],
])('reads %j as %j', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});

test('returns at most six digits for any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => /^\d{0,6}$/.test(extractCode(text))),
    { seed: 1 },
  );
});
