import { z } from 'zod';
import { PAYOUT_STATUSES } from '../../domain/model.ts';
import { payoutAccountStatusSchema } from './account.ts';
import { centsSchema, createPageSchema, timeZoneSchema } from './common.ts';

export const payoutStatusSchema = z.enum(PAYOUT_STATUSES).meta({ id: 'PayoutStatus' });

export const payoutSchema = z
  .object({
    id: z.string(),
    applicationId: z.string(),
    participantId: z.string(),
    projectTitle: z.string(),
    amountCents: centsSchema,
    feeCents: centsSchema.describe('Paid by the provider, on top of amountCents.'),
    status: payoutStatusSchema,
    transferRef: z.string().nullable(),
    createdAt: z.date(),
    paidAt: z.date().nullable(),
  })
  .meta({ id: 'Payout' });

export const payoutPageSchema = createPageSchema(payoutSchema).meta({ id: 'PayoutPage' });

export const earningsQuerySchema = z.object({ timeZone: timeZoneSchema.default('UTC') });

export const earningsSchema = z
  .object({
    approvedCents: centsSchema,
    paidCents: centsSchema,
    pendingCents: centsSchema.describe('Approved and not paid yet, failed payouts included.'),
    inReviewCents: centsSchema,
    payoutStatus: payoutAccountStatusSchema,
    weeks: z
      .array(z.object({ startDate: z.string(), amountCents: centsSchema }).meta({ id: 'EarningsWeek' }))
      .describe('Rewards approved in each of the last six weeks, which start on Monday; oldest first.'),
  })
  .meta({ id: 'Earnings' });

export const paymentEventSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['charge.succeeded', 'charge.declined']),
    data: z.object({ reference: z.string() }),
  }),
  z.object({ type: z.literal('payout_account.activated'), data: z.object({ accountId: z.string() }) }),
]);

export type Payout = z.output<typeof payoutSchema>;
export type PayoutPage = z.output<typeof payoutPageSchema>;
export type Earnings = z.output<typeof earningsSchema>;
export type PaymentEvent = z.output<typeof paymentEventSchema>;
