import type { ContentReader } from '../content-reader';
import type { SourceTable } from '../sources/source-schema';
import { centreFileSchema, type Centre } from './centre-schema';

export function loadCentres(reader: ContentReader, sources: SourceTable): Centre[] {
  return reader.readEntries('centres', centreFileSchema).map(({ id, file, value }) => {
    reader.checkReferences(file, 'source', value.sources, sources);
    return { id, ...value };
  });
}
