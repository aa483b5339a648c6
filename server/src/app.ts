import { randomUUID } from 'node:crypto';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { registerAuthentication } from './api/plugins/authentication.ts';
import { registerErrorHandling, sendErrorResponse } from './api/plugins/errors.ts';
import { registerOpenApi } from './api/plugins/openApi.ts';
import { registerProtection } from './api/plugins/protection.ts';
import { registerSerialization } from './api/plugins/serialization.ts';
import { registerValidation } from './api/plugins/validation.ts';
import { registerAccountRoutes } from './api/routes/account.ts';
import { registerApplicationRoutes } from './api/routes/applications.ts';
import { registerAppLinkRoutes } from './api/routes/appLinks.ts';
import { registerAuthRoutes } from './api/routes/auth.ts';
import { registerDraftRoutes } from './api/routes/drafts.ts';
import { registerHealthRoutes } from './api/routes/health.ts';
import { registerHelpRoutes } from './api/routes/help.ts';
import { registerNotificationRoutes } from './api/routes/notifications.ts';
import { registerOwnedProjectRoutes } from './api/routes/ownedProjects.ts';
import { registerPayoutRoutes } from './api/routes/payouts.ts';
import { registerProjectRoutes } from './api/routes/projects.ts';
import { registerResultRoutes } from './api/routes/results.ts';
import { registerReviewRoutes } from './api/routes/review.ts';
import { registerSafetyRoutes } from './api/routes/safety.ts';
import { registerSearchRoutes } from './api/routes/search.ts';
import { registerWebhookRoutes } from './api/routes/webhooks.ts';
import { DEFAULT_BODY_LIMIT_BYTES, type Api } from './api/types.ts';
import type { Settings } from './core/settings.ts';
import type { PaymentContext, SignInContext } from './services/context.ts';

export type AppDependencies = PaymentContext & SignInContext;

export async function buildApp(
  dependencies: AppDependencies,
  settings: Settings,
  logger: FastifyBaseLogger,
): Promise<Api> {
  const app = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUST_PROXY ?? false,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: 60_000,
    frameworkErrors: sendErrorResponse,
  }).withTypeProvider<ZodTypeProvider>();

  // Logs the route's pattern, because a URL can hold a user's search text.
  app.addHook('onResponse', (request, reply, done) => {
    const { statusCode, elapsedTime } = reply;
    const route = request.routeOptions.url;
    request.log.info({ method: request.method, route, statusCode, elapsedMs: Math.round(elapsedTime) });
    done();
  });

  registerErrorHandling(app);
  registerValidation(app);
  registerSerialization(app);
  await registerProtection(app, settings);
  await registerOpenApi(app);
  await app.register(fastifyStatic, { root: path.resolve('assets'), serve: false, maxAge: '1h' });

  await app.register((api: Api, _options, done) => {
    registerAuthentication(api, dependencies);
    registerAuthRoutes(api, dependencies);
    registerAccountRoutes(api, dependencies);
    registerSearchRoutes(api, dependencies);
    registerProjectRoutes(api, dependencies);
    registerApplicationRoutes(api, dependencies);
    registerDraftRoutes(api, dependencies);
    registerOwnedProjectRoutes(api, dependencies);
    registerReviewRoutes(api, dependencies);
    registerResultRoutes(api, dependencies);
    registerPayoutRoutes(api, dependencies);
    registerNotificationRoutes(api, dependencies);
    registerSafetyRoutes(api, dependencies);
    registerHelpRoutes(api, settings.SUPPORT_EMAIL);
    registerHealthRoutes(api, dependencies);
    registerAppLinkRoutes(api);
    done();
  });

  await app.register((api: Api, _options, done) => {
    registerWebhookRoutes(api, dependencies, settings.PAYMENT_WEBHOOK_SECRET);
    done();
  });

  return app;
}
