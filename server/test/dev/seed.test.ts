import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabaseUrl, dropDatabase } from '../../dev/database.ts';
import { startDevEnvironment, type DevEnvironment } from '../../dev/startDevEnvironment.ts';
import { systemClock } from '../../src/core/clock.ts';
import { connectDatabase } from '../../src/core/database.ts';
import { createLogger } from '../../src/core/logger.ts';
import { verifyBalances } from '../../src/services/balances.ts';

const databaseUrl = createTemporaryDatabaseUrl();
let environment: DevEnvironment | undefined;

beforeAll(async () => {
  environment = await startDevEnvironment({ databaseUrl, lan: false, temporary: true, skipSeed: false });
});

afterAll(async () => {
  await environment?.close();
  await dropDatabase(databaseUrl);
});

function postJson(path: string, body: object) {
  return fetch(`${environment?.info.apiUrl}${path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
}

async function fetchAsTestLogin(email: string, path: string) {
  await postJson('/auth/code', { email });
  const { token } = await (await postJson('/auth/session', { email, code: '123456' })).json();
  const headers = { authorization: `Bearer ${token}` };
  return (await fetch(`${environment?.info.apiUrl}${path}`, { headers })).json();
}

test('gives the participant login applications in every state', async () => {
  const { counts } = await fetchAsTestLogin('participant@tuppence.test', '/me/applications');

  expect(counts).toEqual({
    inProgress: 1,
    submitted: 1,
    approved: 13,
    rejected: 1,
    expired: 1,
    withdrawn: 1,
  });
});

test("marks submissions in the provider login's queue as fast and as profile-changed", async () => {
  const { items } = await fetchAsTestLogin('provider@tuppence.test', '/me/review-queue');

  expect(items).toContainEqual(expect.objectContaining({ isFast: true }));
  expect(items).toContainEqual(expect.objectContaining({ isProfileChanged: true }));
});

test('leaves the login with both roles waiting for a payout account', async () => {
  const earnings = await fetchAsTestLogin('both@tuppence.test', '/me/earnings');

  expect(earnings).toMatchObject({ payoutStatus: 'none', pendingCents: 600 });
});

test('leaves every charge balanced and no payment open', async () => {
  const database = connectDatabase(databaseUrl, createLogger('silent'));

  const report = await verifyBalances({ database, clock: systemClock }).finally(() => database.destroy());

  expect(report).toMatchObject({ unbalancedCharges: [], stuckOperations: [] });
});
