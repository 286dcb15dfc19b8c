import { toTable, type ContentReader } from '../content-reader';
import { principleSchema, sourceSchema } from './source-schema';

export function loadSources(reader: ContentReader) {
  const sources = toTable(reader.readTables('sources', sourceSchema));
  const principles = reader.readTables('principles', principleSchema);
  for (const { file, value } of principles) {
    if (value.source) reader.checkReferences(file, 'source', [value.source], sources);
  }
  return { sources, principles: toTable(principles) };
}
