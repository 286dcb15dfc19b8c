import { coordinatesSchema } from '@dove-va/contract/src/coordinates';
import { POINT_STREAMS } from '@dove-va/contract/src/point-stream';
import { centreStatusSchema } from '@dove-va/contract/src/points';
import * as z from 'zod';
import {
  districtIdSchema,
  idSchema,
  localizedTextSchema,
  sourceIdsSchema,
  textSchema,
} from '../fields';

/** Calendar dates in Europe/Rome; both ends are inclusive. */
const closureSchema = z
  .strictObject({ from: z.iso.date(), to: z.iso.date() })
  .refine(({ from, to }) => from <= to, '"from" must not be after "to"');

export const centreFileSchema = z.strictObject({
  name: textSchema,
  address: textSchema,
  districtId: districtIdSchema,
  ...coordinatesSchema.shape,
  /** Set when `lat` and `lon` locate the street, not the gate: the maximum error in metres. */
  approximateWithinM: z.number().positive().optional(),
  /** OSM `opening_hours` syntax. */
  openingHours: textSchema,
  status: centreStatusSchema,
  streams: z.array(z.enum(POINT_STREAMS)).min(1),
  closures: z.array(closureSchema).default([]),
  note: localizedTextSchema.optional(),
  sources: sourceIdsSchema,
});

export const centreSchema = centreFileSchema.extend({ id: idSchema });

export type Centre = z.infer<typeof centreSchema>;
