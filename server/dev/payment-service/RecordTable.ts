import { appendFileSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';

export interface StoredRecord {
  id: string;
  idempotencyKey: string;
}

/** Records in memory, with every change appended to `journalFile` (JSON Lines) if one is given. */
export class RecordTable<Row extends StoredRecord> {
  private readonly rowsById = new Map<string, Row>();
  private readonly rowsByKey = new Map<string, Row>();

  constructor(private readonly journalFile?: string) {
    if (!journalFile) return;
    mkdirSync(dirname(journalFile), { recursive: true });
    const lines = existsSync(journalFile) ? readFileSync(journalFile, 'utf8').split('\n') : [];
    for (const line of lines.filter(Boolean)) this.indexRow(JSON.parse(line) as Row);
  }

  findById(id: string): Row | undefined {
    return this.rowsById.get(id);
  }

  findByKey(idempotencyKey: string): Row | undefined {
    return this.rowsByKey.get(idempotencyKey);
  }

  listRows(): Row[] {
    return [...this.rowsById.values()];
  }

  saveRow(row: Row): Row {
    if (this.journalFile) appendFileSync(this.journalFile, `${JSON.stringify(row)}\n`);
    this.indexRow(row);
    return row;
  }

  deleteRows(): void {
    if (this.journalFile) rmSync(this.journalFile, { force: true });
    this.rowsById.clear();
    this.rowsByKey.clear();
  }

  private indexRow(row: Row): void {
    this.rowsById.set(row.id, row);
    this.rowsByKey.set(row.idempotencyKey, row);
  }
}
