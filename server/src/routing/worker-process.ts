import { fork } from 'node:child_process';
import type { RouteRequest } from '@dove-va/contract/src/route';
import type { RouteOutcome } from './route-outcome';
import { ROUTING_WORKER_FLAG, type WorkerRequest, type WorkerResponse } from './routing-worker';

/** A worker that leaves a request unanswered for this long is killed. */
const WORKER_TIMEOUT_MS = 30_000;

/** Forks `entryFile` as a routing worker. If it exits, its pending requests fail. */
export function startWorkerProcess(entryFile: string, tileDirectory: string) {
  // Valhalla's output is discarded, because it could contain coordinates.
  const child = fork(entryFile, [ROUTING_WORKER_FLAG, tileDirectory], {
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const callbacksById = new Map<number, (outcome: RouteOutcome) => void>();
  let nextId = 0;
  let isRunning = true;

  child.on('message', ({ id, outcome }: WorkerResponse) => callbacksById.get(id)?.(outcome));
  child.on('error', () => child.kill('SIGKILL'));
  const closed = new Promise<void>((resolve) => {
    child.on('close', () => {
      isRunning = false;
      for (const callback of callbacksById.values()) callback({ failure: 'routing_failed' });
      resolve();
    });
  });

  return {
    isRunning: () => isRunning,
    computeRoute(request: RouteRequest): Promise<RouteOutcome> {
      const message: WorkerRequest = { id: nextId++, request };
      const timer = setTimeout(() => child.kill('SIGKILL'), WORKER_TIMEOUT_MS);
      return new Promise((resolve) => {
        callbacksById.set(message.id, (outcome) => {
          callbacksById.delete(message.id);
          clearTimeout(timer);
          resolve(outcome);
        });
        child.send(message);
      });
    },
    /** The worker only reads files, so it needs no graceful shutdown. */
    stop(): Promise<void> {
      child.kill('SIGKILL');
      return closed;
    },
  };
}
