import { once } from 'node:events';
import { createServer, type Server } from 'node:net';
import { networkInterfaces } from 'node:os';
import { StartupError } from './StartupError.ts';

export const LOOPBACK_HOST = '127.0.0.1';

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Server is not listening on a TCP port: address=${String(address)}`);
  }
  return address.port;
}

/** Returns `port` if it is free, any free port for 0, and null if it is taken. */
export async function probePort(host: string, port: number): Promise<number | null> {
  const server = createServer().listen(port, host);
  try {
    await once(server, 'listening');
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'EADDRINUSE') return null;
    throw error;
  }
  const freePort = getListeningPort(server);
  await once(server.close(), 'close');
  return freePort;
}

export async function findFreePort(): Promise<number> {
  const port = await probePort(LOOPBACK_HOST, 0);
  if (port === null) throw new Error(`No free port: host=${LOOPBACK_HOST}`);
  return port;
}

export function getLocalNetworkHost(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (!address) {
    throw new StartupError("This computer has no local network address. Join the phone's Wi-Fi network.");
  }
  return address.address;
}
