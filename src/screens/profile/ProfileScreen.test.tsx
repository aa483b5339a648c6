import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { getApplication } from '@/services/api/generated/sdk.gen';
import { editAnswer, receiveApplication } from '@/stores/answers/answerDrafts';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl, typeInto } from '../../../test/screenActions';

async function openProfile(userFields) {
  const api = new FakeApi();
  const user = api.addUser(userFields);
  const app = await renderApp({ api, user, route: { screen: 'Profile' } });
  return { api, user, app };
}

describe('attributes', () => {
  test('counts the filled attributes', async () => {
    await openProfile({ gender: null });

    expect(screen.getByText('3 of 4 complete')).toBeOnTheScreen();
  });

  test('saves a country found by search', async () => {
    const { user } = await openProfile({ country: 'US' });

    await pressButton('Country, United States');
    await typeInto('Search countries', 'fran');
    await pressControl('radio', 'France');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Country, France' })).toBeOnTheScreen();
    expect(user.country).toBe('FR');
  });

  test('adds a language to those already saved', async () => {
    await openProfile({ languages: ['en'] });

    await pressButton('Languages, English');
    await typeInto('Search languages', 'spanish');
    await pressControl('checkbox', 'Spanish');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Languages, English, Spanish' })).toBeOnTheScreen();
  });

  test('removes an attribute', async () => {
    await openProfile({ gender: 'female' });

    await pressButton('Gender, Female');
    await pressButton('Remove');

    expect(await screen.findByRole('button', { name: 'Gender, Add' })).toBeOnTheScreen();
  });

  test('says that providers see a recent change', async () => {
    await openProfile({ birthYear: 1994 });

    await pressButton('Birth year, 1994');

    expect(await screen.findByText(/Providers see if you changed this in the 7 days/)).toBeOnTheScreen();
  });

  test('keeps the typed year when saving fails', async () => {
    const { api } = await openProfile({ birthYear: 1994 });
    api.network.failNextRequest('updateProfile', 'unreachable');

    await pressButton('Birth year, 1994');
    await typeInto('Birth year', '1990');
    await pressButton('Save');

    expect(await screen.findByText(/We can’t reach Tuppence/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('1990');
  });

  test('disables Save while offline', async () => {
    const { app } = await openProfile({ birthYear: 1994 });
    await app.setOnline(false);

    await pressButton('Birth year, 1994');

    expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

test('saves a new name', async () => {
  await openProfile();

  await pressButton('Edit name');
  await typeInto('Your name', 'Maya Adeyemi');
  await pressButton('Save');

  expect(await screen.findByText('Maya Adeyemi')).toBeOnTheScreen();
});

test('keeps the chosen appearance after a restart', async () => {
  const { app } = await openProfile();
  await pressButton(/Appearance/);
  await pressControl('radio', 'Dark');
  app.device.setColorScheme.mockClear();

  await app.restartApp();

  expect(app.device.setColorScheme).toHaveBeenLastCalledWith('dark');
});

describe('role switch', () => {
  test('shows the other role’s tabs and stays on Profile', async () => {
    const { app } = await openProfile({ roles: ['participant', 'provider'] });

    await pressControl('radio', 'Provider');

    expect(await screen.findByRole('tab', { name: 'Projects' })).toBeOnTheScreen();
    expect(app.getCurrentRoute().name).toBe('Profile');
  });

  test('adds a role that the account lacks', async () => {
    const { user } = await openProfile({ roles: ['participant'] });

    await pressControl('radio', 'Provider');

    await waitFor(() => expect(user.roles).toEqual(['participant', 'provider']));
  });

  test('is remembered after a restart', async () => {
    const { app } = await openProfile({ roles: ['participant', 'provider'] });
    await pressControl('radio', 'Provider');

    await app.restartApp();

    expect(app.getCurrentRoute().name).toBe('Projects');
  });
});

describe('sign-out', () => {
  async function signOut(confirmLabel) {
    await pressButton('Sign out');
    await screen.findByRole('button', { name: 'Stay signed in' });
    await fireEventAsync.press(screen.getAllByRole('button', { name: confirmLabel }).at(-1));
    await screen.findByRole('button', { name: 'Continue with email' });
  }

  async function openProfileWithUnsyncedAnswer() {
    const { api, user } = await openProfile();
    const { id } = api.addApplication({ participant: user, project: api.addProject() });
    const { data: application } = await getApplication({ path: { id } });
    api.network.failRequests('saveAnswers', 'unreachable');
    await act(async () => {
      await receiveApplication(application);
      editAnswer(id, application.tasks[0], 'bus');
    });
    return { user };
  }

  test('revokes the session on the server', async () => {
    const { api } = await openProfile();

    await signOut('Sign out');

    await waitFor(() => expect(api.database.userIdByToken.size).toBe(0));
  });

  test('deletes the stored token', async () => {
    const { app } = await openProfile();

    await signOut('Sign out');

    await waitFor(() => expect(app.device.token).toBeNull());
  });

  test('unregisters from push while offline', async () => {
    const { app } = await openProfile();
    await app.setOnline(false);

    await signOut('Sign out');

    expect(app.device.push.unregister).toHaveBeenCalledTimes(1);
  });

  test('stays signed out after an offline sign-out and a restart', async () => {
    const { app } = await openProfile();
    await app.setOnline(false);
    await signOut('Sign out');

    await app.restartApp();

    expect(app.getCurrentRoute().name).toBe('Welcome');
  });

  test('revokes the session of an offline sign-out when the connection returns', async () => {
    const { api, app } = await openProfile();
    await app.setOnline(false);
    await signOut('Sign out');

    await app.setOnline(true);

    await waitFor(() => expect(api.database.userIdByToken.size).toBe(0));
  });

  test('warns about unsynced answers', async () => {
    await openProfileWithUnsyncedAnswer();

    await pressButton('Sign out');

    expect(await screen.findByText('Some answers aren’t sent yet')).toBeOnTheScreen();
  });

  test('warns about unsynced answers when the drafts cannot be read', async () => {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('disk I/O error'));
    await openProfile();
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('disk I/O error'));

    await pressButton('Sign out');

    expect(await screen.findByText('Some answers aren’t sent yet')).toBeOnTheScreen();
  });

  test('leaves nothing of the account in storage', async () => {
    const { user } = await openProfileWithUnsyncedAnswer();

    await signOut('Sign out and delete them');

    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toContain(user.id);
  });
});
