import { z } from 'zod';
import type { PaymentContext } from '../../services/context.ts';
import { getEarnings, listPayouts } from '../../services/earnings.ts';
import { startPayoutOnboarding } from '../../services/payoutAccounts.ts';
import { retryPayout } from '../../services/transfers.ts';
import { idParamsSchema, pageQuerySchema } from '../schemas/common.ts';
import { earningsQuerySchema, earningsSchema, payoutPageSchema, payoutSchema } from '../schemas/payout.ts';
import type { Api } from '../types.ts';

export function registerPayoutRoutes(api: Api, context: PaymentContext): void {
  api.get(
    '/me/earnings',
    {
      schema: {
        operationId: 'getEarnings',
        querystring: earningsQuerySchema,
        response: { 200: earningsSchema },
      },
    },
    (request) => getEarnings(context, request.viewer.id, request.query.timeZone),
  );

  api.get(
    '/me/payouts',
    {
      schema: {
        operationId: 'listPayouts',
        querystring: pageQuerySchema,
        response: { 200: payoutPageSchema },
      },
    },
    (request) => listPayouts(context, request.viewer.id, request.query.cursor),
  );

  api.post(
    '/me/payout-onboarding',
    { schema: { operationId: 'startPayoutOnboarding', response: { 200: z.object({ url: z.string() }) } } },
    async (request) => ({ url: await startPayoutOnboarding(context, request.viewer.id) }),
  );

  api.post(
    '/payouts/:id/retry',
    { schema: { operationId: 'retryPayout', params: idParamsSchema, response: { 200: payoutSchema } } },
    (request) => retryPayout(context, request.viewer.id, request.params.id),
  );
}
