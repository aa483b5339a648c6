import { LIMITS } from './limits.ts';
import type { Condition, ConditionField } from './model.ts';
import { RefusalError } from './refusal.ts';

type ListField = Exclude<ConditionField, 'age'>;

/** Every value that each list field can take. */
export type KnownValues = Record<ListField, readonly string[]>;

const LIST_FIELDS = ['country', 'gender', 'language'] as const;

/** Countries are upper case; languages and genders are lower case. */
export function normalizeCondition({ field, operator, value }: Condition): Condition {
  const values = value.map((item) => (field === 'country' ? item.toUpperCase() : item.toLowerCase()));
  return { field, operator, value: [...new Set(values)] };
}

/** Refuses a malformed condition, and a set that no profile can meet. */
export function assertConditionsAreValid(conditions: Condition[], knownValues: KnownValues): void {
  conditions.forEach((condition, index) => {
    const field = `conditions.${index}.value`;
    const message = findConditionProblem(condition, knownValues);
    if (message !== null) throw new RefusalError('INVALID_INPUT', { field, message });

    if (!isSatisfiable(conditions.slice(0, index + 1), knownValues)) {
      throw new RefusalError('IMPOSSIBLE_CONDITIONS', {
        field,
        message: `Nobody can meet all of your ${condition.field} conditions.`,
      });
    }
  });
}

function findConditionProblem(
  { field, operator, value }: Condition,
  knownValues: KnownValues,
): string | null {
  const isRangeOperator = operator === 'gte' || operator === 'lte';
  if (field === 'age') {
    if (!isRangeOperator) return 'An age condition takes "at least" or "at most".';
    const ageText = value.join();
    const { min, max } = LIMITS.age;
    const isValidAge = /^\d+$/.test(ageText) && Number(ageText) >= min && Number(ageText) <= max;
    return isValidAge ? null : `Enter one age from ${min} to ${max}.`;
  }

  if (isRangeOperator) return `A ${field} condition takes "is one of" or "is not one of".`;
  const unknownValue = value.find((item) => !knownValues[field].includes(item));
  return unknownValue === undefined ? null : `"${unknownValue}" isn’t a ${field} that we know.`;
}

function isSatisfiable(conditions: Condition[], knownValues: KnownValues): boolean {
  const minAge = Math.max(...getValueLists(conditions, 'age', 'gte').flat().map(Number));
  const maxAge = Math.min(...getValueLists(conditions, 'age', 'lte').flat().map(Number));
  return minAge <= maxAge && LIST_FIELDS.every((field) => isListSatisfiable(conditions, field, knownValues));
}

function isListSatisfiable(conditions: Condition[], field: ListField, knownValues: KnownValues): boolean {
  const excludedValues = new Set(getValueLists(conditions, field, 'notIn').flat());
  const allowedValues = knownValues[field].filter((value) => !excludedValues.has(value));
  const requiredLists = getValueLists(conditions, field, 'in');
  if (allowedValues.length === 0) return false;

  // A profile holds several languages, so a different one can meet each list.
  return field === 'language'
    ? requiredLists.every((list) => allowedValues.some((value) => list.includes(value)))
    : allowedValues.some((value) => requiredLists.every((list) => list.includes(value)));
}

function getValueLists(
  conditions: Condition[],
  field: ConditionField,
  operator: Condition['operator'],
): string[][] {
  return conditions
    .filter((condition) => condition.field === field && condition.operator === operator)
    .map((condition) => condition.value);
}
