import type { ChildProcess } from 'node:child_process';

/** Terminates `child` when this process exits or receives SIGINT or SIGTERM. */
export function stopChildOnExit(child: ChildProcess): void {
  process.on('exit', () => child.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit());
}

/** Ends this process and `child` together, whichever exits first. */
export function exitWithChild(child: ChildProcess): void {
  stopChildOnExit(child);
  child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
}
