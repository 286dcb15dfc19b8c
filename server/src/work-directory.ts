import { mkdir, readdir, rm } from 'node:fs/promises';
import { hostname } from 'node:os';
import path from 'node:path';
import { getErrorCode } from './error-message';

function isProcessRunning(pid: number): boolean {
  try {
    // Signal 0 checks for existence and delivers nothing.
    return process.kill(pid, 0);
  } catch (error) {
    return getErrorCode(error) !== 'ESRCH';
  }
}

export function removeDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true });
}

/**
 * Creates an empty directory under `dataDirectory` that only this process uses, and removes those
 * of processes on this host that were killed before they could clean up.
 */
export async function createWorkDirectory(dataDirectory: string): Promise<string> {
  const hostDirectory = path.join(dataDirectory, 'processes', hostname());
  await mkdir(hostDirectory, { recursive: true });
  for (const name of await readdir(hostDirectory)) {
    const pid = Number(name);
    if (pid === process.pid || (pid > 0 && !isProcessRunning(pid))) {
      await removeDirectory(path.join(hostDirectory, name));
    }
  }
  const workDirectory = path.join(hostDirectory, String(process.pid));
  await mkdir(workDirectory);
  return workDirectory;
}
