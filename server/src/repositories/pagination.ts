import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { RefusalError } from '../domain/refusal.ts';

export const PAGE_SIZE = 20;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const cursorTimeSchema = z.iso.datetime().transform((text) => new Date(text));
const timeAndIdCursorSchema = z.tuple([cursorTimeSchema, z.guid()]);

/** `rows` must come from a query limited to PAGE_SIZE + 1; the extra row shows that a next page exists. */
export function createPage<Row>(rows: Row[], getSortKey: (row: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = items.at(-1);
  if (rows.length <= PAGE_SIZE || lastItem === undefined) return { items, nextCursor: null };
  return { items, nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString('base64url') };
}

export function decodeCursor<SortKey>(cursor: string, schema: z.ZodType<SortKey>): SortKey {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new RefusalError('INVALID_INPUT', {
      field: 'cursor',
      message: 'cursor must be the nextCursor of an earlier page of this list.',
    });
  }
}

/** The keyset condition of a list that is sorted by `columns`; true for the first page. */
export function buildCursorFilter(
  columns: string[],
  operator: '<' | '>',
  cursor: string | undefined,
  schema: z.ZodType<unknown[]> = timeAndIdCursorSchema,
): RawBuilder<boolean> {
  if (cursor === undefined) return sql`true`;
  const references = columns.map((column) => sql.ref(column));
  return sql`(${sql.join(references)}) ${sql.raw(operator)} (${sql.join(decodeCursor(cursor, schema))})`;
}
