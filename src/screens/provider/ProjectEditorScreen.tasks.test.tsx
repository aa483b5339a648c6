import { fireEventAsync, screen } from '@testing-library/react-native';

import * as taskSummary from '@/utils/editor/summarizeTask';

import { renderEditor, saveDraft, showSection } from '../../../test/editorActions';
import {
  pressButton,
  pressControl,
  typeInto,
  waitForRoute,
  waitForTextRemoval,
} from '../../../test/screenActions';

const HUNDRED_PROMPTS = Array.from({ length: 100 }, (_, index) => `Question ${index + 1}`);

async function renderTasks(prompts) {
  const editor = await renderEditor({ tasks: prompts.map((prompt) => ({ type: 'rating', prompt })) });
  await showSection('Tasks');
  return { ...editor, getSavedPrompts: () => editor.getSavedDraft().tasks.map((task) => task.prompt) };
}

afterEach(() => jest.restoreAllMocks());

test('adds a choice task from options pasted one per line', async () => {
  const { getSavedDraft } = await renderTasks([]);
  await pressButton('Add task: Single choice');
  await typeInto('Prompt', 'Do you drink coffee?');
  await typeInto('Options', 'Yes, often\r\n\r\n  No \r\n');
  await pressButton('Add task');
  await screen.findByText('Single choice · 2 options · Required');

  await saveDraft();

  expect(getSavedDraft().tasks).toEqual([
    {
      type: 'singleChoice',
      prompt: 'Do you drink coffee?',
      options: ['Yes, often', 'No'],
      required: true,
      min: null,
      max: null,
    },
  ]);
});

test('adds an optional number task with limits', async () => {
  await renderTasks([]);
  await pressButton('Add task: Number');
  await typeInto('Prompt', 'Cups per day');
  await typeInto('Lowest number', '0');
  await typeInto('Highest number', '12');
  await pressControl('switch', 'Required');

  await pressButton('Add task');

  expect(await screen.findByText('Number · 0 to 12 · Optional')).toBeOnTheScreen();
});

test('shows a task’s errors at its fields', async () => {
  await renderTasks([]);
  await pressButton('Add task: Multiple choice');

  await pressButton('Add task');

  expect(await screen.findByText('Write the question for this task.')).toBeOnTheScreen();
  expect(screen.getByText('Add at least 2 options, one per line.')).toBeOnTheScreen();
});

test('clears a reversed range’s error when the maximum is raised', async () => {
  await renderTasks([]);
  await pressButton('Add task: Number');
  await typeInto('Lowest number', '10');
  await typeInto('Highest number', '5');
  await pressButton('Add task');
  await screen.findByText('The minimum is above the maximum.');

  await typeInto('Highest number', '50');

  await waitForTextRemoval('The minimum is above the maximum.');
});

test('edits a task in place', async () => {
  const { getSavedPrompts } = await renderTasks(['First', 'Second']);
  await pressButton('Task 1: First');
  await typeInto('Prompt', 'Edited');
  await pressButton('Done');
  await screen.findByRole('button', { name: 'Task 1: Edited' });

  await saveDraft();

  expect(getSavedPrompts()).toEqual(['Edited', 'Second']);
});

test('asks before closing a task that has changes', async () => {
  await renderTasks(['First']);
  await pressButton('Task 1: First');
  await typeInto('Prompt', 'Edited');

  await fireEventAsync.press(screen.getAllByRole('button', { name: 'Close' })[1]);

  expect(await screen.findByText('What you changed in this task will be lost.')).toBeOnTheScreen();
});

test('puts a duplicate after its original', async () => {
  const { getSavedPrompts } = await renderTasks(['First', 'Second']);
  await pressButton('Task 1: First');
  await pressButton('Duplicate task');
  await screen.findByText('3 tasks');

  await saveDraft();

  expect(getSavedPrompts()).toEqual(['First', 'First', 'Second']);
});

test('deletes a task', async () => {
  const { getSavedPrompts } = await renderTasks(['First', 'Second']);
  await pressButton('Task 1: First');
  await pressButton('Delete task');

  await saveDraft();

  expect(getSavedPrompts()).toEqual(['Second']);
});

test('Undo puts a deleted task back in its position', async () => {
  await renderTasks(['First', 'Second', 'Third']);
  await pressButton('Task 2: Second');
  await pressButton('Delete task');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Task 2: Second' })).toBeOnTheScreen();
});

test.each([
  ['moveUp', ['Second', 'First', 'Third']],
  ['moveDown', ['First', 'Third', 'Second']],
])('reorders with the %s accessibility action', async (actionName, expectedPrompts) => {
  const { getSavedPrompts } = await renderTasks(['First', 'Second', 'Third']);
  await fireEventAsync(screen.getByRole('button', { name: 'Task 2: Second' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  await saveDraft();

  expect(getSavedPrompts()).toEqual(expectedPrompts);
});

test('previews unsaved tasks without saving them', async () => {
  const { app, getSavedDraft } = await renderTasks([]);
  await pressButton('Add task: Rating');
  await typeInto('Prompt', 'How focused are you?');
  await pressButton('Add task');

  await pressButton('Preview');

  await waitForRoute(app, 'TaskPreview');
  expect(app.getCurrentRoute().params.tasks).toMatchObject([{ prompt: 'How focused are you?', order: 0 }]);
  expect(getSavedDraft()).toBeUndefined();
});

describe('with 100 tasks', () => {
  test('offers no 101st task', async () => {
    await renderTasks(HUNDRED_PROMPTS);

    expect(screen.getByText('A project can have up to 100 tasks.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add task: Rating' })).toBeNull();
  });

  test('typing in one task renders no row of the list', async () => {
    await renderTasks(HUNDRED_PROMPTS);
    await pressButton('Task 1: Question 1');
    // Each row calls it once in every render.
    const summarizeTask = jest.spyOn(taskSummary, 'summarizeTask');

    await typeInto('Prompt', 'Edited');

    expect(summarizeTask).not.toHaveBeenCalled();
  });
});
