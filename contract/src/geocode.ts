import * as z from 'zod';
import { coordinatesSchema } from './coordinates';
import { createQueryNumberSchema } from './query-number';

export const MAX_ADDRESS_LENGTH = 200;
export const DEFAULT_GEOCODE_LIMIT = 5;
export const MAX_GEOCODE_LIMIT = 20;

export const geocodeQuerySchema = z.object({
  q: z.string().trim().min(1).max(MAX_ADDRESS_LENGTH),
  limit: createQueryNumberSchema(z.number().int().min(1).max(MAX_GEOCODE_LIMIT)).default(
    DEFAULT_GEOCODE_LIMIT,
  ),
});

export const geocodeResultSchema = coordinatesSchema.extend({ label: z.string() });
export const geocodeResponseSchema = z.array(geocodeResultSchema);

export type GeocodeResult = z.infer<typeof geocodeResultSchema>;
