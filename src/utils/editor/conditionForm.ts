import { z } from 'zod';

import { i18n } from '@/i18n/i18n';
import type { Condition, ConditionField, ConditionOperator } from '@/services/api/generated/types.gen';
import { zConditionField, zConditionOperator } from '@/services/api/generated/zod.gen';

import { editorLimits } from './editorLimits';
import { getIntegerErrorMessage, parseInteger } from './fieldSchemas';

export const CONDITION_FIELDS = zConditionField.options;

export function getOperators(field: ConditionField): [ConditionOperator, ConditionOperator] {
  return field === 'age' ? ['gte', 'lte'] : ['in', 'notIn'];
}

export function createCondition(field: ConditionField): Condition {
  return { field, operator: getOperators(field)[0], value: [] };
}

/** Returns the first field that no condition uses, so that a new condition rarely needs changing. */
export function suggestConditionField(conditions: readonly Condition[]): ConditionField {
  return CONDITION_FIELDS.find((field) => conditions.every((other) => other.field !== field)) ?? 'age';
}

/** Checks one condition. Whether a set of conditions can be met is the server's rule. */
export const conditionFormSchema = z
  .object({ field: zConditionField, operator: zConditionOperator, value: z.array(z.string()) })
  .transform((condition, context): Condition => {
    function refuseValue(message: string): Condition {
      context.addIssue({ code: 'custom', path: ['value'], message });
      return condition;
    }

    const { field, value } = condition;
    if (field !== 'age') {
      return value.length > 0 ? condition : refuseValue(i18n.t(`editor:errors.noValue.${field}`));
    }
    const age = parseInteger(value[0] ?? '', editorLimits.age);
    if (age === undefined) return refuseValue(getIntegerErrorMessage(editorLimits.age, 'age'));
    return { ...condition, value: [String(age)] };
  });
