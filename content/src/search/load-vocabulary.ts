import type { ContentReader } from '../content-reader';
import { localizedListSchema } from '../fields';
import {
  brandsSchema,
  packagingCodesSchema,
  qualifiersSchema,
  wordClassesSchema,
  wordSynonymsSchema,
} from './vocabulary-schema';

const QUALIFIERS_FILE = 'search/qualifiers.yaml';

export function loadVocabulary(reader: ContentReader) {
  const qualifiers = reader.readFile(QUALIFIERS_FILE, qualifiersSchema) ?? {};
  const referencedIds = Object.values(qualifiers)
    .flatMap(({ opposite, broader }) => [opposite, broader])
    .filter((id) => id !== undefined);
  reader.checkReferences(QUALIFIERS_FILE, 'qualifier', referencedIds, qualifiers);
  return {
    qualifiers,
    wordClasses: reader.readFile('search/word-classes.yaml', wordClassesSchema),
    wordSynonyms: reader.readFile('search/word-synonyms.yaml', wordSynonymsSchema),
    brands: reader.readFile('search/brands.yaml', brandsSchema),
    nonWasteWords: reader.readFile('search/non-waste-words.yaml', localizedListSchema),
    packagingCodes: reader.readFile('search/packaging-codes.yaml', packagingCodesSchema),
  };
}
