import { MIN_UNFINISHED_TYPO_LENGTH } from './compare-words';
import type { TermIndex } from './term-index';
import type { QueryWord } from './tokenize-query';

export interface TermMatch {
  ids: number[];
  score: number;
}

/** Each list has the highest score first. */
export interface WordMatches {
  whole: TermMatch[];
  start: TermMatch[];
  end: TermMatch[];
}

const SCORES = { bigram: 18, exact: 10, prefix: 8, typo: 7.5, unlikelyPrefix: 6, joinedWords: 9 };

/** A word that matches this many names as typed is not searched for typos. */
const MIN_TRUSTED_MATCH_COUNT = 8;
const MIN_PART_LENGTH = 3;
const MAX_PART_LENGTH = 16;

/** Matches the start, or the end, of `text`, which may be two joined words. */
function listPartMatches(
  index: TermIndex<number>,
  text: string,
  side: 'start' | 'end',
): TermMatch[] {
  const matches: TermMatch[] = [];
  for (
    let length = Math.min(text.length - 1, MAX_PART_LENGTH);
    length >= MIN_PART_LENGTH;
    length--
  ) {
    const ids = index.findExact(side === 'start' ? text.slice(0, length) : text.slice(-length));
    if (ids.length > 0) matches.push({ ids, score: (SCORES.joinedWords * length) / text.length });
  }
  return matches;
}

/** Matches `word` and `next` as the halves of one term. */
function listBigramMatches(
  index: TermIndex<number>,
  word: QueryWord,
  next: QueryWord,
): TermMatch[] {
  const bigram = word.text + next.text;
  const ids = next.isLast ? index.findByPrefix(bigram) : index.findExact(bigram);
  const matches = [{ ids, score: word.isStopWord ? SCORES.typo : SCORES.bigram }];
  const hasUnknownHalf = !index.hasPrefix(word.text) || !index.hasPrefix(next.text);
  if (hasUnknownHalf) {
    matches.push({ ids: index.findWithTypo(bigram), score: SCORES.exact });
  }
  return matches;
}

function listWholeMatches(
  index: TermIndex<number>,
  word: QueryWord,
  next: QueryWord | undefined,
): TermMatch[] {
  const { text } = word;
  if (word.isDigits) return [{ ids: index.findExact(text), score: SCORES.exact }];
  const matches = next && !next.isDigits ? listBigramMatches(index, word, next) : [];
  if (next && (word.isStopWord || text.length === 1)) return matches;

  const exactIds = index.findExact(text);
  const prefixIds = index.findByPrefix(text);
  const isPrefixLikely = word.isLast || word.isAbbreviated;
  matches.push(
    { ids: exactIds, score: SCORES.exact },
    { ids: prefixIds, score: isPrefixLikely ? SCORES.prefix : SCORES.unlikelyPrefix },
  );
  if ((isPrefixLikely ? prefixIds : exactIds).length < MIN_TRUSTED_MATCH_COUNT) {
    matches.push({ ids: index.findWithTypo(text), score: SCORES.typo });
  }
  if (word.isLast && prefixIds.length === 0 && text.length >= MIN_UNFINISHED_TYPO_LENGTH) {
    matches.push({ ids: index.findByPrefixWithTypo(text), score: SCORES.unlikelyPrefix });
  }
  return matches.sort((first, second) => second.score - first.score);
}

/** Returns the ids of the names in `index` that have a word which `word` may stand for. */
export function matchTerms(
  index: TermIndex<number>,
  word: QueryWord,
  next: QueryWord | undefined,
): WordMatches {
  return {
    whole: listWholeMatches(index, word, next),
    start: listPartMatches(index, word.text, 'start'),
    end: listPartMatches(index, word.text, 'end'),
  };
}
