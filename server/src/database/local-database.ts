import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { sql } from 'kysely';
import { getErrorCode } from '../error-message';
import { findCurrentImport } from '../map-data/map-data-repository';
import { checkConnection, MissingDatabaseError } from './check-connection';
import { createDatabaseClient } from './database';
import { openDatabase } from './open-database';

/** Where Linux packages and macOS installers put PostgreSQL's socket. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];

/** duplicate_database and unique_violation: another process created the database first. */
const ALREADY_EXISTS_CODES: unknown[] = ['42P04', '23505'];

/** Captures the text before the database name, and the name. `URL` rejects `user@` without a host. */
const DATABASE_NAME_PATTERN = /^([^/]*\/\/[^/?]*)\/?([^?]*)/;

/**
 * Returns the address of `databaseName` on the local PostgreSQL, chosen as `psql` would: the PG*
 * variables, else the Unix socket and the current user, for whom no password is needed.
 */
export function getLocalDatabaseUrl(databaseName = 'dove_va'): string {
  const port = process.env.PGPORT ?? '5432';
  const socketDirectory = SOCKET_DIRECTORIES.find((directory) =>
    existsSync(`${directory}/.s.PGSQL.${port}`),
  );
  const host = process.env.PGHOST ?? socketDirectory ?? 'localhost';
  const user = process.env.PGUSER ?? userInfo().username;
  return `postgresql:///${databaseName}?${new URLSearchParams({ host, port, user })}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(DATABASE_NAME_PATTERN, `$1/${encodeURIComponent(databaseName)}`);
}

async function createDatabase(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(DATABASE_NAME_PATTERN.exec(databaseUrl)?.[2] ?? '');
  const maintenanceDatabase = createDatabaseClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await sql`create database ${sql.id(databaseName)} encoding 'UTF8' template template0`.execute(
      maintenanceDatabase.withoutPlugins(),
    );
  } catch (cause) {
    if (ALREADY_EXISTS_CODES.includes(getErrorCode(cause))) return;
    const message = `Cannot create database ${databaseName}; run createdb, or set DATABASE_URL`;
    throw new Error(message, { cause });
  } finally {
    await maintenanceDatabase.destroy();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const database = createDatabaseClient(databaseUrl);
  try {
    await checkConnection(database);
  } catch (error) {
    if (!(error instanceof MissingDatabaseError)) throw error;
    await createDatabase(databaseUrl);
  } finally {
    await database.destroy();
  }
}

/** Applies pending migrations, then returns whether any import has completed. */
export async function hasMapImport(databaseUrl: string): Promise<boolean> {
  const database = await openDatabase(databaseUrl);
  try {
    return (await findCurrentImport(database)) !== null;
  } finally {
    await database.destroy();
  }
}
