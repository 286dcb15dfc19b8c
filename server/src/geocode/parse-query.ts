import { LOCALITY_MARKERS, NUMBER_MARKERS } from './context-lexicon';
import type { LocalityIndex } from './locality-index';
import { parseContext, type AddressContext } from './parse-context';
import { tokenizeQuery, type QueryWord } from './tokenize-query';

/** A position at which the name can end, because all later words parse as context. */
export interface NameEnding {
  wordCount: number;
  context: AddressContext;
  precedesHouseNumber: boolean;
  /** Penalty for reading words as context instead of as part of the name. */
  cost: number;
}

/** One reading of where the name starts in a query. */
export interface ParsedQuery {
  /** The words from the start of the name to its last possible ending. */
  words: QueryWord[];
  /** Shortest name first. "Via Pio 11" has two: house number 11, or Pio XI. */
  endings: NameEnding[];
}

const MAX_NAME_WORD_COUNT = 10;
const LEADING_CONTEXT_COST = 0.9;
const UNSEPARATED_CONTEXT_COST = 1;

/** Tells whether `word` can identify a name without the help of other words. */
export function isDistinctive(word: QueryWord): boolean {
  return !word.isStreetType && !word.isStopWord && !word.isDigits && word.text.length > 1;
}

function listEndings(words: QueryWord[], localities: LocalityIndex): NameEnding[] {
  const endings: NameEnding[] = [];
  const hasStreetType = words[0]?.isStreetType ?? false;
  let hasDistinctiveWord = false;
  for (const [index, word] of words.slice(0, MAX_NAME_WORD_COUNT).entries()) {
    // After the first word, a street type is a name: Via del Corso.
    hasDistinctiveWord ||= isDistinctive(word) || (word.isStreetType && index > 0);
    if (!hasDistinctiveWord && !word.isLast) continue;
    const wordCount = index + 1;
    const next = words[wordCount];
    const endsClause = next?.clauseIndex !== word.clauseIndex;
    const context = parseContext(words.slice(wordCount), localities, hasStreetType);
    const isSeparated =
      endsClause || next.isDigits || (NUMBER_MARKERS.has(next.text) && !next.isLast);
    if (context) {
      endings.push({
        wordCount,
        context,
        precedesHouseNumber: context.houseNumber !== undefined,
        cost: isSeparated ? 0 : UNSEPARATED_CONTEXT_COST,
      });
    }
    if (endsClause) break;
  }
  return endings;
}

/** A name starts at the first word, at a later street type, or after a number, "Roma" or "zona". */
function listNameStarts(words: QueryWord[]): number[] {
  const typeIndex = words.findIndex((word, index) => index > 0 && word.isStreetType);
  const wordIndex = words.findIndex(
    ({ text, isDigits }) => !isDigits && text !== 'roma' && !LOCALITY_MARKERS.has(text),
  );
  return [...new Set([0, typeIndex, wordIndex])].filter((index) => index >= 0);
}

function parseFrom(allWords: QueryWord[], start: number, localities: LocalityIndex): ParsedQuery[] {
  const words = allWords.slice(start);
  if (start > 0 && !words.some(isDistinctive)) return [];
  // Forms with a separate field for the type produce "Via Via Cavour".
  const isRepeatedType = start === 1 && allWords[0]?.isStreetType;
  const leading = isRepeatedType ? {} : parseContext(allWords.slice(0, start), localities, false);
  if (!leading) return [];

  const endings = listEndings(words, localities).map((ending) => ({
    ...ending,
    context: { ...leading, ...ending.context },
    cost: ending.cost + (start > 0 ? LEADING_CONTEXT_COST : 0),
  }));
  const lastEnding = endings.at(-1);
  return lastEnding ? [{ words: words.slice(0, lastEnding.wordCount), endings }] : [];
}

/** Returns the readings of `query` as an address in Rome; none when it cannot be one. */
export function parseQuery(query: string, localities: LocalityIndex): ParsedQuery[] {
  const words = tokenizeQuery(query);
  if (words.every((word) => word.isDigits)) return [];
  return listNameStarts(words).flatMap((start) => parseFrom(words, start, localities));
}
