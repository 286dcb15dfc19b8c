import type { Language } from '@dove-va/contract/src/language';
import { findLines, LINE_START } from './line-list';
import { Tier, type Match } from './match';
import { isKnownWord, type Query } from './parse-query';
import {
  findTerm,
  findTermsWithWord,
  orderIndexes,
  type LanguageIndex,
  type SearchIndex,
} from './search-index';
import { findCorrections } from './spelling';
import type { Term } from './term';

/** A shorter last word counts as half typed even if it is a word: "can" may become "candle". */
const MIN_COMPLETE_WORD_LENGTH = 4;
/** From this length a whole word outranks a half-typed one: "fur coat" before "furniture". */
const MIN_WHOLE_WORD_LENGTH = 3;
/** An item often has several matching terms, so a scan reads this many lines for each result. */
const LINES_PER_RESULT = 3;

/** Above any score of an inflected match. The longer of two literal matches wins. */
const LITERAL_SCORE = 1000;

type MatchRank = Pick<Match, 'tier' | 'score' | 'isApproximate'>;

/** Returns true for "hypodermic", which one item has, and false for "hot". */
function isUniqueToItem(word: string, index: LanguageIndex): boolean {
  return findTermsWithWord(word, index).every(
    ({ item }, _, [firstTerm]) => item === firstTerm?.item,
  );
}

/** Classifies the occurrence of `text` in `term`. */
function classifyOccurrence(
  text: string,
  term: Term,
  isLastWordComplete: boolean,
  index: LanguageIndex,
): MatchRank {
  if (term.text === text)
    return { tier: Tier.exact, score: LITERAL_SCORE + text.length, isApproximate: false };
  const paddedTermText = ` ${term.text} `;
  const offset = paddedTermText.indexOf(` ${text}`);
  const hasWholeWords = paddedTermText.includes(` ${text} `);
  if (offset === -1 || (isLastWordComplete && !hasWholeWords)) {
    return { tier: Tier.fragment, score: Number(offset === 0), isApproximate: true };
  }
  if (isLastWordComplete && !` ${text} `.includes(` ${term.head} `)) {
    const isConfident =
      text.includes(' ') || (offset === 0 && (term.isName || isUniqueToItem(text, index)));
    return { tier: Tier.modifier, score: 0, isApproximate: !isConfident };
  }
  return {
    tier: offset === 0 ? Tier.prefix : Tier.substring,
    score: Number(hasWholeWords && text.length >= MIN_WHOLE_WORD_LENGTH),
    isApproximate: false,
  };
}

function isCompleteWord(word: string, index: LanguageIndex): boolean {
  return (
    word.length >= MIN_COMPLETE_WORD_LENGTH &&
    !index.lexicon.functionWords.has(word) &&
    isKnownWord(word, index)
  );
}

/**
 * Returns the terms that equal, start with or contain the normalized `text`. Term lists are in
 * ranking order, so the scan stops once `itemLimit` items have a confident match.
 */
export function matchText(
  text: string,
  index: SearchIndex,
  language: Language,
  itemLimit: number,
): Match[] {
  const lastWord = text.slice(text.lastIndexOf(' ') + 1);
  const isComplete = {
    it: isCompleteWord(lastWord, index.it),
    en: isCompleteWord(lastWord, index.en),
  };
  const matches = new Map<Term, Match>();
  const confidentItemIds = new Set<string>();

  function addMatch(termText: string, languageIndex: LanguageIndex): void {
    const term = findTerm(termText, languageIndex);
    if (!term || matches.has(term)) return;
    const { tier, score, isApproximate } = classifyOccurrence(
      text,
      term,
      isComplete[language] || isComplete[term.language],
      languageIndex,
    );
    if (tier !== Tier.exact && confidentItemIds.has(term.item.id)) return;
    matches.set(term, { term, caseIndex: term.caseIndex, tier, score, isApproximate });
    if (tier <= Tier.substring) confidentItemIds.add(term.item.id);
  }

  const indexes = orderIndexes(index, language).filter(({ termList }) => termList.includes(text));
  for (const languageIndex of indexes) addMatch(text, languageIndex);
  for (const fragment of [LINE_START + text, ` ${text}`, text]) {
    for (const languageIndex of indexes) {
      const lineLimit = (itemLimit - confidentItemIds.size) * LINES_PER_RESULT;
      for (const termText of findLines(languageIndex.termList, fragment, lineLimit)) {
        if (confidentItemIds.size < itemLimit) addMatch(termText, languageIndex);
      }
    }
  }
  return Array.from(matches.values());
}

/** Returns the terms that are one edit from the whole query. */
export function matchOneEdit({ text, words, language }: Query, index: SearchIndex): Match[] {
  const hasOnlyRealWords = words.every((word) => word.isKnown);
  return orderIndexes(index, language).flatMap((languageIndex) =>
    findCorrections(languageIndex.termList, text).flatMap((correction) => {
      const term = findTerm(correction.text, languageIndex);
      if (!term || (correction.isUncertain && term.language !== language)) return [];
      const differsInSpacing = correction.text.replaceAll(' ', '') === text.replaceAll(' ', '');
      const isOtherWord = hasOnlyRealWords && !differsInSpacing;
      return {
        term,
        caseIndex: term.caseIndex,
        tier: isOtherWord ? Tier.fragment : Tier.oneEdit,
        score: 0,
        isApproximate: isOtherWord || correction.isUncertain,
      };
    }),
  );
}
