import type { Language } from '@dove-va/contract/src/language';
import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { findNumberForms } from './inflections';
import type { Lexicon } from './lexicon';
import {
  canNameThing,
  isVocabularyEntry,
  parseWords,
  tokenizeText,
  type ParsedWord,
} from './parse-words';
import { orderIndexes, type LanguageIndex, type SearchIndex } from './search-index';

/** Sets of query words are stored as bit masks, so this must stay below 31. */
const MAX_WORD_COUNT = 24;

export interface QueryWord extends ParsedWord {
  /** True if the word may be the one that says what the thing is. */
  isHead: boolean;
  /** True if the catalogue or the vocabulary has it, so that it is neither a typo nor half typed. */
  isKnown: boolean;
  isContainer: boolean;
  isPart: boolean;
}

export interface Query {
  /** The whole query, normalized. */
  text: string;
  /** The language of most of its words; the interface language on a tie. */
  language: Language;
  /** Every word and list separator, function words included. */
  tokens: string[];
  words: QueryWord[];
}

function isNonWasteWord(word: string, { language, lexicon }: LanguageIndex): boolean {
  return findNumberForms(word, language, lexicon.nonWasteWords).length > 0;
}

export function isKnownWord(word: string, index: LanguageIndex): boolean {
  return (
    index.postings.has(word) ||
    isVocabularyEntry(word, index.lexicon) ||
    findNumberForms(word, index.language, index.postings).length > 0 ||
    isNonWasteWord(word, index)
  );
}

/** Returns true if the query has nouns, and all of them are everyday words that name no waste. */
export function isNonWasteQuery({ words }: Query, index: SearchIndex): boolean {
  const nouns = words.filter(canNameThing);
  return (
    nouns.length > 0 &&
    nouns.every(({ text }) => isNonWasteWord(text, index.it) || isNonWasteWord(text, index.en))
  );
}

/**
 * Returns the head of each list entry: its first noun in Italian, its last in English. The
 * modifiers on the way count too, since terms such as "scarti di frutta" start with one.
 */
function findHeads(words: ParsedWord[], language: Language, lexicon: Lexicon): Set<ParsedWord> {
  const subjectWords = words.filter((word) => word.position === 'subject' && !word.isNegated);
  if (language === 'en') subjectWords.reverse();

  const heads = new Set<ParsedWord>();
  const completedEntries = new Set<number>();
  for (const word of subjectWords) {
    if (completedEntries.has(word.entryIndex)) continue;
    heads.add(word);
    if (canNameThing(word)) completedEntries.add(word.entryIndex);
  }

  // Dictionaries file a pack under its contents: "yogurt (vasetto)".
  const asideNoun = words.find((word) => word.position === 'aside' && word.role === 'noun');
  if (asideNoun && (lexicon.containers.has(asideNoun.text) || lexicon.parts.has(asideNoun.text))) {
    heads.add(asideNoun);
  }
  return heads;
}

export function parseQuery(
  rawText: string,
  index: SearchIndex,
  interfaceLanguage: Language,
): Query {
  const tokens = tokenizeText(rawText);
  const [ownIndex, otherIndex] = orderIndexes(index, interfaceLanguage);
  const ownTokens = tokens.filter((token) => isKnownWord(token, ownIndex));
  const otherTokens =
    ownTokens.length === tokens.length
      ? []
      : tokens.filter((token) => isKnownWord(token, otherIndex));
  const { language, lexicon } = otherTokens.length > ownTokens.length ? otherIndex : ownIndex;

  const parsedWords = parseWords(tokens, lexicon).slice(0, MAX_WORD_COUNT);
  const heads = findHeads(parsedWords, language, lexicon);
  const words = parsedWords.map((word) => ({
    ...word,
    isHead: heads.has(word),
    isKnown:
      word.role !== 'noun' || ownTokens.includes(word.text) || otherTokens.includes(word.text),
    isContainer: lexicon.containers.has(word.text),
    isPart: lexicon.parts.has(word.text),
  }));
  return { text: normalizeText(rawText), language, tokens, words };
}
