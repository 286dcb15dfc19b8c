import * as z from 'zod';
import { coordinatesSchema } from './coordinates';
import { LANGUAGES } from './language';
import { TRAVEL_MODES } from './travel-mode';

export const routeRequestSchema = z.object({
  origin: coordinatesSchema,
  destination: coordinatesSchema,
  mode: z.enum(TRAVEL_MODES),
  language: z.enum(LANGUAGES).default('it'),
});

export const routeResponseSchema = z.object({
  mode: z.enum(TRAVEL_MODES),
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  /** Encoded polyline with the algorithm's standard precision of 5 decimal places. */
  polyline: z.string(),
  steps: z.array(z.object({ text: z.string(), distanceM: z.number().nonnegative() })),
});

export type RouteRequest = z.infer<typeof routeRequestSchema>;
export type RouteResponse = z.infer<typeof routeResponseSchema>;
