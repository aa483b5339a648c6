import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { type DevServerInfo, startDevServer } from '../../dev/processes/startDevServer';
import { PREVIEW_DIRECTORY } from './exportPreview';

export interface Environment extends DevServerInfo {
  previewUrl: string;
}

interface RunningEnvironment {
  environment: Environment;
  stop: () => Promise<void>;
}

/** Serves the exported preview, and starts the dev server on free ports with a temporary database. */
export async function startEnvironment(content: 'empty' | 'seeded'): Promise<RunningEnvironment> {
  // `dev` reads the directory on each request, so the export may finish after this starts.
  const previewServer = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true }));
  await once(previewServer.listen(0, '127.0.0.1').unref(), 'listening');
  const previewUrl = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  const seedArguments = content === 'empty' ? ['--skip-seed'] : [];
  const server = await startDevServer(
    ['--temporary', '--cors-origins', previewUrl, ...seedArguments],
    'ignore',
  );

  return {
    environment: { ...server.info, previewUrl },
    stop: async () => {
      previewServer.close();
      previewServer.closeAllConnections();
      await server.stop();
    },
  };
}
