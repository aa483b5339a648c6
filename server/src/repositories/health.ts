import { sql } from 'kysely';
import type { Database } from '../core/database.ts';

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}
