import type { FieldErrors, FieldPath } from 'react-hook-form';

import { projectFormSchema, type ProjectFormValues } from './projectForm';

export const EDITOR_SECTIONS = ['details', 'audience', 'tasks'] as const;

export type EditorSection = (typeof EDITOR_SECTIONS)[number];
export type ProjectFieldPath = FieldPath<ProjectFormValues>;

const FIELD_NAMES = projectFormSchema.keyof().options;

export function getFieldSection(path: ProjectFieldPath): EditorSection {
  if (path.startsWith('conditions')) return 'audience';
  return path.startsWith('tasks') ? 'tasks' : 'details';
}

function getConditionPath(index: number): ProjectFieldPath {
  return `conditions.${index}.value`;
}

export function findFirstErrorPath(errors: FieldErrors<ProjectFormValues>): ProjectFieldPath | undefined {
  const name = FIELD_NAMES.find((fieldName) => errors[fieldName] !== undefined);
  if (name !== 'conditions') return name;
  return getConditionPath(errors.conditions?.findIndex?.((error) => error !== undefined) ?? 0);
}

/** Returns the form field for the dotted path in a refusal, such as `conditions.1.value`. */
export function toFieldPath(refusalField: string | undefined): ProjectFieldPath | undefined {
  const [name, index] = refusalField?.split('.') ?? [];
  if (name === 'conditions' && index !== undefined) return getConditionPath(Number(index));
  return name === 'rewardCents' ? 'reward' : FIELD_NAMES.find((fieldName) => fieldName === name);
}
