import * as z from 'zod';
import { districtIdSchema, textSchema } from '../fields';

export const districtFileSchema = z.strictObject({
  name: textSchema,
  neighbourhoods: z.array(textSchema),
});

export const calendarContentSchema = z.strictObject({
  districts: z.array(districtFileSchema.extend({ id: districtIdSchema })),
});
