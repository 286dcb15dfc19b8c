import type { RouteRequest, RouteResponse } from '@dove-va/contract/src/route';
import polyline from '@mapbox/polyline';
import * as z from 'zod';

/** Valhalla's default would start a route from a road up to 35 km away. */
export const MAX_SNAP_DISTANCE_M = 500;

const VALHALLA_POLYLINE_PRECISION = 6;
const COSTING_BY_MODE = { walk: 'pedestrian', drive: 'auto' };
const LOCALE_BY_LANGUAGE = { it: 'it-IT', en: 'en-US' };

/** Lengths are in kilometres and times in seconds. */
const legSchema = z.object({
  shape: z.string(),
  summary: z.object({ length: z.number(), time: z.number() }),
  maneuvers: z.array(z.object({ instruction: z.string(), length: z.number() })),
});
const resultSchema = z.object({ trip: z.object({ legs: z.tuple([legSchema]) }) });

export function toValhallaQuery({ origin, destination, mode, language }: RouteRequest) {
  return {
    locations: [origin, destination].map(({ lat, lon }) => ({
      lat,
      lon,
      search_cutoff: MAX_SNAP_DISTANCE_M,
    })),
    costing: COSTING_BY_MODE[mode],
    language: LOCALE_BY_LANGUAGE[language],
  };
}

export function toRouteResponse(request: RouteRequest, result: unknown): RouteResponse {
  const [{ shape, summary, maneuvers }] = resultSchema.parse(result).trip.legs;
  return {
    mode: request.mode,
    distanceM: Math.round(summary.length * 1000),
    durationS: Math.round(summary.time),
    polyline: polyline.encode(polyline.decode(shape, VALHALLA_POLYLINE_PRECISION)),
    steps: maneuvers.map(({ instruction, length }) => ({
      text: instruction,
      distanceM: Math.round(length * 1000),
    })),
  };
}
