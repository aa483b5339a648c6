import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import pg from 'pg';
import { databaseSettingsSchema, parseSettings } from '../src/core/settings.ts';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/tuppence_dev';
const ENVIRONMENT_FILE = new URL('../.env', import.meta.url);
const CONNECTION_TIMEOUT_MS = 10_000;

/** Returns DATABASE_URL from the environment, else from server/.env, else the default. */
export function getDevDatabaseUrl(): string {
  const fileVariables = existsSync(ENVIRONMENT_FILE) ? parseEnv(readFileSync(ENVIRONMENT_FILE, 'utf8')) : {};
  const variables = { DATABASE_URL: DEFAULT_DATABASE_URL, ...fileVariables, ...process.env };
  return parseSettings(databaseSettingsSchema, variables).DATABASE_URL;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the address of the database `name` on the same PostgreSQL server as `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = encodeURIComponent(name);
  return url.href;
}

/** Returns the address of a database with a unique name, beside the development database. */
export function createTemporaryDatabaseUrl(): string {
  return replaceDatabaseName(getDevDatabaseUrl(), `tuppence_temporary_${randomUUID().slice(0, 8)}`);
}

export async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  const result = await runMaintenanceQuery(databaseUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    getDatabaseName(databaseUrl),
  ]);
  return result.rowCount === 1;
}

/** Creates an empty UTF-8 database, whatever the cluster's default encoding, or a copy of `templateUrl`. */
export async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const template = templateUrl ? quoteDatabaseName(templateUrl) : 'template0';
  await runMaintenanceQuery(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${template} ENCODING 'UTF8'`,
  );
}

/** Drops the database if it exists, and ends its open connections. */
export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

/** Runs `query` in the `postgres` database of the server that `databaseUrl` names. */
export async function runMaintenanceQuery(
  databaseUrl: string,
  query: string,
  parameters: string[] = [],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(query, parameters);
  } finally {
    await client.end();
  }
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}
