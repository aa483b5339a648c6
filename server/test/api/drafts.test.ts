import { expect, test } from 'vitest';
import {
  buildDraft,
  createDraft,
  createMany,
  createProvider,
  createPublishedProject,
} from '../support/fixtures.ts';
import { callApi, listAllItems, sendRequest } from '../support/requests.ts';
import { clock } from '../support/testServer.ts';

const RATING_TASK = { type: 'rating', prompt: 'How rested are you?', required: true };
const CHOICE_TASK = {
  type: 'multiChoice',
  prompt: 'Which drinks?',
  options: ['Tea', 'Coffee'],
  required: true,
};

test('saves a draft with its fee and total', async () => {
  expect(await createDraft({ rewardCents: 200, slots: 10 })).toMatchObject({
    state: 'draft',
    fundingStatus: 'unfunded',
    feeCents: 10,
    quote: { totalCents: 2100 },
  });
});

test('quotes a total before the draft is saved', async () => {
  const quote = await callApi(await createProvider(), 'GET /funding-quote?rewardCents=115&slots=10');
  expect(quote).toMatchObject({ rewardTotalCents: 1150, feeTotalCents: 60, totalCents: 1210 });
});

test('saves a draft with no tasks', async () => {
  expect((await createDraft({ tasks: [] })).taskCount).toBe(0);
});

test('saves the largest project that the limits allow', async () => {
  const options = Array.from({ length: 50 }, (_, index) => String(index).padStart(2, '0') + '👍'.repeat(198));
  const tasks = Array(100).fill({ ...CHOICE_TASK, prompt: '👍'.repeat(500), options });
  expect((await createDraft({ title: '👍'.repeat(120), tasks })).taskCount).toBe(100);
});

test("drops the options and limits that a task's type does not use", async () => {
  const { tasks } = await createDraft({ tasks: [{ ...RATING_TASK, options: ['Tea'], min: 1, max: 5 }] });
  expect(tasks[0]).toMatchObject({ options: [], min: null, max: null });
});

test('stores text without the characters that PostgreSQL cannot hold', async () => {
  expect((await createDraft({ title: 'Sleep\0 habits \ud83d' })).title).toBe('Sleep habits \ufffd');
});

test('keeps a pasted title on one line', async () => {
  expect((await createDraft({ title: 'Sleep\r\n  habits' })).title).toBe('Sleep habits');
});

test('states the minimum when it refuses a $0.20 reward', async () => {
  const { body } = await sendRequest(
    await createProvider(),
    'POST /projects',
    buildDraft({ rewardCents: 20 }),
  );
  expect(body).toEqual({
    code: 'INVALID_INPUT',
    field: 'rewardCents',
    message: 'The minimum reward is $0.50.',
  });
});

test.each([
  ['title', { title: 'Nap' }],
  ['title', { title: '\u200b'.repeat(6) }],
  ['description', { description: 'a'.repeat(4001) }],
  ['rewardCents', { rewardCents: 50_001 }],
  ['rewardCents', { rewardCents: 99.5 }],
  ['slots', { slots: 0 }],
  ['slots', { slots: 1001 }],
  ['deadline', { deadline: '2027-02-30' }],
  ['deadline', { deadline: '0000-01-01' }],
  ['timeZone', { timeZone: 'Mars/Olympus' }],
  ['tasks', { tasks: Array(101).fill(RATING_TASK) }],
  ['tasks.0.options', { tasks: [{ ...CHOICE_TASK, options: ['Tea'] }] }],
  ['tasks.1.options', { tasks: [RATING_TASK, { ...CHOICE_TASK, options: ['Tea', ' tea '] }] }],
  ['tasks.0.min', { tasks: [{ ...CHOICE_TASK, min: 3 }] }],
  ['tasks.0.min', { tasks: [{ ...RATING_TASK, type: 'number', min: 5, max: 1 }] }],
  ['conditions.0.value', { conditions: [{ field: 'country', operator: 'in', value: [] }] }],
])('names an invalid %s (case %#)', async (field, overrides) => {
  const response = await sendRequest(await createProvider(), 'POST /projects', buildDraft(overrides));
  expect(response).toMatchObject({ status: 400, body: { code: 'INVALID_INPUT', field } });
});

test('refuses conditions that nobody can meet', async () => {
  const conditions = [
    { field: 'age', operator: 'gte', value: ['40'] },
    { field: 'age', operator: 'lte', value: ['30'] },
  ];
  const { body } = await sendRequest(await createProvider(), 'POST /projects', buildDraft({ conditions }));
  expect(body).toMatchObject({ code: 'IMPOSSIBLE_CONDITIONS', field: 'conditions.1.value' });
});

test('stores edited tasks in their new order', async () => {
  const { id, provider } = await createDraft({ tasks: [RATING_TASK, CHOICE_TASK] });
  const { tasks } = await callApi(
    provider,
    `PUT /projects/${id}`,
    buildDraft({ tasks: [CHOICE_TASK, RATING_TASK] }),
  );
  expect(tasks.map(({ type }) => type)).toEqual(['multiChoice', 'rating']);
});

test('keeps the revision when a save changes nothing', async () => {
  const { id, provider } = await createDraft();
  expect((await callApi(provider, `PUT /projects/${id}`, buildDraft())).revision).toBe(1);
});

test('refuses an edit that started from an older revision', async () => {
  const { id, provider, revision } = await createDraft();
  await callApi(provider, `PUT /projects/${id}`, buildDraft({ title: 'From the second phone' }));

  const { body } = await sendRequest(
    provider,
    `PUT /projects/${id}?revision=${revision}`,
    buildDraft({ slots: 5 }),
  );

  expect(body.code).toBe('EDIT_CONFLICT');
});

test('accepts the same edit again after its response was lost', async () => {
  const { id, provider, revision } = await createDraft();
  const route = `PUT /projects/${id}?revision=${revision}`;
  await callApi(provider, route, buildDraft({ slots: 5 }));
  expect((await callApi(provider, route, buildDraft({ slots: 5 }))).revision).toBe(2);
});

test('keeps one draft, with the latest content, for one idempotency key', async () => {
  const provider = await createProvider();
  await createMany(3, () => callApi(provider, 'POST /projects?idempotencyKey=first', buildDraft()));
  await callApi(provider, 'POST /projects?idempotencyKey=first', buildDraft({ slots: 5 }));
  expect(await listAllItems(provider, '/me/projects')).toMatchObject([{ slots: 5 }]);
});

test('keeps the idempotency keys of two providers apart', async () => {
  const drafts = await createMany(2, async () =>
    callApi(await createProvider(), 'POST /projects?idempotencyKey=first', buildDraft()),
  );
  expect(drafts[0].id).not.toBe(drafts[1].id);
});

test('deletes a draft', async () => {
  const { id, provider } = await createDraft();
  await callApi(provider, `DELETE /projects/${id}`);
  expect(await listAllItems(provider, '/me/projects')).toEqual([]);
});

test.each(['PUT', 'DELETE'])('refuses %s on a published project', async (method) => {
  const { id, provider } = await createPublishedProject();
  expect((await sendRequest(provider, `${method} /projects/${id}`, buildDraft())).body.code).toBe(
    'NOT_A_DRAFT',
  );
});

test('changes only the title and description of a published project', async () => {
  const { id, provider } = await createPublishedProject({ rewardCents: 200 });
  const project = await callApi(provider, `PATCH /projects/${id}`, {
    title: 'Evening habits',
    rewardCents: 50,
  });
  expect(project).toMatchObject({ title: 'Evening habits', rewardCents: 200 });
});

test('duplicates a published project as an unfunded draft', async () => {
  const conditions = [{ field: 'country', operator: 'in', value: ['US'] }];
  const { id, provider } = await createPublishedProject({ conditions, tasks: [CHOICE_TASK] });
  expect(await callApi(provider, `POST /projects/${id}/duplicate`)).toMatchObject({
    state: 'draft',
    fundedCents: 0,
    conditions,
    tasks: [CHOICE_TASK],
  });
});

test('gives the duplicate of an ended project a deadline in 14 days', async () => {
  const { id, provider } = await createPublishedProject({ deadline: '2027-01-12' });
  clock.setTime('2027-02-01T12:00:00Z');
  expect((await callApi(provider, `POST /projects/${id}/duplicate`)).deadline).toBe('2027-02-15');
});

test("pages through a provider's projects without a repeat or a gap", async () => {
  const provider = await createProvider();
  const drafts = await createMany(45, () => createDraft({ provider }));
  const listedIds = (await listAllItems(provider, '/me/projects')).map(({ id }) => id);
  expect(listedIds.sort()).toEqual(drafts.map(({ id }) => id).sort());
});

test("filters a provider's projects by state", async () => {
  const { id, provider } = await createDraft();
  await createPublishedProject({ provider });
  expect(await listAllItems(provider, '/me/projects?state=draft')).toMatchObject([{ id }]);
});
