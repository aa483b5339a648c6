import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { DevServerInfo } from '../../server/dev/DevServerInfo';
import { ROOT_DIRECTORY } from './rootDirectory';

export type { DevServerInfo };

export interface DevServer {
  info: DevServerInfo;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** The server has printed the reason. */
export class DevServerExitError extends Error {
  override name = 'DevServerExitError';
}

/** Runs server/dev/main.ts with `serverArguments`. It stops by itself if this process dies. */
export async function startDevServer(
  serverArguments: string[],
  stdout: 'inherit' | 'ignore',
): Promise<DevServer> {
  const child = fork('dev/main.ts', serverArguments, {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', stdout, 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');

  const info = await new Promise<DevServerInfo>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => {
      reject(new DevServerExitError(`The dev server exited during startup: exitCode=${String(exitCode)}`));
    });
  });

  return {
    info,
    exited,
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}
