import type { PackagingCode } from '@dove-va/content/src/search/vocabulary-schema';
import { normalizeText } from '@dove-va/contract/src/normalize-text';

const LETTERS_OR_DIGITS = /[a-z]+|\d+/g;
const CODE_NUMBER = /^0?\d{1,2}$/;
const COMPOSITE_PREFIX = 'c';
/** "C/PE-LD" has three tokens. */
const MAX_ABBREVIATION_TOKEN_COUNT = 3;
/** These are ordinary words or their first letters too, so they are a code only beside a number. */
const AMBIGUOUS_ABBREVIATIONS = new Set([
  'o',
  'v',
  'al',
  'pe',
  'acc',
  'cot',
  'opp',
  'for',
  'altro',
  'altri',
  'c',
  'co',
  'cal',
]);
/** Words that only announce a code: "codice 41". */
const LABEL_WORDS = new Set([
  'codice',
  'simbolo',
  'sigla',
  'numero',
  'riciclo',
  'code',
  'symbol',
  'number',
  'recycling',
  'n',
  'no',
]);

export interface CodeTable {
  byAbbreviation: Map<string, PackagingCode[]>;
  byNumber: Map<number, PackagingCode>;
}

export interface CodeReading {
  /** The codes that the query can mean, the likeliest first. */
  codes: PackagingCode[];
  /** True if the letters and the number name different materials, or the number is unassigned. */
  isContradictory: boolean;
  /** The rest of the query, or '' if it has no other meaningful word. */
  remainder: string;
}

interface Abbreviation {
  letters: string;
  /** Token indexes; `end` is exclusive. */
  start: number;
  end: number;
}

export function buildCodeTable(codes: PackagingCode[]): CodeTable {
  const table: CodeTable = { byAbbreviation: new Map(), byNumber: new Map() };
  for (const code of codes) {
    for (const number of code.numbers) table.byNumber.set(number, code);
    const spellings = code.isComposite
      ? ['', ...code.abbreviations].map((letters) => COMPOSITE_PREFIX + letters)
      : code.abbreviations;
    for (const letters of spellings) {
      table.byAbbreviation.set(letters, [...(table.byAbbreviation.get(letters) ?? []), code]);
    }
  }
  return table;
}

/** Returns every run of tokens that spells an abbreviation, the longest first. */
function findAbbreviations(tokens: string[], table: CodeTable): Abbreviation[] {
  const abbreviations: Abbreviation[] = [];
  for (let length = MAX_ABBREVIATION_TOKEN_COUNT; length > 0; length--) {
    for (let start = 0; start + length <= tokens.length; start++) {
      const end = start + length;
      const letters = tokens.slice(start, end).join('');
      if (table.byAbbreviation.has(letters)) abbreviations.push({ letters, start, end });
    }
  }
  return abbreviations;
}

function combineCodes(letters: string, numberCode: PackagingCode | undefined, table: CodeTable) {
  const letterCodes = table.byAbbreviation.get(letters) ?? [];
  // A composite is often copied without its "C/": "PAP 84".
  if (
    numberCode &&
    (letterCodes.includes(numberCode) || numberCode.abbreviations.includes(letters))
  ) {
    return { codes: [numberCode], isContradictory: false };
  }
  return { codes: letterCodes.concat(numberCode ?? []), isContradictory: true };
}

/**
 * Reads a material code from `query`, or returns null. Letters or a number alone are a code only
 * if they are the whole query; together they are one anywhere in it.
 */
export function parsePackagingCode(
  query: string,
  table: CodeTable,
  isFunctionWord: (word: string) => boolean,
): CodeReading | null {
  const tokens = (normalizeText(query).match(LETTERS_OR_DIGITS) ?? []).filter(
    (token) => !LABEL_WORDS.has(token),
  );
  function getRemainder(start: number, end: number): string {
    const otherTokens = [...tokens.slice(0, start), ...tokens.slice(end)];
    return otherTokens.every(isFunctionWord) ? '' : otherTokens.join(' ');
  }

  const abbreviations = findAbbreviations(tokens, table);
  for (const { letters, start, end } of abbreviations) {
    const numberIndex = [end, start - 1].find((index) => CODE_NUMBER.test(tokens[index] ?? ''));
    if (numberIndex === undefined) continue;
    const reading = combineCodes(letters, table.byNumber.get(Number(tokens[numberIndex])), table);
    const remainder = getRemainder(Math.min(start, numberIndex), Math.max(end, numberIndex + 1));
    // "pila 3 V" and "2 o 3 piatti" hold no code.
    if (AMBIGUOUS_ABBREVIATIONS.has(letters) && (remainder || reading.isContradictory)) continue;
    return { ...reading, remainder };
  }

  const lettersOnly = abbreviations.find(
    ({ letters, start, end }) => !AMBIGUOUS_ABBREVIATIONS.has(letters) && !getRemainder(start, end),
  );
  if (lettersOnly)
    return {
      codes: table.byAbbreviation.get(lettersOnly.letters) ?? [],
      isContradictory: false,
      remainder: '',
    };

  const numberIndex = tokens.findIndex((token) => CODE_NUMBER.test(token));
  const numberCode = table.byNumber.get(Number(tokens[numberIndex]));
  if (!numberCode) return null;
  // The material may stand in for the letters: "plastica 5".
  const isWholeQuery = ['', ...Object.values(numberCode.material)].includes(
    getRemainder(numberIndex, numberIndex + 1),
  );
  return isWholeQuery ? { codes: [numberCode], isContradictory: false, remainder: '' } : null;
}
