import { STOP_WORDS, STREET_TYPES, SYNONYMS_BY_WORD } from './lexicon';
import { isRomanNumeral, SPELLINGS_BY_NUMERAL } from './numerals';

export interface Word {
  /** Normalized: lower-case letters, or digits. */
  text: string;
  /** `text` concatenated with the next word; undefined for the last word. */
  bigram: string | undefined;
  isStreetType: boolean;
  isStopWord: boolean;
  isDigits: boolean;
}

/** A word of the name of a street or place. */
export interface NameWord extends Word {
  synonyms: readonly string[];
  /** False for numerals, where one edit gives another name: Pio IX, Pio XI. */
  allowsTypo: boolean;
}

const NO_SYNONYMS: readonly string[] = [];

export function listSynonyms(text: string): readonly string[] {
  return SPELLINGS_BY_NUMERAL.get(text) ?? SYNONYMS_BY_WORD.get(text) ?? NO_SYNONYMS;
}

export function startsWithDigit(text: string): boolean {
  return /^\d/.test(text);
}

export function createNameWords(normalizedName: string): NameWord[] {
  return normalizedName.split(' ').map((text, index, texts) => {
    const nextText = texts[index + 1];
    const isDigits = startsWithDigit(text);
    return {
      text,
      bigram: nextText && text + nextText,
      isStreetType: index === 0 && STREET_TYPES.has(text),
      isStopWord: nextText !== undefined && STOP_WORDS.has(text),
      isDigits,
      synonyms: listSynonyms(text),
      allowsTypo: !isDigits && !isRomanNumeral(text),
    };
  });
}
