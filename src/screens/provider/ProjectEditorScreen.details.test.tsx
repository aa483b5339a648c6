import { fireEventAsync, screen } from '@testing-library/react-native';

import * as locale from '@/utils/locale';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { fillDetails, renderEditor, saveDraft, showSection } from '../../../test/editorActions';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl, typeInto, waitForRoute } from '../../../test/screenActions';

afterEach(() => jest.restoreAllMocks());

describe('reward', () => {
  test.each([
    ['2', 200],
    ['2.5', 250],
    ['$2.50', 250],
    [' 2.50 ', 250],
    ['1.15', 115],
  ])('saves %j as %i cents', async (reward, expectedCents) => {
    const { getSavedDraft } = await renderEditor();
    await fillDetails({ reward });

    await saveDraft();

    expect(getSavedDraft().rewardCents).toBe(expectedCents);
  });

  test('saves "2,50" as 250 cents in a German locale', async () => {
    jest.spyOn(locale, 'getDecimalSeparator').mockReturnValue(',');
    const { getSavedDraft } = await renderEditor();
    await fillDetails({ reward: '2,50' });

    await saveDraft();

    expect(getSavedDraft().rewardCents).toBe(250);
  });

  test.each([
    ['0.975', 'Use whole cents: at most two decimal places.'],
    ['0.20', 'The minimum reward is $0.50.'],
    ['500.01', 'The maximum reward is $500.00.'],
    ['two', 'Enter an amount in dollars, like 2.50.'],
  ])('blocks Save for %j', async (reward, expectedMessage) => {
    const { getSavedDraft } = await renderEditor();
    await fillDetails({ reward });

    await pressButton('Save');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(getSavedDraft()).toBeUndefined();
  });

  test('shows the server’s total of $12.10 for $1.15 and 10 slots', async () => {
    await renderEditor();

    await fillDetails({ reward: '1.15', slots: '10' });

    expect(await screen.findByText('$12.10')).toBeOnTheScreen();
  });

  test('shows the hourly rate', async () => {
    await renderEditor({ rewardCents: 200, estMinutes: 15 });

    expect(screen.getByText('That pays $8.00/hr.')).toBeOnTheScreen();
  });

  test('warns below $8 an hour', async () => {
    await renderEditor();
    await fillDetails({ reward: '0.50' });

    expect(screen.getByText(/\$5\.00\/hr\. Projects under \$8 an hour/)).toBeOnTheScreen();
  });

  test('saves a reward below $8 an hour', async () => {
    const { getSavedDraft } = await renderEditor();
    await fillDetails({ reward: '0.50' });

    await saveDraft();

    expect(getSavedDraft().rewardCents).toBe(50);
  });
});

describe('saving', () => {
  test('sends every field of the details', async () => {
    const { getSavedDraft } = await renderEditor();
    await fillDetails({ title: '  Caffeine and focus ', slots: '1,000' });
    await typeInto('Description', 'Three quick questions.');
    await typeInto('Consent text (optional)', 'I agree.');
    await pressButton('Category, Academic');
    await pressControl('radio', 'Industry');
    await pressButton(/^Deadline/);
    await fireEventAsync.changeText(screen.getByTestId('date-picker'), '2099-03-15');

    await saveDraft();

    expect(getSavedDraft()).toMatchObject({
      title: 'Caffeine and focus',
      description: 'Three quick questions.',
      category: 'industry',
      slots: 1000,
      estMinutes: 6,
      deadline: '2099-03-15',
      consentText: 'I agree.',
    });
  });

  test('moves to the section of the first error', async () => {
    await renderEditor();
    await showSection('Tasks');

    await pressButton('Save');

    expect(await screen.findByText('Use at least 5 characters for the title.')).toBeOnTheScreen();
  });

  test('keeps a title that is too long, and says why it cannot be saved', async () => {
    await renderEditor();
    await fillDetails({ title: '👍'.repeat(121) });

    await pressButton('Save');

    expect(await screen.findByText('Use at most 120 characters.')).toBeOnTheScreen();
    expect(screen.getByText('121 / 120')).toBeOnTheScreen();
  });

  test('updates the same draft on a second Save', async () => {
    const { api } = await renderEditor();
    await fillDetails();
    await saveDraft();

    await typeInto('Title', 'Tea and focus');
    await pressButton('Close');
    await pressButton('Save and close');

    await screen.findByText('Tea and focus');
    expect(api.network.getRequests('createProject')).toHaveLength(1);
  });

  test('shows a failed save and keeps what was typed', async () => {
    const { api } = await renderEditor();
    await fillDetails({ title: 'Caffeine and focus' });
    api.network.failNextRequest('createProject', 'timeout');

    await pressButton('Save');

    expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Caffeine and focus');
  });

  test('disables Save and Publish offline, and says why', async () => {
    const { app } = await renderEditor({});
    await showSection('Tasks');

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
    expect(screen.getByText(/Connect to save or publish/)).toBeOnTheScreen();
  });
});

test('loads the project on retry after a failure', async () => {
  const api = new FakeApi();
  const provider = api.addProvider();
  const project = api.addProject({ provider, state: 'draft', title: 'Caffeine and focus' });
  api.network.failNextRequest('getOwnedProject', 'timeout');
  await renderApp({
    api,
    user: provider,
    route: { screen: 'ProjectEditor', params: { projectId: project.id } },
  });

  await pressButton('Try again');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Caffeine and focus');
});

describe('a published project', () => {
  test('offers only its title and description, and says why', async () => {
    await renderEditor({ state: 'published' });

    expect(screen.getByText('Only the title and description can change')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Reward (USD)')).toBeNull();
  });

  test('saves a new title and closes', async () => {
    const { app, project } = await renderEditor({ state: 'published' });
    await typeInto('Title', 'Tea and focus');

    await pressButton('Save changes');

    await waitForRoute(app, 'Projects');
    expect(project.title).toBe('Tea and focus');
  });
});
