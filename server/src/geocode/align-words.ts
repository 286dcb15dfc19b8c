import { compareWords, computeTypoCost, WORD_COSTS } from './compare-words';
import type { QueryWord } from './tokenize-query';
import type { NameWord } from './words';

/** The cost of each difference between the typed sequence of words and a name. */
const COSTS = {
  omittedStopWord: 0.08,
  omittedType: 0.15,
  omittedFirstName: 0.35,
  untypedEnding: 0.4,
  untypedWord: 0.04,
  omittedLastName: 0.7,
  extraStopWord: 0.25,
  extraInitial: 0.95,
  extraFirstNames: 1.6,
  spacing: 0.15,
  swappedWords: 0.7,
};

const MAX_EXTRA_FIRST_NAME_COUNT = 2;

function getOmissionCost(word: NameWord): number {
  if (word.isStopWord) return COSTS.omittedStopWord;
  return word.isStreetType ? COSTS.omittedType : COSTS.omittedFirstName;
}

function getInsertionCost(word: QueryWord): number {
  if (word.isStopWord && !word.isAbbreviated) return COSTS.extraStopWord;
  const isInitial = word.text.length === 1 || word.isAbbreviated;
  return isInitial && !word.isDigits ? COSTS.extraInitial : Infinity;
}

/** Returns the cost of leaving out `omitted`, the end of a name. */
function getEndingCost(omitted: NameWord[], isStillTyping: boolean): number {
  if (omitted.length === 0) return 0;
  const isOnlyNumeral = omitted.every((word) => !word.allowsTypo);
  const baseCost = isStillTyping || isOnlyNumeral ? COSTS.untypedEnding : COSTS.omittedLastName;
  return baseCost + omitted.length * COSTS.untypedWord;
}

/** Compares texts of which at least one is a bigram. `lastWord` is the last word of `typed`. */
function compareJoined(typed: string, lastWord: QueryWord, expected: string, allowsTypo: boolean) {
  if (lastWord.isDigits) return Infinity;
  if (typed === expected) return COSTS.spacing;
  if (lastWord.isLast && expected.startsWith(typed)) {
    return COSTS.spacing + COSTS.untypedEnding + WORD_COSTS.unfinished;
  }
  return allowsTypo ? COSTS.spacing + computeTypoCost(typed, expected) : Infinity;
}

/** Searches the alignments of two short word sequences, depth first, for the cheapest. */
class Alignment {
  constructor(
    private readonly typedWords: QueryWord[],
    private readonly nameWords: NameWord[],
    public lowestCost: number,
  ) {}

  /** Extends an alignment of the words before `typedIndex` and `nameIndex` that has `cost`. */
  extendFrom(typedIndex: number, nameIndex: number, cost: number): void {
    const typed = this.typedWords[typedIndex];
    const name = this.nameWords[nameIndex];
    if (cost >= this.lowestCost || !typed || !name) return;
    const nextTyped = this.typedWords[typedIndex + 1];
    const nextName = this.nameWords[nameIndex + 1];

    const wordCost = compareWords(typed, name);
    this.acceptMatch(typedIndex + 1, nameIndex + 1, cost + wordCost);
    if (wordCost > 0 && nextName && name.bigram) {
      const allowsTypo = name.allowsTypo && nextName.allowsTypo;
      const joinedCost = compareJoined(typed.text, typed, name.bigram, allowsTypo);
      this.acceptMatch(typedIndex + 1, nameIndex + 2, cost + joinedCost);
      if (nextTyped && typed.bigram === name.bigram) {
        this.acceptMatch(typedIndex + 2, nameIndex + 2, cost + COSTS.spacing);
      }
      if (typed.text === nextName.text && nextTyped?.text === name.text) {
        this.acceptMatch(typedIndex + 2, nameIndex + 2, cost + COSTS.swappedWords);
      }
    }
    if (wordCost > 0 && nextTyped && typed.bigram) {
      const splitCost = name.synonyms.includes(typed.bigram)
        ? COSTS.spacing
        : compareJoined(typed.bigram, nextTyped, name.text, name.allowsTypo);
      this.acceptMatch(typedIndex + 2, nameIndex + 1, cost + splitCost);
    }
    this.extendFrom(typedIndex, nameIndex + 1, cost + getOmissionCost(name));
    this.extendFrom(typedIndex + 1, nameIndex, cost + getInsertionCost(typed));
  }

  private acceptMatch(typedIndex: number, nameIndex: number, cost: number): void {
    if (cost >= this.lowestCost) return;
    if (typedIndex < this.typedWords.length) return this.extendFrom(typedIndex, nameIndex, cost);
    const isStillTyping = this.typedWords.at(-1)?.isLast ?? false;
    if (!isStillTyping && this.nameWords[nameIndex - 1]?.isStopWord) return;
    const endingCost = getEndingCost(this.nameWords.slice(nameIndex), isStillTyping);
    this.lowestCost = Math.min(this.lowestCost, cost + endingCost);
  }
}

/** Returns the cost of reading all `typedWords` as the name, or Infinity from `costLimit` up. */
export function alignWords(typedWords: QueryWord[], nameWords: NameWord[], costLimit: number) {
  const alignment = new Alignment(typedWords, nameWords, costLimit);
  alignment.extendFrom(0, 0, 0);
  return alignment.lowestCost < costLimit ? alignment.lowestCost : Infinity;
}

/** Returns the cost of typed first names where the map has only the surname: Via Anton Cechov. */
export function alignSurname(typedWords: QueryWord[], nameWords: NameWord[]): number {
  const extraWordCount = typedWords.length - nameWords.length;
  const isMatch =
    nameWords.length === 2 &&
    extraWordCount > 0 &&
    extraWordCount <= MAX_EXTRA_FIRST_NAME_COUNT &&
    typedWords[0]?.text === nameWords[0]?.text &&
    typedWords.at(-1)?.text === nameWords[1]?.text &&
    typedWords.every((word) => !word.isDigits && !word.isStopWord);
  return isMatch ? COSTS.extraFirstNames : Infinity;
}
