import type { Catalogue } from '@dove-va/content/src/bundle-schema';
import type { CatalogueItem, Phrase } from '@dove-va/content/src/items/item-schema';
import type { Language } from '@dove-va/contract/src/language';

export function findItem(catalogue: Catalogue, itemId: string | null): CatalogueItem | undefined {
  return catalogue.items.find(({ id }) => id === itemId);
}

export function getPhraseText(catalogue: Catalogue, phrase: Phrase, language: Language): string {
  const text = typeof phrase === 'string' ? catalogue.phrases[phrase] : phrase;
  if (!text) throw new Error(`Unknown phrase id "${String(phrase)}"`);
  return text[language];
}
