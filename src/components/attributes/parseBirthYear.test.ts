import fc from 'fast-check';

import { parseBirthYear } from './parseBirthYear';

test.each([' 1994 ', '１９９４'])('reads %j', (text) => {
  expect(parseBirthYear(text, 2027)).toEqual({ ok: true, birthYear: 1994 });
});

test.each([
  ['', 'Enter the year as four digits, like 1994.'],
  ['94', 'Enter the year as four digits, like 1994.'],
  ['2010', 'You need to be 18 or older to take part.'],
  ['1906', 'Enter a year from 1907 on.'],
])('refuses %j', (text, message) => {
  expect(parseBirthYear(text, 2027)).toEqual({ ok: false, message });
});

test('accepts exactly the years that give an age from 18 to 120', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1890, max: 2040 }),
      (year) => parseBirthYear(String(year), 2027).ok === (year >= 1907 && year <= 2009),
    ),
    { seed: 1 },
  );
});
