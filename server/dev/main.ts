import { parseArgs } from 'node:util';
import { SettingsError } from '../src/core/settings.ts';
import { createTemporaryDatabaseUrl, dropDatabase, getDatabaseName, getDevDatabaseUrl } from './database.ts';
import { startDevEnvironment } from './startDevEnvironment.ts';
import { StartupError } from './StartupError.ts';

const { values: options } = parseArgs({
  options: {
    // Serves the local network instead of loopback.
    lan: { type: 'boolean', default: false },
    // Uses free ports, and a database that is dropped on exit.
    temporary: { type: 'boolean', default: false },
    'skip-seed': { type: 'boolean', default: false },
    'cors-origins': { type: 'string' },
  },
});

// `disconnect` means that the parent process asked for a stop, or died.
const stopRequested = new Promise<null>((resolve) => {
  for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) {
    process.on(event, () => {
      resolve(null);
    });
  }
});

async function serveUntilStopped(databaseUrl: string): Promise<void> {
  const environment = await Promise.race([
    stopRequested,
    startDevEnvironment({
      ...options,
      databaseUrl,
      corsOrigins: options['cors-origins'],
      skipSeed: options['skip-seed'],
    }),
  ]);
  if (!environment) return;

  if (process.send) process.send(environment.info);
  else console.info(environment.info);
  await stopRequested;
  await environment.close();
}

async function runDevServer(): Promise<void> {
  if (!options.temporary) return serveUntilStopped(getDevDatabaseUrl());

  const databaseUrl = createTemporaryDatabaseUrl();
  await serveUntilStopped(databaseUrl).finally(() =>
    dropDatabase(databaseUrl).catch(() => {
      console.error(`Could not drop the temporary database: name=${getDatabaseName(databaseUrl)}`);
    }),
  );
}

try {
  await runDevServer();
} catch (error) {
  console.error(error instanceof StartupError || error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
}
// A failed or interrupted startup leaves the stand-ins listening.
process.exit();
