import { fireEventAsync, screen } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton, waitForRoute } from '../../../test/screenActions';

function openAccount(api, user) {
  return renderApp({ api, user, route: { screen: 'Account' } });
}

describe('hidden providers', () => {
  async function openAccountWithHiddenProvider(api) {
    const user = api.addUser();
    const provider = api.addProvider({ displayName: 'Ember Roasters' });
    api.database.hiddenProviders.push({ userId: user.id, providerId: provider.id });
    await openAccount(api, user);
  }

  test('unhides a provider', async () => {
    await openAccountWithHiddenProvider(new FakeApi());

    await pressButton('Unhide Ember Roasters');

    expect(await screen.findByText('You haven’t hidden anyone')).toBeOnTheScreen();
  });

  test('hides the provider again on Undo', async () => {
    const api = new FakeApi();
    await openAccountWithHiddenProvider(api);
    await pressButton('Unhide Ember Roasters');
    await screen.findByText('You haven’t hidden anyone');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Unhide Ember Roasters' })).toBeOnTheScreen();
  });

  test('retries a list that failed to load', async () => {
    const api = new FakeApi();
    api.network.failNextRequest('listHiddenProviders', 'timeout');
    await openAccountWithHiddenProvider(api);

    await pressButton('Retry');

    expect(await screen.findByText('Ember Roasters')).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  async function openDeletionWithUnpaidReward(payoutStatus) {
    const api = new FakeApi();
    const user = api.addUser({ payoutStatus });
    api.addPayout({ participant: user, status: 'pending', amountCents: 350 });
    const app = await openAccount(api, user);
    await pressButton(/^Delete account/);
    return app;
  }

  test('deletes the account and returns to Welcome', async () => {
    const api = new FakeApi();
    await openAccount(api, api.addUser());

    await pressButton(/^Delete account/);
    await fireEventAsync.press(
      await screen.findByRole('button', { name: 'Delete my account', disabled: false }),
    );

    expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
    expect(api.network.getRequests('deleteAccount')).toHaveLength(1);
  });

  test('names the amount that is lost without a payout account', async () => {
    await openDeletionWithUnpaidReward('none');

    expect(await screen.findByRole('button', { name: 'Delete and lose $3.50' })).toBeOnTheScreen();
  });

  test('offers payout set-up first', async () => {
    const app = await openDeletionWithUnpaidReward('none');

    await pressButton('Set up payouts first');

    await waitForRoute(app, 'Earnings');
  });

  test('says that an active payout account is still paid', async () => {
    await openDeletionWithUnpaidReward('active');

    expect(
      await screen.findByText(/\$3\.50 is unpaid or in review.*still goes to your payout account/),
    ).toBeOnTheScreen();
  });

  test('names the refund for a provider’s open project', async () => {
    const api = new FakeApi();
    const provider = api.addProvider();
    api.addProject({ provider, rewardCents: 200, slots: 10 });
    await openAccount(api, provider);

    await pressButton(/^Delete account/);

    expect(await screen.findByText('Your open project closes, and $21.00 is refunded.')).toBeOnTheScreen();
  });

  test('cannot be confirmed while the balance is unknown', async () => {
    const api = new FakeApi();
    api.network.failRequests('getDeletionSummary', 'timeout');
    await openAccount(api, api.addUser());

    await pressButton(/^Delete account/);

    await screen.findByText('We need to check your balance first');
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });
});
