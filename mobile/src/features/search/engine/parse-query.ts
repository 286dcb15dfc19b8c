import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import type { Language } from '@dove-va/contract/src/language';
import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { expandBrand } from './expand-brand';
import { findNumberForms } from './inflections';
import type { Lexicon, NounClass } from './lexicon';
import {
  isNominal,
  isVocabularyEntry,
  parseWords,
  tokenizeText,
  type ParsedWord,
} from './parse-words';
import { orderIndexes, type LanguageIndex, type SearchIndex } from './search-index';
import { findOwnStream, isDangerousWord } from './word-streams';

/** Sets of query words are stored as bit masks, so this must stay below 31. */
const MAX_WORD_COUNT = 24;

export interface QueryWord extends ParsedWord {
  /** A power of two that stands for the word in a mask. */
  bit: number;
  /** True if the word may be the one that says what the thing is. */
  isHead: boolean;
  /** True if the catalogue or the vocabulary has it: it is neither a typo nor a prefix. */
  isKnown: boolean;
  isNonWaste: boolean;
  nounClass: NounClass | undefined;
  isDangerous: boolean;
  /** The stream of the item that the word names by itself. */
  ownStreamId: StreamId | undefined;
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
    index.termWords.has(word) ||
    isVocabularyEntry(word, index.lexicon) ||
    index.lexicon.brands.has(word) ||
    findNumberForms(word, index.language, index.termWords).length > 0 ||
    isNonWasteWord(word, index)
  );
}

/** Returns true if the query has nouns, and all of them are everyday words that name no waste. */
export function isNonWasteQuery({ tokens, words, language }: Query, index: SearchIndex): boolean {
  const nominals = words.some(isNominal) ? words.filter(isNominal) : words;
  const nouns = nominals.length > 0 ? nominals.map(({ text }) => text) : tokens;
  return (
    nouns.some((text) => isNonWasteWord(text, index[language])) &&
    nouns.every((text) => isNonWasteWord(text, index.it) || isNonWasteWord(text, index.en))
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
    if (isNominal(word)) completedEntries.add(word.entryIndex);
  }

  // Dictionaries file a pack under its contents: "yogurt (vasetto)".
  const parenthesisNoun = words.find(
    (word) => word.position === 'parenthesis' && word.role === 'noun',
  );
  if (!parenthesisNoun || !lexicon.nounClasses.has(parenthesisNoun.text)) return heads;
  // After a number the pack is a unit of measure: "calcinacci (3 sacchi)".
  const previousWord = words[words.indexOf(parenthesisNoun) - 1];
  if (previousWord?.position !== 'parenthesis' || previousWord.role !== 'neutral')
    heads.add(parenthesisNoun);
  return heads;
}

function detectLanguage(
  tokens: string[],
  index: SearchIndex,
  interfaceLanguage: Language,
): Language {
  const [ownIndex, otherIndex] = orderIndexes(index, interfaceLanguage);
  const ownCount = tokens.filter((token) => isKnownWord(token, ownIndex)).length;
  if (ownCount === tokens.length) return interfaceLanguage;
  const otherCount = tokens.filter((token) => isKnownWord(token, otherIndex)).length;
  return otherCount > ownCount ? otherIndex.language : interfaceLanguage;
}

/** Returns `electric` for "torcia", `dirty` for "mozzarella" and `full` for "pastiglie". */
function getImpliedQualifierId(contents: string, index: LanguageIndex): string {
  const streamId = findOwnStream(contents, index);
  if (streamId === 'electricals' || streamId === 'batteries') return 'electric';
  if (streamId === 'organic') return 'dirty';
  return isDangerousWord(contents, index) ? 'full' : '';
}

/** Appends the qualifier that the contents imply in a query such as "blister con pastiglie". */
function addImpliedQualifier(words: ParsedWord[], index: LanguageIndex): ParsedWord[] {
  for (const word of words) {
    if (!word.isContents || word.role !== 'noun') continue;
    const qualifier = index.lexicon.qualifiersById.get(getImpliedQualifierId(word.text, index));
    if (qualifier) return [...words, { ...word, text: '', role: 'qualifier', qualifier }];
  }
  return words;
}

export function parseQuery(
  rawText: string,
  index: SearchIndex,
  interfaceLanguage: Language,
): Query {
  const typedTokens = tokenizeText(rawText);
  const language = detectLanguage(typedTokens, index, interfaceLanguage);
  const languageIndex = index[language];
  const { lexicon } = languageIndex;
  const tokens = expandBrand(typedTokens, languageIndex);

  const parsedWords = addImpliedQualifier(
    parseWords(tokens, lexicon).slice(0, MAX_WORD_COUNT),
    languageIndex,
  );
  const heads = findHeads(parsedWords, language, lexicon);
  const words = parsedWords.map((word, wordIndex) => {
    const isNoun = word.role === 'noun';
    return {
      ...word,
      bit: 1 << wordIndex,
      isHead: heads.has(word),
      isKnown: !isNoun || isKnownWord(word.text, languageIndex),
      isNonWaste: isNoun && isNonWasteWord(word.text, languageIndex),
      nounClass: word.isNegated ? undefined : lexicon.nounClasses.get(word.text),
      isDangerous: isNoun && isDangerousWord(word.text, languageIndex),
      ownStreamId: isNoun ? findOwnStream(word.text, languageIndex) : undefined,
    };
  });
  return { text: normalizeText(rawText), language, tokens, words };
}
