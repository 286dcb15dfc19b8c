import type { ContentReader } from '../content-reader';
import { qualifiersSchema } from './vocabulary-schema';

export function loadVocabulary(reader: ContentReader) {
  return { qualifiers: reader.readFile('search/qualifiers.yaml', qualifiersSchema) ?? {} };
}
