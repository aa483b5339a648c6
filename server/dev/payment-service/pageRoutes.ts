import formBody from '@fastify/formbody';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Ledger } from './Ledger.ts';
import { renderCheckoutPage, renderMissingPage, renderOnboardingPage } from './pages.ts';
import type { WebhookSender } from './WebhookSender.ts';

const params = z.object({ id: z.string() });
const SEE_OTHER = 303;

interface PageRoutesOptions {
  ledger: Ledger;
  webhookSender: WebhookSender;
}

/** The pages that a user opens in the browser. Each sends its webhook, then leads to `returnUrl`. */
export const pageRoutes: FastifyPluginAsyncZod<PageRoutesOptions> = async (
  app,
  { ledger, webhookSender },
) => {
  await app.register(formBody);
  app.addHook('onRequest', (_request, reply, next) => {
    reply.type('text/html');
    next();
  });

  app.get('/checkout/:id', { schema: { params } }, (request, reply) => {
    const charge = ledger.findCharge(request.params.id);
    if (!charge) return reply.code(404).send(renderMissingPage());
    if (charge.status !== 'actionRequired') return reply.redirect(charge.returnUrl, SEE_OTHER);
    return reply.send(renderCheckoutPage(charge.amountCents));
  });

  app.post(
    '/checkout/:id',
    { schema: { params, body: z.object({ outcome: z.enum(['succeeded', 'declined']) }) } },
    async (request, reply) => {
      const charge = ledger.findCharge(request.params.id);
      if (!charge) return reply.code(404).send(renderMissingPage());
      if (charge.status === 'actionRequired') {
        ledger.settleCharge(charge, request.body.outcome);
        await webhookSender.sendEvent({
          type: `charge.${request.body.outcome}`,
          data: { reference: charge.id },
        });
      }
      return reply.redirect(charge.returnUrl, SEE_OTHER);
    },
  );

  app.get('/onboarding/:id', { schema: { params } }, (request, reply) => {
    const account = ledger.findPayoutAccount(request.params.id);
    if (!account) return reply.code(404).send(renderMissingPage());
    if (account.status === 'active') return reply.redirect(account.returnUrl, SEE_OTHER);
    return reply.send(renderOnboardingPage());
  });

  app.post(
    '/onboarding/:id',
    { schema: { params, body: z.object({ outcome: z.enum(['active', 'pending']) }) } },
    async (request, reply) => {
      const account = ledger.findPayoutAccount(request.params.id);
      if (!account) return reply.code(404).send(renderMissingPage());
      if (account.status === 'pending' && request.body.outcome === 'active') {
        ledger.activatePayoutAccount(account);
        await webhookSender.sendEvent({ type: 'payout_account.activated', data: { accountId: account.id } });
      }
      return reply.redirect(account.returnUrl, SEE_OTHER);
    },
  );
};
