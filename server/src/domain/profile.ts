import { LIMITS } from './limits.ts';
import {
  CONDITION_FIELDS,
  type ConditionField,
  type ProfileAttributes,
  type SubmittedAttributes,
} from './model.ts';
import { RefusalError } from './refusal.ts';

export interface AttributeChange {
  field: ConditionField;
  wasMissing: boolean;
}

export function calculateAge(birthYear: number | null, at: Date): number | null {
  return birthYear === null ? null : at.getUTCFullYear() - birthYear;
}

export function assertBirthYearIsValid(birthYear: number, now: Date): void {
  const earliestYear = now.getUTCFullYear() - LIMITS.age.max;
  const latestYear = now.getUTCFullYear() - LIMITS.age.min;
  if (birthYear < earliestYear || birthYear > latestYear) {
    throw new RefusalError('INVALID_INPUT', {
      field: 'birthYear',
      message: `Enter a birth year from ${earliestYear} to ${latestYear}. You must be ${LIMITS.age.min} or older.`,
    });
  }
}

export function findAttributeChanges(before: ProfileAttributes, after: ProfileAttributes): AttributeChange[] {
  return CONDITION_FIELDS.filter(
    (field) => serializeAttribute(before, field) !== serializeAttribute(after, field),
  ).map((field) => ({ field, wasMissing: serializeAttribute(before, field) === '' }));
}

/** Selects the attributes that a provider may see: those that the project's conditions use. */
export function selectSubmittedAttributes(
  profile: ProfileAttributes,
  fields: ConditionField[],
  appliedAt: Date,
): SubmittedAttributes {
  const age = calculateAge(profile.birthYear, appliedAt);
  const attributes: SubmittedAttributes = {};
  if (fields.includes('age') && age !== null) attributes.age = age;
  if (fields.includes('country') && profile.country !== null) attributes.country = profile.country;
  if (fields.includes('gender') && profile.gender !== null) attributes.gender = profile.gender;
  if (fields.includes('language')) attributes.languages = profile.languages;
  return attributes;
}

function serializeAttribute(profile: ProfileAttributes, field: ConditionField): string {
  const valueByField = {
    age: profile.birthYear,
    country: profile.country,
    gender: profile.gender,
    language: [...profile.languages].sort().join(),
  };
  return String(valueByField[field] ?? '');
}
