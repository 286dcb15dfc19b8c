import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  getLocalDatabaseUrl,
  replaceDatabaseName,
} from '@dove-va/server/src/database/local-database';
import { Client } from 'pg';

async function runQuery(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a random name on the server of DATABASE_URL, or the local one. */
export async function createTestDatabase() {
  const name = `dove_va_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(process.env.DATABASE_URL || getLocalDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  const queryMaintenanceDatabase = (text: string, values?: unknown[]) =>
    runQuery(replaceDatabaseName(url, 'postgres'), text, values);
  return {
    name,
    url,
    query: (text: string, values?: unknown[]) => runQuery(url, text, values),
    queryMaintenanceDatabase,
    /** Returns every row of every table, as one XML document a table. */
    dumpRows: () =>
      runQuery(
        url,
        `select table_to_xml(tablename::text::regclass, true, false, '') from pg_tables
         where schemaname = 'public' order by tablename`,
      ),
    async drop() {
      await queryMaintenanceDatabase(`drop database if exists ${name} with (force)`);
    },
  };
}
