import path from 'node:path';
import { exitWithChild } from './child-lifetime';
import { REPOSITORY_DIRECTORY, spawnExpo } from './expo-cli';

exitWithChild(
  spawnExpo(path.join(REPOSITORY_DIRECTORY, 'dev'), ['start', ...process.argv.slice(2)]),
);
