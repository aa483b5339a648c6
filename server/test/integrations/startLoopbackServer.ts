import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { onTestFinished } from 'vitest';
import { getListeningPort } from '../../dev/network.ts';

/** Serves `listener` until the current test ends, and returns its address. */
export async function startLoopbackServer(listener: RequestListener): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  return `http://127.0.0.1:${getListeningPort(server)}`;
}
