import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl, typeInto, waitForTextRemoval } from '../../../test/screenActions';

let api;

beforeEach(() => {
  api = new FakeApi();
});

function openExplore(user = api.addUser()) {
  return renderApp({ api, user });
}

function addTwoProjects() {
  api.addProject({ title: 'Sleep habits', rewardCents: 200, category: 'academic' });
  api.addProject({ title: 'Morning coffee', rewardCents: 600, category: 'industry' });
}

async function typeSearch(text) {
  await typeInto('Search projects', text);
}

describe('a row', () => {
  test('shows the provider, reward, hourly rate, time and free slots', async () => {
    api.addProject({ title: 'Sleep habits', rewardCents: 200, estMinutes: 8, slots: 42 });
    await openExplore();

    expect(await screen.findByRole('button', { name: /Sleep habits/ })).toHaveTextContent(
      'Sleep habitsNorthfield Research$2.00$15.00/hr8 min42 slots leftYou qualify',
    );
  });

  test('says when the viewer is not eligible', async () => {
    api.addProject({ conditions: [{ field: 'country', operator: 'in', value: ['US'] }] });
    await openExplore(api.addUser({ country: 'FR' }));

    expect(await screen.findByText('Not eligible')).toBeOnTheScreen();
  });

  test('hints when only a missing attribute stands in the way', async () => {
    api.addProject({ conditions: [{ field: 'country', operator: 'in', value: ['US'] }] });
    await openExplore(api.addUser({ country: null }));

    expect(await screen.findByText('Complete your profile and you may qualify.')).toBeOnTheScreen();
  });

  test('marks the viewer’s own project', async () => {
    const user = api.addUser();
    api.addProject({ provider: user });
    await openExplore(user);

    expect(await screen.findByText('Your project')).toBeOnTheScreen();
  });

  test('marks a project that the viewer has applied to', async () => {
    const participant = api.addUser();
    api.addApplication({ project: api.addProject(), participant });
    await openExplore(participant);

    expect(await screen.findByText('In progress')).toBeOnTheScreen();
  });
});

describe('search', () => {
  beforeEach(addTwoProjects);

  test('narrows the list as the user types', async () => {
    await openExplore();
    await screen.findByText('Sleep habits');

    await typeSearch('coff');

    await waitForTextRemoval('Sleep habits');
    expect(screen.getByText('Morning coffee')).toBeOnTheScreen();
  });

  test('keeps the old results until the new ones arrive', async () => {
    await openExplore();
    await screen.findByText('Sleep habits');
    api.network.holdNextRequest('searchProjects');

    await typeSearch('coff');

    await screen.findByLabelText('Searching');
    expect(screen.getByText('Sleep habits')).toBeOnTheScreen();
  });

  test('ignores a late reply to an earlier search', async () => {
    await openExplore();
    await screen.findByText('Sleep habits');
    const releaseReply = api.network.holdNextRequest('searchProjects');
    await typeSearch('coff');
    await screen.findByLabelText('Searching');
    await typeSearch('sleep');
    await waitForTextRemoval('Morning coffee');

    await act(async () => releaseReply());

    expect(screen.queryByText('Morning coffee')).toBeNull();
  });

  test('refuses text past the limit', async () => {
    await openExplore();

    await typeSearch('a'.repeat(201));

    expect(screen.getByText('Search with 200 characters or fewer.')).toBeOnTheScreen();
  });

  test('offers an earlier search when the field is focused and empty', async () => {
    await openExplore();
    await typeSearch('coffee');
    await fireEventAsync(screen.getByLabelText('Search projects'), 'submitEditing');
    await pressButton('Clear search');

    await fireEventAsync(screen.getByLabelText('Search projects'), 'focus');
    await pressButton('coffee');

    expect(screen.getByLabelText('Search projects')).toHaveDisplayValue('coffee');
  });

  test('brings every project back from an empty result', async () => {
    await openExplore();
    await pressControl('checkbox', 'Industry');
    await typeSearch('gardening');
    await screen.findByText('No open projects match.');

    await pressButton('Clear filters');

    expect(await screen.findByText('2 open projects')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  beforeEach(addTwoProjects);

  test('count the matches before they are applied', async () => {
    await openExplore();
    await pressButton('Filters');

    await pressControl('radio', '$5');

    expect(await screen.findByRole('button', { name: 'Show 1 project' })).toBeOnTheScreen();
  });

  test('take a typed minimum reward', async () => {
    await openExplore();
    await pressButton('Filters');
    await pressControl('radio', 'Other');

    await typeInto('Minimum reward (USD)', '$2.50');
    await pressButton('Show 1 project');

    expect(await screen.findByRole('button', { name: '$2.50+' })).toBeOnTheScreen();
  });

  test('refuse a minimum above every possible reward', async () => {
    await openExplore();
    await pressButton('Filters');
    await pressControl('radio', 'Other');

    await typeInto('Minimum reward (USD)', '501');

    expect(screen.getByText('No project pays more than $500.')).toBeOnTheScreen();
  });

  test('survive a restart', async () => {
    const app = await openExplore();
    await pressControl('checkbox', 'Industry');

    await app.restartApp();

    expect(await screen.findByRole('checkbox', { name: 'Industry' })).toBeChecked();
  });

  test('send the chosen sort to the server', async () => {
    await openExplore();
    await pressButton('Sort by: Newest');

    await pressControl('radio', 'Best per hour');

    await waitFor(() =>
      expect(api.network.getRequests('searchProjects').at(-1).query.sort).toBe('bestPerHour'),
    );
  });
});
