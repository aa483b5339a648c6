import axios from 'axios';

import { createClient } from '@/services/api/generated/client';
import * as sdk from '@/services/api/generated/sdk.gen';

import { FakeApi } from '../dev/fake-api/FakeApi';
import { expect, test } from './support/fixtures';
import { createProjectDraft, createValidAnswer } from './support/sampleData';

function getRefusalCode(error) {
  return error.response.data.code;
}

/** Screen tests rely on the fake, so it must give the real server's results. */
async function runMarketplaceScenario({ provider, participant, frenchParticipant, completeCheckout }) {
  const draft = createProjectDraft({ conditions: [{ field: 'country', operator: 'in', value: ['US'] }] });
  const { data: project } = await sdk.createProject({ client: provider, body: draft });
  const ownerRequest = { client: provider, path: { id: project.id } };
  const { paymentUrl } = (await sdk.publishProject({ ...ownerRequest, body: {} })).data;
  if (paymentUrl) await completeCheckout(paymentUrl);

  const applyAs = (client) => sdk.applyToProject({ client, path: { id: project.id }, body: {} });
  expect(await applyAs(provider).catch(getRefusalCode)).toBe('OWN_PROJECT');
  expect(await applyAs(frenchParticipant).catch(getRefusalCode)).toBe('NOT_ELIGIBLE');
  const { data: application } = await applyAs(participant);
  expect(application).toMatchObject({ state: 'inProgress', answers: [], project: { taskCount: 3 } });

  const path = { id: application.id };
  async function saveRating(value, revision) {
    const answers = [{ taskId: application.tasks[1].id, value, revision }];
    return (await sdk.saveAnswers({ client: participant, path, body: { answers } })).data.results[0].status;
  }
  expect([await saveRating(3, 2), await saveRating(5, 1), await saveRating(6, 3)]).toEqual([
    'saved',
    'stale',
    'refused',
  ]);

  const submitAnswers = (answers) => sdk.submitApplication({ client: participant, path, body: { answers } });
  expect(await submitAnswers([]).catch(getRefusalCode)).toBe('INVALID_ANSWERS');
  await submitAnswers(application.tasks.map((task) => ({ taskId: task.id, value: createValidAnswer(task) })));
  expect((await sdk.getBadgeCounts({ client: provider })).data).toEqual({
    unreadNotificationCount: 1,
    reviewQueueCount: 1,
  });

  await sdk.approveApplication({ client: provider, path });
  const rejection = sdk.rejectApplication({ client: provider, path, body: { reason: 'Too fast.' } });
  expect(await rejection.catch(getRefusalCode)).toBe('ALREADY_APPROVED');
  expect((await sdk.getEarnings({ client: participant })).data).toMatchObject({
    approvedCents: 200,
    paidCents: 0,
    pendingCents: 200,
    inReviewCents: 0,
    payoutStatus: 'none',
  });
  const { items: notifications } = (await sdk.listNotifications({ client: participant })).data;
  expect(notifications.map(({ type }) => type).sort()).toEqual([
    'applicationApproved',
    'payoutAccountNeeded',
  ]);
  expect((await sdk.getResults(ownerRequest)).data.tasks[0].distribution).toEqual([
    { label: 'Coffee', count: 1 },
    { label: 'Tea', count: 0 },
    { label: 'Water', count: 0 },
  ]);

  await sdk.closeProject(ownerRequest);
  await expect
    .poll(async () => (await sdk.getOwnedProject(ownerRequest)).data)
    .toMatchObject({
      state: 'closed',
      fundingStatus: 'refunded',
      statement: {
        chargedCents: 2100,
        rewardsCents: 200,
        feesCents: 10,
        refundedCents: 1890,
        escrowCents: 0,
      },
    });
}

test('the marketplace scenario holds on the real server', async ({ api, payments }) => {
  await runMarketplaceScenario({
    provider: (await api.createProvider()).client,
    participant: (await api.createParticipant()).client,
    frenchParticipant: (await api.createParticipant({ country: 'FR' })).client,
    completeCheckout: (paymentUrl) => payments.completeCheckout(paymentUrl),
  });
});

test('the marketplace scenario holds on the fake API', async () => {
  const api = new FakeApi();
  const connectAs = (user) =>
    createClient({
      axios: axios.create({ adapter: api.network.adapter }),
      auth: api.createSession(user),
      throwOnError: true,
    });

  await runMarketplaceScenario({
    provider: connectAs(api.addProvider()),
    participant: connectAs(api.addUser()),
    frenchParticipant: connectAs(api.addUser({ country: 'FR' })),
  });
});
