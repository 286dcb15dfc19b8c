import { MIN_UNFINISHED_TYPO_LENGTH } from './compare-words';
import type { TermIndex } from './term-index';
import type { QueryWord } from './tokenize-query';

interface TermMatch {
  terms: string[];
  score: number;
}

const SCORES = { bigram: 18, exact: 10, prefix: 8, typo: 7.5, prefixWithTypo: 6, initial: 2 };

const MIN_CORRECTED_LENGTH = 3;
const MIN_PART_LENGTH = 3;

/** Matches the start and the end of `text`, which may be two joined words; longest first. */
function listPartMatches(text: string): TermMatch[] {
  const matches: TermMatch[] = [];
  for (let length = text.length - 1; length >= MIN_PART_LENGTH; length--) {
    const terms = [text.slice(0, length), text.slice(-length)];
    matches.push({ terms, score: (SCORES.typo * length) / text.length });
  }
  return matches;
}

/** Matches `word` and `next` as the halves of one term. */
function listBigramTerms(index: TermIndex<number>, word: QueryWord, next: QueryWord): string[] {
  if (word.isDigits || next.isDigits) return [];
  const bigram = word.text + next.text;
  const completions = next.isLast ? index.listCompletions(bigram) : [];
  const canHaveTypo = !word.isStopWord && word.text.length > 1 && next.text.length > 1;
  return [bigram, ...completions, ...(canHaveTypo ? index.listCorrections(bigram) : [])];
}

/** Returns the terms of `index` that `word` may stand for, highest score first. */
export function listTermMatches(
  index: TermIndex<number>,
  word: QueryWord,
  next: QueryWord | undefined,
): TermMatch[] {
  const { text } = word;
  const matches = next ? [{ terms: listBigramTerms(index, word, next), score: SCORES.bigram }] : [];
  if (word.isDigits) return [{ terms: [text], score: SCORES.exact }];
  if (next && text.length === 1) {
    return [...matches, { terms: index.listCompletions(text), score: SCORES.initial }];
  }
  if (next && word.isStopWord) return matches;

  const completions = index.listCompletions(text);
  const isPrefixLikely = word.isLast || word.isAbbreviated;
  matches.push({ terms: [text], score: SCORES.exact });
  if (isPrefixLikely) matches.push({ terms: completions, score: SCORES.prefix });
  if (text.length < MIN_CORRECTED_LENGTH) return matches;

  matches.push({ terms: index.listCorrections(text), score: SCORES.typo });
  if (!isPrefixLikely) matches.push({ terms: completions, score: SCORES.prefixWithTypo });
  if (word.isLast && completions.length === 0 && text.length >= MIN_UNFINISHED_TYPO_LENGTH) {
    matches.push({ terms: index.listCorrectedCompletions(text), score: SCORES.prefixWithTypo });
  }
  return [...matches, ...listPartMatches(text)];
}
