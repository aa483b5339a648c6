import { z } from 'zod';
import { LIMITS } from '../../domain/limits.ts';
import { CONDITION_FIELDS, CONDITION_OPERATORS, CONDITION_STATUSES } from '../../domain/model.ts';
import { countSchema, textSchema } from './common.ts';

const conditionShape = {
  field: z.enum(CONDITION_FIELDS).meta({ id: 'ConditionField' }),
  operator: z.enum(CONDITION_OPERATORS).meta({ id: 'ConditionOperator' }),
  value: z
    .array(textSchema.max(20))
    .min(1)
    .max(LIMITS.conditionValueCount)
    .describe('One age, or ISO 3166-1 alpha-2 countries, ISO 639-1 languages or genders.'),
};

const conditionSchema = z.object(conditionShape).meta({ id: 'Condition' });
export const conditionListSchema = z.array(conditionSchema).max(LIMITS.conditionCount);

export const evaluatedConditionSchema = z
  .object({
    id: z.string(),
    ...conditionShape,
    status: z.enum(CONDITION_STATUSES).meta({ id: 'ConditionStatus' }),
  })
  .meta({ id: 'EvaluatedCondition' });

export const audienceEstimateSchema = z
  .object({
    participantCount: countSchema.nullable().describe('Rounded to the nearest 10; null below 25.'),
  })
  .meta({ id: 'AudienceEstimate' });

export type EvaluatedCondition = z.output<typeof evaluatedConditionSchema>;
export type AudienceEstimate = z.output<typeof audienceEstimateSchema>;
