import { areSimilarTypes } from './lexicon';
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
  unmarkedTruncation: 1.15,
  typo: 1.1,
  unfinishedWithTypo: 1.7,
};

const MIN_TYPO_LENGTH = 3;
const MIN_TRUNCATION_LENGTH = 3;
export const MIN_UNFINISHED_TYPO_LENGTH = 5;

/** Tells whether one edit turns `typed` into `expected`, or with `asPrefix` into a prefix of it. */
function matchesAfterEdit(typed: string, expected: string, asPrefix: boolean): boolean {
  let index = 0;
  while (index < typed.length && typed[index] === expected[index]) index++;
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

/** Tells whether `typed` is `expected` with one letter wrong, missing, added or swapped. */
export function isTypoOf(typed: string, expected: string): boolean {
  return (
    Math.abs(typed.length - expected.length) <= 1 &&
    Math.max(typed.length, expected.length) >= MIN_TYPO_LENGTH &&
    matchesAfterEdit(typed, expected, false)
  );
}

function comparePrefix(typed: QueryWord, expected: NameWord): number {
  const isInitial = typed.isAbbreviated || (typed.text.length === 1 && !typed.isLast);
  if (isInitial) return expected.isStopWord ? WORD_COSTS.otherStopWord : WORD_COSTS.initial;
  if (typed.isLast) return WORD_COSTS.unfinished;
  if (!expected.allowsTypo) return Infinity;
  if (isTypoOf(typed.text, expected.text)) return WORD_COSTS.typo;
  return typed.text.length >= MIN_TRUNCATION_LENGTH && !typed.isStopWord
    ? WORD_COSTS.unmarkedTruncation
    : Infinity;
}

/** Compares with longer synonyms, so that "Vent" and "Vnti" both find "XX". */
function compareSynonyms({ text, isLast }: QueryWord, synonyms: readonly string[]): number {
  if (text.length <= MIN_TYPO_LENGTH) return Infinity;
  if (isLast && synonyms.some((synonym) => synonym.startsWith(text))) return WORD_COSTS.unfinished;
  const isTypo = synonyms.some((synonym) => /[aeou]/.test(synonym) && isTypoOf(text, synonym));
  return isTypo ? WORD_COSTS.typo + WORD_COSTS.synonym : Infinity;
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
    if (isTypoOf(text, expected.text)) return WORD_COSTS.typo;
    const canBeUnfinished = typed.isLast && text.length >= MIN_UNFINISHED_TYPO_LENGTH;
    if (canBeUnfinished && matchesAfterEdit(text, expected.text, true)) {
      return WORD_COSTS.unfinishedWithTypo;
    }
  }
  return compareSynonyms(typed, expected.synonyms);
}
