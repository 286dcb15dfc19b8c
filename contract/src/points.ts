import * as z from 'zod';
import { coordinatesSchema, latitudeSchema, longitudeSchema } from './coordinates';
import { POINT_STREAMS } from './point-stream';
import { createQueryNumberSchema } from './query-number';

export const DEFAULT_RADIUS_M = 10_000;
export const MAX_RADIUS_M = 30_000;

export const pointsQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lon: createQueryNumberSchema(longitudeSchema),
  radius: createQueryNumberSchema(z.number().positive().max(MAX_RADIUS_M)).default(
    DEFAULT_RADIUS_M,
  ),
  stream: z.enum(POINT_STREAMS),
});

export const centreStatusSchema = z.enum(['operating', 'reduced', 'unconfirmed']);

export const collectionPointSchema = coordinatesSchema.extend({
  /** `node/1`, `way/1` or `relation/1` for an OSM point; `ama/<centre id>` for an AMA centre. */
  id: z.string(),
  name: z.string().nullable(),
  streams: z.array(z.enum(POINT_STREAMS)),
  /** OSM `opening_hours` syntax, in the Europe/Rome zone. */
  openingHours: z.string().nullable(),
  kind: z.enum(['centre', 'pharmacy', 'container']),
  address: z.string().nullable(),
  /** Set for centres. A centre that only OSM knows is `unconfirmed`. */
  status: centreStatusSchema.optional(),
  /** Set when `lat` and `lon` locate the street, not the gate: the maximum error in metres. */
  approximateWithinM: z.number().positive().optional(),
});

export const pointsResponseSchema = z.array(collectionPointSchema);

export type PointsQuery = z.infer<typeof pointsQuerySchema>;
export type CollectionPoint = z.infer<typeof collectionPointSchema>;
