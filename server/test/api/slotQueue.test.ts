import { randomUUID } from 'node:crypto';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createSlotQueue } from '../../src/services/slotQueue.ts';
import {
  createMany,
  createParticipant,
  createPublishedProject,
  getOwnedProject,
} from '../support/fixtures.ts';
import { app, buildInstance, clock, context } from '../support/testServer.ts';

const US_ONLY = { field: 'country', operator: 'in', value: ['US'] };

/** Returns whether each of `requests` got a slot. The provider's own request goes first, so that the others share a batch. */
async function reserveInOneBatch(project, requests) {
  const queue = createSlotQueue(context);
  const [, ...results] = await Promise.all(
    [{ participant: project.provider }, ...requests].map((request) =>
      queue.enqueueItem(project.id, {
        consentAccepted: true,
        participantCode: randomUUID(),
        now: clock.getNow(),
        ...request,
      }),
    ),
  );
  return results.map((applicationId) => applicationId !== null);
}

function createRequests(countries) {
  return Promise.all(
    countries.map(async (country) => ({ participant: await createParticipant({ country }) })),
  );
}

async function sendApply(instance, project, { token }) {
  const response = await instance.inject({
    method: 'POST',
    url: `/projects/${project.id}/apply`,
    headers: { authorization: `Bearer ${token}` },
  });
  const { state, code } = response.json();
  return state ?? code;
}

describe('a batch of applicants', () => {
  test('is judged by the profile of each', async () => {
    const project = await createPublishedProject({ conditions: [US_ONLY] });
    const requests = await createRequests(['FR', 'US', null, 'US']);
    expect(await reserveInOneBatch(project, requests)).toEqual([false, true, false, true]);
  });

  test('is judged by the consent of each', async () => {
    const project = await createPublishedProject({ consentText: 'I agree to take part.' });
    const [first, second] = await createRequests(['US', 'US']);
    const requests = [{ ...first, consentAccepted: false }, second];
    expect(await reserveInOneBatch(project, requests)).toEqual([false, true]);
  });

  test('is judged by the time of each', async () => {
    const project = await createPublishedProject();
    const [first, second] = await createRequests(['US', 'US']);
    const requests = [first, { ...second, now: new Date(project.closesAt) }];
    expect(await reserveInOneBatch(project, requests)).toEqual([true, false]);
  });

  test('takes one slot for each participant whom it admits', async () => {
    const project = await createPublishedProject({ conditions: [US_ONLY] });
    const [repeated, other, ineligible] = await createRequests(['US', 'US', 'FR']);
    await reserveInOneBatch(project, [repeated, other, repeated, ineligible]);
    expect((await getOwnedProject(project)).slotsFilled).toBe(2);
  });

  test('gives the last slots to the earliest who are eligible', async () => {
    const project = await createPublishedProject({ slots: 2, conditions: [US_ONLY] });
    const requests = await createRequests(['FR', 'US', 'FR', 'US', 'US']);
    expect(await reserveInOneBatch(project, requests)).toEqual([false, true, false, true, false]);
  });

  test('closes the project when it fits exactly', async () => {
    const project = await createPublishedProject({ slots: 3 });
    await reserveInOneBatch(project, await createRequests(['US', 'US', 'US']));
    expect(await getOwnedProject(project)).toMatchObject({ slotsFilled: 3, closeReason: 'full' });
  });
});

test('two server instances together do not exceed the slots', async () => {
  const project = await createPublishedProject({ slots: 25 });
  const participants = await createMany(60, createParticipant);
  const instances = [app, await buildInstance()];
  onTestFinished(() => instances[1].close());

  const outcomes = await Promise.all(
    participants.map((participant, index) => sendApply(instances[index % 2], project, participant)),
  );

  expect(outcomes.sort()).toEqual([...Array(35).fill('FULL'), ...Array(25).fill('inProgress')]);
});

test('admits participants who apply to two projects at once, in opposite orders', async () => {
  const [first, second] = await createMany(2, () => createPublishedProject({ slots: 50 }));
  const participants = await createMany(30, createParticipant);

  const outcomes = await Promise.all(
    participants.flatMap((participant, index) => [
      sendApply(app, first, participant),
      sendApply(app, second, participants.at(-1 - index)),
    ]),
  );

  expect(outcomes).toEqual(Array(60).fill('inProgress'));
});
