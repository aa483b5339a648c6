import { execFile } from 'node:child_process';
import { describe, expect, test } from 'vitest';
import {
  closeProject,
  createApprovedSubmission,
  createPublishedProject,
  createUser,
  getOwnedProject,
} from '../support/fixtures.ts';
import { sendRequest } from '../support/requests.ts';
import { clock, database, environment } from '../support/testServer.ts';

function runEntryPoint(file, commandArguments = [], variables = environment) {
  return new Promise((resolve) => {
    const nodeArguments = ['--import', 'tsx', `src/${file}.ts`, ...commandArguments];
    execFile(process.execPath, nodeArguments, { env: variables }, (error, stdout, stderr) => {
      resolve({ exitCode: error?.code ?? 0, output: stdout + stderr });
    });
  });
}

describe('verify-balances', () => {
  test('exits with 0 when every project balances', async () => {
    await createApprovedSubmission(await createPublishedProject());
    expect(await runEntryPoint('commands/verifyBalances')).toEqual({
      exitCode: 0,
      output: expect.stringContaining('Unbalanced charges: 0'),
    });
  });

  test('exits with 1 and names a project that is off by a cent', async () => {
    const project = await createPublishedProject({ rewardCents: 200 });
    await createApprovedSubmission(project);
    await database.updateTable('payouts').set({ amountCents: 201 }).execute();

    expect(await runEntryPoint('commands/verifyBalances')).toEqual({
      exitCode: 1,
      output: expect.stringContaining(project.id),
    });
  });

  test('exits with 1 and lists a refund that stays unresolved', async () => {
    // The command reads the system clock.
    clock.setTime('2020-01-01T00:00:00Z');
    await closeProject(await createPublishedProject());

    expect(await runEntryPoint('commands/verifyBalances')).toEqual({
      exitCode: 1,
      output: expect.stringContaining('sendRefund'),
    });
  });
});

test('take-down-project closes the project', async () => {
  const project = await createPublishedProject();
  await runEntryPoint('commands/takeDownProject', [project.id]);
  expect((await getOwnedProject(project)).closeReason).toBe('takedown');
});

test('suspend-account signs the user out', async () => {
  const user = await createUser();
  await runEntryPoint('commands/suspendAccount', [user.email]);
  expect((await sendRequest(user, 'GET /me')).status).toBe(401);
});

test('migrate changes nothing on a database that is up to date', async () => {
  expect(await runEntryPoint('commands/migrate')).toEqual({ exitCode: 0, output: '' });
});

test('the server stops at start and names a missing setting', async () => {
  expect(await runEntryPoint('main', [], { ...environment, SMTP_URL: '' })).toEqual({
    exitCode: 1,
    output: 'Invalid settings:\nSMTP_URL is missing\n',
  });
});
