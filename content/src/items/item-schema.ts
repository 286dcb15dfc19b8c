import * as z from 'zod';
import { idSchema, localizedListSchema, localizedTextSchema } from '../fields';
import { basisSchema } from '../sources/source-schema';
import { streamIdSchema } from '../streams/stream-schema';

export const MIN_ITEM_COUNT = 300;

/** The id of an entry in `phrases/`, or inline text. */
export const phraseSchema = z.union(
  [idSchema, localizedTextSchema],
  'expected a phrase id, or text in both "it" and "en"',
);

export const partSchema = z.strictObject({
  name: localizedTextSchema,
  streamId: streamIdSchema,
  basis: basisSchema,
});

const searchFields = {
  name: localizedTextSchema,
  /** Other names of the same thing. Displayed and searched. */
  synonyms: localizedListSchema,
  /** Brands, dialect and members of the same family. Searched, never displayed. */
  keywords: localizedListSchema.optional(),
  /** How often a household discards it: 3 weekly, 2 a few times a year, 1 rarely. */
  frequency: z.literal([1, 2, 3]),
};

const caseSearchFields = {
  /** The condition under which the case applies. Absent if the item has a single case. */
  when: localizedTextSchema.optional(),
  /** Ids from `search/qualifiers.yaml`: the materials and states that select the case. */
  qualifiers: z.array(idSchema).optional(),
  /** Search terms that find the item and select this case. */
  keywords: localizedListSchema.optional(),
  streamId: streamIdSchema,
};

const caseDetailFields = {
  steps: z.tuple([phraseSchema], phraseSchema),
  homePickup: z.literal(true).optional(),
  basis: basisSchema,
};

const caseFileSchema = z.strictObject({ ...caseSearchFields, ...caseDetailFields });

/** One file in `items/`. The first case is the answer when the query selects none. */
export const itemFileSchema = z.strictObject({
  ...searchFields,
  cases: z.tuple([caseFileSchema], caseFileSchema),
  parts: z.array(z.union([idSchema, partSchema])).default([]),
  warnings: z.array(phraseSchema).default([]),
});

const catalogueCaseSchema = z.strictObject({ ...caseSearchFields, instruction: phraseSchema });

/** The fields that search and a result row need. */
export const catalogueItemSchema = z.strictObject({
  id: idSchema,
  ...searchFields,
  cases: z.tuple([catalogueCaseSchema], catalogueCaseSchema),
});

/** The remaining fields. `cases` is parallel to the catalogue item's. */
export const itemDetailSchema = z.strictObject({
  category: idSchema,
  cases: z.array(z.strictObject(caseDetailFields)),
  parts: z.array(partSchema),
  warnings: z.array(phraseSchema),
});

export type Phrase = z.infer<typeof phraseSchema>;
export type Part = z.infer<typeof partSchema>;
export type ItemFile = z.infer<typeof itemFileSchema>;
export type CatalogueItem = z.infer<typeof catalogueItemSchema>;
export type CatalogueCase = z.infer<typeof catalogueCaseSchema>;
export type ItemDetail = z.infer<typeof itemDetailSchema>;
