import {
  createDatabaseIfMissing,
  getLocalDatabaseUrl,
} from '@dove-va/server/src/database/local-database';
import { exitWithError } from '@dove-va/server/src/error-message';

/** Runs the import command, on the database of `npm run dev` if DATABASE_URL is unset. */
async function runImport(): Promise<void> {
  if (!process.env.DATABASE_URL) {
    process.env.DATABASE_URL = getLocalDatabaseUrl();
    await createDatabaseIfMissing(process.env.DATABASE_URL);
  }
  await import('@dove-va/server/src/import-command');
}

runImport().catch(exitWithError);
