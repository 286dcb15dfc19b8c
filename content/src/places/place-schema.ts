import { coordinatesSchema } from '@dove-va/contract/src/coordinates';
import * as z from 'zod';
import { districtIdSchema, textSchema } from '../fields';

/** A neighbourhood or landmark that the geocoder knows before any map import. */
export const placeSchema = z.strictObject({
  name: textSchema,
  /** Other names that people type, in Italian or English. They are searched and never shown. */
  aliases: z.array(textSchema).default([]),
  ...coordinatesSchema.shape,
  /** The municipio that contains the position; null in Vatican City. */
  districtId: districtIdSchema.nullable(),
  source: z.literal('openstreetmap'),
  /** The name of the source's feature that gives the position, where it differs from `name`. */
  sourceFeature: textSchema.optional(),
});

export type ContentPlace = z.infer<typeof placeSchema>;
