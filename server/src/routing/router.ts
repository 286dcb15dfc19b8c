import { mkdir, mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { RouteRequest } from '@dove-va/contract/src/route';
import type { RoadGraphTile } from '../map-data/map-data';
import { removeDirectory } from '../work-directory';
import type { RouteOutcome } from './route-outcome';
import { startWorkerProcess } from './worker-process';

/** Routes that are running or queued. Further requests fail with `routing_busy`. */
export const MAX_PENDING_ROUTES = 64;

export interface Router {
  computeRoute(request: RouteRequest): Promise<RouteOutcome>;
  /** Waits for pending routes, then stops the worker and deletes the graph's files. */
  close(): Promise<void>;
}

interface RouterOptions {
  workDirectory: string;
  /** The server's entry file, which also runs as the routing worker. */
  entryFile: string;
}

/** Writes `roadGraph` to a new directory under `workDirectory`, and returns its path. */
export async function unpackRoadGraph(
  roadGraph: RoadGraphTile[],
  workDirectory: string,
): Promise<string> {
  const tileDirectory = await mkdtemp(path.join(workDirectory, 'road-graph-'));
  try {
    for (const tile of roadGraph) {
      const file = path.join(tileDirectory, tile.path);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, tile.data);
    }
    return tileDirectory;
  } catch (error) {
    await removeDirectory(tileDirectory);
    throw error;
  }
}

function createWorkerRouter(entryFile: string, tileDirectory: string): Router {
  const pendingRoutes = new Set<Promise<RouteOutcome>>();
  let worker = startWorkerProcess(entryFile, tileDirectory);
  return {
    async computeRoute(request) {
      if (pendingRoutes.size >= MAX_PENDING_ROUTES) return { failure: 'routing_busy' };
      if (!worker.isRunning()) worker = startWorkerProcess(entryFile, tileDirectory);
      const pendingRoute = worker.computeRoute(request);
      pendingRoutes.add(pendingRoute);
      return pendingRoute.finally(() => pendingRoutes.delete(pendingRoute));
    },
    async close() {
      await Promise.all(pendingRoutes);
      await worker.stop();
      await removeDirectory(tileDirectory);
    },
  };
}

/**
 * Serves routes on `roadGraph` from a child process. There Valhalla has its own thread pool, so it
 * does not delay file reads or compression; a native crash fails only the pending routes; and the
 * memory of a replaced graph is released.
 */
export async function openRouter(
  roadGraph: RoadGraphTile[],
  { workDirectory, entryFile }: RouterOptions,
): Promise<Router> {
  if (roadGraph.length === 0) {
    return {
      computeRoute: async () => ({ failure: 'no_road_graph' }),
      close: async () => undefined,
    };
  }
  return createWorkerRouter(entryFile, await unpackRoadGraph(roadGraph, workDirectory));
}
