import type { Language } from '@dove-va/contract/src/language';
import type { Catalogue } from '../bundle-schema';
import type { CatalogueCase, CatalogueItem } from '../items/item-schema';
import {
  deriveItemId,
  FIELD_SEPARATOR,
  ITEM_SEPARATOR,
  TERM_SEPARATOR,
  toggleInitialCase,
  type PackedCase,
  type PackedCatalogue,
} from './packed-catalogue';

function joinTexts(texts: string[], separator: string): string {
  const invalidText = texts.find((text) => text.includes(separator));
  if (invalidText)
    throw new RangeError(`Item text "${invalidText}" must not contain "${separator}"`);
  return texts.join(separator);
}

function packTerms({ name, synonyms, keywords, cases }: CatalogueItem, language: Language): string {
  const lists = [synonyms, keywords, ...cases.map((itemCase) => itemCase.keywords)];
  const fields = [
    toggleInitialCase(name[language]),
    ...lists.map((list) => joinTexts(list?.[language] ?? [], TERM_SEPARATOR)),
  ];
  return joinTexts(
    fields.slice(0, fields.findLastIndex((field) => field !== '') + 1),
    FIELD_SEPARATOR,
  );
}

function packCase({ streamId, instruction, when, qualifiers }: CatalogueCase): PackedCase {
  const phraseId = typeof instruction === 'string' ? instruction : '';
  if (!when && !qualifiers) return [streamId, phraseId];
  return [
    streamId,
    phraseId,
    when ? joinTexts([when.it, when.en], FIELD_SEPARATOR) : '',
    ...(qualifiers ?? []),
  ];
}

/** The inverse of `unpackCatalogue`. Throws RangeError if a text contains a separator. */
export function packCatalogue({
  meta,
  streams,
  vocabulary,
  phrases,
  items,
}: Catalogue): PackedCatalogue {
  const instructions = items.flatMap(({ cases }) => cases.map(({ instruction }) => instruction));
  const texts = [
    ...Object.values(phrases),
    ...instructions.filter((instruction) => typeof instruction !== 'string'),
  ];
  const packColumn = (language: Language) =>
    joinTexts(
      items.map((item) => packTerms(item, language)),
      ITEM_SEPARATOR,
    );
  return {
    meta,
    frequencies: items.map(({ frequency }) => frequency),
    cases: items.map(({ cases }) => cases.map(packCase)),
    phraseIds: Object.keys(phrases),
    streams,
    texts: { en: texts.map(({ en }) => en), it: texts.map(({ it }) => it) },
    terms: {
      it: packColumn('it'),
      en: packColumn('en'),
    },
    ids: items.map(({ id, name }) => (id === deriveItemId(name.en) ? '' : id)).join(ITEM_SEPARATOR),
    vocabulary,
  };
}
