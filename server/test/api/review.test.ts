import { describe, expect, test } from 'vitest';
import {
  createApplication,
  createMany,
  createParticipant,
  createProvider,
  createPublishedProject,
  createSubmission,
  getApplication,
  getOwnedProject,
  rejectSubmission,
  submitApplication,
} from '../support/fixtures.ts';
import { callApi, listAllItems, sendRequest } from '../support/requests.ts';
import { clock } from '../support/testServer.ts';

const COUNTRY_CONDITION = { field: 'country', operator: 'in', value: ['US', 'CA'] };

function getSubmission(project, { id }) {
  return callApi(project.provider, `GET /submissions/${id}`);
}

async function sendDecision(project, { id }, decision, reason = 'Off topic.') {
  return (await sendRequest(project.provider, `POST /applications/${id}/${decision}`, { reason })).body;
}

describe('the queue', () => {
  test('lists submissions across projects and pages, oldest first', async () => {
    const provider = await createProvider();
    const projects = await createMany(2, () => createPublishedProject({ provider, slots: 20 }));
    const submittedIds = [];
    for (let index = 0; index < 22; index++) {
      submittedIds.push((await createSubmission(projects[index % 2])).id);
      clock.advance({ minutes: 1 });
    }
    expect((await listAllItems(provider, '/me/review-queue')).map(({ id }) => id)).toEqual(submittedIds);
  });

  test('filters by project', async () => {
    const project = await createPublishedProject();
    const { id } = await createSubmission(project);
    await createSubmission(await createPublishedProject({ provider: project.provider }));
    expect(await listAllItems(project.provider, `/me/review-queue?projectId=${project.id}`)).toMatchObject([
      { id },
    ]);
  });

  test('counts the submissions that are approved automatically within two days', async () => {
    const project = await createPublishedProject();
    await createSubmission(project);
    clock.advance({ days: 12 });
    await createSubmission(project);
    expect((await callApi(project.provider, 'GET /me/review-summary')).projects).toMatchObject([
      { submittedCount: 2, dueSoonCount: 1 },
    ]);
  });

  test.each([
    [119, true],
    [120, false],
  ])('marks %i seconds on a 6-minute project as fast: %s', async (seconds, isFast) => {
    const project = await createPublishedProject({ estMinutes: 6 });
    const application = await createApplication(project);
    clock.advance({ seconds });
    await submitApplication(application);
    expect(await getSubmission(project, application)).toMatchObject({ secondsTaken: seconds, isFast });
  });

  test.each([
    ['a used attribute changed 6 days before Apply', [{ country: 'CA' }], 6, true],
    ['a used attribute cleared and entered again', [{ country: null }, { country: 'US' }], 0, true],
    ['a used attribute changed 7 days before Apply', [{ country: 'CA' }], 7, false],
    ['an unused attribute changed', [{ birthYear: 1980 }], 0, false],
    ['an attribute saved with the same value', [{ country: 'US' }], 0, false],
    ['attributes entered for the first time', [], 0, false],
  ])('sets the profile mark correctly for %s', async (_description, updates, days, isProfileChanged) => {
    const project = await createPublishedProject({ conditions: [COUNTRY_CONDITION] });
    const participant = await createParticipant({ country: 'US' });
    for (const update of updates) await callApi(participant, 'PATCH /me', update);
    clock.advance({ days });

    const submission = await createSubmission(project, { participant });

    expect((await getSubmission(project, submission)).isProfileChanged).toBe(isProfileChanged);
  });
});

describe("the provider's view", () => {
  test('holds nothing that identifies the participant', async () => {
    const project = await createPublishedProject();
    const submission = await createSubmission(project);
    const { id, email, displayName } = submission.participant;

    const replies = JSON.stringify([
      await callApi(project.provider, 'GET /me/review-queue'),
      await getSubmission(project, submission),
      await sendDecision(project, submission, 'approve'),
      await callApi(project.provider, 'GET /me/notifications'),
      await callApi(project.provider, `GET /projects/${project.id}/tasks/${project.tasks[0].id}/answers`),
      await callApi(project.provider, `GET /projects/${project.id}/results.csv`),
    ]);

    expect([id, email, displayName].filter((value) => replies.includes(value))).toEqual([]);
  });

  test('holds only the attributes that the conditions use, as they were at Submit', async () => {
    const project = await createPublishedProject({ conditions: [COUNTRY_CONDITION] });
    const submission = await createSubmission(project);
    await callApi(submission.participant, 'PATCH /me', { country: 'FR' });
    expect((await getSubmission(project, submission)).attributes).toEqual({ country: 'US' });
  });

  test.each(['GET /submissions/:id', 'GET /applications/:id', 'POST /applications/:id/approve'])(
    'has no in-progress application at %s',
    async (route) => {
      const project = await createPublishedProject();
      const { id } = await createApplication(project);
      expect((await sendRequest(project.provider, route.replace(':id', id))).status).toBe(404);
    },
  );

  test('loses the answers of a rejected submission', async () => {
    const project = await createPublishedProject();
    const submission = await createSubmission(project);
    await rejectSubmission(project, submission);
    expect((await getSubmission(project, submission)).answers).toEqual([]);
  });
});

describe('a decision', () => {
  test('to reject needs a reason that is not blank', async () => {
    const project = await createPublishedProject();
    const refusal = await sendDecision(project, await createSubmission(project), 'reject', '  ');
    expect(refusal).toMatchObject({ code: 'INVALID_INPUT', field: 'reason' });
  });

  test('to reject shows the participant its first reason, even when it is repeated', async () => {
    const project = await createPublishedProject();
    const submission = await createSubmission(project);
    await rejectSubmission(project, submission, 'Off topic.');
    await rejectSubmission(project, submission, 'Too short.');
    expect(await getApplication(submission)).toMatchObject({ state: 'rejected', rejectReason: 'Off topic.' });
  });

  test.each([
    ['approve', 'reject', 'ALREADY_APPROVED'],
    ['reject', 'approve', 'ALREADY_REJECTED'],
  ])('to %s cannot be changed to %s', async (firstDecision, secondDecision, code) => {
    const project = await createPublishedProject();
    const submission = await createSubmission(project);
    await sendDecision(project, submission, firstDecision);
    expect((await sendDecision(project, submission, secondDecision)).code).toBe(code);
  });

  test('to reject is refused after 14 days, before any job has run', async () => {
    const project = await createPublishedProject();
    const submission = await createSubmission(project);
    clock.advance({ days: 14 });
    expect((await sendDecision(project, submission, 'reject')).code).toBe('REVIEW_PERIOD_ENDED');
  });
});

describe('bulk approval', () => {
  function approveMany(provider, submissions) {
    return sendRequest(provider, 'POST /applications/approve', {
      applicationIds: submissions.map(({ id }) => id),
    });
  }

  test('totals the selected submissions across projects', async () => {
    const provider = await createProvider();
    const first = await createSubmission(await createPublishedProject({ provider, rewardCents: 200 }));
    const second = await createSubmission(await createPublishedProject({ provider, rewardCents: 350 }));
    expect((await approveMany(provider, [first, second])).body).toEqual({
      approvedCount: 2,
      rewardsCents: 550,
    });
  });

  test('skips a submission that was already reviewed', async () => {
    const project = await createPublishedProject();
    const submissions = await createMany(2, () => createSubmission(project));
    await rejectSubmission(project, submissions[0]);
    expect((await approveMany(project.provider, submissions)).body.approvedCount).toBe(1);
  });

  test("approves nothing when one submission is another provider's", async () => {
    const project = await createPublishedProject();
    const submissions = [
      await createSubmission(project),
      await createSubmission(await createPublishedProject()),
    ];

    expect((await approveMany(project.provider, submissions)).status).toBe(404);
    expect((await getOwnedProject(project)).approvedCount).toBe(0);
  });

  test('of a whole project leaves out what arrived after the total was shown', async () => {
    const project = await createPublishedProject({ rewardCents: 200 });
    await createMany(2, () => createSubmission(project));
    const { projects } = await callApi(project.provider, 'GET /me/review-summary');
    clock.advance({ seconds: 1 });
    await createSubmission(project);

    const total = await callApi(project.provider, `POST /projects/${project.id}/approve-all`, {
      submittedUntil: projects[0].latestSubmittedAt,
    });

    expect(total).toEqual({ approvedCount: 2, rewardsCents: 400 });
  });
});
