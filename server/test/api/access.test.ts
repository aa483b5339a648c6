import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import {
  activatePayoutAccount,
  buildAnswers,
  buildDraft,
  createApplication,
  createApprovedSubmission,
  createDraft,
  createParticipant,
  createPublishedProject,
  createSubmission,
} from '../support/fixtures.ts';
import { listAllItems, sendRequest } from '../support/requests.ts';
import { database, paymentGateway, runPendingJobs } from '../support/testServer.ts';

const { paths } = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'));
const ROUTES = Object.entries(paths).flatMap(([path, operations]) =>
  Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
);

const PUBLIC_ROUTES = [
  'POST /auth/code',
  'POST /auth/session',
  'POST /webhooks/payments',
  'GET /help',
  'GET /help/video.mp4',
  'GET /health',
];
const PRIVATE_ROUTES = ROUTES.filter((route) => !PUBLIC_ROUTES.includes(route));

/** Any signed-in user may call these on a published project, or on its provider. */
const MARKETPLACE_ROUTES = [
  'GET /projects/{id}',
  'POST /projects/{id}/apply',
  'POST /projects/{id}/report',
  'PUT /me/hidden-providers/{id}',
  'DELETE /me/hidden-providers/{id}',
];
const OWNER_ROUTES = PRIVATE_ROUTES.filter(
  (route) => route.includes('{id}') && !MARKETPLACE_ROUTES.includes(route),
);
const UNADDRESSED_ROUTES = PRIVATE_ROUTES.filter((route) => !route.includes('{id}'));

const TABLES = [
  'users',
  'sessions',
  'projects',
  'tasks',
  'applications',
  'answers',
  'charges',
  'payouts',
  'refunds',
  'notifications',
];

/** Records of other users, in every state that a route acts on. Their private text contains "secret". */
async function createOtherUsersRecords() {
  const tasks = [{ type: 'shortText', prompt: 'secret prompt', required: true }];
  const project = await createPublishedProject({ tasks });
  const draft = await createDraft({ provider: project.provider, title: 'secret draft' });
  const applications = [
    await createApplication(project),
    await createSubmission(project, { values: ['secret answer'] }),
    await createApprovedSubmission(project, { values: ['secret answer'] }),
  ];
  paymentGateway.nextStatus.transfer = 'failed';
  await activatePayoutAccount(applications[2].participant);
  await runPendingJobs();
  const [payout] = await listAllItems(applications[2].participant, '/me/payouts');
  const [notification] = await listAllItems(project.provider, '/me/notifications');

  return {
    project,
    draft,
    ids: [project.id, draft.id, payout.id, ...applications.map(({ id }) => id)],
    privateValues: [
      'secret',
      project.provider.email,
      ...applications.flatMap(({ id, participant }) => [id, participant.id, participant.email]),
    ],
    // Valid for every route, so that no request stops at validation.
    body: {
      ...buildDraft(),
      ...buildAnswers(project),
      reason: 'other',
      token: 'ExponentPushToken[phone]',
      ids: [notification.id],
      applicationIds: [applications[1].id],
      submittedUntil: '2030-01-01T00:00:00Z',
    },
  };
}

function callRoute(user, route, { project, body }, id) {
  const target = route.replace('{id}', id).replace('{taskId}', project.tasks[0].id);
  return route.startsWith('GET')
    ? sendRequest(user, `${target}?rewardCents=200&slots=10&projectId=${project.id}`)
    : sendRequest(user, target, body);
}

async function readAllRows() {
  return (await Promise.all(TABLES.map((table) => database.selectFrom(table).selectAll().execute()))).flat();
}

test.each(PRIVATE_ROUTES)('%s refuses a signed-out caller', async (route) => {
  const response = await sendRequest(
    null,
    route.replaceAll(/\{\w+\}/g, '00000000-0000-4000-8000-000000000000'),
  );
  expect(response).toMatchObject({ status: 401, body: { code: 'UNAUTHORIZED' } });
});

test.each(OWNER_ROUTES)("%s answers 404 for another user's records and changes none", async (route) => {
  const records = await createOtherUsersRecords();
  const unrelatedUser = await createParticipant();
  const rowsBefore = await readAllRows();

  const responses = await Promise.all(records.ids.map((id) => callRoute(unrelatedUser, route, records, id)));

  expect(responses.map(({ status }) => status)).toEqual(records.ids.map(() => 404));
  expect(await readAllRows()).toEqual(rowsBefore);
});

test.each(UNADDRESSED_ROUTES)("%s neither shows nor changes another user's records", async (route) => {
  const records = await createOtherUsersRecords();
  const rowsBefore = await readAllRows();

  const { status, body } = await callRoute(await createParticipant(), route, records);

  expect([200, 204, 404]).toContain(status);
  expect(records.privateValues.filter((value) => JSON.stringify(body).includes(value))).toEqual([]);
  expect(await readAllRows()).toEqual(expect.arrayContaining(rowsBefore));
});

test.each(MARKETPLACE_ROUTES.filter((route) => route.includes('/projects/')))(
  "%s answers 404 for another user's draft",
  async (route) => {
    const records = await createOtherUsersRecords();
    expect((await callRoute(await createParticipant(), route, records, records.draft.id)).status).toBe(404);
  },
);

test('a participant cannot approve their own submission', async () => {
  const { id, participant } = await createSubmission(await createPublishedProject());
  expect((await sendRequest(participant, `POST /applications/${id}/approve`)).status).toBe(404);
});
