import path from 'node:path';
import { toTable, type ContentEntry, type ContentReader } from '../content-reader';
import { checkDuplicateTerms } from './check-duplicate-terms';
import { checkBasis, checkItem, type ItemReferences } from './check-item';
import {
  itemFileSchema,
  MIN_ITEM_COUNT,
  partSchema,
  type ItemDetail,
  type ItemFile,
  type Part,
} from './item-schema';

function toCatalogueItem({ id, value }: ContentEntry<ItemFile>) {
  const { name, synonyms, keywords, frequency } = value;
  const cases = value.cases.map(({ when, qualifiers, keywords, streamId, steps }) => ({
    when,
    qualifiers,
    keywords,
    streamId,
    instruction: steps[0],
  }));
  return { id, name, synonyms, keywords, frequency, cases };
}

function toItemDetail(
  { file, value }: ContentEntry<ItemFile>,
  parts: Record<string, Part>,
): ItemDetail {
  return {
    category: path.basename(path.dirname(file)),
    cases: value.cases.map(({ steps, homePickup, basis }) => ({ steps, homePickup, basis })),
    parts: value.parts.flatMap((part) => (typeof part === 'string' ? (parts[part] ?? []) : part)),
    warnings: value.warnings,
  };
}

export function loadItems(reader: ContentReader, references: Omit<ItemReferences, 'parts'>) {
  const partEntries = reader.readTables('parts', partSchema);
  const parts = toTable(partEntries);
  const items = reader.readEntries('items', itemFileSchema);

  for (const { file, value } of partEntries) checkBasis(reader, file, value.basis, references);
  for (const item of items) checkItem(reader, item, { ...references, parts });
  checkDuplicateTerms(reader, items);
  if (items.length < MIN_ITEM_COUNT) {
    reader.reportFault(
      'items',
      `expected at least ${MIN_ITEM_COUNT} valid items, found ${items.length}`,
    );
  }
  return {
    summaries: items.map(toCatalogueItem),
    details: Object.fromEntries(items.map((item) => [item.id, toItemDetail(item, parts)])),
  };
}
