import * as z from 'zod';
import { latitudeSchema, longitudeSchema } from './coordinates';
import { DISTRICT_COUNT } from './district';

const ringSchema = z.array(z.tuple([longitudeSchema, latitudeSchema])).min(4);

/** GeoJSON reply of `GET /boundaries`: one feature per municipio, none before the first import. */
export const boundariesResponseSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(
    z.object({
      type: z.literal('Feature'),
      properties: z.object({ districtId: z.number().int().min(1).max(DISTRICT_COUNT) }),
      geometry: z.object({
        type: z.literal('MultiPolygon'),
        coordinates: z.array(z.array(ringSchema)),
      }),
    }),
  ),
});

export type DistrictBoundaries = z.infer<typeof boundariesResponseSchema>;
