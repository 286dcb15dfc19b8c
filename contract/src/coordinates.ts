import * as z from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** WGS 84 position in decimal degrees. */
export const coordinatesSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });

export type Coordinates = z.infer<typeof coordinatesSchema>;
