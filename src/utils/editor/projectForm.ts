import { addDays } from 'date-fns/addDays';
import type { Control, UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '@/i18n/i18n';
import type { OwnedProject, ProjectDraftInput } from '@/services/api/generated/types.gen';
import { zProjectDraftInput, zTask } from '@/services/api/generated/zod.gen';
import { countDaysUntil, toCalendarDate } from '@/utils/formatDate';
import { formatCentsInput } from '@/utils/formatNumber';

import { conditionFormSchema } from './conditionForm';
import { editorLimits } from './editorLimits';
import { createIntegerSchema, createTextSchema, rewardSchema } from './fieldSchemas';
import { toEditorTask } from './taskForm';

const DEFAULT_DAYS_OPEN = 14;

/** Fields are in the order of the screen, which is the order in which errors are revealed. */
export const projectFormSchema = z.object({
  title: createTextSchema(editorLimits.title, i18n.t('editor:errors.shortTitle', editorLimits.title)),
  description: createTextSchema(editorLimits.description),
  category: zProjectDraftInput.shape.category,
  reward: rewardSchema,
  estMinutes: createIntegerSchema('estMinutes'),
  slots: createIntegerSchema('slots'),
  deadline: z.iso.date(i18n.t('editor:errors.noDeadline')),
  consentText: createTextSchema(editorLimits.consentText),
  conditions: z.array(conditionFormSchema),
  // A task enters the list only through `taskFormSchema`.
  tasks: z.array(zTask.omit({ id: true, order: true })),
});

export type ProjectFormValues = z.input<typeof projectFormSchema>;
export type ProjectFormOutput = z.output<typeof projectFormSchema>;
export type ProjectForm = UseFormReturn<ProjectFormValues, unknown, ProjectFormOutput>;
export type ProjectFormControl = Control<ProjectFormValues, unknown, ProjectFormOutput>;

export function createProjectFormValues(): ProjectFormValues {
  return {
    title: '',
    description: '',
    category: 'academic',
    reward: '',
    slots: '',
    estMinutes: '',
    deadline: toCalendarDate(addDays(new Date(), DEFAULT_DAYS_OPEN)),
    consentText: '',
    conditions: [],
    tasks: [],
  };
}

export function toProjectFormValues(project: OwnedProject): ProjectFormValues {
  return {
    title: project.title,
    description: project.description,
    category: project.category,
    reward: formatCentsInput(project.rewardCents),
    slots: String(project.slots),
    estMinutes: String(project.estMinutes),
    deadline: project.deadline,
    consentText: project.consentText ?? '',
    conditions: project.conditions,
    tasks: project.tasks.map(toEditorTask),
  };
}

export function toProjectDraft(output: ProjectFormOutput, timeZone: string): ProjectDraftInput {
  const { reward, consentText, ...fields } = output;
  return { ...fields, rewardCents: reward, timeZone, consentText: consentText === '' ? null : consentText };
}

export interface FieldProblem {
  path: keyof ProjectFormValues;
  message: string;
}

/** Checks what a draft may lack and a published project may not. */
export function findPublishProblem({ deadline, tasks }: ProjectFormOutput): FieldProblem | undefined {
  if (countDaysUntil(deadline) < 0)
    return { path: 'deadline', message: i18n.t('editor:errors.pastDeadline') };
  if (tasks.length === 0) return { path: 'tasks', message: i18n.t('editor:errors.noTasks') };
  return undefined;
}
