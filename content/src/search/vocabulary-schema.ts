import * as z from 'zod';
import { idSchema, localizedListSchema } from '../fields';

/** A material or state that a query can name, with the words that name it. */
export const qualifiersSchema = z.record(
  idSchema,
  z.strictObject({ group: idSchema, words: localizedListSchema }),
);

export const vocabularySchema = z.strictObject({ qualifiers: qualifiersSchema });
