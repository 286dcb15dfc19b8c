import type { CatalogueItem } from '@dove-va/content/src/items/item-schema';
import {
  explainWord,
  hasContainerCase,
  isDangerousStream,
  profileWord,
  type WordProfile,
} from './explain-word';
import { findCandidates, type Candidate } from './find-candidates';
import { Tier, type Match } from './match';
import type { Query } from './parse-query';
import { canNameThing } from './parse-words';
import { Points } from './points';
import type { LanguageIndex, SearchIndex, Term } from './search-index';
import { selectCase } from './select-case';

/** Only this many candidates are examined word by word. */
const SHORTLIST_LENGTH = 16;

function countBits(mask: number): number {
  let count = 0;
  for (let rest = mask; rest > 0; rest >>= 1) count += rest & 1;
  return count;
}

/** Returns the best candidate of each of the most promising items. */
function shortlistCandidates(candidates: Candidate[], thingMask: number): Candidate[] {
  const bestByItem = new Map<CatalogueItem, { candidate: Candidate; estimate: number }>();
  for (const candidate of candidates) {
    const { term, termMask, itemMask, headWord, score } = candidate;
    const matchedThings = termMask & thingMask;
    const isRelevant = matchedThings === thingMask || (matchedThings !== 0 && headWord);
    if (!isRelevant) continue;
    const estimate = score + countBits(itemMask & ~termMask & thingMask) * Points.itemWord;
    const best = bestByItem.get(term.item);
    if (!best || estimate > best.estimate) bestByItem.set(term.item, { candidate, estimate });
  }
  return Array.from(bestByItem.values())
    .sort((a, b) => b.estimate - a.estimate)
    .slice(0, SHORTLIST_LENGTH)
    .map(({ candidate }) => candidate);
}

/** A container of a harmless product is taken as empty; of a dangerous one, never. */
function selectContainerCase({ item, streamId }: Term): number | null {
  if (isDangerousStream(streamId)) return null;
  const caseIndex = item.cases.findIndex(({ qualifiers }) => qualifiers?.includes('empty'));
  return caseIndex > 0 ? caseIndex : null;
}

function evaluateCandidate(
  candidate: Candidate,
  profiles: WordProfile[],
  index: LanguageIndex,
): Match {
  const { term, termMask, headWord, matchedWordCount, synonymCount } = candidate;
  const extraProfiles = profiles.filter(({ bit }) => (termMask & bit) === 0);
  const extraWords = extraProfiles.map(({ word }) => word);
  const isTermComplete = matchedWordCount === term.wordCount;
  const selection = selectCase(term, extraWords, index);

  // "flacone di acetone": the item is the contents, and has a case for the container.
  const isNamedByContents =
    isTermComplete &&
    !headWord?.isContainer &&
    extraWords.some((word) => word.isHead && word.isContainer) &&
    hasContainerCase(term);
  const caseIndex = selection.caseIndex ?? (isNamedByContents ? selectContainerCase(term) : null);
  const { streamId } = term.item.cases[caseIndex ?? 0] ?? term;

  let score = candidate.score + (isNamedByContents && !headWord?.isHead ? Points.head : 0);
  let hasUnexplainedWord = false;
  for (const profile of extraProfiles) {
    const points = selection.caseWords.includes(profile.word)
      ? Points.caseWord
      : explainWord(profile, candidate, streamId, index);
    if (points === null) hasUnexplainedWord = true;
    else score += points;
  }

  const hasSameHead = headWord?.isHead === true;
  const isReordered =
    isTermComplete &&
    profiles.some(
      ({ word, bit }) =>
        word.isHead &&
        canNameThing(word) &&
        ((termMask & bit) !== 0 || selection.caseWords.includes(word)),
    );
  const isExact = hasSameHead && isTermComplete && extraWords.length === 0 && synonymCount === 0;
  const isApproximate = hasUnexplainedWord || !(hasSameHead || isReordered || isNamedByContents);
  return { term, caseIndex, tier: isExact ? Tier.exact : Tier.words, score, isApproximate };
}

/** Returns the terms that share words with the query, in any order and grammatical number. */
export function matchWords(query: Query, index: SearchIndex): Match[] {
  const languageIndex = index[query.language];
  const profiles = query.words.map((word, wordIndex) =>
    profileWord(word, wordIndex, languageIndex),
  );
  const thingMask = profiles.reduce(
    (mask, { word, bit }) => (canNameThing(word) ? mask | bit : mask),
    0,
  );
  const matches = shortlistCandidates(findCandidates(query, index), thingMask).map((candidate) =>
    evaluateCandidate(candidate, profiles, languageIndex),
  );
  // A query such as "vecchio" describes no thing, so it matches only a term that says the same.
  return thingMask === 0 ? matches.filter(({ tier }) => tier === Tier.exact) : matches;
}
