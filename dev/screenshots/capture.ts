import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import { exportPreview } from '../../e2e/support/exportPreview';
import { startEnvironment } from '../../e2e/support/startEnvironment';
import { captureOptionsSchema, type CaptureRun } from './captureRun';

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: { theme: { type: 'string' }, width: { type: 'string' }, scale: { type: 'string' } },
});

/** The scenes run in Playwright's test runner. The server starts here, so that a failed scene costs no reseeding. */
async function captureScreenshots(): Promise<void> {
  const options = captureOptionsSchema.parse(values);
  const [{ environment, stop }] = await Promise.all([startEnvironment('seeded'), exportPreview()]);
  const run: CaptureRun = { ...options, environment };

  const filterArguments = filters.length > 0 ? ['--grep', filters.join('|')] : [];
  const playwright = spawn(
    process.execPath,
    [require.resolve('@playwright/test/cli'), 'test', '--config', __dirname, ...filterArguments],
    { stdio: 'inherit', env: { ...process.env, CAPTURE_RUN: JSON.stringify(run) } },
  );
  process.exitCode = (await new Promise<number | null>((resolve) => playwright.once('exit', resolve))) ?? 1;
  await stop();
}

void captureScreenshots();
