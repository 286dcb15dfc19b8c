import type { Catalogue } from '@dove-va/content/src/bundle-schema';
import type { CatalogueItem } from '@dove-va/content/src/items/item-schema';
import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import type { Language } from '@dove-va/contract/src/language';
import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { Tier, type Match } from './match';
import { matchQuery } from './match-query';
import { buildCodeTable, parsePackagingCode, type CodeReading } from './packaging-code';
import { buildSearchIndex } from './search-index';
import { getCaseStreamId } from './term';

export const MAX_QUERY_LENGTH = 200;
export const MAX_RESULT_COUNT = 50;
const MAX_APPROXIMATE_COUNT = 5;

export interface SearchResult {
  item: CatalogueItem;
  /** The index of the case that the query selects; null if it selects none. */
  caseIndex: number | null;
  /** True if the result leaves a meaningful word of the query unexplained. These sort last. */
  isApproximate: boolean;
}

export interface SearchEngine {
  /** Reads only the first MAX_QUERY_LENGTH characters of `query`. */
  search(query: string, language: Language): SearchResult[];
}

/** Returns the stream of the selected case, or else of the item's first case. */
export function getResultStreamId({ item, caseIndex }: SearchResult): StreamId {
  return getCaseStreamId(item, caseIndex);
}

function toResult({ term, caseIndex, isApproximate }: Match): SearchResult {
  return { item: term.item, caseIndex, isApproximate };
}

/** Moves approximate results last, keeps the first result of each item, and applies the limits. */
function limitResults(results: SearchResult[]): SearchResult[] {
  const confidentResults = results.filter((result) => !result.isApproximate);
  const approximateResults = results
    .filter((result) => result.isApproximate)
    .slice(0, MAX_APPROXIMATE_COUNT);
  const resultsByItem = new Map<CatalogueItem, SearchResult>();
  for (const result of confidentResults.concat(approximateResults)) {
    if (!resultsByItem.has(result.item)) resultsByItem.set(result.item, result);
  }
  return Array.from(resultsByItem.values()).slice(0, MAX_RESULT_COUNT);
}

export function createSearchEngine(catalogue: Catalogue): SearchEngine {
  const index = buildSearchIndex(catalogue);
  const codeTable = buildCodeTable(catalogue.vocabulary.packagingCodes);
  const findMatches = (text: string, language: Language) =>
    matchQuery(text, index, language, MAX_RESULT_COUNT);
  const isFunctionWord = (word: string) =>
    index.it.lexicon.functionWords.has(word) || index.en.lexicon.functionWords.has(word);
  const itemsById = new Map(catalogue.items.map((item) => [item.id, item]));

  function searchCode(
    query: string,
    { codes, isContradictory, remainder }: CodeReading,
    language: Language,
  ): SearchResult[] {
    const codeResults = codes
      .flatMap(({ itemId }) => itemsById.get(itemId) ?? [])
      .map((item) => ({ item, caseIndex: null, isApproximate: isContradictory }));
    const matches = findMatches(query, language);
    // "PS5" is a console before it is a code.
    const termResults = matches
      .filter(({ term }) => term.text === normalizeText(query))
      .map(toResult);
    const textResults = matches.filter(({ tier }) => tier <= Tier.substring).map(toResult);
    if (isContradictory && remainder) return [...matches.map(toResult), ...codeResults];
    if (!remainder) return [...termResults, ...codeResults, ...textResults];

    // The named thing decides before its material: a toy marked PP 5 is not packaging.
    const thingMatches = findMatches(`${remainder} (${codes[0]?.material[language]})`, language);
    return [...textResults, ...thingMatches.map(toResult), ...codeResults];
  }

  return {
    search(fullQuery, language) {
      const query = fullQuery.slice(0, MAX_QUERY_LENGTH);
      const codeReading = parsePackagingCode(query, codeTable, isFunctionWord);
      return limitResults(
        codeReading
          ? searchCode(query, codeReading, language)
          : findMatches(query, language).map(toResult),
      );
    },
  };
}
