import { alignSurname, alignWords } from './align-words';
import type { CandidateIndex, IndexedName } from './candidate-index';
import type { AddressContext } from './parse-context';
import type { ParsedQuery } from './parse-query';
import type { QueryWord } from './tokenize-query';
import { createNameWords, type NameWord } from './words';

export interface MatchableName extends IndexedName {
  /** Cache, filled when the name is first a candidate. */
  words?: NameWord[];
}

export interface NameMatch<Entry> {
  entry: Entry;
  context: AddressContext;
  /** The sum of the costs of the name and of its context. */
  cost: number;
  isExactName: boolean;
}

const COST_LIMIT = { minimum: 1.05, maximum: 2.4, perLetter: 0.2, perAddressPart: 0.45 };

/** The more of an address was typed, the more may differ, so that short nonsense finds nothing. */
function computeCostLimit(words: QueryWord[], context: AddressContext): number {
  const letterCount = words.reduce((sum, word) => sum + word.text.length, 0);
  const partCount = (words[0]?.isStreetType ? 1 : 0) + (context.houseNumber ? 1 : 0);
  const limit = letterCount * COST_LIMIT.perLetter + partCount * COST_LIMIT.perAddressPart;
  return Math.min(Math.max(limit, COST_LIMIT.minimum), COST_LIMIT.maximum);
}

/**
 * Returns one match, unordered, for each name and each ending of `query` that fits it. It may
 * omit those that cost over `maxCostSpread` more than another match.
 */
export function matchNames<Entry extends MatchableName>(
  index: CandidateIndex<Entry>,
  query: ParsedQuery,
  maxCostSpread: number,
): NameMatch<Entry>[] {
  const candidates = index.findCandidates(query);
  const matches: NameMatch<Entry>[] = [];
  let lowestCost = Infinity;
  for (const { wordCount, context, precedesHouseNumber, cost: contextCost } of query.endings) {
    const typedWords = query.words.slice(0, wordCount);
    const costLimit = computeCostLimit(typedWords, context);
    for (const entry of candidates) {
      entry.words ??= createNameWords(entry.normalizedName);
      const spreadLimit = lowestCost + maxCostSpread - contextCost;
      let cost = alignWords(typedWords, entry.words, Math.min(costLimit, spreadLimit));
      // Without a house number after it, the last word may be a town: "Via Dante Milano".
      if (cost === Infinity && precedesHouseNumber) {
        cost = alignSurname(typedWords, entry.words);
      }
      if (cost === Infinity) continue;
      matches.push({ entry, context, cost: cost + contextCost, isExactName: cost === 0 });
      lowestCost = Math.min(lowestCost, cost + contextCost);
    }
  }
  return matches;
}
