import type {
  AnswerValue,
  NumberStatistics,
  Submission,
  Task,
  TaskResult,
} from '@/services/api/generated/types.gen';

import type { HandlerContext, Handlers } from '../operations';
import { filterByState, listApplicationsTo, selectPage, sumBy } from '../queries';
import { toSubmission } from '../views/applications';
import { getOwnedProjectRecord } from './ownedProjects';

const RATING_LABELS = ['1', '2', '3', '4', '5'];

function listApprovedSubmissions(context: HandlerContext<'getResults'>): Submission[] {
  const applications = listApplicationsTo(context.database, getOwnedProjectRecord(context));
  return filterByState(applications, 'approved').map((row) => toSubmission(context.database, row));
}

function getAnswerValue(submission: Submission, taskId: string): AnswerValue | null {
  return submission.answers.find((answer) => answer.taskId === taskId)?.value ?? null;
}

function calculateStatistics(numbers: number[]): NumberStatistics | null {
  if (numbers.length === 0) return null;
  const sorted = [...numbers].sort((first, second) => first - second);
  const middle = sorted.slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1);
  return {
    min: Math.min(...numbers),
    median: sumBy(middle, Number) / middle.length,
    mean: sumBy(numbers, Number) / numbers.length,
    max: Math.max(...numbers),
  };
}

function summarizeTask(task: Task, submissions: Submission[]): TaskResult {
  const values = submissions.map((row) => getAnswerValue(row, task.id)).filter((value) => value !== null);
  const texts = values.flat().map(String);
  return {
    task,
    answeredCount: values.length,
    skippedCount: submissions.length - values.length,
    distribution: (task.type === 'rating' ? RATING_LABELS : task.options).map((label) => ({
      label,
      count: texts.filter((text) => text === label).length,
    })),
    statistics: calculateStatistics(values.filter((value) => typeof value === 'number')),
    sampleTexts: task.type === 'shortText' || task.type === 'longText' ? texts.slice(0, 3) : [],
  };
}

function getColumnName({ order }: Task): string {
  return `q${String(order + 1).padStart(2, '0')}`;
}

function formatCsv(rows: (AnswerValue | null)[][]): string {
  return rows
    .map((row) => row.map((cell) => `"${String(cell ?? '').replaceAll('"', '""')}"`).join())
    .join('\r\n');
}

/** The exports have one column per task, where the server's have more. */
export const resultHandlers = {
  getResults(context) {
    const submissions = listApprovedSubmissions(context);
    const tasks = getOwnedProjectRecord(context).tasks.map((task) => summarizeTask(task, submissions));
    return { approvedCount: submissions.length, tasks };
  },

  listTextAnswers(context) {
    const answers = listApprovedSubmissions(context).flatMap((submission) => {
      const { id, participantCode, submittedAt } = submission;
      const text = getAnswerValue(submission, context.path.taskId);
      return typeof text === 'string' ? { id, participantCode, submittedAt, text } : [];
    });
    return selectPage(context.database, answers, context.query.cursor);
  },

  exportResults(context) {
    const { tasks } = getOwnedProjectRecord(context);
    const rows = listApprovedSubmissions(context).map((submission) => [
      submission.participantCode,
      ...tasks.map((task) => getAnswerValue(submission, task.id)),
    ]);
    return formatCsv([['participant_code', ...tasks.map(getColumnName)], ...rows]);
  },

  exportCodebook(context) {
    const rows = getOwnedProjectRecord(context).tasks.map((task) => [
      getColumnName(task),
      task.prompt,
      task.type,
    ]);
    return formatCsv([['column', 'prompt', 'type'], ...rows]);
  },
} satisfies Partial<Handlers>;
