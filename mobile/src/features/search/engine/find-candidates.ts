import type { CatalogueItem } from '@dove-va/content/src/items/item-schema';
import { findNumberForms, listGenderForms } from './inflections';
import type { Query, QueryWord } from './parse-query';
import { Points } from './points';
import {
  NEGATION_PREFIX,
  orderIndexes,
  type LanguageIndex,
  type SearchIndex,
  type Term,
} from './search-index';

/** A term that shares words with the query. Bit `i` of a mask stands for `query.words[i]`. */
export interface Candidate {
  term: Term;
  /** The query words that the term has. */
  termMask: number;
  /** The query words that any term of the item has. */
  itemMask: number;
  /** The query word that is the term's head, if any. */
  headWord: QueryWord | undefined;
  matchedWordCount: number;
  synonymCount: number;
  /** The points for the words that the term has and lacks. */
  score: number;
}

/** Returns the words of the index that are `word`, apart from inflection. */
export function listOwnForms(word: QueryWord, { language, postings }: LanguageIndex): string[] {
  const text = word.isNegated ? NEGATION_PREFIX + word.text : word.text;
  const isAdjective =
    language === 'it' &&
    !word.isHead &&
    word.role !== 'noun' &&
    word.qualifier?.group !== 'material';
  return isAdjective
    ? listGenderForms(text).filter((form) => postings.has(form))
    : findNumberForms(text, language, postings);
}

function listSynonymForms(
  word: QueryWord,
  { language, lexicon, postings }: LanguageIndex,
): string[] {
  if (word.qualifier) return word.isHead ? [] : word.qualifier.forms;
  if (word.isNegated) return [];
  const synonyms = findNumberForms(word.text, language, lexicon.synonyms).flatMap(
    (form) => lexicon.synonyms.get(form) ?? [],
  );
  return Array.from(new Set(synonyms)).flatMap((synonym) =>
    findNumberForms(synonym, language, postings),
  );
}

function recordWord(
  candidate: Candidate,
  word: QueryWord,
  wordBit: number,
  form: string,
  points: number,
): void {
  candidate.termMask |= wordBit;
  candidate.matchedWordCount++;
  candidate.score += points - Points.missingTermWord;
  if (form === candidate.term.head && !candidate.headWord) {
    candidate.headWord = word;
    if (word.isHead && word.role !== 'neutral') candidate.score += Points.head;
  }
}

function canRecordWord({ term, termMask, matchedWordCount }: Candidate, wordBit: number): boolean {
  return (termMask & wordBit) === 0 && matchedWordCount < term.wordCount;
}

function createCandidate(term: Term): Candidate {
  const score = term.wordCount * Points.missingTermWord;
  return {
    term,
    termMask: 0,
    itemMask: 0,
    headWord: undefined,
    matchedWordCount: 0,
    synonymCount: 0,
    score,
  };
}

/** Returns every term that has a word of the query. Synonyms add to a candidate but create none. */
export function findCandidates({ words, language }: Query, index: SearchIndex): Candidate[] {
  const candidates = new Map<Term, Candidate>();
  const itemMasks = new Map<CatalogueItem, number>();
  const [ownIndex, otherIndex] = orderIndexes(index, language);
  const usedForms = new Set<string>();

  words.forEach((word, wordIndex) => {
    const wordBit = 1 << wordIndex;
    const points = word.role === 'neutral' ? Points.neutralWord : Points.termWord;
    const ownForms = listOwnForms(word, ownIndex);
    const sources = [{ forms: ownForms, postings: ownIndex.postings }];
    if (ownForms.length === 0 || words.length === 1) {
      sources.push({ forms: listOwnForms(word, otherIndex), postings: otherIndex.postings });
    }
    const isRepeated = ownForms.some((form) => usedForms.has(form));
    for (const { forms, postings } of sources) {
      for (const form of forms) {
        usedForms.add(form);
        postings.get(form)?.forEach((term) => {
          itemMasks.set(term.item, (itemMasks.get(term.item) ?? 0) | wordBit);
          const candidate = candidates.get(term) ?? createCandidate(term);
          candidates.set(term, candidate);
          if (!isRepeated && canRecordWord(candidate, wordBit))
            recordWord(candidate, word, wordBit, form, points);
        });
      }
    }
  });

  if (words.length > 1) {
    words.forEach((word, wordIndex) => {
      const wordBit = 1 << wordIndex;
      for (const form of listSynonymForms(word, ownIndex)) {
        if (usedForms.has(form)) continue;
        usedForms.add(form);
        ownIndex.postings.get(form)?.forEach((term) => {
          const candidate = candidates.get(term);
          if (!candidate || !canRecordWord(candidate, wordBit)) return;
          if (word.qualifier && form === term.head) return;
          recordWord(candidate, word, wordBit, form, Points.synonym);
          candidate.synonymCount++;
        });
      }
    });
  }

  const list = Array.from(candidates.values());
  for (const candidate of list) candidate.itemMask = itemMasks.get(candidate.term.item) ?? 0;
  return list;
}
