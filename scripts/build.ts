import { rm } from 'node:fs/promises';
import path from 'node:path';
import { bundledCatalogue } from '@dove-va/content/src/bundled-catalogue';
import { bundledGuide } from '@dove-va/content/src/bundled-guide';
import { hasUnreleasedChanges } from '@dove-va/content/src/release';
import { exitWithError } from '@dove-va/server/src/error-message';
import { buildServer } from './build/build-server';
import { buildWebApp } from './build/build-web-app';
import { REPOSITORY_DIRECTORY } from './expo-cli';

async function buildRelease(): Promise<void> {
  const content = { catalogue: bundledCatalogue, guide: bundledGuide };
  if (hasUnreleasedChanges(path.join(REPOSITORY_DIRECTORY, 'content'), content)) {
    throw new Error('The content changed but its version did not: run "npm run content:release"');
  }
  const outputDirectory = path.join(REPOSITORY_DIRECTORY, 'dist');
  await rm(outputDirectory, { recursive: true, force: true });
  await buildServer(outputDirectory);
  await buildWebApp(path.join(outputDirectory, 'web'));
  console.log('Built dist/. Serve it with "npm start".');
}

buildRelease().catch(exitWithError);
