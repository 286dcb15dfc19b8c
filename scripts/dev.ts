import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import {
  createDatabaseIfMissing,
  getLocalDatabaseUrl,
  hasMapImport,
} from '@dove-va/server/src/database/local-database';
import { exitWithError } from '@dove-va/server/src/error-message';
import { parseSettings } from '@dove-va/server/src/settings';
import { MOBILE_DIRECTORY, REPOSITORY_DIRECTORY, spawnExpo } from './expo-cli';
import { exitWithChild, stopChildOnExit } from './child-lifetime';

function spawnServerEntry(fileName: string, environment: NodeJS.ProcessEnv): ChildProcess {
  const entryFile = path.join(REPOSITORY_DIRECTORY, 'server/src', fileName);
  return spawn(process.execPath, ['--import', 'tsx', entryFile], {
    env: environment,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function startFirstImport(environment: NodeJS.ProcessEnv): void {
  console.log('No map data yet: importing OSM_SOURCE while the app runs.');
  const importProcess = spawnServerEntry('import-command.ts', environment);
  stopChildOnExit(importProcess);
  importProcess.on('exit', (exitCode) => {
    if (!exitCode) return;
    console.error(
      "The app keeps running with AMA's centres. For pharmacies, addresses and routes, " +
        'run "npm run import -- FILE_OR_URL".',
    );
  });
}

async function startDevelopment(): Promise<void> {
  const environment = {
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || getLocalDatabaseUrl(),
  };
  const { databaseUrl, port } = parseSettings(environment);
  await createDatabaseIfMissing(databaseUrl);
  if (!(await hasMapImport(databaseUrl))) startFirstImport(environment);

  exitWithChild(spawnServerEntry('main.ts', environment));
  console.log(
    `API: http://localhost:${port}. Expo prints the app's web address and QR code below.`,
  );
  exitWithChild(
    spawnExpo(MOBILE_DIRECTORY, ['start', ...process.argv.slice(2)], {
      EXPO_PUBLIC_API_PORT: String(port),
    }),
  );
}

startDevelopment().catch(exitWithError);
