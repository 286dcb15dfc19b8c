import type { Language } from '@dove-va/contract/src/language';
import { rankMatches, Tier, type Match } from './match';
import { matchOneEdit, matchText } from './match-text';
import { matchWords } from './match-words';
import { isNonWasteQuery, parseQuery, type Query } from './parse-query';
import { correctUnknownWords, joinCompounds } from './rewrite-query';
import type { SearchIndex } from './search-index';
import type { Correction } from './spelling';

/** Returns the query from its first meaningful word on: "bott" for "dove butto la bott". */
function stripQuestion({ text, words }: Query): string {
  const offset = words[0] ? ` ${text} `.indexOf(` ${words[0].text} `) : 0;
  return words[0]?.isNegated ? text : text.slice(Math.max(offset, 0));
}

function matchRewrite(
  { text, isUncertain }: Correction,
  language: Language,
  index: SearchIndex,
): Match[] {
  const query = parseQuery(text, index, language);
  if (isNonWasteQuery(query, index)) return [];
  return matchWords(query, index).map((match) => {
    // The other words of an exact term confirm a doubtful correction: "olio di semu".
    const isConfirmed = match.tier === Tier.exact && query.words.length > 1;
    const isApproximate = match.isApproximate || (isUncertain && !isConfirmed);
    return { ...match, tier: Tier.words, isApproximate };
  });
}

/** Keeps exact terms, and suggests the names that the word starts: "cane" may become "canestro". */
function restrictToNames(
  matches: Match[],
  { text }: Query,
  index: SearchIndex,
  language: Language,
): Match[] {
  return matches.flatMap((match) => {
    const { term, tier } = match;
    if (
      tier === Tier.exact &&
      (term.language === language ||
        term.wordCount > 1 ||
        !index[language].lexicon.nonWasteWords.has(text))
    )
      return match;
    const startsName =
      term.isName &&
      term.language === language &&
      term.item.name[language].toLowerCase().startsWith(text);
    return startsName ? { ...match, isApproximate: true } : [];
  });
}

/** Returns the best match of each item for `rawText`, best first. */
export function matchQuery(
  rawText: string,
  index: SearchIndex,
  language: Language,
  itemLimit: number,
): Match[] {
  const query = parseQuery(rawText, index, language);
  if (query.text === '') return [];

  const texts = Array.from(new Set([query.text, stripQuestion(query)]));
  const textMatches = texts.flatMap((text) => matchText(text, index, language, itemLimit));
  const isPartOfTerm = textMatches.some(({ tier }) => tier <= Tier.substring);
  const isHalfTypedTerm = isPartOfTerm && query.words.some((word) => !word.isKnown);
  if (isHalfTypedTerm) return rankMatches(textMatches, language);

  const matches = textMatches.concat(matchWords(query, index));
  if (isNonWasteQuery(query, index)) {
    return rankMatches(restrictToNames(matches, query, index, language), language);
  }
  if (isPartOfTerm || matches.some(({ tier }) => tier === Tier.exact))
    return rankMatches(matches, language);

  const rewrites = [...joinCompounds(query, index), ...correctUnknownWords(query, index)];
  const rewriteMatches = rewrites.flatMap((rewrite) =>
    matchRewrite(rewrite, query.language, index),
  );
  return rankMatches(matches.concat(matchOneEdit(query, index), rewriteMatches), language);
}
