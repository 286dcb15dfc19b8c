import type { TermMatch, WordMatches } from './match-terms';

/** Subtracted each time the number of names that a word matches doubles. */
const FREQUENCY_PENALTY = 0.25;

/** Sums the scores of a query's words for each name id, in buffers that all queries reuse. */
export class ScoreAccumulator {
  private readonly scores: Float32Array;
  /** The pass that last scored each id; 0 for none. */
  private readonly lastPasses: Uint32Array;
  private scoredIds: number[] = [];
  private passCount = 0;

  constructor(idCount: number) {
    this.scores = new Float32Array(idCount);
    this.lastPasses = new Uint32Array(idCount);
  }

  /** Scores each id by its best match of the whole word, or else by those of the word's parts. */
  addWord({ whole, start, end }: WordMatches, weight: number): void {
    const wholeWordPass = this.passCount + 1;
    for (const matches of [whole, start, end]) this.runPass(matches, weight, wholeWordPass);
  }

  /** Calls `visit` with each scored id and its total, and resets the buffers. */
  drainScores(visit: (id: number, score: number) => void): void {
    for (const id of this.scoredIds) {
      visit(id, this.scores[id] ?? 0);
      this.scores[id] = 0;
      this.lastPasses[id] = 0;
    }
    this.scoredIds = [];
    this.passCount = 0;
  }

  private runPass(matches: TermMatch[], weight: number, wholeWordPass: number): void {
    const { scores, lastPasses, scoredIds } = this;
    const pass = ++this.passCount;
    for (const { ids, score } of matches) {
      const weightedScore = (score - Math.log2(ids.length + 1) * FREQUENCY_PENALTY) * weight;
      for (const id of ids) {
        const lastPass = lastPasses[id];
        if (lastPass === pass || lastPass === wholeWordPass) continue;
        if (lastPass === 0) scoredIds.push(id);
        lastPasses[id] = pass;
        scores[id] = (scores[id] ?? 0) + weightedScore;
      }
    }
  }
}
