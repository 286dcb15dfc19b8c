import type { CatalogueItem } from '@dove-va/content/src/items/item-schema';
import {
  createCandidate,
  getHeadScore,
  isTermComplete,
  recordWord,
  type Candidate,
} from './candidate';
import { findNumberForms, listDiminutiveBases, listGenderForms } from './inflections';
import type { Query, QueryWord } from './parse-query';
import { isNominal } from './parse-words';
import { Score } from './score';
import {
  findTermsWithWord,
  orderIndexes,
  type LanguageIndex,
  type SearchIndex,
} from './search-index';
import type { Term } from './term';

/** Only this many items are examined word by word. */
const MAX_CANDIDATE_COUNT = 12;

/** A word of the index that matches a query word, with the terms that have it. */
interface Posting {
  word: QueryWord;
  form: string;
  terms: Term[];
  isSynonym: boolean;
}

/** Returns the words that are `word`, apart from inflection. */
function listOwnForms(word: QueryWord, { language, termWords }: LanguageIndex): string[] {
  const isAdjective = language === 'it' && !word.isHead && !isNominal(word);
  return isAdjective ? listGenderForms(word.text) : findNumberForms(word.text, language, termWords);
}

function listSynonymForms(
  word: QueryWord,
  { language, lexicon, termWords }: LanguageIndex,
): string[] {
  if (word.isNegated) return [];
  if (word.qualifier) return word.isHead ? [] : word.qualifier.forms;
  const baseNouns = language === 'it' && word.isHead ? listDiminutiveBases(word.text) : [];
  return findNumberForms(word.text, language, lexicon.synonyms)
    .flatMap((form) => lexicon.synonyms.get(form) ?? [])
    .concat(baseNouns.filter((noun) => !lexicon.qualifiers.has(noun)))
    .flatMap((synonym) => findNumberForms(synonym, language, termWords));
}

/** Lists synonyms last. A word of the index matches only the first query word that claims it. */
function listPostings({ words, language }: Query, index: SearchIndex): Posting[] {
  const [ownIndex, otherIndex] = orderIndexes(index, language);
  const postings = new Map<string, Posting>();
  function addForms(word: QueryWord, languageIndex: LanguageIndex, isSynonym: boolean): void {
    const listForms = isSynonym ? listSynonymForms : listOwnForms;
    for (const form of listForms(word, languageIndex)) {
      const terms = findTermsWithWord(form, languageIndex);
      if (terms.length > 0 && !postings.has(form))
        postings.set(form, { word, form, terms, isSynonym });
    }
  }

  for (const word of words) addForms(word, word.isKnown ? ownIndex : otherIndex, false);
  if (words.length > 1) words.forEach((word) => addForms(word, ownIndex, true));
  return Array.from(postings.values());
}

/** A synonym adds to a candidate but creates none. */
function collectCandidates(postings: Posting[]): Candidate[] {
  const candidates = new Map<Term, Candidate>();
  const itemMasks = new Map<CatalogueItem, number>();
  for (const { word, form, terms, isSynonym } of postings) {
    terms.forEach((term) => {
      if ((term.negatedWord === form) !== word.isNegated) return;
      let candidate = candidates.get(term);
      if (!isSynonym) {
        itemMasks.set(term.item, (itemMasks.get(term.item) ?? 0) | word.bit);
        candidate ??= createCandidate(term);
        candidates.set(term, candidate);
      }
      if (candidate) recordWord(candidate, word, form, isSynonym);
    });
  }
  candidates.forEach((candidate) => {
    candidate.itemMask = itemMasks.get(candidate.term.item) ?? 0;
    candidate.score += getHeadScore(candidate);
  });
  return Array.from(candidates.values());
}

function countBits(mask: number): number {
  let count = 0;
  for (let rest = mask; rest > 0; rest >>= 1) count += rest & 1;
  return count;
}

/** Beside another noun, a shape identifies nothing: "corrugated board" is no "emery board". */
function getNominalMask(words: QueryWord[]): number {
  const isShape = (word: QueryWord) => word.nounClass === 'shape';
  const hasOtherNoun = words.some((word) => word.role === 'noun' && word.isKnown && !isShape(word));
  return words
    .filter((word) => isNominal(word) && !(hasOtherNoun && isShape(word)))
    .reduce((mask, { bit }) => mask | bit, 0);
}

/** Returns the best term of each of the items that share most with the query. */
export function findCandidates(query: Query, index: SearchIndex): Candidate[] {
  const nominalMask = getNominalMask(query.words);
  const bestByItem = new Map<CatalogueItem, { candidate: Candidate; estimatedScore: number }>();
  collectCandidates(listPostings(query, index)).forEach((candidate) => {
    const { term, termMask, itemMask, headWord, score } = candidate;
    const matchedNominalMask = termMask & nominalMask;
    const isRelevant = matchedNominalMask === nominalMask || (matchedNominalMask !== 0 && headWord);
    if (!isRelevant) return;
    // Any further word may be explained for a complete term; otherwise only the item's own words.
    const explainableMask =
      (isTermComplete(candidate) ? nominalMask : itemMask & nominalMask) & ~termMask;
    const estimatedScore = score + countBits(explainableMask) * Score.itemWord;
    const best = bestByItem.get(term.item);
    if (!best || estimatedScore > best.estimatedScore)
      bestByItem.set(term.item, { candidate, estimatedScore });
  });
  return Array.from(bestByItem.values())
    .sort((a, b) => b.estimatedScore - a.estimatedScore)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ candidate }) => candidate);
}
