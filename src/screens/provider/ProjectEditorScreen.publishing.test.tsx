import { screen, waitFor } from '@testing-library/react-native';

import { parseDeepLink } from '@/navigation/parseDeepLink';

import { renderEditor, showSection } from '../../../test/editorActions';
import { pressButton, typeInto, waitForRoute, waitForTextRemoval } from '../../../test/screenActions';

const PAY_BUTTON = 'Pay $21.00 and publish';

async function pressPublish() {
  await showSection('Tasks');
  await pressButton('Publish');
}

/** Opens the funding summary of a draft with a $2.00 reward and 10 slots. */
async function renderFunding(chargeOutcome = 'succeeded') {
  const editor = await renderEditor({ rewardCents: 200, slots: 10 });
  editor.api.database.payments.chargeOutcome = chargeOutcome;
  await pressPublish();
  await screen.findByRole('button', { name: PAY_BUTTON, disabled: false });
  return editor;
}

async function startCheckout() {
  const editor = await renderFunding('actionRequired');
  await pressButton(PAY_BUTTON);
  await screen.findByText('Payment not finished');
  return editor;
}

describe('Publish', () => {
  test('needs a task', async () => {
    await renderEditor({ tasks: [] });

    await pressPublish();

    expect(await screen.findByText('Add at least one task before you publish.')).toBeOnTheScreen();
  });

  test('moves to a deadline that has passed', async () => {
    await renderEditor({ deadline: '2020-01-31' });

    await pressPublish();

    expect(await screen.findByText('The deadline has passed. Pick a later date.')).toBeOnTheScreen();
  });

  test('saves changes, then shows their rewards, fee and total', async () => {
    await renderEditor({ slots: 10 });
    await typeInto('Reward (USD)', '1.15');

    await pressPublish();

    expect(await screen.findByText('Rewards · $1.15 × 10 slots')).toBeOnTheScreen();
    expect(screen.getByText('Fee · $0.06 × 10 slots')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pay $12.10 and publish' })).toBeOnTheScreen();
  });

  test('does not save an unchanged draft, whose charge may be open', async () => {
    const { getSavedDraft } = await renderFunding();

    expect(getSavedDraft()).toBeUndefined();
  });
});

describe('payment', () => {
  test('opens the project’s page when it succeeds', async () => {
    const { app, project } = await renderFunding();

    await pressButton(PAY_BUTTON);

    await waitForRoute(app, 'OwnedProject');
    expect(project.state).toBe('published');
  });

  test('asks for push permission after publishing', async () => {
    const { app } = await renderFunding();

    await pressButton(PAY_BUTTON);

    await waitFor(() => expect(app.device.push.requestPermission).toHaveBeenCalledTimes(1));
  });

  test('keeps the draft when it is declined', async () => {
    const { project } = await renderFunding('declined');

    await pressButton(PAY_BUTTON);

    expect(await screen.findByText('Payment declined')).toBeOnTheScreen();
    expect(project.state).toBe('draft');
  });

  test('can be tried again after a decline', async () => {
    const { api, app } = await renderFunding('declined');
    await pressButton(PAY_BUTTON);
    await screen.findByText('Payment declined');
    api.database.payments.chargeOutcome = 'succeeded';

    await pressButton('Try paying $21.00 again');

    await waitForRoute(app, 'OwnedProject');
  });

  test('says that the outcome is unknown when the request times out', async () => {
    const { api } = await renderFunding();
    api.network.failNextRequest('publishProject', 'timeout');

    await pressButton(PAY_BUTTON);

    expect(await screen.findByText('We couldn’t confirm your payment')).toBeOnTheScreen();
  });

  test('finds the project published when only the response was lost', async () => {
    const { api, app } = await renderFunding();
    api.network.failNextRequest('publishProject', 'droppedResponse');

    await pressButton(PAY_BUTTON);

    await waitForRoute(app, 'OwnedProject');
  });

  test('waits for a pending charge to succeed', async () => {
    const { api, app, project } = await renderFunding('pending');
    await pressButton(PAY_BUTTON);
    await screen.findByText('Confirming your payment');

    api.recordChargeOutcome(project, 'succeeded');

    await waitForRoute(app, 'OwnedProject');
  });

  test('shows the refusal when the draft changed on another phone', async () => {
    const { project } = await renderFunding();
    project.revision += 1;

    await pressButton(PAY_BUTTON);

    expect(await screen.findByText(/This draft has changed/)).toBeOnTheScreen();
  });

  test('ignores a press on Pay while the sheet is opening', async () => {
    const { api } = await renderEditor({ rewardCents: 200, slots: 10 });
    await pressPublish();

    await pressButton(PAY_BUTTON);

    expect(api.network.getRequests('publishProject')).toEqual([]);
  });

  test('is not sent after "Not now"', async () => {
    const { api } = await renderFunding();

    await pressButton('Not now');

    await waitForTextRemoval('Fund and publish');
    expect(api.network.getRequests('publishProject')).toEqual([]);
  });

  test('is disabled offline', async () => {
    const { app } = await renderFunding();

    await app.setOnline(false);

    expect(screen.getByRole('button', { name: PAY_BUTTON })).toBeDisabled();
  });
});

describe('checkout page', () => {
  test('opens in the browser', async () => {
    const { api, app } = await startCheckout();

    await waitFor(() => expect(app.device.openUrl).toHaveBeenCalledWith(api.database.payments.checkoutUrl));
  });

  test('says so when no browser opens', async () => {
    const { app } = await renderFunding('actionRequired');
    app.device.openUrl.mockRejectedValue(new Error('No activity found'));

    await pressButton(PAY_BUTTON);

    expect(await screen.findByText(/couldn’t open the checkout page/)).toBeOnTheScreen();
  });

  test('shows a decline that happened there', async () => {
    const { api, project } = await startCheckout();

    api.recordChargeOutcome(project, 'declined');

    expect(await screen.findByText('Payment declined')).toBeOnTheScreen();
  });

  test('tells of an abandoned payment when the draft is opened again', async () => {
    const { reopenAfterRestart } = await startCheckout();

    await reopenAfterRestart();

    expect(await screen.findByRole('button', { name: 'View payment' })).toBeOnTheScreen();
    expect(screen.getByText('Payment not finished')).toBeOnTheScreen();
  });

  test.each([
    ['succeeded', 'Your project is published.'],
    ['declined', 'Payment declined'],
  ])('its return link shows a %s payment after the app was killed', async (outcome, expectedText) => {
    const { api, app, project } = await startCheckout();
    await app.restartApp();
    api.recordChargeOutcome(project, outcome);

    await app.openRoute(parseDeepLink(`tuppence://my-projects/${project.id}/payment`));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
