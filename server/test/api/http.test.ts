import { describe, expect, onTestFinished, test } from 'vitest';
import { connectDatabase } from '../../src/core/database.ts';
import { createLogger } from '../../src/core/logger.ts';
import { createMany, createPublishedProject, createSubmission, createUser } from '../support/fixtures.ts';
import { callApi, sendRequest } from '../support/requests.ts';
import { app, buildInstance, environment, logLines, mailer, runPendingJobs } from '../support/testServer.ts';

async function sendRawBody(route, payload, contentType = 'application/json') {
  const [method, url] = route.split(' ');
  const headers = { authorization: `Bearer ${(await createUser()).token}`, 'content-type': contentType };
  const response = await app.inject({ method, url, headers, payload });
  return { status: response.statusCode, body: response.body && response.json() };
}

async function buildTemporaryInstance(options) {
  const instance = await buildInstance(options);
  onTestFinished(() => instance.close());
  return instance;
}

describe('bad input', () => {
  test.each([
    ['GET /projects/not-an-id', 'id'],
    ['GET /me/payouts?cursor=garbage', 'cursor'],
    ['GET /me/applications?cursor=WzFd', 'cursor'],
    ['GET /me/earnings?timeZone=Nowhere', 'timeZone'],
    ['GET /funding-quote?rewardCents=abc&slots=1', 'rewardCents'],
  ])('in %s gets a 400 that names %s', async (route, field) => {
    expect(await sendRequest(await createUser(), route)).toMatchObject({
      status: 400,
      body: { field, message: expect.stringMatching(/\w/) },
    });
  });

  test.each([
    ['malformed JSON', '{"displayName":', 'application/json'],
    ['an array', '[]', 'application/json'],
    ['another media type', '<name/>', 'application/xml'],
  ])('such as %s gets a 400', async (_description, payload, contentType) => {
    expect(await sendRawBody('PATCH /me', payload, contentType)).toMatchObject({
      status: 400,
      body: { code: 'INVALID_INPUT' },
    });
  });

  test('in the path encoding gets a 400', async () => {
    expect(await sendRequest(null, 'GET /projects/%E0%A4%A')).toMatchObject({
      status: 400,
      body: { code: 'INVALID_INPUT' },
    });
  });

  test('over the body limit gets a 413 that states the limit', async () => {
    expect(await sendRawBody('PATCH /me', JSON.stringify({ displayName: 'a'.repeat(200_000) }))).toEqual({
      status: 413,
      body: { code: 'TOO_LARGE', message: 'The request body is over the limit of 100 KB.' },
    });
  });

  test.each(['GET /nowhere', 'GET /open/%22%3E%3Cscript%3E'])('such as %s gets a 404', async (route) => {
    expect(await sendRequest(null, route)).toMatchObject({ status: 404, body: { code: 'NOT_FOUND' } });
  });
});

test('accepts a JSON content type without a body', async () => {
  expect((await sendRawBody('POST /me/payout-onboarding', '')).status).toBe(200);
});

test('tells the phone not to store a response', async () => {
  expect((await sendRequest(await createUser(), 'GET /me')).headers['cache-control']).toBe('no-store');
});

test('sets the security headers, also on a refusal', async () => {
  expect((await sendRequest(null, 'GET /me')).headers).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'cross-origin-resource-policy': 'same-origin',
    'x-content-type-options': 'nosniff',
  });
});

describe('the Help video', () => {
  test('may be embedded by another origin', async () => {
    const response = await app.inject({ method: 'HEAD', url: '/help/video.mp4' });
    expect(response.headers['cross-origin-resource-policy']).toBe('cross-origin');
  });

  test('is served in ranges', async () => {
    const response = await app.inject({ url: '/help/video.mp4', headers: { range: 'bytes=0-99' } });
    expect([response.statusCode, response.rawPayload.length]).toEqual([206, 100]);
  });

  test('may be cached', async () => {
    const response = await app.inject({ method: 'HEAD', url: '/help/video.mp4' });
    expect(response.headers['cache-control']).toBe('public, max-age=3600');
  });
});

describe('the request rate limit', () => {
  async function sendAsUsers(users) {
    const instance = await buildTemporaryInstance({ variables: { RATE_LIMIT_PER_MINUTE: '2' } });
    const responses = [];
    for (const { token } of users)
      responses.push(await instance.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } }));
    return responses;
  }

  test('refuses an account that exceeds it', async () => {
    const responses = await sendAsUsers(Array(3).fill(await createUser()));
    expect(responses.map((response) => response.json().code)).toEqual([undefined, undefined, 'RATE_LIMITED']);
  });

  test('counts the accounts behind one IP address apart', async () => {
    const responses = await sendAsUsers(await createMany(3, createUser));
    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
  });
});

describe('the health route', () => {
  test("answers HEAD, which the app's connectivity check sends", async () => {
    expect((await app.inject({ method: 'HEAD', url: '/health' })).statusCode).toBe(200);
  });

  test('answers 503 when the database cannot be used', async () => {
    const missingDatabase = connectDatabase(`${environment.DATABASE_URL}_missing`, createLogger('silent'));
    const instance = await buildTemporaryInstance({ dependencies: { database: missingDatabase } });
    expect((await instance.inject('/health')).statusCode).toBe(503);
  });
});

describe('the log', () => {
  test('has one line with an id for each request', async () => {
    await callApi(null, 'GET /help');
    expect(logLines.map((line) => JSON.parse(line))).toMatchObject([
      { reqId: expect.any(String), route: '/help', statusCode: 200 },
    ]);
  });

  test('holds no token, code, email, search text or answer', async () => {
    const email = 'maya@example.com';
    await callApi(null, 'POST /auth/code', { email });
    const code = mailer.messages[0].signInCode;
    const session = await callApi(null, 'POST /auth/session', { email, code });
    await callApi(session, 'GET /projects?q=insomnia');
    await createSubmission(await createPublishedProject(), {
      participant: session,
      values: ['Counting sheep'],
    });
    await runPendingJobs();

    const log = logLines.join();
    expect(
      [session.token, `"${code}`, email, 'insomnia', 'Counting sheep'].filter((value) => log.includes(value)),
    ).toEqual([]);
  });
});
