import fc from 'fast-check';

import * as locale from '@/utils/locale';

import { findAnswerProblem, normalizeAnswer } from '../../../server/src/domain/answers';
import { checkAnswer, toRawAnswer } from './checkAnswer';

function createTask(fields) {
  return {
    id: 'task',
    order: 0,
    prompt: 'Question',
    options: ['A', 'B', 'C'],
    required: true,
    min: null,
    max: null,
    ...fields,
  };
}

afterEach(() => jest.restoreAllMocks());

test('accepts 0 for a required number', () => {
  expect(checkAnswer(createTask({ type: 'number', min: 0, max: 10 }), '0')).toEqual({ value: 0 });
});

test('reads 2,5 as 2.5 in a German locale', () => {
  jest.spyOn(locale, 'getDecimalSeparator').mockReturnValue(',');

  expect(checkAnswer(createTask({ type: 'number' }), '2,5')).toEqual({ value: 2.5 });
});

test('reports 1,2.3 as invalid, even for an optional task', () => {
  const { problem } = checkAnswer(createTask({ type: 'number', required: false }), '1,2.3');

  expect(problem).toEqual({ kind: 'invalid', message: 'Enter a number, like 12 or 7.5.' });
});

test('accepts a shortText of 200 emoji', () => {
  expect(checkAnswer(createTask({ type: 'shortText' }), '👍'.repeat(200)).problem).toBeUndefined();
});

test('treats whitespace as no answer', () => {
  expect(checkAnswer(createTask({ type: 'longText' }), ' \n\t')).toEqual({
    value: null,
    problem: { kind: 'missing', message: 'Answer required' },
  });
});

test('treats zero-width characters as no answer', () => {
  expect(checkAnswer(createTask({ type: 'shortText' }), '\u200b \u200d').value).toBeNull();
});

test('treats an empty optional selection as no answer', () => {
  expect(checkAnswer(createTask({ type: 'multiChoice', required: false, min: 2 }), [])).toEqual({
    value: null,
  });
});

test.each([
  [{ type: 'shortText' }, '👍'.repeat(201), 'Use at most 200 characters.'],
  [{ type: 'longText' }, 'a'.repeat(4001), 'Use at most 4,000 characters.'],
  [{ type: 'longText', min: 20 }, 'Too short', 'Write at least 20 characters.'],
  [{ type: 'number', min: -5 }, '-5.5', 'Enter -5 or more.'],
  [{ type: 'number', max: 10 }, '11', 'Enter 10 or less.'],
  [{ type: 'number' }, '1234567890123456', 'That number has too many digits.'],
  [{ type: 'multiChoice', min: 2 }, ['A'], 'Choose at least 2.'],
  [{ type: 'multiChoice', max: 2 }, ['A', 'B', 'C'], 'Choose at most 2.'],
])('names the limit of %j', (fields, input, expectedMessage) => {
  expect(checkAnswer(createTask(fields), input).problem.message).toBe(expectedMessage);
});

test('accepts exactly the text that the server accepts', () => {
  const task = createTask({ type: 'shortText', min: 3, max: 6 });
  const text = fc.string({ unit: fc.constantFrom('a', ' ', '\n', '\0', '👍', '\u00a0', '\u200d', '\ud83d') });

  fc.assert(
    fc.property(text, (input) => {
      const { value, problem } = checkAnswer(task, input);

      expect(problem === undefined).toBe(findAnswerProblem(task, normalizeAnswer(value)) === null);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('reads a synced number back as the same number', () => {
  const task = createTask({ type: 'number' });

  fc.assert(
    fc.property(fc.integer(), (thousandths) => {
      const value = thousandths / 1000;

      expect(checkAnswer(task, toRawAnswer(task, value))).toEqual({ value });
    }),
    { seed: 4 },
  );
});
