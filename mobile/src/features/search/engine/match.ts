import type { Language } from '@dove-va/contract/src/language';
import type { Term } from './term';

/** The ranking order: a lower tier comes first. */
export const Tier = {
  /** The term itself, or the term with other articles or in the other grammatical number. */
  exact: 0,
  prefix: 1,
  substring: 2,
  oneEdit: 3,
  words: 4,
  /** The query is in the term but lacks its head: "garden" for "garden hose". */
  modifier: 5,
  /** The query is only a run of letters inside a different word: "pila" for "pilates". */
  fragment: 6,
} as const;

export interface Match {
  term: Term;
  caseIndex: number | null;
  tier: (typeof Tier)[keyof typeof Tier];
  /** Orders the matches of one tier: higher is better. */
  score: number;
  isApproximate: boolean;
}

function compareMatches(first: Match, second: Match, language: Language): number {
  if (first.isApproximate !== second.isApproximate) return first.isApproximate ? 1 : -1;
  if (first.tier !== second.tier) return first.tier - second.tier;
  const scoreOrder = second.score - first.score;
  if (first.tier === Tier.words && scoreOrder !== 0) return scoreOrder;
  if (first.term.language !== second.term.language)
    return first.term.language === language ? -1 : 1;
  return (
    scoreOrder ||
    second.term.item.frequency - first.term.item.frequency ||
    Number(second.term.isName) - Number(first.term.isName)
  );
}

/** Returns the best match of each item, best first. Terms in `language` win within a tier. */
export function rankMatches(matches: Match[], language: Language): Match[] {
  const itemIds = new Set<string>();
  const rankedMatches: Match[] = [];
  for (const match of [...matches].sort((a, b) => compareMatches(a, b, language))) {
    if (!itemIds.has(match.term.item.id)) rankedMatches.push(match);
    itemIds.add(match.term.item.id);
  }
  return rankedMatches;
}
