import { fileURLToPath } from 'node:url';
import { createLogger } from '../src/core/logger.ts';
import { startServer } from '../src/startServer.ts';
import {
  createDevSettings,
  DEV_PAYMENT_SERVICE_KEY,
  DEV_VARIABLES,
  DEV_WEBHOOK_SECRET,
} from './createDevSettings.ts';
import { getDatabaseName } from './database.ts';
import type { DevServerInfo } from './DevServerInfo.ts';
import { startMailbox } from './mailbox/startMailbox.ts';
import { LOOPBACK_HOST } from './network.ts';
import { startPaymentService } from './payment-service/startPaymentService.ts';
import { prepareDatabase } from './prepareDatabase.ts';
import { resolveAddresses } from './resolveAddresses.ts';
import { seedMarketplace } from './seed/seedMarketplace.ts';
import { generateDevSignInCode, TEST_LOGIN_CODE, TEST_LOGINS } from './testLogins.ts';

interface DevEnvironmentOptions {
  databaseUrl: string;
  corsOrigins?: string;
  lan: boolean;
  temporary: boolean;
  skipSeed: boolean;
}

export interface DevEnvironment {
  info: DevServerInfo;
  close(): Promise<void>;
}

/** Starts the stand-ins, prepares the database, and passes their addresses to the production server code. */
export async function startDevEnvironment(options: DevEnvironmentOptions): Promise<DevEnvironment> {
  const { databaseUrl, temporary } = options;
  const { host, publicHost, apiPort, mailboxPort, paymentServicePort } = await resolveAddresses(options);
  const apiUrl = `http://${publicHost}:${apiPort}`;

  const mailbox = await startMailbox(mailboxPort);
  const paymentStandIn = await startPaymentService({
    apiKey: DEV_PAYMENT_SERVICE_KEY,
    webhook: { url: `${apiUrl}/webhooks/payments`, secret: DEV_WEBHOOK_SECRET },
    host,
    publicHost,
    port: paymentServicePort,
    dataDirectory: temporary ? undefined : getDataDirectory(databaseUrl),
  });
  const settings = createDevSettings({
    DATABASE_URL: databaseUrl,
    HOST: host,
    PORT: String(apiPort),
    PUBLIC_URL: apiUrl,
    SMTP_URL: mailbox.smtpUrl,
    PAYMENT_SERVICE_URL: paymentStandIn.url,
    CORS_ORIGINS: options.corsOrigins,
    // Lets a test give each of its users an IP address.
    TRUST_PROXY: temporary ? LOOPBACK_HOST : undefined,
    LOG_LEVEL: process.env.LOG_LEVEL ?? DEV_VARIABLES.LOG_LEVEL,
  });

  await prepareDatabase(databaseUrl, createLogger(settings.LOG_LEVEL), async (database) => {
    if (options.skipSeed) return;
    console.info(`Seeding ${getDatabaseName(databaseUrl)}...`);
    await seedMarketplace(database, paymentStandIn, apiUrl);
  });
  const server = await startServer(settings, { generateSignInCode: generateDevSignInCode });

  return {
    info: {
      apiUrl,
      mailboxUrl: mailbox.pageUrl,
      paymentServiceUrl: paymentStandIn.url,
      testLogins: TEST_LOGINS,
      testLoginCode: TEST_LOGIN_CODE,
    },
    async close() {
      await server.close();
      await Promise.all([mailbox.close(), paymentStandIn.close()]);
    },
  };
}

function getDataDirectory(databaseUrl: string): string {
  return fileURLToPath(new URL(`.data/${getDatabaseName(databaseUrl)}`, import.meta.url));
}
