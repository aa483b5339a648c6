import { z } from 'zod';
import { LIMITS } from '../../domain/limits.ts';
import { genderSchema } from './account.ts';
import { centsSchema, countSchema, createPageSchema, pageQuerySchema, textSchema } from './common.ts';
import { applicationStateSchema } from './project.ts';
import { answerValueSchema, taskSchema } from './task.ts';

// A provider's view of an application. It must never gain a field that identifies the participant.
const submissionSummaryShape = {
  id: z.string().describe("The application's id."),
  projectId: z.string(),
  projectTitle: z.string(),
  rewardCents: centsSchema,
  estMinutes: z.int(),
  participantCode: z.string(),
  state: applicationStateSchema,
  submittedAt: z.date(),
  reviewedAt: z.date().nullable(),
  rejectReason: z.string().nullable(),
  autoApprovesAt: z.date(),
  secondsTaken: z.int(),
  isFast: z.boolean().describe('Took under a third of the estimate.'),
  isProfileChanged: z.boolean().describe('An attribute that a condition uses changed shortly before Apply.'),
};

export const submissionSummarySchema = z.object(submissionSummaryShape).meta({ id: 'SubmissionSummary' });

export const submissionSchema = z
  .object({
    ...submissionSummaryShape,
    attributes: z
      .object({ age: z.int(), country: z.string(), gender: genderSchema, languages: z.array(z.string()) })
      .partial()
      .meta({ id: 'SubmittedAttributes' }),
    tasks: z.array(taskSchema),
    answers: z
      .array(z.object({ taskId: z.string(), value: answerValueSchema.nullable() }))
      .describe('Empty once the submission is rejected.'),
  })
  .meta({ id: 'Submission' });

export const reviewQueueQuerySchema = pageQuerySchema.extend({ projectId: z.guid().optional() });
export const submissionPageSchema = createPageSchema(submissionSummarySchema).meta({ id: 'SubmissionPage' });

export const reviewSummarySchema = z
  .object({
    projects: z.array(
      z
        .object({
          id: z.string(),
          title: z.string(),
          rewardCents: centsSchema,
          submittedCount: countSchema,
          dueSoonCount: countSchema.describe('Approved automatically within 48 hours.'),
          latestSubmittedAt: z.date(),
        })
        .meta({ id: 'ReviewProject' }),
    ),
  })
  .meta({ id: 'ReviewSummary' });

export const rejectionSchema = z
  .object({ reason: textSchema.min(1, 'Give a reason for the rejection.').max(LIMITS.rejectReasonLength) })
  .meta({ id: 'Rejection' });

export const bulkApprovalSchema = z
  .object({ applicationIds: z.array(z.guid()).min(1).max(LIMITS.slots.max) })
  .meta({ id: 'BulkApproval' });

export const projectApprovalSchema = z.object({
  submittedUntil: z.iso
    .datetime()
    .describe("The review summary's latestSubmittedAt, so that later submissions stay in the queue."),
});

export const approvalTotalSchema = z
  .object({ approvedCount: countSchema, rewardsCents: centsSchema })
  .meta({ id: 'ApprovalTotal', description: 'Leaves out submissions that were already reviewed.' });

export type SubmissionSummary = z.output<typeof submissionSummarySchema>;
export type Submission = z.output<typeof submissionSchema>;
export type ReviewQueueQuery = z.output<typeof reviewQueueQuerySchema>;
export type SubmissionPage = z.output<typeof submissionPageSchema>;
export type ReviewSummary = z.output<typeof reviewSummarySchema>;
export type ApprovalTotal = z.output<typeof approvalTotalSchema>;
