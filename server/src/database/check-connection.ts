import { sql } from 'kysely';
import { DatabaseError } from 'pg';
import { getErrorCode } from '../error-message';
import type { Database } from './database';

const INVALID_CATALOG_NAME = '3D000';

export class MissingDatabaseError extends Error {}

/** Throws an error that says what to start or set if `database` accepts no connection. */
export async function checkConnection(database: Database): Promise<void> {
  try {
    await sql`select 1`.execute(database);
  } catch (cause) {
    if (getErrorCode(cause) === INVALID_CATALOG_NAME) {
      const message = 'Create the database with createdb, or set DATABASE_URL to an existing one';
      throw new MissingDatabaseError(message, { cause });
    }
    const message =
      cause instanceof DatabaseError
        ? 'PostgreSQL refused the connection; set DATABASE_URL to a user that it accepts'
        : 'Cannot connect to PostgreSQL; start it, or set DATABASE_URL to its address';
    throw new Error(message, { cause });
  }
}
