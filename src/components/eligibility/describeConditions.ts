import { getChoiceName, type ChoiceField } from '@/components/attributes/attributeNames';
import { ATTRIBUTE_BY_CONDITION_FIELD, formatAttribute } from '@/components/attributes/profileAttributes';
import { i18n } from '@/i18n/i18n';
import type { Condition, ConditionField, ConditionStatus, User } from '@/services/api/generated/types.gen';
import { formatList } from '@/utils/formatList';

/** A condition, with its status when the server has evaluated it for the viewer. */
export type DisplayCondition = Condition & { status?: ConditionStatus };

export interface ConditionDescription {
  field: ConditionField;
  text: string;
  /** `text` with a long list of values cut to its first few. */
  shortText: string;
  status?: ConditionStatus;
}

const SHORT_VALUE_COUNT = 4;
const STATUSES_WORST_FIRST: ConditionStatus[] = ['unmet', 'missing', 'met'];

// These names take an article inside a sentence: "the United States".
const ARTICLE_COUNTRY_PATTERN =
  /^(United |Netherlands|Philippines|Bahamas|Maldives|Gambia)|Republic|Islands$/;

/** The name of `value` as it reads inside a sentence. */
function getValueName(field: ChoiceField, value: string): string {
  const name = getChoiceName(field, value);
  if (field === 'gender') {
    return value === 'undisclosed' ? i18n.t('eligibility:gender.undisclosed') : name.toLowerCase();
  }
  const hasArticle = field === 'country' && ARTICLE_COUNTRY_PATTERN.test(name);
  return hasArticle ? i18n.t('eligibility:country.withArticle', { name }) : name;
}

function getAges(conditions: readonly Condition[], operator: Condition['operator']): number[] {
  return conditions
    .filter((condition) => condition.operator === operator)
    .map((condition) => Number(condition.value[0]));
}

function describeAgeRange(conditions: readonly Condition[]): string {
  const min = Math.max(...getAges(conditions, 'gte'));
  const max = Math.min(...getAges(conditions, 'lte'));
  if (max === Infinity) return i18n.t('eligibility:age.atLeast', { min });
  if (min === -Infinity) return i18n.t('eligibility:age.atMost', { max });
  if (min === max) return i18n.t('eligibility:age.exact', { min });
  return i18n.t('eligibility:age.range', { min, max });
}

function shortenNames(names: string[], maxCount: number): string[] {
  // "1 more" would take as much room as the name that it hides.
  if (names.length <= maxCount + 1) return names;
  const remainder = i18n.t('eligibility:moreValues', { count: names.length - maxCount });
  return [...names.slice(0, maxCount), remainder];
}

/** "Lives in Canada or France" */
export function describeCondition(condition: Condition, maxValueCount = Infinity): string {
  const { field, operator, value } = condition;
  if (field === 'age') return describeAgeRange([condition]);

  const names = shortenNames(
    value.map((code) => getValueName(field, code)),
    maxValueCount,
  );
  const key = operator === 'notIn' ? 'notIn' : 'in';
  return i18n.t(`eligibility:${field}.${key}`, { values: formatList(names, 'or') });
}

/** Describes each condition, with all age conditions merged into one range that comes first. */
export function describeConditions(conditions: readonly DisplayCondition[]): ConditionDescription[] {
  const ageConditions = conditions.filter((condition) => condition.field === 'age');
  const descriptions = conditions
    .filter((condition) => condition.field !== 'age')
    .map((condition) => ({
      field: condition.field,
      text: describeCondition(condition),
      shortText: describeCondition(condition, SHORT_VALUE_COUNT),
      status: condition.status,
    }));
  if (ageConditions.length === 0) return descriptions;

  const text = describeAgeRange(ageConditions);
  const status = STATUSES_WORST_FIRST.find((candidate) =>
    ageConditions.some((condition) => condition.status === candidate),
  );
  return [{ field: 'age', text, shortText: text, status }, ...descriptions];
}

export function sortByWorstStatus(descriptions: ConditionDescription[]): ConditionDescription[] {
  return STATUSES_WORST_FIRST.flatMap((status) =>
    descriptions.filter((description) => description.status === status),
  );
}

/** The viewer's own value of an attribute, or undefined if the profile lacks it. */
export function describeViewerValue(field: ConditionField, viewer: User): string | undefined {
  if (field !== 'age') return formatAttribute(viewer, ATTRIBUTE_BY_CONDITION_FIELD[field]);
  return viewer.birthYear === null ? undefined : String(new Date().getUTCFullYear() - viewer.birthYear);
}

export function getConditionFields(conditions: readonly Condition[]): ConditionField[] {
  return [...new Set(conditions.map((condition) => condition.field))];
}

export function getMissingFields(conditions: readonly DisplayCondition[]): ConditionField[] {
  return getConditionFields(conditions.filter((condition) => condition.status === 'missing'));
}

/** "age, country and languages" */
export function describeFields(fields: readonly ConditionField[]): string {
  const names = fields.map((field) => i18n.t(`eligibility:attributes.${field}`));
  return formatList(names, 'and');
}
