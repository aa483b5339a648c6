import { sql, type NotNull } from 'kysely';
import type { TaskResult, TextAnswerPage } from '../api/schemas/results.ts';
import type { Database } from '../core/database.ts';
import { UNPREPARED } from '../core/preparedStatements.ts';
import type { ExportedSubmission } from '../domain/exportColumns.ts';
import { buildCursorFilter, createPage, PAGE_SIZE } from './pagination.ts';

export type TaskTotals = Pick<TaskResult, 'answeredCount' | 'statistics' | 'sampleTexts'> & {
  taskId: string;
  /** By option or rating; null for other task types and without answers. */
  choiceCounts: { label: string; count: number }[] | null;
};

/** Aggregates the approved answers of each task. */
export async function findTaskTotals(database: Database, projectId: string): Promise<TaskTotals[]> {
  const { rows } = await sql<TaskTotals>`
    with approved as materialized (
      select id from applications where project_id = ${projectId} and state = 'approved'
    )
    select tasks.id as task_id, totals.*
    from tasks, lateral (
      with task_answers as materialized (
        -- IS TRUE makes PostgreSQL hash the approved ids once, in place of a join for each task.
        select value from answers where task_id = tasks.id and (application_id in (select id from approved)) is true
      )
      select
        (select count(*) from task_answers) as answered_count,
        case when tasks.type in ('rating', 'number') then (
          select json_build_object(
            'min', min(number), 'max', max(number), 'mean', avg(number),
            'median', percentile_cont(0.5) within group (order by number)
          )
          from (select value::numeric as number from task_answers) as numbers
          having count(*) > 0
        ) end as statistics,
        case when tasks.type in ('singleChoice', 'multiChoice', 'rating') then (
          -- Concatenating an empty array wraps a single value and leaves an array unchanged.
          select json_agg(counts) from (
            select label, count(*) from task_answers, jsonb_array_elements_text(task_answers.value || '[]') as labels (label)
            group by label
          ) as counts
        ) end as choice_counts,
        array(
          select left(value #>> '{}', 300) from task_answers where tasks.type in ('shortText', 'longText') limit 3
        ) as sample_texts
    ) as totals
    where tasks.project_id = ${projectId}
  `.execute(database);
  return rows;
}

export async function findTextAnswerPage(
  database: Database,
  projectId: string,
  { taskId, cursor }: { taskId: string; cursor: string | undefined },
): Promise<TextAnswerPage> {
  // With a join, PostgreSQL reads every answer to the task before it takes the page.
  const text = sql<string>`(
    select value #>> '{}' from answers where application_id = applications.id and task_id = ${taskId}
  )`;
  const rows = await database
    .selectFrom('applications')
    .modifyFront(UNPREPARED)
    .select(['applications.id', 'participantCode', 'submittedAt', text.as('text')])
    .$narrowType<{ submittedAt: NotNull }>()
    .where('projectId', '=', projectId)
    .where('state', '=', 'approved')
    .where(text, 'is not', null)
    .where(buildCursorFilter(['submittedAt', 'applications.id'], '>', cursor))
    .orderBy('submittedAt')
    .orderBy('applications.id')
    .limit(PAGE_SIZE + 1)
    .execute();
  return createPage(rows, (row) => [row.submittedAt, row.id]);
}

/** Reads a page at a time, so that a slow download holds neither a connection nor the whole result. */
export async function* readApprovedSubmissions(
  database: Database,
  projectId: string,
): AsyncGenerator<ExportedSubmission[]> {
  const answersByTaskId = sql<ExportedSubmission['answersByTaskId']>`(
    select coalesce(json_object_agg(task_id, value), '{}') from answers where application_id = applications.id
  )`;
  let cursor: string | undefined;
  do {
    const rows = await database
      .selectFrom('applications')
      .select([
        'id',
        'participantCode',
        'consentedAt',
        'startedAt',
        'submittedAt',
        'attributes',
        answersByTaskId.as('answersByTaskId'),
      ])
      .$narrowType<{ submittedAt: NotNull }>()
      .where('projectId', '=', projectId)
      .where('state', '=', 'approved')
      .where(buildCursorFilter(['submittedAt', 'id'], '>', cursor))
      .orderBy('submittedAt')
      .orderBy('id')
      .limit(PAGE_SIZE + 1)
      .execute();
    const page = createPage(rows, (row) => [row.submittedAt, row.id]);
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor !== undefined);
}
