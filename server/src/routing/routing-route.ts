import { errorResponseSchema } from '@dove-va/contract/src/error-response';
import { routeRequestSchema, routeResponseSchema } from '@dove-va/contract/src/route';
import { ApiError } from '../http/api-error';
import type { HttpServer } from '../http/http-server';
import type { Snapshot } from '../map-data/snapshot';
import type { RouteFailure } from './route-outcome';
import { MAX_SNAP_DISTANCE_M } from './valhalla-route';

const FAILURES: Record<RouteFailure, { status: number; message: string; retryAfterS?: number }> = {
  no_road_nearby: {
    status: 422,
    message: `origin or destination is over ${MAX_SNAP_DISTANCE_M} m from any known road.`,
  },
  no_route: { status: 422, message: 'No route connects origin and destination in this mode.' },
  no_road_graph: { status: 503, message: 'No road graph has been imported yet.' },
  routing_unsupported: {
    status: 503,
    message: "Valhalla has no binary for this server's platform.",
  },
  routing_busy: { status: 503, message: 'The route queue is full.', retryAfterS: 1 },
  routing_failed: { status: 503, message: 'The routing engine failed.', retryAfterS: 1 },
};

export function registerRoutingRoute(app: HttpServer, getSnapshot: () => Snapshot): void {
  const schema = {
    summary: 'A walking or driving route with step instructions',
    body: routeRequestSchema,
    response: { 200: routeResponseSchema, default: errorResponseSchema },
  };
  app.post('/route', { schema }, async (request, reply) => {
    const outcome = await getSnapshot().router.computeRoute(request.body);
    if ('failure' in outcome) {
      const { status, message, retryAfterS } = FAILURES[outcome.failure];
      throw new ApiError(status, { code: outcome.failure, message }, retryAfterS);
    }
    return reply.header('cache-control', 'no-store').send(outcome.route);
  });
}
