import { parseWords, tokenizeText } from './parse-words';
import type { LanguageIndex } from './search-index';

const BRAND_TOKEN_COUNTS = [2, 1];

/** Returns the first brand in `tokens` that has a usual pack. `end` is exclusive. */
function findBrand(tokens: string[], { lexicon }: LanguageIndex) {
  for (let start = 0; start < tokens.length; start++) {
    for (const tokenCount of BRAND_TOKEN_COUNTS) {
      const end = start + tokenCount;
      const name = tokens.slice(start, end).join(' ');
      const packTerm = lexicon.brands.get(name);
      if (packTerm) return { name, packTerm, start, end };
    }
  }
  return undefined;
}

/**
 * Replaces a brand with what the other tokens leave unsaid: "Peroni" becomes "bottiglia di birra",
 * "tappo Peroni" becomes "tappo di birra", and "birra Peroni" becomes "birra".
 */
export function expandBrand(tokens: string[], index: LanguageIndex): string[] {
  const brand = findBrand(tokens, index);
  if (!brand) return tokens;
  const { lexicon, termWords } = index;
  const leadingTokens = tokens.slice(0, brand.start);
  const trailingTokens = tokens.slice(brand.end);
  const nounClasses = parseWords([...leadingTokens, ...trailingTokens], lexicon)
    .filter(({ role }) => role === 'noun')
    .map(({ text }) => lexicon.nounClasses.get(text));
  const hasProduct = nounClasses.includes(undefined);
  // A word of the catalogue, such as "limoncello", keeps its own meaning outside a container.
  if (termWords.has(brand.name) && (hasProduct || !nounClasses.includes('container')))
    return tokens;
  if (hasProduct) return [...leadingTokens, ...trailingTokens];

  const packTokens = tokenizeText(brand.packTerm).filter(
    (token) => nounClasses.length === 0 || !lexicon.nounClasses.has(token),
  );
  return [...leadingTokens, ...packTokens, ...trailingTokens];
}
