import { type ChildProcess, spawn, type StdioOptions } from 'node:child_process';

import { ROOT_DIRECTORY } from './rootDirectory';

/** Runs the Expo CLI without its calls to Expo's servers, which local work does not need. */
export function spawnExpo(
  expoArguments: string[],
  stdio: StdioOptions,
  variables: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...variables },
    stdio,
  });
}

/** Runs `expo export`, and prints its output only if it fails. */
export async function runExpoExport(exportArguments: string[]): Promise<void> {
  const child = spawnExpo(['export', ...exportArguments], ['ignore', 'pipe', 'pipe']);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }
  const exitCode = await new Promise((resolve) => child.once('close', resolve));
  if (exitCode !== 0) throw new Error(`expo export failed: exitCode=${String(exitCode)}\n${output}`);
}
