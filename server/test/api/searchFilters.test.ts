import { expect, test } from 'vitest';
import { projectSummarySchema } from '../../src/api/schemas/project.ts';
import {
  closeProject,
  createApplication,
  createDraft,
  createParticipant,
  createPublishedProject,
} from '../support/fixtures.ts';
import { callApi } from '../support/requests.ts';
import { countProjects, publishProjects, searchProjects, searchTitles } from '../support/search.ts';
import { clock } from '../support/testServer.ts';

test.each([
  [{ minReward: 300 }, { rewardCents: 300 }, { rewardCents: 299 }],
  [{ maxMinutes: 5 }, { estMinutes: 5 }, { estMinutes: 6 }],
  [{ category: 'industry' }, { category: 'industry' }, { category: 'academic' }],
  [{ eligibleOnly: true }, {}, { conditions: [{ field: 'country', operator: 'in', value: ['DE'] }] }],
])('filters by %o', async (filter, matchingDraft, otherDraft) => {
  await publishProjects({ title: 'Matching', ...matchingDraft }, { title: 'Other', ...otherDraft });

  expect(await searchTitles(filter)).toEqual(['Matching']);
});

test('lists ineligible projects when eligibleOnly is false', async () => {
  await publishProjects({ conditions: [{ field: 'country', operator: 'in', value: ['DE'] }] });

  expect(await searchProjects({ eligibleOnly: false })).toMatchObject({ items: [{ eligible: false }] });
});

test('combines the text with the filters', async () => {
  await publishProjects(
    { title: 'Sleep diary', rewardCents: 500 },
    { title: 'Sleep quiz', rewardCents: 100 },
    { title: 'Food diary', rewardCents: 500 },
  );

  expect(await searchTitles({ q: 'sleep', minReward: 200 })).toEqual(['Sleep diary']);
});

test('leaves out drafts', async () => {
  await createDraft();

  expect(await searchTitles()).toEqual([]);
});

test('leaves out closed projects', async () => {
  await closeProject(await createPublishedProject());

  expect(await searchTitles()).toEqual([]);
});

test.each([
  ['2027-03-16T06:59:59Z', ['Sleep habits']],
  ['2027-03-16T07:00:00Z', []],
])('follows the deadline at %s without a job', async (time, expectedTitles) => {
  await publishProjects({ deadline: '2027-03-15', timeZone: 'America/Los_Angeles' });

  clock.setTime(time);

  expect(await searchTitles()).toEqual(expectedTitles);
});

test('leaves out a hidden provider only for the viewer who hid it', async () => {
  const [project] = await publishProjects('Sleep habits');
  const viewer = await createParticipant();

  await callApi(viewer, `PUT /me/hidden-providers/${project.provider.id}`);

  expect(await searchTitles({}, viewer)).toEqual([]);
  expect(await searchTitles()).toEqual(['Sleep habits']);
});

test('describes a project for a viewer with no part in it', async () => {
  const [project] = await publishProjects({ rewardCents: 200, estMinutes: 6, slots: 10 });
  await createApplication(project);

  expect((await searchProjects()).items).toEqual([
    {
      id: project.id,
      title: 'Sleep habits',
      category: 'academic',
      rewardCents: 200,
      estMinutes: 6,
      hourlyRateCents: 2000,
      taskCount: 1,
      deadline: '2027-03-15',
      closesAt: '2027-03-16T00:00:00.000Z',
      providerId: project.provider.id,
      providerName: 'Northfield Sleep Lab',
      slots: 10,
      slotsFilled: 1,
      eligible: true,
      needsProfile: false,
      isOwn: false,
      applicationId: null,
      applicationState: null,
    },
  ]);
});

test('writes exactly the fields of the documented summary', async () => {
  await createPublishedProject();

  const { items } = await searchProjects();

  expect(Object.keys(items[0]).sort()).toEqual(Object.keys(projectSummarySchema.shape).sort());
});

test('writes the same summary with a search text as without', async () => {
  const project = await createPublishedProject({
    conditions: [{ field: 'country', operator: 'in', value: ['US'] }],
  });
  const { participant } = await createApplication(project);

  expect(await searchProjects({ q: 'sleep' }, participant)).toEqual(await searchProjects({}, participant));
});

test('keeps quotes and backslashes in a title', async () => {
  await publishProjects('The "best" C:\\ drive');

  expect(await searchTitles()).toEqual(['The "best" C:\\ drive']);
});

test("marks the viewer's own project", async () => {
  const project = await createPublishedProject();

  expect(await searchProjects({}, project.provider)).toMatchObject({ items: [{ isOwn: true }] });
});

test("names the viewer's application", async () => {
  const application = await createApplication(await createPublishedProject());

  expect(await searchProjects({}, application.participant)).toMatchObject({
    items: [{ applicationId: application.id, applicationState: 'inProgress' }],
  });
});

test('counts the projects that pass the filters', async () => {
  await publishProjects({ rewardCents: 100 }, { rewardCents: 300 }, { rewardCents: 400 });

  expect(await countProjects({ minReward: 200 })).toEqual({ count: 2, isCapped: false });
});
