import type { RouteResponse } from '@dove-va/contract/src/route';

export type RouteFailure =
  | 'no_road_nearby'
  | 'no_route'
  | 'no_road_graph'
  | 'routing_unsupported'
  | 'routing_busy'
  | 'routing_failed';

export type RouteOutcome = { route: RouteResponse } | { failure: RouteFailure };
