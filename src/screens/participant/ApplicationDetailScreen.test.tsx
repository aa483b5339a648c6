import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { renderApp } from '../../../test/renderApp';
import { renderTaskRunner, typeAnswer } from '../../../test/renderTaskRunner';
import { pressButton } from '../../../test/screenActions';

async function renderDetail({ tasks, payoutStatus = 'active', ...options }) {
  const api = new FakeApi();
  const user = api.addUser({ payoutStatus });
  const application = api.addApplication({
    project: api.addProject({ tasks }),
    participant: user,
    ...options,
  });
  return renderApp({
    api,
    user,
    route: { screen: 'ApplicationDetail', params: { applicationId: application.id } },
  });
}

test.each([
  ['submitted', 'In review'],
  ['approved', 'Approved'],
  ['rejected', 'Rejected'],
  ['expired', 'Expired'],
])('puts the %s state on the timeline', async (state, expectedStep) => {
  await renderDetail({ state });

  expect(await screen.findByText(expectedStep)).toBeOnTheScreen();
});

test("shows the participant's own answers", async () => {
  await renderDetail({ state: 'submitted', tasks: [{ type: 'multiChoice' }], answers: [['Bus', 'Bike']] });

  expect(await screen.findByText('Bus, Bike')).toBeOnTheScreen();
});

test('shows an answer that is only on this phone', async () => {
  const { app, route } = await renderTaskRunner();
  await app.setOnline(false);
  await typeAnswer('By tram');
  await pressButton('Close');

  await app.openRoute({ ...route, screen: 'ApplicationDetail' });

  expect(await screen.findByText('By tram')).toBeOnTheScreen();
});

test('leads to Earnings when the payout needs an account', async () => {
  const app = await renderDetail({ state: 'approved', payoutStatus: 'none' });

  await pressButton('Open Earnings');

  expect(app.getCurrentRoute().name).toBe('Earnings');
});

test('withdraws after a confirmation', async () => {
  await renderDetail({ answers: ['bus'] });
  await pressButton('Withdraw');

  await fireEventAsync.press(
    within(await screen.findByLabelText('Withdraw?')).getByRole('button', { name: 'Withdraw' }),
  );

  expect(await screen.findByText('Your answers were deleted when you withdrew.')).toBeOnTheScreen();
});
