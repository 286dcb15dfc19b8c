import type { CatalogueItem } from '@dove-va/content/src/items/item-schema';
import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import type { Language } from '@dove-va/contract/src/language';

export interface StreamItem {
  item: CatalogueItem;
  /** The index of the item's first case that goes to the stream. */
  caseIndex: number;
}

/** Returns the items that have a case in `streamId`, sorted by name. */
export function listStreamItems(
  items: CatalogueItem[],
  streamId: StreamId,
  language: Language,
): StreamItem[] {
  const collator = new Intl.Collator(language);
  return items
    .map((item) => ({
      item,
      caseIndex: item.cases.findIndex((itemCase) => itemCase.streamId === streamId),
    }))
    .filter(({ caseIndex }) => caseIndex >= 0)
    .sort((a, b) => collator.compare(a.item.name[language], b.item.name[language]));
}
