import { appendToGroup } from './collections';
import { STOP_WORDS, STREET_TYPES } from './lexicon';
import { listTermMatches } from './list-term-matches';
import type { ParsedQuery } from './parse-query';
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

const SAME_TYPE_SCORE = 2.5;
const IMPORTANCE_SCORE = 1.5;
const WORD_PENALTY = 0.5;
/** Scales the score of a word that may belong to the context instead of the name. */
const OPTIONAL_WORD_WEIGHT = 0.5;

const TYPE_IDS = new Map([...STREET_TYPES].map((type, index) => [type, index + 1]));

/** Selects, by the words that they share with a query, the few names worth aligning with it. */
export class CandidateIndex<Entry extends IndexedName> {
  private readonly entries: Entry[];
  private readonly terms: TermIndex<number>;
  // These arrays are parallel to `entries`. The last two are buffers that queries reuse.
  private readonly baseScores: Float32Array;
  private readonly typeIds: Uint8Array;
  private readonly scores: Float32Array;
  private readonly lastScoredWordNumbers: Uint8Array;

  constructor(entries: Entry[]) {
    this.entries = entries.toSorted((first, second) => second.importance - first.importance);
    this.baseScores = new Float32Array(entries.length);
    this.typeIds = new Uint8Array(entries.length);
    this.scores = new Float32Array(entries.length);
    this.lastScoredWordNumbers = new Uint8Array(entries.length);

    const idsByTerm = new Map<string, number[]>();
    this.entries.forEach(({ normalizedName, importance }, id) => {
      const texts = normalizedName.split(' ');
      let baseScore = importance * IMPORTANCE_SCORE;
      texts.forEach((text, index) => {
        const isType = index === 0 && STREET_TYPES.has(text);
        if (isType) this.typeIds[id] = TYPE_IDS.get(text) ?? 0;
        const isCommon = isType || (STOP_WORDS.has(text) && index < texts.length - 1);
        if (!isCommon) baseScore -= WORD_PENALTY;
        if (isCommon && (idsByTerm.get(text)?.length ?? 0) >= MAX_COMMON_WORD_POSTINGS) return;
        appendToGroup(idsByTerm, text, id);
        for (const synonym of listSynonyms(text)) {
          if (synonym !== text) appendToGroup(idsByTerm, synonym, id);
        }
      });
      this.baseScores[id] = baseScore;
    });
    this.terms = new TermIndex(idsByTerm);
  }

  findCandidates(query: ParsedQuery): Entry[] {
    const typeId = TYPE_IDS.get(query.words[0]?.text ?? '');
    const best: { id: number; score: number }[] = [];
    let minimumScore = -Infinity;
    for (const id of this.accumulateScores(query)) {
      const typeScore = this.typeIds[id] === typeId ? SAME_TYPE_SCORE : 0;
      const score = (this.scores[id] ?? 0) + (this.baseScores[id] ?? 0) + typeScore;
      this.scores[id] = 0;
      this.lastScoredWordNumbers[id] = 0;
      if (score <= minimumScore) continue;
      best.splice(best.findLastIndex((other) => other.score >= score) + 1, 0, { id, score });
      if (best.length > CANDIDATE_COUNT) minimumScore = best.pop()?.score ?? minimumScore;
    }
    return best.flatMap(({ id }) => this.entries[id] ?? []);
  }

  /** Adds each word's best term match to `scores`. Returns the ids whose score it changed. */
  private accumulateScores({ words, endings }: ParsedQuery): number[] {
    const { scores, lastScoredWordNumbers } = this;
    const requiredWordCount = endings[0]?.wordCount ?? 0;
    const scoredIds: number[] = [];
    words.forEach((word, index) => {
      if (index === 0 && word.isStreetType && words.length > 1) return;
      const wordNumber = index + 1;
      const weight = wordNumber <= requiredWordCount ? 1 : OPTIONAL_WORD_WEIGHT;
      for (const { terms, score } of listTermMatches(this.terms, word, words[index + 1])) {
        for (const term of terms) {
          for (const id of this.terms.getPostings(term)) {
            if (lastScoredWordNumbers[id] === wordNumber) continue;
            if (lastScoredWordNumbers[id] === 0) scoredIds.push(id);
            lastScoredWordNumbers[id] = wordNumber;
            scores[id] = (scores[id] ?? 0) + score * weight;
          }
        }
      }
    });
    return scoredIds;
  }
}
