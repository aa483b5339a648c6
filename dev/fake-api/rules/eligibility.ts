import countries from 'i18n-iso-countries';
import languages from 'iso-639-1';

import type {
  Condition,
  ConditionStatus,
  EvaluatedCondition,
  User,
} from '@/services/api/generated/types.gen';

import { assertConditionsAreValid, normalizeCondition } from '../../../server/src/domain/conditions';
import { GENDERS } from '../../../server/src/domain/model';
import { calculateAge } from '../../../server/src/domain/profile';
import { RefusalError } from '../../../server/src/domain/refusal';

const KNOWN_VALUES = {
  country: Object.keys(countries.getAlpha2Codes()),
  gender: GENDERS,
  language: languages.getAllCodes(),
};

export function parseConditions(input: Condition[]): Condition[] {
  const conditions = input.map(normalizeCondition);
  assertConditionsAreValid(conditions, KNOWN_VALUES);
  return conditions;
}

function getConditionStatus({ field, operator, value }: Condition, user: User): ConditionStatus {
  const age = calculateAge(user.birthYear, new Date());
  const attributeByField = {
    age: [age],
    country: [user.country],
    gender: [user.gender],
    language: user.languages,
  };
  const ownValues = attributeByField[field].filter((ownValue) => ownValue !== null);
  if (ownValues.length === 0) return 'missing';

  const isListed = ownValues.some((ownValue) => value.includes(String(ownValue)));
  const isMetByOperator = {
    gte: Number(age) >= Number(value[0]),
    lte: Number(age) <= Number(value[0]),
    in: isListed,
    notIn: !isListed,
  };
  return isMetByOperator[operator] ? 'met' : 'unmet';
}

export function evaluateConditions(conditions: Condition[], user: User): EvaluatedCondition[] {
  return conditions.map((condition, index) => ({
    ...condition,
    id: `condition-${index}`,
    status: getConditionStatus(condition, user),
  }));
}

export function isEligible(conditions: Condition[], user: User): boolean {
  return conditions.every((condition) => getConditionStatus(condition, user) === 'met');
}

export function assertIsEligible(conditions: Condition[], user: User): void {
  if (isEligible(conditions, user)) return;
  throw new RefusalError('NOT_ELIGIBLE', { conditions: evaluateConditions(conditions, user) });
}
