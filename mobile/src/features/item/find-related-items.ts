import type { Guide } from '@dove-va/content/src/bundle-schema';
import type { CatalogueItem } from '@dove-va/content/src/items/item-schema';
import { normalizeText } from '@dove-va/contract/src/normalize-text';

const MAX_RELATED_COUNT = 4;
/** Shorter words are mostly articles and prepositions. */
const MIN_WORD_LENGTH = 4;

function listNameWords({ name }: CatalogueItem): string[] {
  return normalizeText(`${name.it} ${name.en}`)
    .split(' ')
    .filter((word) => word.length >= MIN_WORD_LENGTH);
}

/**
 * Returns the items most easily confused with `item`: first those with the same Italian head noun,
 * then those of its category, by shared words, shared stream and frequency.
 */
export function findRelatedItems(
  item: CatalogueItem,
  items: CatalogueItem[],
  details: Guide['items'],
): CatalogueItem[] {
  const words = listNameWords(item);
  const headNoun = item.name.it.split(' ')[0];
  const hasSameHeadNoun = ({ name }: CatalogueItem) => name.it.split(' ')[0] === headNoun;
  const hasSameCategory = ({ id }: CatalogueItem) =>
    details[id]?.category === details[item.id]?.category;

  return items
    .filter((other) => other.id !== item.id && (hasSameCategory(other) || hasSameHeadNoun(other)))
    .map((other) => ({
      other,
      isNamesake: hasSameHeadNoun(other),
      sharedWordCount: listNameWords(other).filter((word) => words.includes(word)).length,
      hasSameStream: other.cases[0].streamId === item.cases[0].streamId,
    }))
    .sort(
      (a, b) =>
        Number(b.isNamesake) - Number(a.isNamesake) ||
        b.sharedWordCount - a.sharedWordCount ||
        Number(b.hasSameStream) - Number(a.hasSameStream) ||
        b.other.frequency - a.other.frequency,
    )
    .slice(0, MAX_RELATED_COUNT)
    .map(({ other }) => other);
}
