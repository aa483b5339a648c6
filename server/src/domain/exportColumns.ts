import {
  CONDITION_FIELDS,
  type AnswerValue,
  type ConditionField,
  type SubmittedAttributes,
  type TaskRules,
} from './model.ts';
import { getSecondsTaken } from './review.ts';

export interface ExportedSubmission {
  participantCode: string;
  consentedAt: Date | null;
  startedAt: Date;
  submittedAt: Date;
  attributes: SubmittedAttributes;
  answersByTaskId: Record<string, AnswerValue>;
}

/** One column of results.csv, and its row in codebook.csv. */
export interface ExportColumn {
  name: string;
  prompt: string;
  type: string;
  option?: string;
  getValue: (submission: ExportedSubmission) => AnswerValue | undefined;
}

type ExportedTask = TaskRules & { id: string; order: number; prompt: string };

const SUBMISSION_COLUMNS: ExportColumn[] = [
  {
    name: 'participant_code',
    prompt: 'Random code, different in each project',
    type: 'text',
    getValue: (row) => row.participantCode,
  },
  {
    name: 'consented_at',
    prompt: 'When consent was given (UTC); blank without a consent form',
    type: 'timestamp',
    getValue: (row) => row.consentedAt?.toISOString(),
  },
  {
    name: 'started_at',
    prompt: 'When the participant applied (UTC)',
    type: 'timestamp',
    getValue: (row) => row.startedAt.toISOString(),
  },
  {
    name: 'submitted_at',
    prompt: 'When the answers were submitted (UTC)',
    type: 'timestamp',
    getValue: (row) => row.submittedAt.toISOString(),
  },
  {
    name: 'seconds_taken',
    prompt: 'Seconds from applying to submitting',
    type: 'number',
    getValue: (row) => getSecondsTaken(row.startedAt, row.submittedAt),
  },
];

const ATTRIBUTE_COLUMNS: Record<ConditionField, ExportColumn> = {
  age: {
    name: 'age',
    prompt: 'Year of applying minus birth year',
    type: 'number',
    getValue: (row) => row.attributes.age,
  },
  country: {
    name: 'country',
    prompt: 'Country (ISO 3166-1 alpha-2)',
    type: 'text',
    getValue: (row) => row.attributes.country,
  },
  gender: {
    name: 'gender',
    prompt: 'Gender: female, male, nonbinary or undisclosed',
    type: 'text',
    getValue: (row) => row.attributes.gender,
  },
  language: {
    name: 'languages',
    prompt: 'Languages (ISO 639-1), separated by spaces',
    type: 'text',
    getValue: (row) => row.attributes.languages?.join(' '),
  },
};

export function buildExportColumns(conditionFields: ConditionField[], tasks: ExportedTask[]): ExportColumn[] {
  const attributeColumns = CONDITION_FIELDS.filter((field) => conditionFields.includes(field)).map(
    (field) => ATTRIBUTE_COLUMNS[field],
  );
  return [...SUBMISSION_COLUMNS, ...attributeColumns, ...tasks.flatMap(buildTaskColumns)];
}

function buildTaskColumns({ id, order, prompt, type, options }: ExportedTask): ExportColumn[] {
  const name = `q${formatPosition(order)}`;
  if (type !== 'multiChoice') return [{ name, prompt, type, getValue: (row) => row.answersByTaskId[id] }];

  return options.map((option, index) => ({
    name: `${name}_${formatPosition(index)}`,
    prompt,
    type,
    option,
    getValue: (row) => {
      const selection = row.answersByTaskId[id];
      return Array.isArray(selection) ? Number(selection.includes(option)) : undefined;
    },
  }));
}

function formatPosition(index: number): string {
  return String(index + 1).padStart(2, '0');
}
