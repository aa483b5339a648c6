import fc from 'fast-check';

import { createTaskFormValues, parseOptions, taskFormSchema, toTaskFormValues } from './taskForm';

function parseTask(type, fields) {
  return taskFormSchema.safeParse({ ...createTaskFormValues(type), prompt: 'A question', ...fields });
}

function listOptions(optionCount) {
  return Array.from({ length: optionCount }, (_, index) => `Option ${index}`).join('\n');
}

test('parseOptions removes the bullets of a pasted list', () => {
  expect(parseOptions('• Coffee\n•\tTea')).toEqual(['Coffee', 'Tea']);
});

test('parseOptions keeps a leading minus sign or number', () => {
  expect(parseOptions('-5\n1. Never')).toEqual(['-5', '1. Never']);
});

test.each([
  ['rating', { prompt: '  ' }, 'prompt', 'Write the question for this task.'],
  ['rating', { prompt: '👍'.repeat(501) }, 'prompt', 'Use at most 500 characters.'],
  ['singleChoice', { options: 'Yes' }, 'options', 'Add at least 2 options, one per line.'],
  ['singleChoice', { options: 'Yes\nyes' }, 'options', '“yes” is listed twice.'],
  [
    'singleChoice',
    { options: `Yes\n${'a'.repeat(201)}` },
    'options',
    'Option 2 is longer than 200 characters.',
  ],
  [
    'singleChoice',
    { options: listOptions(51) },
    'options',
    'A task can have up to 50 options. This one has 51.',
  ],
  ['multiChoice', { options: 'A\nB', max: '3' }, 'max', 'Enter a whole number from 1 to 2.'],
  ['shortText', { max: '201' }, 'max', 'Enter a whole number from 1 to 200.'],
  ['longText', { min: '0' }, 'min', 'Enter a whole number from 1 to 4,000.'],
  ['number', { min: '5', max: '-5' }, 'min', 'The minimum is above the maximum.'],
  ['number', { min: '1,2.3' }, 'min', 'Enter a number, or leave this empty.'],
])('refuses a faulty %s task (case %#)', (type, fields, expectedField, expectedMessage) => {
  expect(parseTask(type, fields).error.issues).toMatchObject([
    { path: [expectedField], message: expectedMessage },
  ]);
});

test('accepts a prompt of 500 emoji', () => {
  expect(parseTask('rating', { prompt: '👍'.repeat(500) }).success).toBe(true);
});

test('leaves out the options and limits that the type does not use', () => {
  expect(parseTask('rating', { options: 'Yes', min: 'x' }).data).toMatchObject({ options: [], min: null });
});

test('opening and closing a number task keeps its limits', () => {
  const hundredths = fc.integer().map((value) => value / 100);
  fc.assert(
    fc.property(hundredths, hundredths, (first, second) => {
      const [min, max] = [Math.min(first, second), Math.max(first, second)];
      const task = { type: 'number', prompt: 'A question', options: [], required: true, min, max };
      expect(taskFormSchema.parse(toTaskFormValues(task))).toEqual(task);
    }),
    { seed: 1 },
  );
});
