import { hasItemWord, hasTermWord, isTermComplete, type Candidate } from './candidate';
import { explainWord, isDangerIgnored } from './explain-word';
import { findCandidates } from './find-candidates';
import { findQualifiers, type Lexicon } from './lexicon';
import { Tier, type Match } from './match';
import type { Query, QueryWord } from './parse-query';
import { canNameThing } from './parse-words';
import { Points } from './points';
import type { LanguageIndex, SearchIndex } from './search-index';
import { findEmptyCase, selectCase } from './select-case';
import { getCaseStreamId } from './term';
import { isDangerousStream } from './word-streams';

/**
 * Returns the container in "flacone di acetone" if the candidate, its contents, decides the
 * answer: the contents are dangerous, are still there, or have a case for their empty container.
 */
function findContainerWord(candidate: Candidate, extraWords: QueryWord[]): QueryWord | undefined {
  const { term, headWord } = candidate;
  if (!isTermComplete(candidate) || headWord?.nounClass === 'container' || headWord?.qualifier)
    return undefined;
  const isFull = extraWords.some((word) => word.qualifier?.id === 'full');
  const leavesResidue = isDangerousStream(term.streamId) && term.streamId !== 'batteries';
  if (!isFull && !leavesResidue && findEmptyCase(term.item) === null) return undefined;
  return extraWords.find(
    (word) =>
      word.isHead && (word.nounClass === 'container' || (word.nounClass === 'outerPack' && isFull)),
  );
}

/**
 * Returns true if the term says more than the query and the item does not make up for it:
 * "pannello del controsoffitto" for "pannello di sughero", "plastic knife" for "sharp knife".
 */
function isTermTooSpecific(candidate: Candidate, words: QueryWord[], lexicon: Lexicon): boolean {
  if (isTermComplete(candidate)) return false;
  const hasForeignWord = words.some(
    (word) =>
      word.role !== 'neutral' &&
      word.position !== 'aside' &&
      !hasTermWord(candidate, word) &&
      !hasItemWord(candidate, word),
  );
  const hasUnstatedQualifier = findQualifiers(candidate.term.text, lexicon).some(
    (qualifier) => !words.some((word) => word.qualifier === qualifier),
  );
  return hasForeignWord || (hasUnstatedQualifier && candidate.matchedWordCount < words.length);
}

/** Returns true if the query and the term name the same thing, in either order of words. */
function hasSameSubject(candidate: Candidate, words: QueryWord[], caseWords: QueryWord[]): boolean {
  if (candidate.headWord?.isHead) return true;
  // "carta con scotch" is not "scotch di carta".
  if (candidate.headWord?.isContents) return false;
  const isHeadCovered = words.some(
    (word) =>
      word.isHead &&
      canNameThing(word) &&
      (hasTermWord(candidate, word) || caseWords.includes(word)),
  );
  return isHeadCovered && isTermComplete(candidate);
}

function evaluateCandidate(candidate: Candidate, words: QueryWord[], index: LanguageIndex): Match {
  const { term, headWord, hasSynonym } = candidate;
  const extraWords = words.filter((word) => !hasTermWord(candidate, word));
  const containerWord = findContainerWord(candidate, extraWords);
  const { caseWords, ...selection } = selectCase(candidate, words, index);
  // The container of a harmless product is taken as empty; that of a dangerous one, never.
  const isEmptyContainer = containerWord && !isDangerousStream(term.streamId);
  const caseIndex = selection.caseIndex ?? (isEmptyContainer ? findEmptyCase(term.item) : null);
  const answer = { candidate, streamId: getCaseStreamId(term.item, caseIndex) };

  let score = candidate.score + (headWord?.entryIndex ?? 0) * Points.laterListEntry;
  let isApproximate = isTermTooSpecific(candidate, words, index.lexicon);
  if (containerWord) score += Points.itemWord + (headWord?.isHead ? 0 : Points.head);
  else isApproximate ||= !hasSameSubject(candidate, words, caseWords);

  for (const word of extraWords) {
    if (word === containerWord) continue;
    const points = caseWords.includes(word)
      ? Points.caseWord
      : explainWord(word, answer, index.lexicon);
    if (points === null) {
      isApproximate = true;
      if (word.qualifier || isDangerIgnored(word, answer.streamId)) score += Points.conflict;
    } else {
      const isStrongEvidence = isTermComplete(candidate) || hasItemWord(candidate, word);
      score += isStrongEvidence ? points : Math.min(points, Points.compatibleWord);
    }
  }

  const isExact =
    headWord?.isHead && isTermComplete(candidate) && extraWords.length === 0 && !hasSynonym;
  return { term, caseIndex, tier: isExact ? Tier.exact : Tier.words, score, isApproximate };
}

/** Returns the terms that share words with the query, in any order and grammatical number. */
export function matchWords(query: Query, index: SearchIndex): Match[] {
  const { words, language } = query;
  // A query such as "roba vecchia" names no thing, so it matches only a term that says the same.
  const namesThing = words.some(canNameThing);
  return findCandidates(query, index)
    .filter((candidate) => namesThing || isTermComplete(candidate))
    .map((candidate) => evaluateCandidate(candidate, words, index[language]));
}
