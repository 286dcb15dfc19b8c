import * as z from 'zod';
import { idSchema, localizedTextSchema, textSchema } from '../fields';

export const sourceSchema = z.strictObject({
  publisher: textSchema,
  url: z.url({ protocol: /^https?$/ }),
  /** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`; null for an undated page. */
  date: z
    .string()
    .regex(/^\d{4}(-(0[1-9]|1[0-2])(-(0[1-9]|[12]\d|3[01]))?)?$/)
    .nullable(),
  isDateInferred: z.literal(true).optional(),
  /**
   * `ama`: AMA's own page. `rome`: reported for Rome by others. `national`: a consortium or state
   * body. `general`: a third party that does not write about Rome.
   */
  kind: z.enum(['ama', 'rome', 'national', 'general']),
});

export const principleSchema = z.strictObject({
  text: localizedTextSchema,
  /** Absent for the project's own fallback rules. */
  source: idSchema.optional(),
});

/** `source` rules on this very thing; with `principle` the ruling is derived (model-labelled). */
export const basisSchema = z.union(
  [z.strictObject({ source: idSchema }), z.strictObject({ principle: idSchema })],
  'expected { source: id } or { principle: id }',
);

export type Source = z.infer<typeof sourceSchema>;
export type SourceTable = Record<string, Source>;
export type Basis = z.infer<typeof basisSchema>;
