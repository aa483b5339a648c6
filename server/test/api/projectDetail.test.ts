import { describe, expect, test } from 'vitest';
import {
  createApprovedSubmission,
  createMany,
  createParticipant,
  createProvider,
  createPublishedProject,
  createSubmission,
  rejectSubmission,
} from '../support/fixtures.ts';
import { callApi } from '../support/requests.ts';
import { clock } from '../support/testServer.ts';

async function getDetail(project, viewer) {
  return callApi(viewer ?? (await createParticipant()), `GET /projects/${project.id}`);
}

describe('Project Detail', () => {
  test('gives the count of the tasks and not the tasks', async () => {
    const detail = await getDetail(await createPublishedProject());
    expect(detail.taskCount).toBe(1);
    expect(detail).not.toHaveProperty('tasks');
  });

  test('says when only a missing attribute stands in the way', async () => {
    const project = await createPublishedProject({
      conditions: [{ field: 'language', operator: 'notIn', value: ['fr'] }],
    });
    const detail = await getDetail(project, await createParticipant({ languages: [] }));
    expect(detail).toMatchObject({
      eligible: false,
      needsProfile: true,
      conditions: [{ status: 'missing' }],
    });
  });

  test("carries the viewer's own application", async () => {
    const project = await createPublishedProject();
    const { id, participant } = await createSubmission(project);
    expect(await getDetail(project, participant)).toMatchObject({
      applicationId: id,
      applicationState: 'submitted',
    });
  });

  test('has no provider record below 10 reviews', async () => {
    const project = await createPublishedProject({ slots: 20 });
    await createMany(9, () => createApprovedSubmission(project));
    expect((await getDetail(project)).providerRecord).toBeNull();
  });

  test('shows the approval rate and typical review time from 10 reviews on', async () => {
    const project = await createPublishedProject({ slots: 20 });
    const [rejected, ...approved] = await createMany(10, () => createSubmission(project));
    clock.advance({ hours: 26 });
    await rejectSubmission(project, rejected);
    await callApi(project.provider, 'POST /applications/approve', {
      applicationIds: approved.map(({ id }) => id),
    });

    expect((await getDetail(project)).providerRecord).toEqual({
      approvalPercent: 90,
      typicalReviewHours: 26,
    });
  });

  test('links to a page that opens the project in the app', async () => {
    const project = await createPublishedProject();
    const page = await callApi(null, `GET ${new URL((await getDetail(project)).shareUrl).pathname}`);
    expect(page).toContain(`href="tuppence://projects/${project.id}"`);
  });
});

describe('the audience estimate', () => {
  async function estimateAudience(matchingCount) {
    await createMany(matchingCount, () => createParticipant({ country: 'FR' }));
    await createMany(10, () => createParticipant({ country: 'US' }));
    const conditions = [{ field: 'country', operator: 'in', value: ['fr'] }];
    return (await callApi(await createProvider(), 'POST /audience-estimate', { conditions }))
      .participantCount;
  }

  test('gives no count below 25', async () => {
    expect(await estimateAudience(24)).toBeNull();
  });

  test('rounds the matching participants to the nearest 10', async () => {
    expect(await estimateAudience(34)).toBe(30);
  });
});
