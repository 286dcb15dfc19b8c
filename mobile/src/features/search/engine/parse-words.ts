import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { isPreposition, type FunctionClass, type Lexicon, type Qualifier } from './lexicon';

const PUNCTUATION = /([()[\],;/&+]|\s[-–]\s|:)/;
const LIST_SEPARATORS = new Set([',', ';', '/', '&', '+']);
const ASIDE_OPENERS = new Set(['(', '[', '-', '–', ':']);
const ASIDE_CLOSERS = new Set([')', ']']);
const QUANTITY_OR_LETTER = /^(\d+[a-z]{0,2}|[a-z])$/;
const MAX_PHRASE_LENGTH = 3;

export interface ParsedWord {
  text: string;
  /** A `noun` is any word that the vocabulary does not classify. */
  role: 'noun' | 'qualifier' | 'neutral';
  /** After negation: "vuoto" in "non vuoto" has the qualifier `full`. */
  qualifier: Qualifier | undefined;
  isNegated: boolean;
  /** True after "con": the thing still holds what the word names. */
  isContents: boolean;
  /** `subject`: before any preposition. `aside`: in brackets, or listed after a complement. */
  position: 'subject' | 'complement' | 'aside';
  /** The index of the list entry that holds the word: 1 for "riviste" in "giornali e riviste". */
  entryIndex: number;
}

/** Splits `text` into normalized words and the punctuation that structures a list. */
export function tokenizeText(text: string): string[] {
  return text
    .split(PUNCTUATION)
    .flatMap((piece, index) => (index % 2 === 1 ? piece.trim() : normalizeText(piece).split(' ')))
    .filter((token) => token !== '');
}

/** Returns the longest vocabulary phrase at `start`, or else the token there. */
function readPhrase(tokens: string[], start: number, lexicon: Lexicon): string[] {
  for (let end = Math.min(start + MAX_PHRASE_LENGTH, tokens.length); end > start + 1; end--) {
    const phraseTokens = tokens.slice(start, end);
    const phrase = phraseTokens.join(' ');
    if (isVocabularyEntry(phrase, lexicon)) return phraseTokens;
  }
  return tokens.slice(start, start + 1);
}

export function isVocabularyEntry(phrase: string, lexicon: Lexicon): boolean {
  return (
    lexicon.functionWords.has(phrase) ||
    lexicon.qualifiers.has(phrase) ||
    lexicon.neutralWords.has(phrase)
  );
}

function classifyPhrase(
  phrase: string,
  isNegated: boolean,
  lexicon: Lexicon,
): Pick<ParsedWord, 'role' | 'qualifier'> {
  const stated = lexicon.qualifiers.get(phrase);
  const qualifier = isNegated ? lexicon.qualifiersById.get(stated?.opposite ?? '') : stated;
  if (qualifier) return { role: 'qualifier', qualifier };
  const isNeutral =
    isNegated || lexicon.neutralWords.has(phrase) || QUANTITY_OR_LETTER.test(phrase);
  return { role: isNeutral ? 'neutral' : 'noun', qualifier };
}

/** Drops the function words of `tokens`, and gives every other word its role and position. */
export function parseWords(tokens: string[], lexicon: Lexicon): ParsedWord[] {
  const words: ParsedWord[] = [];
  let position: ParsedWord['position'] = 'subject';
  let entryIndex = 0;
  let precedingClass: FunctionClass | undefined;
  let hasSubject = false;

  for (let start = 0; start < tokens.length;) {
    const phraseTokens = readPhrase(tokens, start, lexicon);
    const phrase = phraseTokens.join(' ');
    const functionClass = lexicon.functionWords.get(phrase);
    start += phraseTokens.length;

    if (ASIDE_OPENERS.has(phrase)) {
      if (hasSubject) position = 'aside';
    } else if (ASIDE_CLOSERS.has(phrase)) {
      if (position === 'aside') position = 'complement';
    } else if (functionClass === 'conjunction' || LIST_SEPARATORS.has(phrase)) {
      if (position !== 'subject') position = 'aside';
      else if (hasSubject) entryIndex++;
    } else if (functionClass) {
      if (isPreposition(functionClass) && position === 'subject' && hasSubject)
        position = 'complement';
      if (functionClass !== 'stop' && functionClass !== 'preposition')
        precedingClass = functionClass;
    } else if (precedingClass === 'destination' && hasSubject) {
      precedingClass = undefined;
    } else {
      const isNegated = precedingClass === 'negation';
      const isContents = precedingClass === 'contents';
      const { role, qualifier } = classifyPhrase(phrase, isNegated, lexicon);
      for (const text of phraseTokens) {
        if (lexicon.functionWords.has(text)) continue;
        words.push({ text, role, qualifier, isNegated, isContents, position, entryIndex });
      }
      hasSubject ||= canNameThing({ role, qualifier });
      precedingClass = undefined;
    }
  }
  return words;
}

/** Returns true for a noun or a material, and false for a state such as "vuoto". */
export function canNameThing({ role, qualifier }: Pick<ParsedWord, 'role' | 'qualifier'>): boolean {
  return role === 'noun' || qualifier?.group === 'material';
}
