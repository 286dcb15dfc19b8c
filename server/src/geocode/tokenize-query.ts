import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { STOP_WORDS, STREET_TYPES, WORD_BY_ABBREVIATION } from './lexicon';
import { startsWithDigit, type Word } from './words';

interface Token {
  text: string;
  /** A full stop follows. */
  isAbbreviated: boolean;
  /** Commas, brackets and spaced dashes separate clauses. */
  clauseIndex: number;
}

export interface QueryWord extends Word, Token {
  /** The last word of the query, which may be unfinished. */
  isLast: boolean;
}

/** Several words in brackets are a remark. A single one may be a town or a province. */
const BRACKETED_REMARK = /\([^()\s]+\s[^()]*(\)|$)/g;
/** Two letters after a house number's slash, which would otherwise read as a province code. */
const TWO_LETTER_SUFFIX = /(?<=\d\S*)\/[a-z]{2}\b/gi;
const CLAUSE_SEPARATOR = /[,;()\n]|\s[-–—]\s/;
const LETTERS_OR_DIGITS = /[a-z]+|\d+/g;

function splitTokens(query: string): Token[] {
  const clauses = query
    .replace(BRACKETED_REMARK, ',')
    .replace(TWO_LETTER_SUFFIX, '')
    .replace(/\bc\/o\b/gi, 'presso')
    .replace(/\bgb\b/gi, 'g.b.')
    .split(CLAUSE_SEPARATOR);
  return clauses.flatMap((clause, clauseIndex) =>
    clause.split('.').flatMap((part, partIndex, parts) => {
      const texts = normalizeText(part).match(LETTERS_OR_DIGITS) ?? [];
      return texts.map((text, index) => ({
        text,
        clauseIndex,
        isAbbreviated: index === texts.length - 1 && partIndex < parts.length - 1,
      }));
    }),
  );
}

function expandAbbreviations(tokens: Token[]): Token[] {
  const expanded: Token[] = [];
  for (const token of tokens) {
    const previous = expanded.at(-1);
    const contraction = previous && WORD_BY_ABBREVIATION.get(previous.text + token.text);
    if (contraction && token.text.length > 1 && (previous.isAbbreviated || expanded.length === 1)) {
      previous.text = contraction;
      previous.isAbbreviated = false;
    } else {
      expanded.push({ ...token, text: WORD_BY_ABBREVIATION.get(token.text) ?? token.text });
    }
  }
  // Anywhere but at the start, "v." is an initial or a numeral.
  const firstWord = expanded.find(({ text }) => !startsWithDigit(text) && text !== 'roma');
  if (firstWord?.text === 'v') {
    firstWord.text = 'via';
    firstWord.isAbbreviated = false;
  }
  return expanded;
}

export function tokenizeQuery(query: string): QueryWord[] {
  return expandAbbreviations(splitTokens(query)).map((token, index, tokens) => {
    const { text, isAbbreviated, clauseIndex } = token;
    const next = tokens[index + 1];
    return {
      text,
      isAbbreviated,
      clauseIndex,
      bigram: next && text + next.text,
      isStreetType: STREET_TYPES.has(text),
      isStopWord: STOP_WORDS.has(text),
      isDigits: startsWithDigit(text),
      isLast: next === undefined,
    };
  });
}
