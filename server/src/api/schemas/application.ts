import { z } from 'zod';
import { LIMITS } from '../../domain/limits.ts';
import { APPLICATION_STATES } from '../../domain/model.ts';
import { countSchema, createPageSchema, pageQuerySchema } from './common.ts';
import { payoutStatusSchema } from './payout.ts';
import { applicationStateSchema, projectBasicsShape } from './project.ts';
import { answerValueSchema, taskSchema } from './task.ts';

export const applyRequestSchema = z.object({ consentAccepted: z.boolean().optional() }).nullish();

const answerSchema = z
  .object({
    taskId: z.string(),
    value: answerValueSchema.nullable().describe('Null clears the answer.'),
    revision: z.int().min(0).default(0).describe('Grows with each edit. Submit ignores it.'),
  })
  .meta({ id: 'Answer' });

export const answerListSchema = z.object({ answers: z.array(answerSchema).max(LIMITS.taskCount) });

export const savedAnswersSchema = z
  .object({
    results: z.array(
      z
        .object({
          taskId: z.string(),
          status: z.enum(['saved', 'stale', 'refused']).describe('Stale: a higher revision is stored.'),
          message: z.string().optional().describe('Why the answer was refused.'),
        })
        .meta({ id: 'AnswerResult' }),
    ),
  })
  .meta({ id: 'SavedAnswers' });

const applicationSummaryShape = {
  id: z.string(),
  projectId: z.string(),
  participantId: z.string(),
  participantCode: z.string(),
  state: applicationStateSchema,
  startedAt: z.date(),
  stateChangedAt: z.date(),
  submittedAt: z.date().nullable(),
  reviewedAt: z.date().nullable(),
  autoApprovesAt: z.date().nullable().describe('While the state is submitted.'),
  isAutoApproved: z.boolean(),
  rejectReason: z.string().nullable(),
  answeredCount: countSchema,
  payoutStatus: payoutStatusSchema.nullable(),
  paidAt: z.date().nullable(),
  project: z.object({ ...projectBasicsShape, providerName: z.string() }).meta({ id: 'AppliedProject' }),
};

const applicationSummarySchema = z.object(applicationSummaryShape).meta({ id: 'ApplicationSummary' });

export const applicationSchema = z
  .object({
    ...applicationSummaryShape,
    tasks: z.array(taskSchema),
    answers: z.array(answerSchema).describe('Until Submit, a cleared answer stays with its revision.'),
  })
  .meta({ id: 'Application' });

export const applicationQuerySchema = pageQuerySchema.extend({
  state: z.enum(APPLICATION_STATES).optional(),
});

export const applicationPageSchema = createPageSchema(applicationSummarySchema)
  .extend({
    counts: z.object({
      inProgress: countSchema,
      submitted: countSchema,
      rejected: countSchema,
      approved: countSchema,
      expired: countSchema,
      withdrawn: countSchema,
    }),
  })
  .meta({ id: 'ApplicationPage', description: 'Grouped in the order of `counts`, latest change first.' });

export type Answer = z.output<typeof answerSchema>;
export type SavedAnswers = z.output<typeof savedAnswersSchema>;
export type ApplicationSummary = z.output<typeof applicationSummarySchema>;
export type Application = z.output<typeof applicationSchema>;
export type ApplicationQuery = z.output<typeof applicationQuerySchema>;
export type ApplicationPage = z.output<typeof applicationPageSchema>;
