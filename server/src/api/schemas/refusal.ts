import { z } from 'zod';
import { REFUSALS } from '../../domain/refusal.ts';
import { evaluatedConditionSchema } from './eligibility.ts';

export const refusalSchema = z
  .object({
    code: z.enum(Object.keys(REFUSALS)).meta({ id: 'RefusalCode' }),
    message: z.string().describe('Text to show to the user.'),
    field: z.string().optional().describe('Dotted path of the refused field, such as tasks.2.options.'),
    conditions: z.array(evaluatedConditionSchema).optional().describe('With NOT_ELIGIBLE: every condition.'),
    problems: z
      .array(z.object({ taskId: z.string(), message: z.string() }))
      .optional()
      .describe('With INVALID_ANSWERS.'),
  })
  .meta({ id: 'Refusal' });
