import type { Language } from '@dove-va/contract/src/language';
import { rankMatches, Tier, type Match } from './match';
import { matchOneEdit, matchText } from './match-text';
import { matchWords } from './match-words';
import { isNonWasteQuery, parseQuery, type Query } from './parse-query';
import { isNominal } from './parse-words';
import { correctUnknownWords, generalizeHead, joinCompounds } from './rewrite-query';
import type { LanguageIndex, SearchIndex } from './search-index';
import type { Correction } from './spelling';

const MIN_NON_WASTE_LENGTH = 3;

/** Returns the query from its first meaningful word on: "bott" for "dove butto la bott". */
function stripQuestion({ text, words: [firstWord] }: Query): string {
  if (!firstWord || firstWord.isNegated) return text;
  return text.slice(Math.max(` ${text} `.indexOf(` ${firstWord.text} `), 0));
}

function matchRewrites(rewrites: Correction[], language: Language, index: SearchIndex): Match[] {
  return rewrites.flatMap(({ text, isUncertain }) => {
    const query = parseQuery(text, index, language);
    if (isNonWasteQuery(query, index)) return [];
    // An uncertain rewrite that also matches only approximately is a coincidence.
    return matchWords(query, index)
      .filter((match) => !isUncertain || isConfident(match))
      .map((match) => ({
        ...match,
        tier: Tier.words,
        isApproximate: match.isApproximate || isUncertain,
      }));
  });
}

/**
 * Filters the matches of a query that names no waste. An exact term stays, and a name that the
 * query starts becomes a suggestion, since "cane" may be on its way to "canestro".
 */
function filterNonWasteMatches(
  matches: Match[],
  text: string,
  { language, lexicon }: LanguageIndex,
): Match[] {
  return matches.flatMap((match) => {
    const isOwnLanguage = match.term.language === language;
    if (match.tier === Tier.exact && (isOwnLanguage || !lexicon.nonWasteWords.has(text)))
      return match;
    const startsName = isOwnLanguage && match.term.isName && match.term.text.startsWith(text);
    return startsName ? { ...match, isApproximate: true } : [];
  });
}

/** Returns true for "farm" under the Italian interface, where it is the start of "farmaci". */
function isStartOfOtherWord(query: Query, matches: Match[], language: Language): boolean {
  if (query.language === language && query.text.length >= MIN_NON_WASTE_LENGTH) return false;
  return matches.some(({ tier, term }) => tier === Tier.prefix && term.language === language);
}

function isConfident(match: Match): boolean {
  return !match.isApproximate;
}

/**
 * Returns true for "destino" and "cestino": no noun of the query is in the catalogue, and an
 * uncertain correction reaches neither an item's name nor a term with the same initial.
 */
function isCoincidence({ term, isApproximate }: Match, { words }: Query): boolean {
  if (!isApproximate || (term.isName && term.wordCount === 1)) return false;
  return words
    .filter(isNominal)
    .every(
      (word) =>
        word.isNonWaste ||
        (!word.isKnown && word.text[0] !== term.text[0] && word.text[0] !== term.head[0]),
    );
}

/** Runs the matchers from the strictest to the loosest, and stops once the query is understood. */
function collectMatches(
  query: Query,
  index: SearchIndex,
  language: Language,
  itemLimit: number,
): Match[] {
  const texts = Array.from(new Set([query.text, stripQuestion(query)]));
  const matches = texts.flatMap((text) => matchText(text, index, language, itemLimit));
  const isPartOfTerm = matches.some(({ tier }) => tier <= Tier.substring);
  const hasPartialWord = isPartOfTerm && query.words.some((word) => !word.isKnown);
  if (!hasPartialWord) matches.push(...matchWords(query, index));

  if (isNonWasteQuery(query, index) && !isStartOfOtherWord(query, matches, language)) {
    return filterNonWasteMatches(matches, query.text, index[language]);
  }
  if (matches.some(({ tier }) => tier <= Tier.substring)) return matches;

  const corrections = [...joinCompounds(query, index), ...correctUnknownWords(query, index)];
  const correctedMatches = [
    ...matchOneEdit(query, index),
    ...matchRewrites(corrections, query.language, index),
  ].filter((match) => !isCoincidence(match, query));
  // A certain correction may reveal a danger, so its suggestions replace those of the typed text.
  const isCorrected =
    corrections.some(({ isUncertain }) => !isUncertain) && correctedMatches.length > 0;
  const allMatches = [
    ...matches.filter((match) => !isCorrected || isConfident(match)),
    ...correctedMatches,
  ];
  if (allMatches.some(isConfident)) return allMatches;
  const genericMatches = matchRewrites(generalizeHead(query), query.language, index);
  return [...rankMatches(genericMatches, language).slice(0, 1), ...allMatches];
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
  const matches = collectMatches(query, index, language, itemLimit);
  // Beside a confident answer, items that share only some of the words are noise.
  const relevantMatches = matches.some(isConfident)
    ? matches.filter((match) => isConfident(match) || match.tier !== Tier.words)
    : matches;
  return rankMatches(relevantMatches, language);
}
