import { findAccessibilityViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { approveOpenSubmission } from './support/review';
import { visitOnboarding } from './support/visitOnboarding';

const PROJECT_TITLE = 'Caffeine and afternoon focus';

async function createSubmission(api, { hasPayoutAccount }) {
  const [provider, participant] = await Promise.all([api.createProvider(), api.createParticipant()]);
  if (hasPayoutAccount) await api.activatePayouts(participant);
  const application = await api.completeProject(participant, await api.publishProject(provider));
  return { provider, participant, application };
}

async function approveInReview(page, { participantCode }) {
  await page.getByRole('button', { name: `Participant ${participantCode}` }).click();
  await approveOpenSubmission(page);
  await expect(page.getByText('You’re all caught up.')).toBeVisible();
}

function getPayoutRow(page, status) {
  return page.getByRole('button', { name: `${PROJECT_TITLE}, $2.00, ${status}` });
}

test('acceptance check 8: an approval with a payout account is paid, and Earnings shows +$2.00', async ({
  page,
  api,
  openApp,
  openAppOnOtherPhone,
}) => {
  const { provider, participant, application } = await createSubmission(api, { hasPayoutAccount: true });

  await approveInReview(await openAppOnOtherPhone(provider, { path: '/review' }), application);
  await openApp(participant, { path: '/earnings' });

  await expect(getPayoutRow(page, 'Paid')).toContainText('+$2.00');
  await expect(page.getByLabel('Total approved: $2.00')).toBeVisible();
});

test('acceptance check 9: an approval without a payout account stays pending until onboarding completes', async ({
  page,
  api,
  openApp,
  openAppOnOtherPhone,
}) => {
  const { provider, participant, application } = await createSubmission(api, { hasPayoutAccount: false });
  await approveInReview(await openAppOnOtherPhone(provider, { path: '/review' }), application);
  await openApp(participant, { path: '/earnings' });
  await expect(getPayoutRow(page, 'Pending')).toBeVisible();

  await visitOnboarding(page, 'Use this account');

  await expect(getPayoutRow(page, 'Paid')).toContainText('+$2.00');
  await expect(page.getByText('Rewards are sent on approval')).toBeVisible();
});

test('a pending payout turns paid while Earnings stays open', async ({ page, api, openApp }) => {
  const { provider, participant, application } = await createSubmission(api, { hasPayoutAccount: false });
  await api.approveApplication(provider, application);
  await openApp(participant, { path: '/earnings' });
  await visitOnboarding(page, 'Finish later');
  await expect(page.getByText('Payout account pending')).toBeVisible();

  await api.activatePayouts(participant);

  await expect(getPayoutRow(page, 'Paid')).toBeVisible();
});

test('Retry pays a failed payout', async ({ page, api, payments, openApp }) => {
  const { provider, participant, application } = await createSubmission(api, { hasPayoutAccount: true });
  await payments.setFaults({ failTransfer: 1 });
  await api.approveApplication(provider, application);
  await openApp(participant, { path: '/earnings' });
  await expect(getPayoutRow(page, 'Failed')).toBeVisible();

  await payments.setFaults({});
  await page.getByRole('button', { name: 'Retry the payout' }).click();

  await expect(getPayoutRow(page, 'Paid')).toContainText('+$2.00');
});

test('the link to a failed payout scrolls to it', async ({ page, api, payments, openApp }) => {
  const { provider, participant, application } = await createSubmission(api, { hasPayoutAccount: true });
  await payments.setFaults({ failTransfer: 1 });
  await api.approveApplication(provider, application);
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(participant, { path: '/earnings' });

  await page.getByRole('button', { name: 'A payout needs a retry' }).click();

  await expect(page.getByRole('button', { name: 'Retry the payout' })).toBeInViewport({ ratio: 1 });
});

test('Earnings has no serious accessibility finding', async ({ page, api, openApp }) => {
  const { provider, participant, application } = await createSubmission(api, { hasPayoutAccount: false });
  await api.approveApplication(provider, application);

  await openApp(participant, { path: '/earnings' });
  await expect(getPayoutRow(page, 'Pending')).toBeVisible();

  expect(await findAccessibilityViolations(page)).toEqual([]);
});
