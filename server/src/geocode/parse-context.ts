import { computeTypoCost } from './compare-words';
import {
  CONTEXT_KEYWORDS,
  IGNORED_WORDS,
  LOCALITY_MARKERS,
  NUMBER_MARKERS,
  REMARK_MARKERS,
  TOWN_PREFIXES,
  UNIT_MARKERS,
} from './context-lexicon';
import type { Locality, LocalityIndex } from './locality-index';
import { convertNumeralToDigits } from './numerals';
import type { QueryWord } from './tokenize-query';

export interface ParsedHouseNumber {
  value: number;
  /** Normalized: `a` for "22/A", empty for "22". */
  suffix: string;
}

/** What the words before or after a name say about the address. */
export interface AddressContext {
  houseNumber?: ParsedHouseNumber;
  locality?: Locality;
  districtId?: number;
}

const NUMBER_SUFFIX = /^[a-z]?(bis|ter|quater|quinquies|sexies|septies)?$/;
/** Consecutive letters are a run of suffixes: "22 abc". */
const SUFFIX_LETTERS = 'abcdefgh';

const POSTCODE_LENGTH = 5;
const ROME_POSTCODE_PREFIX = '001';
/** Via Trionfale has five-digit house numbers below this value. */
const MAX_HOUSE_NUMBER = 15_000;
const MAX_RANGE_WIDTH = 100;

function isForeignPostcode(digits: string, houseNumber: ParsedHouseNumber | undefined): boolean {
  if (digits.length < POSTCODE_LENGTH || digits.startsWith(ROME_POSTCODE_PREFIX)) return false;
  if (digits.startsWith('0') || Number(digits) > MAX_HOUSE_NUMBER) return true;
  return (
    houseNumber !== undefined && Math.abs(Number(digits) - houseNumber.value) > MAX_RANGE_WIDTH
  );
}

function readHouseNumber(word: QueryWord, next: QueryWord | undefined): ParsedHouseNumber {
  const hasSuffix = next?.clauseIndex === word.clauseIndex && NUMBER_SUFFIX.test(next.text);
  return { value: Number(word.text), suffix: hasSuffix ? next.text : '' };
}

function isIgnorable({ text, isStopWord, isLast }: QueryWord): boolean {
  if (IGNORED_WORDS.has(text) || NUMBER_MARKERS.has(text) || NUMBER_SUFFIX.test(text)) return true;
  if (SUFFIX_LETTERS.includes(text) || computeTypoCost(text, 'roma') < Infinity) return true;
  return isLast ? CONTEXT_KEYWORDS.some((keyword) => keyword.startsWith(text)) : isStopWord;
}

/** Returns the first index after `start` whose word fails `predicate`, or the word count. */
function skipWhile(words: QueryWord[], start: number, predicate: (word: QueryWord) => boolean) {
  const end = words.findIndex((word, index) => index > start && !predicate(word));
  return end === -1 ? words.length : end;
}

/**
 * Parses the `words` on one side of a name. Returns undefined at any word that it cannot
 * account for, since that word may name another town. With `allowsCrossStreet`, or after a house
 * number, a street type starts a remark.
 */
export function parseContext(
  words: QueryWord[],
  localities: LocalityIndex,
  allowsCrossStreet: boolean,
): AddressContext | undefined {
  const context: AddressContext = {};
  let index = 0;
  for (let word = words[0]; word; word = words[index]) {
    const { text, clauseIndex } = word;
    const next = words[index + 1];
    if (word.isDigits) {
      if (isForeignPostcode(text, context.houseNumber)) return undefined;
      index += 1;
      if (context.houseNumber || text.startsWith('00')) continue;
      context.houseNumber = readHouseNumber(word, next);
      if (context.houseNumber.suffix) index += 1;
      continue;
    }
    const locality = localities.findLocality(words, index);
    const startsCrossStreet =
      word.isStreetType && !TOWN_PREFIXES.has(text) && (allowsCrossStreet || context.houseNumber);
    if (text === 'km') {
      index = skipWhile(words, index, ({ isDigits }) => isDigits);
    } else if (text === 'municipio') {
      const numeralIndex = next?.text === 'roma' ? index + 2 : index + 1;
      const districtId = Number(convertNumeralToDigits(words[numeralIndex]?.text ?? ''));
      if (districtId > 0) context.districtId = districtId;
      index = numeralIndex + 1;
    } else if (locality?.isComplete) {
      context.locality ??= locality;
      index += locality.wordCount;
    } else if (UNIT_MARKERS.has(text)) {
      index += 2;
    } else if (
      LOCALITY_MARKERS.has(text) &&
      localities.findLocality(words, index + 1)?.isComplete
    ) {
      index += 1;
    } else if (REMARK_MARKERS.has(text) || LOCALITY_MARKERS.has(text) || startsCrossStreet) {
      index = skipWhile(words, index, (other) => other.clauseIndex === clauseIndex);
    } else if (isIgnorable(word)) {
      index += 1;
    } else {
      return locality && { ...context, locality };
    }
  }
  return context;
}
