import { randomUUID } from 'node:crypto';
import { insertUser } from '../../src/repositories/users.ts';
import { createSession } from '../../src/services/sessions.ts';
import { callApi, sendWebhook } from './requests.ts';
import { clock, database, paymentGateway } from './testServer.ts';

const SESSION_START = new Date('2100-01-01');

/** A signed-in user whose session outlasts any clock advance in a test. */
export async function createUser(profile = {}) {
  const { id } = await insertUser(database, `${randomUUID()}@example.com`, clock.getNow());
  const token = await createSession(database, id, SESSION_START);
  return { ...(await callApi({ token }, 'PATCH /me', profile)), token };
}

export function createParticipant(profile = {}) {
  return createUser({
    displayName: 'Maya Okafor',
    roles: ['participant'],
    birthYear: 1994,
    country: 'US',
    gender: 'female',
    languages: ['en'],
    ...profile,
  });
}

export function createProvider() {
  return createUser({ displayName: 'Northfield Sleep Lab', roles: ['provider'] });
}

export function createMany(count, create) {
  return Promise.all(Array.from({ length: count }, () => create()));
}

export async function activatePayoutAccount(user) {
  await callApi(user, 'POST /me/payout-onboarding');
  const accountId = paymentGateway.completeOnboarding(user.id);
  await sendWebhook({ type: 'payout_account.activated', data: { accountId } });
  return accountId;
}

export function buildDraft(overrides = {}) {
  return {
    title: 'Sleep habits',
    description: 'A few questions about a typical weeknight.',
    category: 'academic',
    rewardCents: 200,
    slots: 10,
    estMinutes: 6,
    deadline: '2027-03-15',
    timeZone: 'UTC',
    conditions: [],
    tasks: [{ type: 'shortText', prompt: 'What helps you wind down?', required: true }],
    ...overrides,
  };
}

/** The result carries its `provider`. */
export async function createDraft({ provider, ...overrides } = {}) {
  const owner = provider ?? (await createProvider());
  return { ...(await callApi(owner, 'POST /projects', buildDraft(overrides))), provider: owner };
}

export async function createPublishedProject(overrides) {
  const { id, provider } = await createDraft(overrides);
  const project = await callApi(provider, `POST /projects/${id}/publish`);
  return { ...project, provider, chargeReference: paymentGateway.charges.at(-1).reference };
}

export function getOwnedProject(project) {
  return callApi(project.provider, `GET /me/projects/${project.id}`);
}

export function closeProject(project) {
  return callApi(project.provider, `POST /projects/${project.id}/close`);
}

/** The result carries its `participant`. */
export async function createApplication(project, participant) {
  const applicant = participant ?? (await createParticipant());
  const application = await callApi(applicant, `POST /projects/${project.id}/apply`, {
    consentAccepted: true,
  });
  return { ...application, participant: applicant };
}

export function getApplication(application) {
  return callApi(application.participant, `GET /applications/${application.id}`);
}

/** The request body that answers the application's tasks, in their order, with `values`. */
export function buildAnswers(application, values = ['Reading'], revision = 1) {
  return {
    answers: values.map((value, index) => ({ taskId: application.tasks[index].id, value, revision })),
  };
}

export function submitApplication(application, values) {
  return callApi(
    application.participant,
    `POST /applications/${application.id}/submit`,
    buildAnswers(application, values),
  );
}

export async function createSubmission(project, { participant, values } = {}) {
  const application = await createApplication(project, participant);
  return { ...application, ...(await submitApplication(application, values)) };
}

export async function createApprovedSubmission(project, options) {
  const submission = await createSubmission(project, options);
  await callApi(project.provider, `POST /applications/${submission.id}/approve`);
  return submission;
}

export function rejectSubmission(project, submission, reason = 'The answers were off topic.') {
  return callApi(project.provider, `POST /applications/${submission.id}/reject`, { reason });
}
