import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { cpSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.join(__dirname, '..');
export const MOBILE_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'mobile');

const MAP_WORKER_FILE = 'maplibre-gl-worker.mjs';

/** Starts the Expo CLI in `projectDirectory`, without its calls to Expo's servers. */
export function spawnExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  // Metro does not bundle maplibre-gl's worker; the web app loads it from the public directory.
  cpSync(
    require.resolve(`maplibre-gl/dist/${MAP_WORKER_FILE}`),
    path.join(projectDirectory, 'public', MAP_WORKER_FILE),
  );
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...environment },
    stdio: 'inherit',
  });
}

/** Runs the Expo CLI to its end. Rejects if it exits with a non-zero status. */
export async function runExpo(...spawnArguments: Parameters<typeof spawnExpo>): Promise<void> {
  const child = spawnExpo(...spawnArguments);
  await once(child, 'exit');
  if (child.exitCode !== 0)
    throw new Error(`expo ${spawnArguments[1][0]} exited with status ${child.exitCode}`);
}
