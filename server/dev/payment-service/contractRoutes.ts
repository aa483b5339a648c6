import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { FaultInjector } from './faults.ts';
import type { Ledger } from './Ledger.ts';

const headers = z.object({ 'idempotency-key': z.string().min(1) });
const id = z.string().min(1);
const amountCents = z.int().positive();
const returnUrl = z.url();

interface ContractRoutesOptions {
  apiKey: string;
  ledger: Ledger;
  faults: FaultInjector;
  getPublicUrl: () => string;
}

/** The four calls of docs/payment-service.md. */
export const contractRoutes: FastifyPluginCallbackZod<ContractRoutesOptions> = (
  app,
  { apiKey, ledger, faults, getPublicUrl },
  done,
) => {
  app.addHook('onRequest', (request, reply, next) => {
    if (request.headers.authorization !== `Bearer ${apiKey}`) {
      reply.code(401).send({ message: 'Invalid API key' });
    } else if (faults.shouldInject('refuseRequest')) {
      reply.code(503).send({ message: 'Injected fault: refuseRequest' });
    } else {
      next();
    }
  });

  // Without next(), the connection stays open until the caller's timeout closes it.
  app.addHook('onSend', (_request, reply, _payload, next) => {
    if (reply.statusCode !== 200 || !faults.shouldInject('timeOutAfterActing')) next();
  });

  app.post(
    '/charges',
    { schema: { headers, body: z.object({ providerId: id, amountCents, returnUrl }) } },
    (request) => {
      const charge = ledger.createCharge({
        ...request.body,
        idempotencyKey: request.headers['idempotency-key'],
      });
      const actionUrl =
        charge.status === 'actionRequired' ? `${getPublicUrl()}/checkout/${charge.id}` : undefined;
      return { reference: charge.id, status: charge.status, actionUrl };
    },
  );

  app.post(
    '/payout-accounts',
    { schema: { headers, body: z.object({ userId: id, returnUrl }) } },
    (request) => {
      const account = ledger.createPayoutAccount({
        ...request.body,
        idempotencyKey: request.headers['idempotency-key'],
      });
      const onboardingUrl = `${getPublicUrl()}/onboarding/${account.id}`;
      return { accountId: account.id, status: account.status, onboardingUrl };
    },
  );

  app.post(
    '/transfers',
    { schema: { headers, body: z.object({ accountId: id, amountCents }) } },
    (request) => {
      const transfer = ledger.createTransfer({
        ...request.body,
        idempotencyKey: request.headers['idempotency-key'],
      });
      return { reference: transfer.id, status: transfer.status };
    },
  );

  app.post(
    '/refunds',
    { schema: { headers, body: z.object({ chargeReference: id, amountCents }) } },
    (request) => {
      const refund = ledger.createRefund({
        ...request.body,
        idempotencyKey: request.headers['idempotency-key'],
      });
      return { reference: refund.id, status: refund.status };
    },
  );

  done();
};
