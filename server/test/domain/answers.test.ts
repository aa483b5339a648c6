import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findAnswerProblem, normalizeAnswer } from '../../src/domain/answers.ts';

function findMessage(task, value) {
  const rules = { options: ['Tea', 'Coffee', 'Water'], required: true, min: null, max: null, ...task };
  return findAnswerProblem(rules, normalizeAnswer(value))?.message;
}

test.each([
  ['a listed option', { type: 'singleChoice' }, 'Tea'],
  ['several listed options', { type: 'multiChoice' }, ['Tea', 'Water']],
  ['no selection for an optional task', { type: 'multiChoice', required: false, min: 2 }, []],
  ['200 emoji of short text', { type: 'shortText' }, '👍'.repeat(200)],
  ['4,000 characters of long text', { type: 'longText' }, 'a'.repeat(4000)],
  ['the highest rating', { type: 'rating' }, 5],
  ['zero for a required number', { type: 'number', min: 0, max: 10 }, 0],
  ['a negative fraction', { type: 'number' }, -2.5],
])('accepts %s', (_description, task, value) => {
  expect(findMessage(task, value)).toBeUndefined();
});

test.each([
  ['an unlisted option', { type: 'singleChoice' }, 'Juice', 'Choose one of the options.'],
  ['a list for a single choice', { type: 'singleChoice' }, ['Tea'], 'Choose one of the options.'],
  ['no selection for a required task', { type: 'multiChoice' }, [], 'This task needs an answer.'],
  ['too many selections', { type: 'multiChoice', max: 1 }, ['Tea', 'Water'], 'Choose at most 1.'],
  [
    'one option twice as two selections',
    { type: 'multiChoice', min: 2 },
    ['Tea', 'Tea'],
    'Choose at least 2.',
  ],
  ['whitespace for a required text', { type: 'shortText' }, ' \n\t', 'This task needs an answer.'],
  ['201 emoji of short text', { type: 'shortText' }, '👍'.repeat(201), 'Use at most 200 characters.'],
  ['4,001 characters of long text', { type: 'longText' }, 'a'.repeat(4001), 'Use at most 4,000 characters.'],
  ['text under its minimum length', { type: 'longText', min: 20 }, 'Fine', 'Write at least 20 characters.'],
  ['a rating of 0', { type: 'rating' }, 0, 'Choose a rating from 1 to 5.'],
  ['a fractional rating', { type: 'rating' }, 3.5, 'Choose a rating from 1 to 5.'],
  ['a number under its minimum', { type: 'number', min: 0 }, -1, 'Enter 0 or more.'],
  ['a number over its maximum', { type: 'number', max: 10 }, 10.5, 'Enter 10 or less.'],
  ['text for a number', { type: 'number' }, '5', 'Enter a number.'],
])('refuses %s', (_description, task, value, message) => {
  expect(findMessage(task, value)).toBe(message);
});

test('normalizes any text to a value that PostgreSQL can store', () => {
  const codeUnit = fc.constantFrom('\0', '\ud83d', '\udc4d', ' ', 'a', '\n');
  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), (text) => {
      const normalized = normalizeAnswer(text) ?? '';
      expect(normalized.isWellFormed() && !normalized.includes('\0')).toBe(true);
    }),
    { seed: 20270111 },
  );
});
