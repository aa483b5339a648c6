import { buildApp } from './app.ts';
import { createLogger } from './core/logger.ts';
import type { Settings } from './core/settings.ts';
import { createDependencies, type Dependencies } from './dependencies.ts';
import { startWorker } from './jobs/worker.ts';

export interface RunningServer {
  /** Finishes open requests and running jobs, then releases every connection. */
  close(): Promise<void>;
}

/** Starts the API and the job worker in this process. */
export async function startServer(
  settings: Settings,
  overrides: Partial<Pick<Dependencies, 'clock' | 'generateSignInCode'>> = {},
): Promise<RunningServer> {
  const logger = createLogger(settings.LOG_LEVEL);
  const dependencies = { ...createDependencies(settings, logger), ...overrides };
  const app = await buildApp(dependencies, settings, logger);
  await app.listen({ host: settings.HOST, port: settings.PORT });
  const worker = await startWorker(dependencies, settings.DATABASE_URL, logger);

  return {
    async close() {
      await Promise.all([app.close(), worker.stop()]);
      dependencies.mailer.close();
      await dependencies.database.destroy();
    },
  };
}
