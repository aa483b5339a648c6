import { screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl, typeInto } from '../../../test/screenActions';

async function openRoleSetup() {
  const api = new FakeApi();
  const user = api.addUser({
    roles: [],
    displayName: '',
    birthYear: null,
    country: null,
    gender: null,
    languages: [],
  });
  await renderApp({ api, user });
  return { api, user };
}

async function submitRoles(roleNames, displayName) {
  for (const roleName of roleNames) {
    await pressControl('checkbox', new RegExp(`^${roleName}`));
  }
  await typeInto('Your name', displayName);
  await pressButton('Continue');
}

test('asks for a role', async () => {
  await openRoleSetup();

  await submitRoles([], 'Maya');

  expect(await screen.findByText('Pick at least one.')).toBeOnTheScreen();
});

test.each([
  ['   ', 'Enter your name.'],
  ['a'.repeat(81), 'Use 80 characters or fewer.'],
])('refuses the name "%s"', async (displayName, expectedMessage) => {
  await openRoleSetup();

  await submitRoles(['Provider'], displayName);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('takes a provider straight to Projects', async () => {
  const { user } = await openRoleSetup();

  await submitRoles(['Provider'], ' Northfield Research ');

  expect(await screen.findByRole('tab', { name: 'Projects', selected: true })).toBeOnTheScreen();
  expect(user).toMatchObject({ roles: ['provider'], displayName: 'Northfield Research' });
});

test('lets a participant skip the attributes', async () => {
  const { user } = await openRoleSetup();
  await submitRoles(['Participant', 'Provider'], 'Maya');

  await pressButton('Skip for now');

  expect(await screen.findByRole('tab', { name: 'Explore', selected: true })).toBeOnTheScreen();
  expect(user.roles).toEqual(['participant', 'provider']);
});

test('saves a participant’s attributes', async () => {
  const { user } = await openRoleSetup();
  await submitRoles(['Participant'], 'Maya');

  await pressButton('Birth year, Add');
  await typeInto('Birth year', '1994');
  await pressButton('Save');
  await pressButton('Finish');

  await screen.findByRole('tab', { name: 'Explore' });
  expect(user).toMatchObject({ roles: ['participant'], birthYear: 1994 });
});

test('keeps the form when saving fails', async () => {
  const { api } = await openRoleSetup();
  api.network.failNextRequest('updateProfile', 'timeout');

  await submitRoles(['Provider'], 'Northfield Research');

  expect(await screen.findByText(/This is taking too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Northfield Research');
});

test('returns to Welcome for another account', async () => {
  await openRoleSetup();

  await pressButton('Use another account');

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});
