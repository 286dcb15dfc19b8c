import type { RouteRequest } from '@dove-va/contract/src/route';
import type { Actor } from '@valhallajs/valhallajs';
import { getErrorCode } from '../error-message';
import type { RouteFailure, RouteOutcome } from './route-outcome';
import { createValhallaConfig, loadValhalla } from './valhalla';
import { toRouteResponse, toValhallaQuery } from './valhalla-route';

/** Makes the server's entry file run `runRoutingWorker` on the next argument. */
export const ROUTING_WORKER_FLAG = '--routing-worker';

export interface WorkerRequest {
  id: number;
  request: RouteRequest;
}

export interface WorkerResponse {
  id: number;
  outcome: RouteOutcome;
}

const FAILURE_BY_VALHALLA_CODE = new Map<unknown, RouteFailure>([
  [154, 'no_road_nearby'], // Over the distance limit, so one end is far outside the graph.
  [170, 'no_route'], // The locations are in unconnected regions.
  [171, 'no_road_nearby'], // No suitable edge within search_cutoff.
  [441, 'no_route'], // A location is unreachable.
  [442, 'no_route'], // No path.
]);

async function computeRoute(actor: Actor | null, request: RouteRequest): Promise<RouteOutcome> {
  if (!actor) return { failure: 'routing_unsupported' };
  try {
    return { route: toRouteResponse(request, await actor.route(toValhallaQuery(request))) };
  } catch (error) {
    return { failure: FAILURE_BY_VALHALLA_CODE.get(getErrorCode(error)) ?? 'routing_failed' };
  }
}

/** Answers the parent process's requests from the graph in `tileDirectory` until it disconnects. */
export async function runRoutingWorker(tileDirectory: string): Promise<void> {
  // A signal to the process group must not abort the routes that the parent is draining.
  process.on('SIGINT', () => undefined);
  process.on('SIGTERM', () => undefined);
  const valhalla = await loadValhalla();
  const actor = valhalla && new valhalla.Actor(createValhallaConfig(tileDirectory));
  // Node.js queues the messages that arrive before the first listener.
  process.on('message', async ({ id, request }: WorkerRequest) => {
    const response: WorkerResponse = { id, outcome: await computeRoute(actor, request) };
    if (process.connected) process.send?.(response);
  });
}
