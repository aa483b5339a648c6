import { describe, expect, test } from 'vitest';
import {
  buildDraft,
  createDraft,
  createMany,
  createPublishedProject,
  getOwnedProject,
} from '../support/fixtures.ts';
import { callApi, sendRequest, sendWebhook } from '../support/requests.ts';
import { clock, paymentGateway, runPendingJobs, runScheduledJobs } from '../support/testServer.ts';

function publishDraft(draft, body) {
  return sendRequest(draft.provider, `POST /projects/${draft.id}/publish`, body);
}

async function createDraftAtCheckout(overrides) {
  paymentGateway.nextStatus.charge = 'actionRequired';
  const draft = await createDraft(overrides);
  await publishDraft(draft);
  return draft;
}

function payAtCheckout() {
  return { type: 'charge.succeeded', data: { reference: paymentGateway.completeCheckout('succeeded') } };
}

describe('a direct charge', () => {
  test('publishes for the rewards plus the fee', async () => {
    const { body } = await publishDraft(await createDraft({ rewardCents: 200, slots: 10 }));
    expect(body).toMatchObject({ state: 'published', fundingStatus: 'funded', fundedCents: 2100 });
  });

  test('charges once for concurrent and repeated requests', async () => {
    const draft = await createDraft();
    await createMany(5, () => publishDraft(draft));
    await publishDraft(draft);
    expect(paymentGateway.charges).toMatchObject([{ amountCents: 2100 }]);
  });

  test.each([
    ['NO_TASKS', { tasks: [] }],
    ['DEADLINE_PASSED', { deadline: '2027-01-10' }],
  ])('refuses with %s', async (code, overrides) => {
    expect((await publishDraft(await createDraft(overrides))).body.code).toBe(code);
  });

  test('refuses when the draft changed since the provider saw its total', async () => {
    const draft = await createDraft();
    await callApi(draft.provider, `PUT /projects/${draft.id}`, buildDraft({ slots: 1000 }));
    expect((await publishDraft(draft, { revision: draft.revision })).body.code).toBe('DRAFT_CHANGED');
  });

  test('reports a declined payment', async () => {
    paymentGateway.nextStatus.charge = 'declined';
    expect(await publishDraft(await createDraft())).toMatchObject({
      status: 402,
      body: { code: 'PAYMENT_DECLINED' },
    });
  });

  test('makes a new charge after a declined one', async () => {
    const draft = await createDraft();
    paymentGateway.nextStatus.charge = 'declined';
    await publishDraft(draft);
    paymentGateway.nextStatus.charge = 'succeeded';
    expect((await publishDraft(draft)).body.state).toBe('published');
  });

  test('keeps the draft while the outcome is unknown', async () => {
    paymentGateway.isTimingOut = true;
    expect((await publishDraft(await createDraft())).body).toMatchObject({
      state: 'draft',
      paymentStatus: 'pending',
    });
  });

  test('repeats an unknown outcome under the same key until the project is published', async () => {
    const draft = await createDraft();
    paymentGateway.isTimingOut = true;
    await publishDraft(draft);

    paymentGateway.isTimingOut = false;
    await runPendingJobs();

    expect((await getOwnedProject(draft)).state).toBe('published');
    expect(paymentGateway.charges).toHaveLength(1);
  });
});

describe('a checkout page', () => {
  test('is reused by a second Publish', async () => {
    const draft = await createDraftAtCheckout();
    expect((await publishDraft(draft)).body).toMatchObject({
      state: 'draft',
      paymentUrl: 'https://pay.test/checkout/reference-1',
    });
  });

  test('publishes when its webhook arrives', async () => {
    const draft = await createDraftAtCheckout();
    await sendWebhook(payAtCheckout());
    expect(await getOwnedProject(draft)).toMatchObject({ state: 'published', paymentUrl: null });
  });

  test('publishes by polling when its webhook is lost', async () => {
    const draft = await createDraftAtCheckout();
    payAtCheckout();

    clock.advance({ minutes: 1 });
    await runScheduledJobs();

    expect((await getOwnedProject(draft)).state).toBe('published');
  });

  test('leaves the draft when it is abandoned', async () => {
    const draft = await createDraftAtCheckout();
    await sendWebhook({
      type: 'charge.declined',
      data: { reference: paymentGateway.completeCheckout('declined') },
    });
    expect(await getOwnedProject(draft)).toMatchObject({ state: 'draft', paymentStatus: 'declined' });
  });

  test.each([
    ['edited', (draft) => callApi(draft.provider, `PUT /projects/${draft.id}`, buildDraft({ slots: 20 }))],
    ['deleted', (draft) => callApi(draft.provider, `DELETE /projects/${draft.id}`)],
    ['past its deadline', () => clock.setTime('2027-03-16T00:00:00Z')],
  ])('is refunded in full when the draft is by then %s', async (_description, changeDraft) => {
    await changeDraft(await createDraftAtCheckout({ rewardCents: 200, slots: 10 }));

    await sendWebhook(payAtCheckout());
    await runPendingJobs();

    expect(paymentGateway.refunds).toEqual([{ chargeReference: 'reference-1', amountCents: 2100 }]);
  });
});

describe('a webhook', () => {
  test('refunds nothing when it is repeated', async () => {
    await createDraftAtCheckout();
    const event = payAtCheckout();

    await createMany(3, () => sendWebhook(event));
    await runPendingJobs();

    expect(paymentGateway.refunds).toEqual([]);
  });

  test('does not undo a final outcome when it arrives late', async () => {
    const project = await createPublishedProject();
    await sendWebhook({ type: 'charge.declined', data: { reference: project.chargeReference } });
    expect((await getOwnedProject(project)).paymentStatus).toBe('succeeded');
  });

  test.each([
    ['another secret', { secret: 'whsec_b3RoZXItc2VjcmV0LW90aGVyLXNlY3JldC1vdGhlcg==' }],
    ['an old timestamp', { sentAt: new Date('2020-01-01') }],
  ])('is refused when it is signed with %s', async (_description, signature) => {
    const draft = await createDraftAtCheckout();

    const response = await sendWebhook(payAtCheckout(), signature);

    expect(response.statusCode).toBe(401);
    expect((await getOwnedProject(draft)).state).toBe('draft');
  });

  test.each([
    ['a reference that is not stored yet', { type: 'charge.succeeded', data: { reference: 'early' } }],
    ['an unknown type', { type: 'dispute.created', data: {} }],
  ])('is acknowledged with %s', async (_description, event) => {
    expect((await sendWebhook(event)).statusCode).toBe(204);
  });
});
