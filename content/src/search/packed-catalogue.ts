import { normalizeText } from '@dove-va/contract/src/normalize-text';
import type { Catalogue } from '../bundle-schema';
import type { LocalizedList, LocalizedText } from '../fields';
import type { CatalogueItem } from '../items/item-schema';
import type { StreamId } from '../streams/stream-id';

export const TERM_SEPARATOR = ';';
export const FIELD_SEPARATOR = '|';
export const ITEM_SEPARATOR = '~';

/** `phraseId` is '' for an inline instruction. `when` is "it|en", or '' if absent. */
export type PackedCase = [
  streamId: StreamId,
  phraseId: string,
  when?: string,
  ...qualifiers: string[],
];

/**
 * The catalogue in columns: text of one kind and language lies together, which gzip compresses
 * much better. `ids`, `frequencies`, `terms` and `cases` have one entry per item.
 */
export interface PackedCatalogue extends Pick<Catalogue, 'meta' | 'streams' | 'vocabulary'> {
  /** Joined by ITEM_SEPARATOR. An id is '' where it is `deriveItemId` of the English name. */
  ids: string;
  frequencies: CatalogueItem['frequency'][];
  /** Per item "name|synonyms|keywords|keywords of each case", without empty fields at the end. */
  terms: LocalizedText;
  cases: PackedCase[][];
  phraseIds: string[];
  /** The text of each of `phraseIds`, then the inline instructions in the order of their cases. */
  texts: LocalizedList;
}

export function deriveItemId(englishName: string): string {
  return normalizeText(englishName).replaceAll(' ', '-');
}

/** Its own inverse. A packed name starts in lowercase, like the terms that repeat its words. */
export function toggleInitialCase(name: string): string {
  const initial = name.charAt(0);
  const lowercaseInitial = initial.toLowerCase();
  return (initial === lowercaseInitial ? initial.toUpperCase() : lowercaseInitial) + name.slice(1);
}
