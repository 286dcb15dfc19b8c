import { hasItemWord, hasTermWord, isTermComplete, type Candidate } from './candidate';
import { findContainerWord, findUnitWord, isEmptiedPack } from './containers';
import { findCandidates } from './find-candidates';
import { findQualifiers, type Lexicon } from './lexicon';
import { Tier, type Match } from './match';
import type { Query, QueryWord } from './parse-query';
import { hasQualifier, isNominal } from './parse-words';
import { Score } from './score';
import { scoreExtraWord, scoreUnexplainedWord } from './score-extra-word';
import type { LanguageIndex, SearchIndex } from './search-index';
import { findEmptyCase, selectCase, selectHintedCase } from './select-case';
import { getCaseStreamId } from './term';
import { isDangerousStream } from './word-streams';

/**
 * Returns true if the term says more than the query and the item does not make up for it:
 * "pannello del controsoffitto" for "pannello di sughero", "plastic knife" for "sharp knife".
 */
function isTermTooSpecific(candidate: Candidate, words: QueryWord[], lexicon: Lexicon): boolean {
  if (isTermComplete(candidate)) return false;
  const hasUnmatchedWord = words.some(
    (word) =>
      word.role !== 'neutral' &&
      word.position !== 'parenthesis' &&
      !hasTermWord(candidate, word) &&
      !hasItemWord(candidate, word),
  );
  const hasUnstatedQualifier = findQualifiers(candidate.term.text, lexicon).some(
    (qualifier) => !words.some((word) => word.qualifier === qualifier),
  );
  return hasUnmatchedWord || (hasUnstatedQualifier && candidate.matchedWordCount < words.length);
}

/** Returns true if the query and the term name the same thing, in either order of words. */
function hasSameSubject(candidate: Candidate, words: QueryWord[], caseWords: QueryWord[]): boolean {
  if (candidate.headWord?.isHead) return true;
  // "carta con scotch" is not "scotch di carta", nor is "bombola della stufa" "stufa a bombola".
  if (candidate.headWord?.isContents || candidate.headWord?.isPurpose) return false;
  const isHeadCovered = words.some(
    (word) =>
      word.isHead && isNominal(word) && (hasTermWord(candidate, word) || caseWords.includes(word)),
  );
  return isHeadCovered && isTermComplete(candidate);
}

function evaluateCandidate(candidate: Candidate, words: QueryWord[], index: LanguageIndex): Match {
  const { term, headWord, hasSynonym } = candidate;
  const extraWords = words.filter((word) => !hasTermWord(candidate, word));
  const unitWord = findUnitWord(candidate, extraWords, index.lexicon);
  const containerWord = unitWord ?? findContainerWord(candidate, extraWords);
  const { caseWords, ...selection } =
    selectHintedCase(candidate, words, index.lexicon) ?? selectCase(candidate, words, index);
  // The container of a harmless product is taken as empty; that of a dangerous one, never.
  const isEmptyContainer = containerWord && !isDangerousStream(term.streamId);
  const caseIndex = selection.caseIndex ?? (isEmptyContainer ? findEmptyCase(term.item) : null);
  const answer = {
    // After a unit, the measured noun is the head that further words describe.
    candidate:
      unitWord && headWord ? { ...candidate, headWord: { ...headWord, isHead: true } } : candidate,
    streamId: getCaseStreamId(term.item, caseIndex),
    isEmpty: hasQualifier(words, 'empty'),
  };

  let score = candidate.score + (headWord?.entryIndex ?? 0) * Score.laterListEntry;
  let isApproximate = false;
  if (containerWord || isEmptiedPack(candidate, words, index.lexicon)) {
    score += Score.itemWord + (headWord?.isHead ? 0 : Score.head);
  } else {
    isApproximate =
      isTermTooSpecific(candidate, words, index.lexicon) ||
      !hasSameSubject(candidate, words, caseWords);
  }

  for (const word of extraWords) {
    if (word === containerWord) continue;
    const wordScore = caseWords.includes(word)
      ? Score.caseWord
      : scoreExtraWord(word, answer, index);
    if (wordScore === null) {
      isApproximate = true;
      score += scoreUnexplainedWord(word, answer);
    } else {
      const hasFullScore = isTermComplete(candidate) || hasItemWord(candidate, word);
      score += hasFullScore ? wordScore : Math.min(wordScore, Score.compatibleWord);
    }
  }

  const isExact =
    headWord?.isHead && isTermComplete(candidate) && extraWords.length === 0 && !hasSynonym;
  return {
    term,
    caseIndex,
    tier: isExact || (unitWord && !isApproximate) ? Tier.exact : Tier.words,
    score,
    isApproximate,
  };
}

/** Returns the terms that share words with the query, in any order and grammatical number. */
export function matchWords(query: Query, index: SearchIndex): Match[] {
  const { words, language } = query;
  // A query such as "roba vecchia" names no thing, so it matches only a term that says the same.
  const hasNominal = words.some(isNominal);
  return findCandidates(query, index)
    .filter((candidate) => hasNominal || isTermComplete(candidate))
    .map((candidate) => evaluateCandidate(candidate, words, index[language]));
}
