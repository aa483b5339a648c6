import { findFreePort, getLocalNetworkHost, LOOPBACK_HOST, probePort } from './network.ts';
import { StartupError } from './StartupError.ts';

export interface DevAddresses {
  host: string;
  /** The host name at which the app reaches the API and the payment pages. */
  publicHost: string;
  apiPort: number;
  mailboxPort: number;
  paymentServicePort: number;
}

export async function resolveAddresses(options: { lan: boolean; temporary: boolean }): Promise<DevAddresses> {
  const host = options.lan ? '0.0.0.0' : LOOPBACK_HOST;
  const publicHost = options.lan ? getLocalNetworkHost() : LOOPBACK_HOST;
  if (options.temporary) {
    return { host, publicHost, apiPort: await findFreePort(), mailboxPort: 0, paymentServicePort: 0 };
  }
  return {
    host,
    publicHost,
    apiPort: await readFreePort(host, 'PORT', 4000),
    mailboxPort: await readFreePort(LOOPBACK_HOST, 'MAILBOX_PORT', 4001),
    paymentServicePort: await readFreePort(host, 'PAYMENT_SERVICE_PORT', 4002),
  };
}

async function readFreePort(host: string, variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  const freePort = await probePort(host, port);
  if (freePort === null) {
    throw new StartupError(
      `Port ${port} is in use. Stop the program that uses it, or set ${variableName} to another port.`,
    );
  }
  return freePort;
}
