import type { Catalogue } from '../bundle-schema';
import type { LocalizedList, LocalizedText } from '../fields';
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

const NAME_FIELD = 0;
const SYNONYMS_FIELD = 1;
const KEYWORDS_FIELD = 2;
const FIRST_CASE_FIELD = 3;

function readText(columns: LocalizedList, index: number): LocalizedText {
  return { it: columns.it[index] ?? '', en: columns.en[index] ?? '' };
}

function readTerms(fields: LocalizedList, index: number): LocalizedList | undefined {
  const { it, en } = readText(fields, index);
  if (!it && !en) return undefined;
  return { it: it ? it.split(TERM_SEPARATOR) : [], en: en ? en.split(TERM_SEPARATOR) : [] };
}

/** The inverse of `packCatalogue`, except that an empty optional list comes back absent. */
export function unpackCatalogue(packed: PackedCatalogue): Catalogue {
  const { meta, streams, vocabulary, phraseIds, texts } = packed;
  const phrases = Object.fromEntries(phraseIds.map((id, index) => [id, readText(texts, index)]));
  let nextTextIndex = phraseIds.length;

  function unpackCase(
    [streamId, phraseId, when = '', ...qualifiers]: PackedCase,
    keywords: LocalizedList | undefined,
  ): CatalogueCase {
    const [it, en] = when.split(FIELD_SEPARATOR);
    return {
      when: it && en ? { it, en } : undefined,
      qualifiers: qualifiers.length > 0 ? qualifiers : undefined,
      keywords,
      streamId,
      instruction: phraseId || readText(texts, nextTextIndex++),
    };
  }

  const ids = packed.ids.split(ITEM_SEPARATOR);
  const termRows = {
    it: packed.terms.it.split(ITEM_SEPARATOR),
    en: packed.terms.en.split(ITEM_SEPARATOR),
  };
  const items = packed.frequencies.map((frequency, itemIndex): CatalogueItem => {
    const terms = readText(termRows, itemIndex);
    const fields = { it: terms.it.split(FIELD_SEPARATOR), en: terms.en.split(FIELD_SEPARATOR) };
    const packedName = readText(fields, NAME_FIELD);
    const name = { it: toggleInitialCase(packedName.it), en: toggleInitialCase(packedName.en) };
    const cases = packed.cases[itemIndex]?.map((packedCase, caseIndex) =>
      unpackCase(packedCase, readTerms(fields, FIRST_CASE_FIELD + caseIndex)),
    );
    return {
      id: ids[itemIndex] || deriveItemId(name.en),
      name,
      synonyms: readTerms(fields, SYNONYMS_FIELD) ?? { it: [], en: [] },
      keywords: readTerms(fields, KEYWORDS_FIELD),
      frequency,
      cases: cases as CatalogueItem['cases'],
    };
  });
  return { meta, streams, phrases, vocabulary, items };
}
