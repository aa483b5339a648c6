import type { Server } from 'node:net';

export function getListeningPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Server is not listening on a TCP port: address=${String(address)}`);
  }
  return address.port;
}
