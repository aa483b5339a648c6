import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { ROOT_DIRECTORY } from './processes/rootDirectory';
import { spawnExpo } from './processes/spawnExpo';
import { DevServerExitError, type DevServerInfo, startDevServer } from './processes/startDevServer';

const POLL_INTERVAL_MS = 250;

const { values: options } = parseArgs({ options: { phone: { type: 'boolean', default: false } } });
const metroPort = Number(process.env.METRO_PORT ?? 8081);
const previewUrl = `http://localhost:${metroPort}`;

async function checkMetroPortInUse(): Promise<boolean> {
  const socket = connect(metroPort, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

async function findStartupProblem(): Promise<string | null> {
  if (!existsSync(path.join(ROOT_DIRECTORY, 'server/node_modules/fastify'))) {
    return "The server's packages are not installed. Run: npm ci --prefix server";
  }
  if (await checkMetroPortInUse()) {
    return `Port ${metroPort} is in use. Stop the program that uses it, or set METRO_PORT to another port.`;
  }
  return null;
}

function startMetro(apiUrl: string): ChildProcess {
  const portArguments = ['--port', String(metroPort)];
  const variables = { EXPO_PUBLIC_API_URL: apiUrl };
  // For a phone, Metro takes over the terminal to show its QR code and key commands.
  return options.phone
    ? spawnExpo(['start', '--dev-client', '--lan', ...portArguments], 'inherit', variables)
    : spawnExpo(['start', './dev', '--localhost', ...portArguments], ['ignore', 'inherit', 'inherit'], {
        ...variables,
        EXPO_UNSTABLE_HEADLESS: '1',
      });
}

function printSummary(info: DevServerInfo): void {
  const app = options.phone ? 'scan the QR code with a development build' : previewUrl;
  console.info(`
Tuppence is running. Ctrl-C stops everything.

  App              ${app}
  API              ${info.apiUrl}
  Mailbox          ${info.mailboxUrl}
  Payment service  ${info.paymentServiceUrl}/control/records

  Test logins      ${Object.values(info.testLogins).join(', ')}
  Their code       ${info.testLoginCode} (any other address gets its code here and in the mailbox)
`);
}

async function runDevEnvironment(): Promise<void> {
  const problem = await findStartupProblem();
  if (problem) {
    console.error(problem);
    process.exitCode = 1;
    return;
  }

  const previewOrigins = `${previewUrl},http://127.0.0.1:${metroPort}`;
  const serverArguments = options.phone ? ['--lan'] : ['--cors-origins', previewOrigins];
  const server = await startDevServer(serverArguments, 'inherit');
  const metro = startMetro(server.info.apiUrl);
  const metroExited = once(metro, 'exit');
  const stopRequested = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);

  while (metro.exitCode === null && metro.signalCode === null && !(await checkMetroPortInUse())) {
    await sleep(POLL_INTERVAL_MS);
  }
  if (metro.exitCode === null) printSummary(server.info);

  await Promise.race([stopRequested, server.exited, metroExited]);
  metro.kill();
  await Promise.all([server.stop(), metroExited]);
  process.exitCode = metro.exitCode ?? 0;
}

runDevEnvironment().catch((error: unknown) => {
  if (!(error instanceof DevServerExitError)) console.error(error);
  process.exitCode = 1;
});
