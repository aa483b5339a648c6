import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import { z } from 'zod';
import { RefusalError } from '../../domain/refusal.ts';
import type { ServiceContext } from '../../services/context.ts';
import { handlePaymentEvent } from '../../services/paymentEvents.ts';
import { noContentSchema } from '../schemas/common.ts';
import { paymentEventSchema } from '../schemas/payout.ts';
import type { Api } from '../types.ts';

const signatureHeadersSchema = z.looseObject({
  'webhook-id': z.string().default(''),
  'webhook-timestamp': z.string().default(''),
  'webhook-signature': z.string().default(''),
});

/** Needs its own plugin scope, because it replaces the JSON parser. */
export function registerWebhookRoutes(api: Api, context: ServiceContext, webhookSecret: string): void {
  const webhook = new Webhook(webhookSecret);

  // The signature covers the body's exact bytes.
  api.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) => {
    done(null, body);
  });

  api.post(
    '/webhooks/payments',
    {
      config: { rateLimit: false },
      schema: {
        operationId: 'receivePaymentEvent',
        description: 'Signed as in Standard Webhooks. An event of an unknown type is ignored.',
        security: [],
        headers: signatureHeadersSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      const event = paymentEventSchema.safeParse(
        verifyPayload(webhook, String(request.body), request.headers),
      );
      if (event.success) await handlePaymentEvent(context, event.data);
      reply.code(204);
    },
  );
}

function verifyPayload(
  webhook: Webhook,
  body: string,
  headers: z.output<typeof signatureHeadersSchema>,
): unknown {
  try {
    return webhook.verify(body, headers);
  } catch (error) {
    throw new RefusalError(error instanceof WebhookVerificationError ? 'INVALID_SIGNATURE' : 'INVALID_INPUT');
  }
}
