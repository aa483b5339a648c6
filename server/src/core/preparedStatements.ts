import {
  sql,
  type PostgresCursor,
  type PostgresPool,
  type PostgresPoolClient,
  type PostgresQueryResult,
} from 'kysely';
import pg from 'pg';

const UNPREPARED_MARKER = '/* unprepared */';

/** Marks a statement whose best plan depends on its values, so that PostgreSQL plans it on every run. */
export const UNPREPARED = sql.raw(UNPREPARED_MARKER);

// Each connection keeps its prepared statements for life, so their number and size are bounded.
const MAX_STATEMENT_COUNT = 500;
const MAX_PARAMETER_COUNT = 30;
// PostgreSQL's code for "cached plan must not change result type", which a migration can cause.
const FEATURE_NOT_SUPPORTED = '0A000';

const statementNames = new Map<string, string>();

/** Makes Kysely run named prepared statements, which PostgreSQL parses and plans once per connection. */
export function withPreparedStatements(pool: pg.Pool): PostgresPool {
  return {
    connect: async () => new PreparingClient(await pool.connect()),
    end: () => pool.end(),
  };
}

class PreparingClient implements PostgresPoolClient {
  private hasStaleStatement = false;

  constructor(private readonly client: pg.PoolClient) {}

  query<Row>(text: string, parameters: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  query(text: string | PostgresCursor<unknown>, parameters: readonly unknown[] = []): unknown {
    if (typeof text !== 'string') throw new Error('Cursors are not supported');
    const name = getStatementName(text, parameters.length);
    return this.client.query({ name, text, values: [...parameters] }).catch((error: unknown) => {
      this.hasStaleStatement ||= error instanceof pg.DatabaseError && error.code === FEATURE_NOT_SUPPORTED;
      throw error;
    });
  }

  release(destroy = false): void {
    this.client.release(destroy || this.hasStaleStatement);
  }
}

function getStatementName(text: string, parameterCount: number): string | undefined {
  if (parameterCount === 0 || parameterCount > MAX_PARAMETER_COUNT || text.includes(UNPREPARED_MARKER)) {
    return undefined;
  }
  if (!statementNames.has(text) && statementNames.size < MAX_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}
