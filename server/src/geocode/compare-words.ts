import { areSimilarTypes } from './lexicon';
import { isRomanNumeral } from './numerals';
import type { QueryWord } from './tokenize-query';
import type { NameWord } from './words';

/** The cost of each difference between a typed word and a word of a name. */
export const WORD_COSTS = {
  synonym: 0.1,
  initial: 0.15,
  otherStopWord: 0.2,
  unfinished: 0.5,
  similarType: 0.8,
  otherType: 0.95,
  likelyTypo: 1.05,
  unmarkedTruncation: 1.15,
  typo: 1.25,
  unfinishedWithTypo: 1.7,
};

const MIN_TYPO_LENGTH = 2;
const MIN_INEXACT_SYNONYM_LENGTH = 4;
const MIN_TRUNCATION_LENGTH = 3;
export const MIN_UNFINISHED_TYPO_LENGTH = 6;

function countCommonPrefix(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) length++;
  return length;
}

/** Tells whether one edit turns `typed` into `expected`, or with `asPrefix` into a prefix of it. */
function matchesAfterEdit(typed: string, expected: string, asPrefix: boolean): boolean {
  const index = countCommonPrefix(typed, expected);
  const matchesFrom = (typedStart: number, expectedStart: number) =>
    (asPrefix || typed.length - typedStart === expected.length - expectedStart) &&
    expected.startsWith(typed.slice(typedStart), expectedStart);
  const isSwap = typed[index] === expected[index + 1] && typed[index + 1] === expected[index];
  return (
    matchesFrom(index + 1, index + 1) ||
    matchesFrom(index + 1, index) ||
    matchesFrom(index, index + 1) ||
    (isSwap && matchesFrom(index + 2, index + 2))
  );
}

/**
 * Returns the cost of the one typo that turns `expected` into `typed`, or Infinity. An omitted,
 * repeated or swapped letter is likelier than any particular letter from outside the word.
 */
export function computeTypoCost(typed: string, expected: string): number {
  const isTypo =
    Math.abs(typed.length - expected.length) <= 1 &&
    Math.min(typed.length, expected.length) >= MIN_TYPO_LENGTH &&
    matchesAfterEdit(typed, expected, false);
  if (!isTypo) return Infinity;
  const index = countCommonPrefix(typed, expected);
  const isRepetition = typed.length > expected.length && typed[index] === typed[index - 1];
  const isSwap = typed.length === expected.length && typed[index + 1] !== expected[index + 1];
  const isLikely = typed.length < expected.length || isRepetition || isSwap;
  return isLikely ? WORD_COSTS.likelyTypo : WORD_COSTS.typo;
}

function comparePrefix(typed: QueryWord, expected: NameWord): number {
  if (typed.isLast && !typed.isAbbreviated) return WORD_COSTS.unfinished;
  if (!expected.allowsTypo) return Infinity;
  if (typed.isAbbreviated || typed.text.length === 1) {
    return expected.isStopWord ? WORD_COSTS.otherStopWord : WORD_COSTS.initial;
  }
  const isTruncation = typed.text.length >= MIN_TRUNCATION_LENGTH && !typed.isStopWord;
  const typoCost = computeTypoCost(typed.text, expected.text);
  return isTruncation ? Math.min(typoCost, WORD_COSTS.unmarkedTruncation) : typoCost;
}

/** Compares with longer synonyms, so that "Vent" and "Vnti" both find "XX". */
function compareSynonyms({ text, isLast }: QueryWord, synonyms: readonly string[]): number {
  if (synonyms.length === 0 || text.length < MIN_INEXACT_SYNONYM_LENGTH) return Infinity;
  if (isLast && synonyms.some((synonym) => synonym.startsWith(text))) return WORD_COSTS.unfinished;
  const typoCosts = synonyms
    .filter((synonym) => !isRomanNumeral(synonym))
    .map((synonym) => computeTypoCost(text, synonym));
  return Math.min(...typoCosts) + WORD_COSTS.synonym;
}

/** Returns the cost of reading `typed` as `expected`; Infinity when they are different words. */
export function compareWords(typed: QueryWord, expected: NameWord): number {
  const { text } = typed;
  if (text === expected.text) return 0;
  if (expected.synonyms.includes(text)) return WORD_COSTS.synonym;
  if (typed.isDigits) return Infinity;
  if (typed.isStreetType && expected.isStreetType) {
    return areSimilarTypes(text, expected.text) ? WORD_COSTS.similarType : WORD_COSTS.otherType;
  }
  if (typed.isStopWord && expected.isStopWord && !typed.isAbbreviated) {
    return WORD_COSTS.otherStopWord;
  }
  if (expected.text.startsWith(text)) return comparePrefix(typed, expected);
  if (expected.allowsTypo) {
    const typoCost = computeTypoCost(text, expected.text);
    if (typoCost < Infinity) return typoCost;
    const canBeUnfinished = typed.isLast && text.length >= MIN_UNFINISHED_TYPO_LENGTH;
    if (canBeUnfinished && matchesAfterEdit(text, expected.text, true)) {
      return WORD_COSTS.unfinishedWithTypo;
    }
  }
  return compareSynonyms(typed, expected.synonyms);
}
