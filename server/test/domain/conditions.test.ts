import fc from 'fast-check';
import { expect, test } from 'vitest';
import { assertConditionsAreValid } from '../../src/domain/conditions.ts';

const KNOWN_VALUES = {
  country: ['US', 'FR', 'CA'],
  gender: ['female', 'male'],
  language: ['en', 'fr', 'es'],
};

function validateConditions(...conditions) {
  const parsed = conditions
    .map((text) => text.split(' '))
    .map(([field, operator, ...value]) => ({ field, operator, value }));
  assertConditionsAreValid(parsed, KNOWN_VALUES);
}

test.each([
  ['age gte 30', 'age lte 30'],
  ['country in US FR', 'country notIn US'],
  ['language in en', 'language in fr'],
])('accepts "%s" with "%s"', (...conditions) => {
  expect(() => validateConditions(...conditions)).not.toThrow();
});

test.each([
  ['age gte 40', 'age lte 30'],
  ['country in US', 'country in FR'],
  ['gender notIn female', 'gender notIn male'],
  ['language in en', 'language notIn en fr'],
])('refuses "%s" with "%s", which nobody can meet', (...conditions) => {
  expect(() => validateConditions(...conditions)).toThrow('Nobody can meet');
});

test.each([
  ['age in 30', 'An age condition takes "at least" or "at most".'],
  ['age gte 17', 'Enter one age from 18 to 120.'],
  ['age gte 20 30', 'Enter one age from 18 to 120.'],
  ['country gte US', 'A country condition takes "is one of" or "is not one of".'],
  ['country in USA', '"USA" isn’t a country that we know.'],
])('refuses the malformed condition "%s"', (condition, message) => {
  expect(() => validateConditions(condition)).toThrow(message);
});

test('accepts a set of language conditions exactly when some set of languages meets it', () => {
  const profiles = [['en'], ['fr'], ['es'], ['en', 'fr'], ['en', 'es'], ['fr', 'es'], ['en', 'fr', 'es']];
  const condition = fc.record({
    field: fc.constant('language'),
    operator: fc.constantFrom('in', 'notIn'),
    value: fc.subarray(KNOWN_VALUES.language, { minLength: 1 }),
  });
  fc.assert(
    fc.property(fc.array(condition, { maxLength: 4 }), (conditions) => {
      const isSatisfiable = profiles.some((languages) =>
        conditions.every(
          ({ operator, value }) => languages.some((code) => value.includes(code)) === (operator === 'in'),
        ),
      );
      const validation = expect(() => assertConditionsAreValid(conditions, KNOWN_VALUES));
      if (isSatisfiable) validation.not.toThrow();
      else validation.toThrow('Nobody can meet');
    }),
    { seed: 20270111 },
  );
});
