import { describe, expect, test } from 'vitest';
import {
  activatePayoutAccount,
  createApprovedSubmission,
  createMany,
  createParticipant,
  createPublishedProject,
  createSubmission,
} from '../support/fixtures.ts';
import { callApi, listAllItems, sendRequest } from '../support/requests.ts';
import {
  clock,
  discardPendingJobs,
  paymentGateway,
  runPendingJobs,
  runScheduledJobs,
} from '../support/testServer.ts';

/** An approved $2.00 submission whose transfer job has not run yet. */
async function createPayableApproval() {
  const participant = await createParticipant();
  const accountId = await activatePayoutAccount(participant);
  await createApprovedSubmission(await createPublishedProject({ rewardCents: 200 }), { participant });
  return { participant, accountId };
}

async function createFailedPayout() {
  const { participant } = await createPayableApproval();
  paymentGateway.nextStatus.transfer = 'failed';
  await runPendingJobs();
  paymentGateway.nextStatus.transfer = 'paid';
  const [payout] = await listAllItems(participant, '/me/payouts');
  return { participant, payout };
}

async function getPayoutStatuses(participant) {
  return (await listAllItems(participant, '/me/payouts')).map(({ status }) => status);
}

describe('with an active payout account', () => {
  test('a payout becomes paid', async () => {
    const { participant } = await createPayableApproval();
    await runPendingJobs();
    expect(await listAllItems(participant, '/me/payouts')).toMatchObject([
      { status: 'paid', amountCents: 200, feeCents: 10, transferRef: expect.any(String) },
    ]);
  });

  test('two Approve requests that race the auto-approval pay once', async () => {
    const project = await createPublishedProject({ rewardCents: 200 });
    const { id, participant } = await createSubmission(project);
    const accountId = await activatePayoutAccount(participant);
    clock.advance({ days: 14 });

    await Promise.all([
      createMany(2, () => callApi(project.provider, `POST /applications/${id}/approve`)),
      runScheduledJobs(),
    ]);
    await runPendingJobs();

    expect(await getPayoutStatuses(participant)).toEqual(['paid']);
    expect(paymentGateway.transfers).toEqual([{ accountId, amountCents: 200 }]);
  });

  test('a timeout leaves the payout pending', async () => {
    const { participant } = await createPayableApproval();
    paymentGateway.isTimingOut = true;
    await runPendingJobs();
    expect(await getPayoutStatuses(participant)).toEqual(['pending']);
  });

  test('a transfer that timed out after acting is not made twice', async () => {
    const { participant } = await createPayableApproval();
    paymentGateway.isTimingOut = true;
    await runPendingJobs();

    paymentGateway.isTimingOut = false;
    await runPendingJobs();

    expect(await getPayoutStatuses(participant)).toEqual(['paid']);
    expect(paymentGateway.transfers).toHaveLength(1);
  });

  test('a transfer whose job is lost in a crash is resumed', async () => {
    const { participant } = await createPayableApproval();
    await discardPendingJobs();

    clock.advance({ minutes: 1 });
    await runScheduledJobs();

    expect(await getPayoutStatuses(participant)).toEqual(['paid']);
  });

  test('a failed transfer waits for Retry', async () => {
    const { participant } = await createFailedPayout();
    clock.advance({ days: 1 });
    await runScheduledJobs();
    expect(await getPayoutStatuses(participant)).toEqual(['failed']);
  });

  test('Retry pays once, however often it is pressed', async () => {
    const { participant, payout } = await createFailedPayout();

    await createMany(3, () => callApi(participant, `POST /payouts/${payout.id}/retry`));
    await runPendingJobs();
    await callApi(participant, `POST /payouts/${payout.id}/retry`);
    await runPendingJobs();

    expect(paymentGateway.transfers).toMatchObject([{ amountCents: 200 }]);
  });

  test('opening onboarding again keeps the account active', async () => {
    const { participant } = await createPayableApproval();
    await callApi(participant, 'POST /me/payout-onboarding');
    expect((await callApi(participant, 'GET /me')).payoutStatus).toBe('active');
  });
});

describe('without an active payout account', () => {
  test('a payout stays pending while onboarding is unfinished', async () => {
    const { participant } = await createApprovedSubmission(await createPublishedProject());
    await callApi(participant, 'POST /me/payout-onboarding');
    clock.advance({ hours: 1 });
    await runScheduledJobs();
    expect(await getPayoutStatuses(participant)).toEqual(['pending']);
  });

  test('every pending payout is paid once onboarding completes', async () => {
    const participant = await createParticipant();
    await createMany(3, async () =>
      createApprovedSubmission(await createPublishedProject(), { participant }),
    );

    await activatePayoutAccount(participant);
    await runPendingJobs();

    expect(await getPayoutStatuses(participant)).toEqual(['paid', 'paid', 'paid']);
  });

  test('polling activates an account whose webhook is lost', async () => {
    const { participant } = await createApprovedSubmission(await createPublishedProject());
    await callApi(participant, 'POST /me/payout-onboarding');
    paymentGateway.completeOnboarding(participant.id);

    clock.advance({ minutes: 1 });
    await runScheduledJobs();

    expect(await getPayoutStatuses(participant)).toEqual(['paid']);
  });

  test('no payout is left pending when approval races activation', async () => {
    const project = await createPublishedProject();
    const submissions = await createMany(10, () => createSubmission(project));

    await Promise.all(
      submissions.flatMap(({ id, participant }) => [
        activatePayoutAccount(participant),
        callApi(project.provider, `POST /applications/${id}/approve`),
      ]),
    );
    await runPendingJobs();

    expect(paymentGateway.transfers).toHaveLength(10);
  });

  test('onboarding says so when the payment service does not answer', async () => {
    paymentGateway.isTimingOut = true;
    expect((await sendRequest(await createParticipant(), 'POST /me/payout-onboarding')).body.code).toBe(
      'UNAVAILABLE',
    );
  });
});

describe('Earnings', () => {
  test('splits the total into paid and pending, and shows what is in review', async () => {
    const { participant } = await createPayableApproval();
    await runPendingJobs();
    await createApprovedSubmission(await createPublishedProject({ rewardCents: 350 }), { participant });
    await createSubmission(await createPublishedProject({ rewardCents: 125 }), { participant });

    expect(await callApi(participant, 'GET /me/earnings')).toMatchObject({
      approvedCents: 550,
      paidCents: 200,
      pendingCents: 350,
      inReviewCents: 125,
    });
  });

  test("counts a reward in the week of the participant's time zone", async () => {
    clock.setTime('2027-01-11T03:00:00Z');
    const { participant } = await createPayableApproval();
    clock.advance({ days: 1 });

    const { weeks } = await callApi(participant, 'GET /me/earnings?timeZone=America/Los_Angeles');

    expect(weeks.slice(4)).toEqual([
      { startDate: '2027-01-04', amountCents: 200 },
      { startDate: '2027-01-11', amountCents: 0 },
    ]);
  });
});
