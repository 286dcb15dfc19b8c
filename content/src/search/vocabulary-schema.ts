import * as z from 'zod';
import { idSchema, localizedListSchema, localizedTextSchema, textSchema } from '../fields';
import { streamIdSchema } from '../streams/stream-schema';

/** A material or state that a query can name, with the words that name it. */
const qualifierSchema = z.strictObject({
  /** Qualifiers of one group exclude each other. */
  group: z.enum(['material', 'origin', 'fill', 'soil', 'size', 'condition', 'power', 'hazard']),
  words: localizedListSchema,
  /** Words that only suggest the qualifier. They select its case if that is not a kerbside one. */
  hints: localizedListSchema.optional(),
  /** The term to suggest when no item fits the qualifier. */
  fallbackTerm: localizedTextSchema.optional(),
  /** The qualifier that the negation means: "non vuoto" is `full`. */
  opposite: idSchema.optional(),
  /** The qualifier whose case applies when no case has this one. */
  broader: idSchema.optional(),
  /** Streams that the qualifier contradicts, unless the item has a case or a term for it. */
  excludedStreams: z.array(streamIdSchema).optional(),
});

export const qualifiersSchema = z.record(idSchema, qualifierSchema);

/** Words and phrases by their function in a query. `search/word-classes.yaml` defines each class. */
export const wordClassesSchema = z.record(
  z.enum([
    'stop',
    'preposition',
    'purpose',
    'relativePronoun',
    'contents',
    'destination',
    'conjunction',
    'negation',
    'neutral',
    'container',
    'bulkContainer',
    'outerPack',
    'part',
    'shape',
  ]),
  localizedListSchema,
);

const synonymGroupsSchema = z.array(z.array(textSchema).min(2));

export const wordSynonymsSchema = z.strictObject({
  it: synonymGroupsSchema,
  en: synonymGroupsSchema,
});

export const brandsSchema = z.array(
  z.strictObject({ packTerm: localizedTextSchema.optional(), names: z.array(textSchema).min(1) }),
);

const packagingCodeSchema = z.strictObject({
  itemId: idSchema,
  numbers: z.array(z.number().int().min(1).max(99)).min(1),
  /** Lowercase, without separators and without the "C/" of a composite. */
  abbreviations: z.array(z.string().regex(/^[a-z]+$/)).min(1),
  isComposite: z.literal(true).optional(),
  /** The word that replaces the code in a longer query: "vaschetta PP 5" is "vaschetta plastica". */
  material: localizedTextSchema,
});

export const packagingCodesSchema = z.array(packagingCodeSchema);

export const vocabularySchema = z.strictObject({
  qualifiers: qualifiersSchema,
  wordClasses: wordClassesSchema,
  wordSynonyms: wordSynonymsSchema,
  brands: brandsSchema,
  nonWasteWords: localizedListSchema,
  packagingCodes: packagingCodesSchema,
});

export type Vocabulary = z.infer<typeof vocabularySchema>;
export type WordClass = keyof Vocabulary['wordClasses'];
export type PackagingCode = z.infer<typeof packagingCodeSchema>;
export type QualifierDefinition = z.infer<typeof qualifierSchema>;
