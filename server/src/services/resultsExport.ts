import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';
import type { Database } from '../core/database.ts';
import { buildExportColumns, type ExportColumn } from '../domain/exportColumns.ts';
import type { OwnedProjectKey } from '../domain/model.ts';
import { listConditions } from '../repositories/eligibility.ts';
import { getOwnedProjectRow } from '../repositories/projects.ts';
import { readApprovedSubmissions } from '../repositories/results.ts';
import { listTasks } from '../repositories/tasks.ts';
import type { ServiceContext } from './context.ts';

// Excel reads a CSV file as UTF-8 only when it starts with this mark.
const BYTE_ORDER_MARK = '\uFEFF';

export async function createResultsStream(
  { database }: ServiceContext,
  key: OwnedProjectKey,
): Promise<Readable> {
  const columns = await getExportColumns(database, key);

  async function* generateChunks(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + formatCsv([columns.map(({ name }) => name)]);
    for await (const submissions of readApprovedSubmissions(database, key.projectId)) {
      yield formatCsv(submissions.map((submission) => columns.map((column) => column.getValue(submission))));
    }
  }
  return Readable.from(generateChunks(), { objectMode: false });
}

export async function createCodebookStream(
  { database }: ServiceContext,
  key: OwnedProjectKey,
): Promise<Readable> {
  const columns = await getExportColumns(database, key);
  const rows = columns.map(({ name, prompt, type, option }) => [name, prompt, type, option]);
  return Readable.from(BYTE_ORDER_MARK + formatCsv([['column', 'prompt', 'type', 'option'], ...rows]));
}

async function getExportColumns(database: Database, key: OwnedProjectKey): Promise<ExportColumn[]> {
  const project = await getOwnedProjectRow(database, key);
  const [conditions, tasks] = await Promise.all([
    listConditions(database, project.id),
    listTasks(database, project.id),
  ]);
  return buildExportColumns(
    conditions.map(({ field }) => field),
    tasks,
  );
}

function formatCsv(rows: unknown[][]): string {
  return stringify(rows, {
    record_delimiter: 'windows',
    // Quoting all text keeps line breaks in their cell. Formulas are escaped in text only, so -5 stays a number.
    quoted_string: true,
    cast: { string: (value) => ({ value, escape_formulas: true }) },
  });
}
