import { listBaseNouns, listGenderForms, listNounForms } from './inflections';
import { findLines, LINE_START } from './line-list';
import { isKnownWord, type Query, type QueryWord } from './parse-query';
import {
  findTermsWithWord,
  orderIndexes,
  type LanguageIndex,
  type SearchIndex,
} from './search-index';
import {
  findCorrections,
  findPairOmissions,
  listStandardSpellings,
  type Correction,
} from './spelling';

/** Each rewrite costs one search by words. */
const MAX_REPLACEMENT_COUNT = 2;
const MAX_UNKNOWN_WORD_COUNT = 2;
/** A shorter half-typed word has too many completions, so it is left out instead. */
const MIN_COMPLETED_LENGTH = 3;

/** From this length, a typo in the other grammatical number of a word is no coincidence. */
const MIN_CERTAIN_INFLECTED_LENGTH = 8;

const GENERIC_NOUN = { it: 'oggetto', en: 'object' };

function replaceToken({ tokens }: Query, oldToken: string, newToken: string): string {
  return tokens.map((token) => (token === oldToken ? newToken : token)).join(' ');
}

/** Returns the corrections that occur in the most terms. */
function selectFrequentCorrections(corrections: Correction[], index: LanguageIndex): Correction[] {
  if (corrections.length <= MAX_REPLACEMENT_COUNT) return corrections;
  const countTerms = ({ text }: Correction) => findTermsWithWord(text, index).length;
  return [...corrections]
    .sort((a, b) => countTerms(b) - countTerms(a))
    .slice(0, MAX_REPLACEMENT_COUNT);
}

function listCompletions(word: string, { wordList }: LanguageIndex): Correction[] {
  if (word.length < MIN_COMPLETED_LENGTH) return [{ text: '', isUncertain: false }];
  return findLines(wordList, LINE_START + word).map((text) => ({ text, isUncertain: false }));
}

/** Returns what the unknown `word` may stand for, from the likeliest source that has anything. */
function listReplacements(
  { text: word, isHead }: QueryWord,
  mayBePrefix: boolean,
  index: LanguageIndex,
): Correction[] {
  const standardForms =
    index.language === 'it'
      ? listStandardSpellings(word).filter((form) => index.termWords.has(form))
      : [];
  if (standardForms.length > 0) return standardForms.map((text) => ({ text, isUncertain: false }));
  const genderForms =
    index.language === 'it'
      ? listGenderForms(word).filter((form) => index.termWords.has(form))
      : [];
  // Another gender of an adjective is the same word; of a head noun, it is a different thing.
  if (genderForms.length > 0) return genderForms.map((text) => ({ text, isUncertain: isHead }));
  const completions = mayBePrefix ? listCompletions(word, index) : [];
  if (completions.length > 0) return completions;
  const corrections = findCorrections(index.wordList, word);
  if (corrections.length > 0) return corrections;
  const baseNouns =
    index.language === 'it' ? listBaseNouns(word).filter((noun) => index.termWords.has(noun)) : [];
  if (baseNouns.length > 0) return baseNouns.map((text) => ({ text, isUncertain: true }));
  // The catalogue may have only the other grammatical number of the misspelt word.
  return listNounForms(word, index.language)
    .slice(1)
    .flatMap((form) => findCorrections(index.wordList, form))
    .map(({ text, isUncertain }) => ({
      text,
      isUncertain: isUncertain || word.length < MIN_CERTAIN_INFLECTED_LENGTH,
    }))
    .concat(findPairOmissions(index.wordList, word));
}

function replaceUnknownWord(word: QueryWord, query: Query, index: SearchIndex): Correction[] {
  const { tokens, words, language } = query;
  const mayBePrefix = words.length > 1 && word.text === tokens[tokens.length - 1];
  for (const languageIndex of orderIndexes(index, language)) {
    const replacements = listReplacements(word, mayBePrefix, languageIndex);
    if (replacements.length === 0) continue;
    return selectFrequentCorrections(replacements, languageIndex).map(({ text, isUncertain }) => ({
      text: replaceToken(query, word.text, text),
      isUncertain: isUncertain || languageIndex.language !== language,
    }));
  }
  return [];
}

/** Returns the query with one unknown word completed, corrected or reduced to its base noun. */
export function correctUnknownWords(query: Query, index: SearchIndex): Correction[] {
  const unknownWords = query.words.filter((word) => !word.isKnown);
  if (unknownWords.length > MAX_UNKNOWN_WORD_COUNT) return [];
  return unknownWords.flatMap((word) => replaceUnknownWord(word, query, index));
}

/** Returns the query with two adjacent words joined into a known one: "tooth brushes". */
export function joinCompounds({ tokens, language }: Query, index: SearchIndex): Correction[] {
  const { functionWords } = index[language].lexicon;
  return tokens.flatMap((token, tokenIndex) => {
    const nextToken = tokens[tokenIndex + 1];
    if (!nextToken || nextToken.length < MIN_COMPLETED_LENGTH || functionWords.has(token))
      return [];
    if (!isKnownWord(token + nextToken, index[language])) return [];
    const joinedTokens = [
      ...tokens.slice(0, tokenIndex),
      token + nextToken,
      ...tokens.slice(tokenIndex + 2),
    ];
    return { text: joinedTokens.join(' '), isUncertain: false };
  });
}

/**
 * Returns the query with "oggetto" for its head, so that the material decides. That is certain
 * only if the head is a mere shape: "barra di ferro". The `fallbackTerm` of a qualifier such as
 * `electric` replaces the whole query.
 */
export function generalizeHead(query: Query): Correction[] {
  const { words, language } = query;
  const fallbackTerm = words.find(({ qualifier }) => qualifier?.fallbackTerm)?.qualifier
    ?.fallbackTerm;
  if (fallbackTerm) return [{ text: fallbackTerm[language], isUncertain: true }];
  const head = words.find((word) => word.isHead && word.role === 'noun');
  if (!head || words.length === 1) return [];
  const isShape = head.nounClass === 'shape';
  const hasDecisiveQualifier = words.some(
    ({ qualifier }) => qualifier?.group === 'material' || qualifier?.group === 'power',
  );
  if (!isShape && (head.nounClass || !hasDecisiveQualifier)) return [];
  return [{ text: replaceToken(query, head.text, GENERIC_NOUN[language]), isUncertain: !isShape }];
}
