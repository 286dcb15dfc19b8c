import { appendToGroup } from './collections';
import { STOP_WORDS, STREET_TYPES } from './lexicon';
import { matchTerms } from './match-terms';
import { isDistinctive, type ParsedQuery } from './parse-query';
import { ScoreAccumulator } from './score-accumulator';
import { TermIndex } from './term-index';
import { listSynonyms } from './words';

export interface IndexedName {
  normalizedName: string;
  /** From 0 to 1; orders names that match equally well. */
  importance: number;
}

const CANDIDATE_COUNT = 32;
/** Street types and stop words are indexed for this many names, enough to answer "piazza". */
const MAX_COMMON_WORD_POSTINGS = 20;
const MAX_INITIAL_POSTINGS = 500;

const INITIAL_ONLY_SCORE = 8;
const SAME_TYPE_SCORE = 2.5;
const SAME_INITIALS_SCORE = 2;
const IMPORTANCE_SCORE = 1.5;
const WORD_PENALTY = 0.5;
/** Scales the score of a word that may belong to the context instead of the name. */
const OPTIONAL_WORD_WEIGHT = 0.8;

const TYPE_IDS = new Map([...STREET_TYPES].map((type, index) => [type, index + 1]));

/** Returns a mask with the bit of the first letter of `text` set. */
function getInitialBit(text: string): number {
  return 1 << (text.charCodeAt(0) % 32);
}

/** Selects, by the words that they share with a query, the few names worth aligning with it. */
export class CandidateIndex<Entry extends IndexedName> {
  private readonly entries: Entry[];
  private readonly terms: TermIndex<number>;
  private readonly scores: ScoreAccumulator;
  // These arrays are parallel to `entries`; an entry's index is its id.
  private readonly baseScores: Float32Array;
  private readonly typeIds: Uint8Array;
  private readonly initialMasks: Int32Array;

  constructor(entries: Entry[]) {
    this.entries = entries.toSorted((first, second) => second.importance - first.importance);
    this.baseScores = new Float32Array(entries.length);
    this.typeIds = new Uint8Array(entries.length);
    this.initialMasks = new Int32Array(entries.length);
    this.scores = new ScoreAccumulator(entries.length);

    const idsByTerm = new Map<string, number[]>();
    this.entries.forEach((entry, id) => this.addEntry(entry, id, idsByTerm));
    this.terms = new TermIndex(idsByTerm);
  }

  findCandidates(query: ParsedQuery): Entry[] {
    const { baseScores, typeIds, initialMasks } = this;
    const typeId = TYPE_IDS.get(query.words[0]?.text ?? '') ?? -1;
    const initialMask = query.words
      .filter(({ text, isDigits }) => text.length === 1 && !isDigits)
      .reduce((mask, { text }) => mask | getInitialBit(text), 0);

    const best: { id: number; score: number }[] = [];
    let minimumScore = -Infinity;
    this.scoreWords(query);
    this.scores.drainScores((id, wordScore) => {
      let score = wordScore + (baseScores[id] ?? 0);
      if (typeIds[id] === typeId) score += SAME_TYPE_SCORE;
      if (((initialMasks[id] ?? 0) & initialMask) === initialMask) score += SAME_INITIALS_SCORE;
      if (score <= minimumScore) return;
      best.splice(best.findLastIndex((other) => other.score >= score) + 1, 0, { id, score });
      if (best.length > CANDIDATE_COUNT) minimumScore = best.pop()?.score ?? minimumScore;
    });
    return best.flatMap(({ id }) => this.entries[id] ?? []);
  }

  private addEntry(entry: Entry, id: number, idsByTerm: Map<string, number[]>): void {
    const texts = entry.normalizedName.split(' ');
    const typeId = TYPE_IDS.get(texts[0] ?? '') ?? 0;
    let baseScore = entry.importance * IMPORTANCE_SCORE;
    let initialMask = 0;
    texts.forEach((text, index) => {
      const isType = index === 0 && typeId > 0;
      if (!isType) initialMask |= getInitialBit(text);
      const isCommon = isType || (STOP_WORDS.has(text) && index < texts.length - 1);
      if (!isCommon) baseScore -= WORD_PENALTY;
      if (isCommon && (idsByTerm.get(text)?.length ?? 0) >= MAX_COMMON_WORD_POSTINGS) return;
      appendToGroup(idsByTerm, text, id);
      for (const synonym of listSynonyms(text)) {
        if (synonym !== text) appendToGroup(idsByTerm, synonym, id);
      }
    });
    this.typeIds[id] = typeId;
    this.baseScores[id] = baseScore;
    this.initialMasks[id] = initialMask;
  }

  /** Returns the most important names that have a word starting with `letter`. */
  private findByInitial(letter: string): number[] {
    const bit = getInitialBit(letter);
    const ids: number[] = [];
    for (let id = 0; id < this.entries.length && ids.length < MAX_INITIAL_POSTINGS; id++) {
      if ((this.initialMasks[id] ?? 0) & bit) ids.push(id);
    }
    return ids;
  }

  private scoreWords({ words, endings }: ParsedQuery): void {
    const requiredWordCount = endings[0]?.wordCount ?? 0;
    words.forEach((word, index) => {
      const next = words[index + 1];
      // findCandidates scores types and initials without reading their many postings.
      if (index === 0 && word.isStreetType && next) return;
      if (word.text.length === 1 && !word.isDigits && !next) {
        if (words.some(isDistinctive)) return;
        const whole = [{ ids: this.findByInitial(word.text), score: INITIAL_ONLY_SCORE }];
        this.scores.addWord({ whole, start: [], end: [] }, 1);
        return;
      }
      const weight = index < requiredWordCount ? 1 : OPTIONAL_WORD_WEIGHT;
      this.scores.addWord(matchTerms(this.terms, word, next), weight);
    });
  }
}
