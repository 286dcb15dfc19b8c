import type { QueryWord } from './parse-query';
import { Score } from './score';
import type { Term } from './term';

/** A term that shares words with the query. A mask is a union of the `bit` of query words. */
export interface Candidate {
  term: Term;
  /** The query words that the term has. */
  termMask: number;
  /** The query words that any term of the item has. */
  itemMask: number;
  /** The query word that is the term's head, if any. */
  headWord: QueryWord | undefined;
  matchedWordCount: number;
  hasSynonym: boolean;
  /** The score for the words that the term has and lacks. */
  score: number;
}

export function createCandidate(term: Term): Candidate {
  const score = term.wordCount * Score.missingTermWord;
  return {
    term,
    termMask: 0,
    itemMask: 0,
    headWord: undefined,
    matchedWordCount: 0,
    hasSynonym: false,
    score,
  };
}

function getMatchScore({ role }: QueryWord, isSynonym: boolean): number {
  if (role === 'neutral' || (role === 'qualifier' && isSynonym)) return Score.relatedWord;
  return isSynonym ? Score.synonym : Score.termWord;
}

/** Records that the term's word `form` matches `word`, unless `word` has a match already. */
export function recordWord(
  candidate: Candidate,
  word: QueryWord,
  form: string,
  isSynonym: boolean,
): void {
  if (hasTermWord(candidate, word)) return;
  candidate.termMask |= word.bit;
  candidate.matchedWordCount++;
  candidate.hasSynonym ||= isSynonym;
  candidate.score += getMatchScore(word, isSynonym) - Score.missingTermWord;
  if (form === candidate.term.head) candidate.headWord = word;
}

/** A neutral head scores only with the rest of its term: "oggetto di vetro". */
export function getHeadScore(candidate: Candidate): number {
  const { headWord, term } = candidate;
  if (!headWord?.isHead) return 0;
  const isDistinctive =
    headWord.role !== 'neutral' || (term.wordCount > 1 && isTermComplete(candidate));
  return isDistinctive ? Score.head : 0;
}

export function hasTermWord({ termMask }: Candidate, { bit }: QueryWord): boolean {
  return (termMask & bit) !== 0;
}

export function hasItemWord({ itemMask }: Candidate, { bit }: QueryWord): boolean {
  return (itemMask & bit) !== 0;
}

/** Returns true if the query has every word of the term. */
export function isTermComplete({ term, matchedWordCount }: Candidate): boolean {
  return matchedWordCount === term.wordCount;
}
