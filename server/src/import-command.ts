import { createDatabaseIfMissing, getLocalDatabaseUrl } from './database/local-database';
import { openDatabase } from './database/open-database';
import { exitWithError } from './error-message';
import { importExtract } from './import/import-extract';
import { parseSettings, resolveSource } from './settings';
import { createWorkDirectory, removeDirectory } from './work-directory';

/** Returns the address of the database that `npm run dev` uses, creating it if necessary. */
async function prepareLocalDatabase(): Promise<string> {
  const databaseUrl = getLocalDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  console.log(`DATABASE_URL is not set; importing into ${databaseUrl}`);
  return databaseUrl;
}

async function runImportCommand(): Promise<void> {
  const [sourceArgument, ...extraArguments] = process.argv.slice(2);
  if (extraArguments.length > 0 || sourceArgument?.startsWith('-')) {
    throw new Error('Usage: npm run import -- [FILE_OR_URL]');
  }
  const DATABASE_URL = process.env.DATABASE_URL || (await prepareLocalDatabase());
  const settings = parseSettings({ ...process.env, DATABASE_URL });
  const source = sourceArgument ? resolveSource(sourceArgument, process.env) : settings.osmSource;
  const database = await openDatabase(settings.databaseUrl);
  const workDirectory = await createWorkDirectory(settings.dataDirectory);
  // Exiting, unlike the default action of a signal, also stops the graph builder.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => exitWithError(`The import was interrupted by ${signal}`));
  }
  try {
    await importExtract(source, { database, workDirectory, reportProgress: console.log });
  } catch (cause) {
    throw new Error('The import failed and the map data is unchanged', { cause });
  } finally {
    await Promise.all([database.destroy(), removeDirectory(workDirectory)]);
  }
}

runImportCommand().catch(exitWithError);
