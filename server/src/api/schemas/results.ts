import { z } from 'zod';
import { countSchema, createPageSchema, idParamsSchema } from './common.ts';
import { taskSchema } from './task.ts';

const statisticsSchema = z
  .object({ min: z.number(), median: z.number(), mean: z.number(), max: z.number() })
  .meta({ id: 'NumberStatistics' });

const taskResultSchema = z
  .object({
    task: taskSchema,
    answeredCount: countSchema,
    skippedCount: countSchema,
    distribution: z
      .array(z.object({ label: z.string(), count: countSchema }))
      .describe('One entry per option, or per rating from 1 to 5. Empty for other types.'),
    statistics: statisticsSchema.nullable().describe('For an answered rating or number task.'),
    sampleTexts: z.array(z.string()).describe('Up to 3 answers of a text task, cut to 300 characters.'),
  })
  .meta({ id: 'TaskResult' });

export const resultsSchema = z
  .object({ approvedCount: countSchema, tasks: z.array(taskResultSchema) })
  .meta({ id: 'Results' });

export const taskParamsSchema = idParamsSchema.extend({ taskId: z.guid() });

export const textAnswerPageSchema = createPageSchema(
  z
    .object({ id: z.string(), participantCode: z.string(), submittedAt: z.date(), text: z.string() })
    .meta({ id: 'TextAnswer' }),
).meta({ id: 'TextAnswerPage' });

export type TaskResult = z.output<typeof taskResultSchema>;
export type Results = z.output<typeof resultsSchema>;
export type TextAnswerPage = z.output<typeof textAnswerPageSchema>;
