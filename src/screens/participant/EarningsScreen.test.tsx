import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { subWeeks } from 'date-fns/subWeeks';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { pressButton, returnToApp } from '../../../test/screenActions';

const RETRY_BUTTON = { name: 'Retry the payout for How you get to work' };

function createParticipant(payoutStatus) {
  const api = new FakeApi();
  return { api, participant: api.addUser({ payoutStatus }) };
}

function renderEarnings(api, user) {
  return renderApp({ api, user, route: { screen: 'Earnings' } });
}

function findPayout(description) {
  return screen.findByRole('button', { name: `How you get to work, ${description}, Today` });
}

describe('totals', () => {
  test('splits the approved total into paid out and pending, beside the amount in review', async () => {
    const { api, participant } = createParticipant('active');
    api.addPayout({ participant, amountCents: 4475 });
    api.addPayout({ participant, amountCents: 350, status: 'failed' });
    api.addApplication({ participant, state: 'submitted' });

    await renderEarnings(api, participant);

    expect(await screen.findByLabelText('Total approved: $48.25')).toBeOnTheScreen();
    expect(screen.root).toHaveTextContent(/Paid out\$44\.75Pending\$3\.50In review\$2\.00/);
  });

  test('describes each of six weeks to a screen reader', async () => {
    const { api, participant } = createParticipant('active');
    api.addPayout({ participant, amountCents: 12_345, createdAt: subWeeks(Date.now(), 1).toISOString() });

    await renderEarnings(api, participant);

    const columns = await screen.findAllByRole('img', { name: /^Week of/ });
    expect(columns).toHaveLength(6);
    expect(columns[4]).toHaveAccessibleName(/: \$123\.45$/);
  });

  test('shows an error instead of zero when the totals fail', async () => {
    const { api, participant } = createParticipant('active');
    api.addPayout({ participant });
    api.network.failRequests('getEarnings', 'timeout');
    await renderEarnings(api, participant);
    await screen.findByText('That took too long');
    expect(screen.queryByText('$0.00')).toBeNull();
  });

  test('loads the totals on retry', async () => {
    const { api, participant } = createParticipant('active');
    api.addPayout({ participant });
    api.network.failRequests('getEarnings', 'timeout');
    await renderEarnings(api, participant);
    await screen.findByText('That took too long');

    api.network.clearFault('getEarnings');
    await pressButton('Try again');

    expect(await screen.findByText('+$2.00')).toBeOnTheScreen();
  });
});

describe('payout account', () => {
  test('names the amount that waits for an account', async () => {
    const { api, participant } = createParticipant('none');
    api.addPayout({ participant, status: 'pending' });

    await renderEarnings(api, participant);

    expect(await screen.findByText('$2.00 is waiting for you')).toBeOnTheScreen();
  });

  test('opens onboarding in the system browser', async () => {
    const { api, participant } = createParticipant('none');
    const { device } = await renderEarnings(api, participant);

    await pressButton('Set up payouts');

    expect(device.openUrl).toHaveBeenCalledWith('https://payments.example/onboarding');
  });

  test('shows the account as pending once onboarding has started', async () => {
    const { api, participant } = createParticipant('none');
    await renderEarnings(api, participant);

    await pressButton('Set up payouts');

    expect(await screen.findByText('Payout account pending')).toBeOnTheScreen();
  });

  test('shows the payout as paid when the user returns from onboarding', async () => {
    const { api, participant } = createParticipant('none');
    api.addPayout({ participant, status: 'pending' });
    await renderEarnings(api, participant);
    await findPayout('$2.00, Pending');

    api.activatePayoutAccount(participant);
    await returnToApp();

    expect(await findPayout('$2.00, Paid')).toBeOnTheScreen();
  });

  test('says so when the browser does not open', async () => {
    const { api, participant } = createParticipant('none');
    const { device } = await renderEarnings(api, participant);
    device.openUrl.mockRejectedValue(new Error('No activity handles the intent.'));

    await pressButton('Set up payouts');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'We couldn’t open your browser. Please try again.',
    );
  });

  test('disables set-up offline and says why', async () => {
    const { api, participant } = createParticipant('none');
    const app = await renderEarnings(api, participant);
    const button = await screen.findByRole('button', { name: 'Set up payouts' });

    await app.setOnline(false);

    expect(button).toBeDisabled();
    expect(screen.getByText('You’re offline. Connect to continue.')).toBeOnTheScreen();
  });
});

describe('payouts', () => {
  test('leads a participant with no payouts to Explore', async () => {
    const { api, participant } = createParticipant('active');
    const app = await renderEarnings(api, participant);

    await pressButton('Find a project');

    expect(app.getCurrentRoute().name).toBe('Explore');
  });

  test('loads the next page', async () => {
    const { api, participant } = createParticipant('active');
    api.database.pageSize = 1;
    api.addPayout({ participant, amountCents: 125 });
    api.addPayout({ participant, amountCents: 300 });

    await renderEarnings(api, participant);

    expect(await findPayout('$1.25, Paid')).toBeOnTheScreen();
  });

  test("opens a payout's application", async () => {
    const { api, participant } = createParticipant('active');
    const { applicationId } = api.addPayout({ participant });
    const app = await renderEarnings(api, participant);

    await fireEventAsync.press(await findPayout('$2.00, Paid'));

    expect(app.getCurrentRoute()).toMatchObject({ name: 'ApplicationDetail', params: { applicationId } });
  });

  test('updates a payout and the totals when it is paid while the screen is open', async () => {
    const { api, participant } = createParticipant('active');
    api.addPayout({ participant, status: 'pending' });
    await renderEarnings(api, participant);
    await findPayout('$2.00, Pending');

    api.transferPendingPayouts(participant);

    expect(await findPayout('$2.00, Paid')).toBeOnTheScreen();
    await waitFor(() => expect(screen.root).toHaveTextContent(/Paid out\$2\.00/));
  });

  test('pays a failed payout on Retry', async () => {
    const { api, participant } = createParticipant('active');
    api.addPayout({ participant, status: 'failed' });
    await renderEarnings(api, participant);

    await userEvent.press(await screen.findByRole('button', RETRY_BUTTON));

    expect(await findPayout('$2.00, Paid')).toBeOnTheScreen();
  });

  test('sends one request for two taps on Retry', async () => {
    const { api, participant } = createParticipant('active');
    api.addPayout({ participant, status: 'failed' });
    api.network.holdNextRequest('retryPayout');
    await renderEarnings(api, participant);

    await userEvent.press(await screen.findByRole('button', RETRY_BUTTON));
    await userEvent.press(screen.getByRole('button', RETRY_BUTTON));

    expect(api.network.getRequests('retryPayout')).toHaveLength(1);
  });

  test('reports a Retry that did not reach the server', async () => {
    const { api, participant } = createParticipant('active');
    api.addPayout({ participant, status: 'failed' });
    api.network.failNextRequest('retryPayout', 'unreachable');
    await renderEarnings(api, participant);

    await userEvent.press(await screen.findByRole('button', RETRY_BUTTON));

    expect(await screen.findByText(/^We can’t reach Tuppence/)).toBeOnTheScreen();
  });

  test('disables Retry offline', async () => {
    const { api, participant } = createParticipant('active');
    api.addPayout({ participant, status: 'failed' });
    const app = await renderEarnings(api, participant);
    await findPayout('$2.00, Failed');

    await app.setOnline(false);

    expect(screen.getByRole('button', RETRY_BUTTON)).toBeDisabled();
  });
});
