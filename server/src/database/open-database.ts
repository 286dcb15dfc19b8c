import { Migrator } from 'kysely';
import { checkConnection } from './check-connection';
import { createDatabaseClient, type Database } from './database';
import { createMapTables } from './migrations/001-create-map-tables';
import { createAmaCentres } from './migrations/002-create-ama-centres';

const MIGRATIONS = {
  '001-create-map-tables': createMapTables,
  '002-create-ama-centres': createAmaCentres,
};

/** Migrator holds an advisory lock, so concurrent callers apply each migration once. */
async function migrateDatabase(database: Database): Promise<void> {
  const migrator = new Migrator({
    db: database.withoutPlugins(),
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('The database migration failed', { cause: error });
}

/** Connects to `databaseUrl` and applies pending migrations. The caller must call `destroy()`. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const database = createDatabaseClient(databaseUrl);
  try {
    await checkConnection(database);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await database.destroy();
    throw error;
  }
}
