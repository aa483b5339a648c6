import { afterAll, describe, expect, test } from 'vitest';
import { createMany } from '../support/fixtures.ts';
import { callApi, sendRequest } from '../support/requests.ts';
import { app, buildInstance, clock, database, mailer, runScheduledJobs } from '../support/testServer.ts';

const EMAIL = 'maya@example.com';
const secondInstance = await buildInstance();
afterAll(() => secondInstance.close());

/** Successive requests alternate between two instances, so every limit here holds across both. */
let requestCount = 0;
async function postToNextInstance(url, payload, remoteAddress) {
  const instance = requestCount++ % 2 === 0 ? app : secondInstance;
  const response = await instance.inject({ method: 'POST', url, payload, remoteAddress });
  return { status: response.statusCode, body: response.body && response.json() };
}

function requestCode(email = EMAIL, ipAddress = '127.0.0.1') {
  return postToNextInstance('/auth/code', { email }, ipAddress);
}

function getLatestCode() {
  return mailer.messages.at(-1).signInCode;
}

async function enterCode(code, email = EMAIL) {
  return (await postToNextInstance('/auth/session', { email, code })).body;
}

async function enterWrongCodes(count) {
  const wrongCode = getLatestCode() === '000000' ? '111111' : '000000';
  let refusal;
  for (let index = 0; index < count; index++) refusal = await enterCode(wrongCode);
  return refusal;
}

async function signIn(email = EMAIL) {
  await requestCode(email);
  return enterCode(getLatestCode(), email);
}

describe('codes', () => {
  test('creates a user with no roles at the first sign-in', async () => {
    expect((await signIn()).user).toMatchObject({ email: EMAIL, roles: [], payoutStatus: 'none' });
  });

  test('finds the same account whatever the case and spacing of the address', async () => {
    const first = await signIn();
    expect((await signIn('  Maya@Example.COM ')).user.id).toBe(first.user.id);
  });

  test('accepts a code pasted with a space', async () => {
    await requestCode();
    expect(await enterCode(getLatestCode().replace(/^\d{3}/, '$& '))).toHaveProperty('token');
  });

  test.each(['maya', 'maya@gmail', 'maya@example.com, sam@example.com'])(
    'refuses the address %s',
    async (email) => {
      expect((await requestCode(email)).body).toMatchObject({ code: 'INVALID_INPUT', field: 'email' });
    },
  );

  test('refuses a wrong code', async () => {
    await requestCode();
    expect((await enterWrongCodes(1)).code).toBe('WRONG_CODE');
  });

  test('refuses a code that was already used', async () => {
    await signIn();
    expect((await enterCode(getLatestCode())).code).toBe('CODE_EXPIRED');
  });

  test('refuses a code after 10 minutes', async () => {
    await requestCode();
    clock.advance({ minutes: 10 });
    expect((await enterCode(getLatestCode())).code).toBe('CODE_EXPIRED');
  });

  test('accepts the right code at the fifth attempt', async () => {
    await requestCode();
    await enterWrongCodes(4);
    expect(await enterCode(getLatestCode())).toHaveProperty('token');
  });

  test('refuses the right code after five wrong ones', async () => {
    await requestCode();
    await enterWrongCodes(5);
    expect((await enterCode(getLatestCode())).code).toBe('CODE_LOCKED');
  });

  test('gives one session when the same code is entered twice at once', async () => {
    await requestCode();
    const replies = await Promise.all([enterCode(getLatestCode()), enterCode(getLatestCode())]);
    expect(replies.filter((reply) => reply.token)).toHaveLength(1);
  });

  test('answers a code request alike for a known and an unknown address', async () => {
    await signIn();
    expect(await requestCode(EMAIL)).toEqual(await requestCode('nobody@example.com'));
  });

  test('says so when the email cannot be sent', async () => {
    mailer.isDown = true;
    expect(await requestCode()).toMatchObject({ status: 503, body: { code: 'UNAVAILABLE' } });
  });
});

describe('hourly limits', () => {
  test('allows 10 unused codes for an address', async () => {
    const replies = await createMany(12, () => requestCode());
    expect(replies.filter(({ status }) => status === 204)).toHaveLength(10);
  });

  test('allows codes again after an hour', async () => {
    await createMany(10, () => requestCode());
    clock.advance({ hours: 1 });
    expect((await requestCode()).status).toBe(204);
  });

  test('does not count used codes', async () => {
    for (let index = 0; index < 10; index++) await signIn();
    expect((await requestCode()).status).toBe(204);
  });

  test('refuses even a new code after 20 failed attempts', async () => {
    for (let index = 0; index < 4; index++) {
      await requestCode();
      await enterWrongCodes(5);
    }
    expect((await signIn()).code).toBe('RATE_LIMITED');
  });

  test('allows 300 code requests from one IP address', async () => {
    const replies = await Promise.all(
      Array.from({ length: 301 }, (_, index) => requestCode(`student${index}@example.com`)),
    );
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(1);
  });

  test('keeps an existing session when a limit is reached', async () => {
    const session = await signIn();
    await createMany(11, () => requestCode());
    expect((await sendRequest(session, 'GET /me')).status).toBe(200);
  });
});

describe('sessions', () => {
  test('ends at sign-out', async () => {
    const session = await signIn();
    await callApi(session, 'DELETE /auth/session');
    expect((await sendRequest(session, 'GET /me')).status).toBe(401);
  });

  test('ends after 30 days', async () => {
    const session = await signIn();
    clock.advance({ days: 30 });
    expect((await sendRequest(session, 'GET /me')).status).toBe(401);
  });

  test('stores the token only as a hash', async () => {
    const { token } = await signIn();
    const { tokenHash } = await database.selectFrom('sessions').select('tokenHash').executeTakeFirst();
    expect([tokenHash.toString(), tokenHash.toString('base64url')]).not.toContain(token);
  });

  test.each(['sessions', 'signInCodes'])('removes expired rows from %s', async (table) => {
    await signIn();
    clock.advance({ days: 31 });
    await runScheduledJobs();
    expect(await database.selectFrom(table).selectAll().execute()).toEqual([]);
  });
});
