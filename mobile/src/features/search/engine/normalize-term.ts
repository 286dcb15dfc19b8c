import { normalizeText } from '@dove-va/contract/src/normalize-text';

const NOT_LETTER_OR_SPACE = /[^a-z ]/;

/** Equals `normalizeText` for trimmed text, and is faster on the many terms of plain letters. */
export function normalizeTerm(text: string): string {
  const lowercaseText = text.toLowerCase();
  const isPlain = !NOT_LETTER_OR_SPACE.test(lowercaseText) && !text.includes('  ');
  return isPlain ? lowercaseText : normalizeText(text);
}
