import { z } from 'zod';
import { LIMITS } from '../../domain/limits.ts';
import { PROJECT_STATES } from '../../domain/model.ts';
import { formatCents } from '../../domain/money.ts';
import {
  centsSchema,
  countSchema,
  createPageSchema,
  lineSchema,
  pageQuerySchema,
  textSchema,
  timeZoneSchema,
} from './common.ts';
import { conditionListSchema } from './eligibility.ts';
import { categorySchema, projectBasicsShape, projectDetailsShape } from './project.ts';
import { taskDraftSchema, taskSchema } from './task.ts';

const projectTextShape = {
  title: lineSchema.min(LIMITS.titleLength.min).max(LIMITS.titleLength.max),
  description: textSchema.max(LIMITS.descriptionLength),
};

const rewardCentsSchema = z
  .int()
  .min(LIMITS.rewardCents.min, `The minimum reward is ${formatCents(LIMITS.rewardCents.min)}.`)
  .max(LIMITS.rewardCents.max, `The maximum reward is ${formatCents(LIMITS.rewardCents.max)}.`);

const slotsSchema = z.int().min(LIMITS.slots.min).max(LIMITS.slots.max);

export const projectDraftSchema = z
  .object({
    ...projectTextShape,
    category: categorySchema,
    rewardCents: rewardCentsSchema,
    slots: slotsSchema,
    estMinutes: z.int().min(LIMITS.estMinutes.min).max(LIMITS.estMinutes.max),
    deadline: z.iso
      .date('Write the deadline as YYYY-MM-DD.')
      .refine((date) => date.startsWith('20'), 'Pick a deadline in this century.'),
    timeZone: timeZoneSchema,
    consentText: textSchema.max(LIMITS.consentTextLength).nullable().default(null),
    conditions: conditionListSchema,
    tasks: z.array(taskDraftSchema).max(LIMITS.taskCount),
  })
  .meta({ id: 'ProjectDraft' });

export const createDraftQuerySchema = z.object({
  idempotencyKey: textSchema
    .min(1)
    .max(100)
    .optional()
    .describe('Repeating a key replaces the draft that it created.'),
});

export const replaceDraftQuerySchema = z.object({
  revision: z.coerce.number().int().optional().describe('The revision that the edit started from.'),
});

export const projectTextSchema = z.object(projectTextShape).partial().meta({ id: 'ProjectText' });

export const publishRequestSchema = z
  .object({ revision: z.int().optional().describe('The revision whose total the provider saw.') })
  .nullish();

export const fundingQuoteQuerySchema = z.object({
  rewardCents: z.coerce.number().pipe(rewardCentsSchema),
  slots: z.coerce.number().pipe(slotsSchema),
});

export const fundingQuoteSchema = z
  .object({
    rewardCents: centsSchema,
    slots: countSchema,
    feeCents: centsSchema.describe('Per slot.'),
    rewardTotalCents: centsSchema,
    feeTotalCents: centsSchema,
    totalCents: centsSchema,
  })
  .meta({ id: 'FundingQuote' });

const ownedProjectSummaryShape = {
  ...projectBasicsShape,
  state: projectDetailsShape.state,
  slots: countSchema,
  slotsFilled: countSchema,
  inProgressCount: countSchema,
  submittedCount: countSchema.describe('Waiting for review.'),
  approvedCount: countSchema,
  rejectedCount: countSchema,
  refundedCents: centsSchema,
  updatedAt: z.date(),
};

const moneyStatementSchema = z
  .object({
    chargedCents: centsSchema,
    rewardsCents: centsSchema.describe('Rewards of approved submissions.'),
    feesCents: centsSchema.describe('Fees of approved submissions.'),
    refundedCents: centsSchema,
    escrowCents: centsSchema.describe('Still held, including pendingRefundCents.'),
    pendingRefundCents: centsSchema.describe('Requested and not issued yet.'),
    closeRefundCents: centsSchema.describe('What closing a published project refunds now; otherwise 0.'),
  })
  .meta({ id: 'MoneyStatement' });

export const ownedProjectSchema = z
  .object({
    ...ownedProjectSummaryShape,
    ...projectDetailsShape,
    providerId: z.string(),
    revision: z.int(),
    conditions: conditionListSchema,
    tasks: z.array(taskSchema),
    quote: fundingQuoteSchema,
    statement: moneyStatementSchema,
    paymentStatus: z
      .enum(['none', 'pending', 'actionRequired', 'succeeded', 'declined'])
      .meta({ id: 'PaymentStatus', description: "Of this revision's latest charge." }),
    paymentUrl: z.string().nullable().describe('The checkout page, while paymentStatus is actionRequired.'),
    shareUrl: z.string(),
  })
  .meta({ id: 'OwnedProject' });

export const ownedProjectQuerySchema = pageQuerySchema.extend({ state: z.enum(PROJECT_STATES).optional() });

export const ownedProjectPageSchema = createPageSchema(
  z.object(ownedProjectSummaryShape).meta({ id: 'OwnedProjectSummary' }),
).meta({ id: 'OwnedProjectPage' });

export type ProjectDraft = z.output<typeof projectDraftSchema>;
export type ProjectText = z.output<typeof projectTextSchema>;
export type MoneyStatement = z.output<typeof moneyStatementSchema>;
export type OwnedProject = z.output<typeof ownedProjectSchema>;
export type OwnedProjectQuery = z.output<typeof ownedProjectQuerySchema>;
export type OwnedProjectPage = z.output<typeof ownedProjectPageSchema>;
