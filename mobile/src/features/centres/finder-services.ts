import {
  pointsResponseSchema,
  type CollectionPoint,
  type PointsQuery,
} from '@dove-va/contract/src/points';
import {
  routeResponseSchema,
  type RouteRequest,
  type RouteResponse,
} from '@dove-va/contract/src/route';
import type { HttpClient } from '../../services/http-client';
import { createBasemapService, type BasemapService } from '../map/basemap-service';

const ROUTE_TIMEOUT_MS = 8_000;

export interface PointsService {
  fetchPoints(query: PointsQuery, signal?: AbortSignal): Promise<CollectionPoint[]>;
}

export interface RoutingService {
  fetchRoute(request: RouteRequest, signal?: AbortSignal): Promise<RouteResponse>;
}

export interface FinderServices {
  basemap: BasemapService;
  points: PointsService;
  routing: RoutingService;
}

export function createFinderServices(http: HttpClient, apiUrl: string): FinderServices {
  return {
    basemap: createBasemapService(apiUrl),
    points: {
      fetchPoints: (query, signal) =>
        http.requestJson({ path: '/points', query, schema: pointsResponseSchema, signal }),
    },
    routing: {
      fetchRoute: (body, signal) =>
        http.requestJson({
          path: '/route',
          body,
          schema: routeResponseSchema,
          timeoutMs: ROUTE_TIMEOUT_MS,
          signal,
        }),
    },
  };
}
