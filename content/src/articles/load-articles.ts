import { toTable, type ContentReader } from '../content-reader';
import type { SourceTable } from '../sources/source-schema';
import { articleFileSchema, type Article } from './article-schema';

/** Articles that screens link to by id. */
const REQUIRED_ARTICLE_IDS = ['general-rules', 'colour-codes', 'home-pickup', 'hazardous-waste'];

export function loadArticles(reader: ContentReader, sources: SourceTable): Article[] {
  const entries = reader.readEntries('articles', articleFileSchema);
  reader.checkReferences('articles', 'required article', REQUIRED_ARTICLE_IDS, toTable(entries));
  for (const { file, value } of entries)
    reader.checkReferences(file, 'source', value.sources, sources);
  return entries.map(({ id, value }) => ({ id, ...value })).sort((a, b) => a.order - b.order);
}
