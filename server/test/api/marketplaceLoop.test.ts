import { expect, test } from 'vitest';
import {
  activatePayoutAccount,
  createApprovedSubmission,
  createParticipant,
  createPublishedProject,
} from '../support/fixtures.ts';
import { callApi } from '../support/requests.ts';
import { runPendingJobs } from '../support/testServer.ts';

test('pays the participant the full reward of a funded project once the provider approves', async () => {
  const project = await createPublishedProject({ rewardCents: 200 });
  const participant = await createParticipant();
  await activatePayoutAccount(participant);

  await createApprovedSubmission(project, { participant });
  await runPendingJobs();

  expect(await callApi(participant, 'GET /me/earnings')).toMatchObject({
    approvedCents: 200,
    paidCents: 200,
  });
});
