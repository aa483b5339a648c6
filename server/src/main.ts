import closeWithGrace from 'close-with-grace';
import { createLogger } from './core/logger.ts';
import { readSettingsOrExit, settingsSchema } from './core/settings.ts';
import { startServer } from './startServer.ts';

// Longer than a call to the payment service can take.
const SHUTDOWN_TIMEOUT_MS = 25_000;

const settings = readSettingsOrExit(settingsSchema);
const logger = createLogger(settings.LOG_LEVEL);
const server = await startServer(settings);

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ signal, err }) => {
  if (err) logger.error({ err }, 'Shutting down after an unhandled error');
  else logger.info({ signal }, 'Shutting down');
  await server.close();
});
