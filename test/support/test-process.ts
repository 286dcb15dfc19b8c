import { spawn } from 'node:child_process';
import path from 'node:path';
import { waitUntil } from './wait-until';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const DIST_DIRECTORY = path.resolve(REPOSITORY_ROOT, process.env.DIST_DIR ?? 'dist');
export const SERVER_ENTRY_FILE = path.join(REPOSITORY_ROOT, 'server/src/main.ts');
export const IMPORT_ENTRY_FILE = path.join(REPOSITORY_ROOT, 'server/src/import-command.ts');

const STARTUP_TIMEOUT_MS = 180_000;

export type Environment = Record<string, string | undefined>;

/** Runs `entryFile` in Node.js and records its standard output and error together. */
export function startNodeProcess(entryFile: string, environment: Environment, args: string[] = []) {
  const loaderArguments = entryFile.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loaderArguments, entryFile, ...args], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...environment },
  });
  let output = '';
  let isRunning = true;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const exitCode = new Promise<number | null>((resolve) => child.on('close', resolve)).finally(
    () => (isRunning = false),
  );
  return {
    pid: child.pid,
    getOutput: () => output,
    isRunning: () => isRunning,
    waitForExit: async () => ({ exitCode: await exitCode, output }),
    /** Resolves to the exit code, which is null if the signal killed the process. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

/** Runs a server that logs `"port":N` once it listens, on a free loopback port. */
export async function startServerProcess(entryFile: string, environment: Environment) {
  const server = startNodeProcess(entryFile, {
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...environment,
  });
  const findPort = () => /"port":(\d+)/.exec(server.getOutput())?.[1];
  try {
    await waitUntil(() => !server.isRunning() || findPort() !== undefined, STARTUP_TIMEOUT_MS);
    if (!server.isRunning()) throw new Error(`The server exited: ${server.getOutput()}`);
  } catch (error) {
    await server.stop('SIGKILL');
    throw error;
  }
  return { ...server, url: `http://127.0.0.1:${findPort()}` };
}
