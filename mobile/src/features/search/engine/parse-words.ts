import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { isPreposition, type FunctionClass, type Lexicon, type Qualifier } from './lexicon';

type Marker = FunctionClass | 'parenthesisStart' | 'parenthesisEnd';

const PUNCTUATION = /([()[\],;/&+:]|[-–]\s)/;
const PUNCTUATION_MARKERS = new Map<string, Marker>([
  ...[...',;/&+'].map((mark) => [mark, 'conjunction'] as const),
  ...[...'([-–:'].map((mark) => [mark, 'parenthesisStart'] as const),
  ...[...')]'].map((mark) => [mark, 'parenthesisEnd'] as const),
]);
const NEUTRAL_MEANING = { role: 'neutral', qualifier: undefined } as const;
/** Quantities and model codes: "500ml", "e27", "c". */
const NUMBER_OR_LETTER = /\d|^[a-z]$/;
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
  /** True after "per" or "del": the word says what the thing is for or belongs to. */
  isPurpose: boolean;
  /**
   * `subject`: before any preposition. `clause`: in a relative clause. `parenthesis`: in brackets,
   * or listed after a complement.
   */
  position: 'subject' | 'complement' | 'clause' | 'parenthesis';
  /** The index of the list entry that holds the word: 1 for "riviste" in "giornali e riviste". */
  entryIndex: number;
}

interface ParserState extends Pick<ParsedWord, 'position' | 'entryIndex' | 'isPurpose'> {
  words: ParsedWord[];
  hasSubject: boolean;
  /** The marker that applies to the next word. */
  pendingMarker: Marker | undefined;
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

function isNeutralEntry(phrase: string, { neutralWords, brands }: Lexicon): boolean {
  return neutralWords.has(phrase) || brands.get(phrase) === '';
}

export function isVocabularyEntry(phrase: string, lexicon: Lexicon): boolean {
  return (
    lexicon.functionWords.has(phrase) ||
    lexicon.qualifiers.has(phrase) ||
    isNeutralEntry(phrase, lexicon)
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
  const isNeutral = isNegated || isNeutralEntry(phrase, lexicon) || NUMBER_OR_LETTER.test(phrase);
  return { role: isNeutral ? 'neutral' : 'noun', qualifier };
}

/** Applies a function word or a punctuation mark to `state`. */
function applyMarker(state: ParserState, marker: Marker): void {
  // In "non è vuota" the verb, once normalized, looks like the conjunction "e".
  if (state.pendingMarker === 'negation' && marker === 'conjunction') return;
  if (marker === 'relativePronoun') {
    if (state.hasSubject) state.position = 'clause';
    return;
  }
  if (marker === 'parenthesisStart') {
    if (state.hasSubject) state.position = 'parenthesis';
  } else if (marker === 'parenthesisEnd') {
    if (state.position === 'parenthesis') state.position = 'complement';
  } else if (marker === 'conjunction') {
    if (state.position === 'complement') state.position = 'parenthesis';
    else if (state.position === 'subject' && state.hasSubject) state.entryIndex++;
  } else if (isPreposition(marker) && state.hasSubject) {
    state.isPurpose = marker === 'purpose';
    if (state.position === 'subject') state.position = 'complement';
  }
  if (marker !== 'stop' && marker !== 'preposition' && marker !== 'purpose')
    state.pendingMarker = marker;
}

/** Returns true for "tessuto" in "borsa in pelle o tessuto": the first alternative decides. */
function isAlternative(
  qualifier: Qualifier | undefined,
  { words, position, pendingMarker }: ParserState,
): boolean {
  const group = words[words.length - 1]?.qualifier?.group;
  const isListed = pendingMarker === 'conjunction' && position === 'parenthesis';
  return isListed && group === qualifier?.group && (group === 'material' || group === 'size');
}

function appendPhrase(state: ParserState, phraseTokens: string[], lexicon: Lexicon): void {
  const { position, entryIndex, isPurpose, pendingMarker } = state;
  const isNegated = pendingMarker === 'negation';
  const isContents = pendingMarker === 'contents';
  const meaning = classifyPhrase(phraseTokens.join(' '), isNegated, lexicon);
  const { role, qualifier } = isAlternative(meaning.qualifier, state) ? NEUTRAL_MEANING : meaning;
  for (const text of phraseTokens) {
    if (lexicon.functionWords.has(text)) continue;
    state.words.push({
      text,
      role,
      qualifier,
      isNegated,
      isContents,
      isPurpose,
      position,
      entryIndex,
    });
  }
  state.hasSubject ||= isNominal(meaning);
}

/** Drops the function words of `tokens`, and gives every other word its role and position. */
export function parseWords(tokens: string[], lexicon: Lexicon): ParsedWord[] {
  const state: ParserState = {
    words: [],
    position: 'subject',
    entryIndex: 0,
    isPurpose: false,
    hasSubject: false,
    pendingMarker: undefined,
  };
  for (let start = 0; start < tokens.length;) {
    const phraseTokens = readPhrase(tokens, start, lexicon);
    const phrase = phraseTokens.join(' ');
    start += phraseTokens.length;
    const marker = PUNCTUATION_MARKERS.get(phrase) ?? lexicon.functionWords.get(phrase);
    if (marker) {
      applyMarker(state, marker);
      continue;
    }
    const isSuggestedBin = state.pendingMarker === 'destination' && state.hasSubject;
    if (!isSuggestedBin) appendPhrase(state, phraseTokens, lexicon);
    state.pendingMarker = undefined;
  }
  return state.words;
}

/** Returns true for a noun or a material, and false for a state such as "vuoto". */
export function isNominal({ role, qualifier }: Pick<ParsedWord, 'role' | 'qualifier'>): boolean {
  return role === 'noun' || qualifier?.group === 'material';
}

export function hasQualifier(words: ParsedWord[], qualifierId: string): boolean {
  return words.some(({ qualifier }) => qualifier?.id === qualifierId);
}
