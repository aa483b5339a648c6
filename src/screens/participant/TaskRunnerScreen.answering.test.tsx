import { screen, waitFor } from '@testing-library/react-native';

import * as taskDescriptions from '@/utils/answers/describeTask';

import { renderTaskRunner, typeAnswer } from '../../../test/renderTaskRunner';
import { pressButton, pressControl } from '../../../test/screenActions';

afterEach(() => jest.restoreAllMocks());

describe('controls', () => {
  test('saves the chosen option', async () => {
    const { getServerValues } = await renderTaskRunner({ tasks: [{ type: 'singleChoice' }] });

    await pressControl('radio', 'Train');

    await waitFor(() => expect(getServerValues()).toEqual(['Train']));
  });

  test('saves ticked options in the order of the task', async () => {
    const { getServerValues } = await renderTaskRunner({ tasks: [{ type: 'multiChoice' }] });

    await pressControl('checkbox', 'Bike');
    await pressControl('checkbox', 'Bus');

    await waitFor(() => expect(getServerValues()).toEqual([['Bus', 'Bike']]));
  });

  test('disables the other options at the selection limit', async () => {
    await renderTaskRunner({ tasks: [{ type: 'multiChoice', max: 1 }] });

    await pressControl('checkbox', 'Bus');

    expect(screen.getByRole('checkbox', { name: 'Bike' })).toBeDisabled();
  });

  test('saves a rating', async () => {
    const { getServerValues } = await renderTaskRunner({ tasks: [{ type: 'rating' }] });

    await pressControl('radio', '4 of 5');

    await waitFor(() => expect(getServerValues()).toEqual([4]));
  });

  test('clears an optional rating', async () => {
    await renderTaskRunner({ tasks: [{ type: 'rating', required: false }] });
    await pressControl('radio', '4 of 5');

    await pressButton('Clear answer');

    expect(screen.getByRole('radio', { name: '4 of 5' })).not.toBeChecked();
  });

  test('enters a negative number with the sign button', async () => {
    const { getServerValues } = await renderTaskRunner({ tasks: [{ type: 'number', min: -10 }] });
    await typeAnswer('5');

    await pressButton('Switch between positive and negative');

    await waitFor(() => expect(getServerValues()).toEqual([-5]));
  });

  test("states a number's range", async () => {
    await renderTaskRunner({ tasks: [{ type: 'number', min: 0, max: 10 }] });

    expect(screen.getByText('A number from 0 to 10 · Required')).toBeOnTheScreen();
  });

  test('counts an emoji as one character', async () => {
    await renderTaskRunner({ tasks: [{ type: 'longText' }] });

    await typeAnswer('👍👍');

    expect(screen.getByText('2 / 4,000')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test('shows an error for an unreadable number', async () => {
    await renderTaskRunner({ tasks: [{ type: 'number' }] });

    await typeAnswer('1,2.3');

    expect(await screen.findByText('Enter a number, like 12 or 7.5.')).toBeOnTheScreen();
  });

  test('stays on a task whose answer is too short', async () => {
    await renderTaskRunner({ tasks: [{ min: 10 }, {}] });
    await typeAnswer('bus');

    await pressButton('Next');

    expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
  });

  test('moves on once the error has been shown', async () => {
    await renderTaskRunner({ tasks: [{ min: 10 }, {}] });
    await typeAnswer('bus');
    await pressButton('Next');

    await pressButton('Fix later');

    expect(screen.getByText('Task 2 of 2')).toBeOnTheScreen();
  });
});

describe('paging', () => {
  test('moves past an unanswered required task', async () => {
    await renderTaskRunner({ tasks: [{}, {}] });

    await pressButton('Next');

    expect(screen.getByText('Task 2 of 2')).toBeOnTheScreen();
  });

  test('shows the answer again after Back', async () => {
    await renderTaskRunner({ tasks: [{}, {}] });
    await typeAnswer('bus');
    await pressButton('Next');

    await pressButton('Back');

    expect(screen.getByDisplayValue('bus')).toBeOnTheScreen();
  });

  test('renders no other task while typing and paging in a 100-task project', async () => {
    const describeTask = jest.spyOn(taskDescriptions, 'describeTask');
    await renderTaskRunner({ tasks: Array(100).fill({}) });

    await typeAnswer('bus');
    await pressButton('Next');
    await typeAnswer('train');

    const renderedPrompts = new Set(describeTask.mock.calls.map(([task]) => task.prompt));
    expect([...renderedPrompts]).toEqual(['Question 1', 'Question 2']);
  });

  test('mounts only the current task of a 100-task project', async () => {
    await renderTaskRunner({ tasks: Array(100).fill({}) });

    await pressButton('Next');

    expect(screen.getAllByText(/Question \d+/, { includeHiddenElements: true })).toHaveLength(1);
  });

  test('opens any task of a long project from the task list', async () => {
    await renderTaskRunner({ tasks: Array(100).fill({}) });
    await pressButton('See all tasks');

    await pressButton('7. Question 7');

    expect(screen.getByText('Task 7 of 100')).toBeOnTheScreen();
  });
});
