import { DISTRICT_COUNT } from '@dove-va/contract/src/district';
import * as z from 'zod';

export const idSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected a kebab-case id');
export const textSchema = z.string().trim().min(1);
export const localizedTextSchema = z.strictObject({ it: textSchema, en: textSchema });
export const localizedListSchema = z.strictObject({
  it: z.array(textSchema),
  en: z.array(textSchema),
});

export const districtIdSchema = z.number().int().min(1).max(DISTRICT_COUNT);

/** Ids of entries in `sources/`. */
export const sourceIdsSchema = z.array(idSchema).min(1);

export type LocalizedText = z.infer<typeof localizedTextSchema>;
export type LocalizedList = z.infer<typeof localizedListSchema>;
