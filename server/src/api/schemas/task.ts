import { z } from 'zod';
import { LIMITS } from '../../domain/limits.ts';
import { TASK_TYPES } from '../../domain/model.ts';
import { textSchema } from './common.ts';

const LIMIT_DESCRIPTION =
  "Bounds a number's value, a text's length or a multiChoice's selection count. Other types have none.";

const taskTypeSchema = z.enum(TASK_TYPES).meta({ id: 'TaskType' });

const taskLimitSchema = z
  .number()
  .min(-LIMITS.numberMagnitude)
  .max(LIMITS.numberMagnitude)
  .nullable()
  .default(null)
  .describe(LIMIT_DESCRIPTION);

export const taskDraftSchema = z
  .object({
    type: taskTypeSchema,
    prompt: textSchema.min(1).max(LIMITS.promptLength),
    options: z
      .array(textSchema.min(1).max(LIMITS.optionLength))
      .max(LIMITS.optionCount.max)
      .default([])
      .describe(`A choice task needs at least ${LIMITS.optionCount.min}, distinct in any letter case.`),
    required: z.boolean(),
    min: taskLimitSchema,
    max: taskLimitSchema,
  })
  .meta({ id: 'TaskDraft' });

export const taskSchema = z
  .object({
    id: z.string(),
    order: z.int().describe('Starts at 0.'),
    type: taskTypeSchema,
    prompt: z.string(),
    options: z.array(z.string()),
    required: z.boolean(),
    min: z.number().nullable().describe(LIMIT_DESCRIPTION),
    max: z.number().nullable().describe(LIMIT_DESCRIPTION),
  })
  .meta({ id: 'Task' });

export const answerValueSchema = z
  .union([z.string(), z.number(), z.array(z.string())])
  .meta({ id: 'AnswerValue', description: "A choice answer holds the option's text." });

/** Components that no route references, published so that the app's forms get the same limits. */
export const formLimitSchemas = [
  z.string().max(LIMITS.shortTextLength).meta({ id: 'ShortTextAnswer' }),
  z.string().max(LIMITS.longTextLength).meta({ id: 'LongTextAnswer' }),
  z.int().min(LIMITS.rating.min).max(LIMITS.rating.max).meta({ id: 'RatingAnswer' }),
  z.number().min(-LIMITS.numberMagnitude).max(LIMITS.numberMagnitude).meta({ id: 'NumberAnswer' }),
  z.int().min(LIMITS.age.min).max(LIMITS.age.max).meta({ id: 'Age' }),
];

export type TaskDraft = z.output<typeof taskDraftSchema>;
export type Task = z.output<typeof taskSchema>;
