import { z } from 'zod';
import { LIMITS } from '../../domain/limits.ts';
import {
  APPLICATION_STATES,
  CATEGORIES,
  CLOSE_REASONS,
  FUNDING_STATUSES,
  PROJECT_SORTS,
  PROJECT_STATES,
  REPORT_REASONS,
} from '../../domain/model.ts';
import { centsSchema, countSchema, createPageSchema, pageQuerySchema, textSchema } from './common.ts';
import { evaluatedConditionSchema } from './eligibility.ts';

export const categorySchema = z.enum(CATEGORIES).meta({ id: 'Category' });
const projectStateSchema = z.enum(PROJECT_STATES).meta({ id: 'ProjectState' });
export const applicationStateSchema = z.enum(APPLICATION_STATES).meta({ id: 'ApplicationState' });

export const projectBasicsShape = {
  id: z.string(),
  title: z.string(),
  category: categorySchema,
  rewardCents: centsSchema,
  estMinutes: z.int(),
  taskCount: countSchema,
  deadline: z.string().describe("YYYY-MM-DD in the provider's time zone."),
  closesAt: z.date().describe("The end of the deadline's day."),
};

export const projectDetailsShape = {
  description: z.string(),
  timeZone: z.string(),
  consentText: z.string().nullable(),
  state: projectStateSchema,
  closeReason: z.enum(CLOSE_REASONS).meta({ id: 'CloseReason' }).nullable(),
  fundingStatus: z.enum(FUNDING_STATUSES).meta({ id: 'FundingStatus' }),
  fundedCents: centsSchema,
  feeCents: centsSchema.describe('Per slot.'),
  createdAt: z.date(),
};

const projectSummaryShape = {
  ...projectBasicsShape,
  providerId: z.string(),
  providerName: z.string(),
  hourlyRateCents: centsSchema,
  slots: countSchema,
  slotsFilled: countSchema,
  eligible: z.boolean(),
  needsProfile: z.boolean().describe('Only missing attributes stand in the way.'),
  isOwn: z.boolean(),
  applicationId: z.string().nullable().describe("The viewer's application."),
  applicationState: applicationStateSchema.nullable(),
};

export const projectSummarySchema = z.object(projectSummaryShape).meta({ id: 'ProjectSummary' });

const providerRecordSchema = z
  .object({ approvalPercent: z.int(), typicalReviewHours: z.int() })
  .meta({ id: 'ProviderRecord', description: 'Over the latest 200 reviews; absent below 10.' });

export const projectDetailSchema = z
  .object({
    ...projectSummaryShape,
    ...projectDetailsShape,
    conditions: z.array(evaluatedConditionSchema),
    providerRecord: providerRecordSchema.nullable(),
    shareUrl: z.string(),
  })
  .meta({ id: 'ProjectDetail' });

export const projectFilterSchema = z.object({
  q: textSchema.max(LIMITS.searchTextLength).optional(),
  minReward: z.coerce.number().int().min(0).max(LIMITS.rewardCents.max).optional().describe('In cents.'),
  category: z.enum(CATEGORIES).optional(),
  eligibleOnly: z.union([z.boolean(), z.stringbool()]).optional(),
  maxMinutes: z.coerce.number().int().min(1).max(LIMITS.estMinutes.max).optional(),
});

export const projectSearchSchema = projectFilterSchema.extend({
  sort: z.enum(PROJECT_SORTS).meta({ id: 'ProjectSort' }).default('newest'),
  ...pageQuerySchema.shape,
});

export const projectPageSchema = createPageSchema(projectSummarySchema)
  .extend({
    correctedQuery: z.string().nullable().describe('The text searched for, when a typo was corrected.'),
  })
  .meta({ id: 'ProjectPage' });

export const projectCountSchema = z
  .object({ count: countSchema, isCapped: z.boolean().describe('More than `count` projects match.') })
  .meta({ id: 'ProjectCount' });

export const reportSchema = z
  .object({
    reason: z.enum(REPORT_REASONS).meta({ id: 'ReportReason' }),
    details: textSchema.max(LIMITS.reportDetailsLength).default(''),
  })
  .meta({ id: 'Report' });

export const hiddenProviderPageSchema = createPageSchema(
  z.object({ id: z.string(), displayName: z.string() }).meta({ id: 'HiddenProvider' }),
).meta({ id: 'HiddenProviderPage' });

export type ProjectSummary = z.output<typeof projectSummarySchema>;
export type ProviderRecord = z.output<typeof providerRecordSchema>;
export type ProjectDetail = z.output<typeof projectDetailSchema>;
export type ProjectFilter = z.output<typeof projectFilterSchema>;
export type ProjectSearch = z.output<typeof projectSearchSchema>;
export type ProjectPage = z.output<typeof projectPageSchema>;
export type ProjectCount = z.output<typeof projectCountSchema>;
export type Report = z.output<typeof reportSchema>;
export type HiddenProviderPage = z.output<typeof hiddenProviderPageSchema>;
