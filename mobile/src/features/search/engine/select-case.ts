import type { CatalogueCase, CatalogueItem } from '@dove-va/content/src/items/item-schema';
import { isKerbsideStream } from '@dove-va/content/src/streams/stream-id';
import { hasTermWord, type Candidate } from './candidate';
import { listNounForms } from './inflections';
import type { Lexicon, Qualifier } from './lexicon';
import type { QueryWord } from './parse-query';
import { parseWords, tokenizeText } from './parse-words';
import type { LanguageIndex } from './search-index';

/** Batteries and leftover contents outrank the material: "giocattolo di plastica a pile". */
const GROUP_WEIGHTS: Record<Qualifier['group'], number> = {
  hazard: 32,
  power: 32,
  fill: 16,
  material: 4,
  origin: 4,
  soil: 3,
  condition: 3,
  size: 4,
};
const CONDITION_NOUN_WEIGHT = 8;
const TERM_CASE_WEIGHT = 2;

/** What selects a case: its qualifiers, and the nouns of its `when` text. */
export interface CaseCondition {
  qualifiers: Qualifier[];
  nouns: string[];
  /** False if the qualifiers are read from `when`, which usually asks for more than they say. */
  isDeclared: boolean;
}

export interface CaseSelection {
  caseIndex: number | null;
  /** The query words that the selected case accounts for. */
  caseWords: QueryWord[];
}

function getCondition(
  itemCase: CatalogueCase,
  { language, lexicon, conditionCache }: LanguageIndex,
): CaseCondition {
  const cachedCondition = conditionCache.get(itemCase);
  if (cachedCondition) return cachedCondition;
  const words = parseWords(tokenizeText(itemCase.when?.[language] ?? ''), lexicon);
  const condition = {
    isDeclared: itemCase.qualifiers !== undefined,
    qualifiers:
      itemCase.qualifiers?.flatMap((id) => lexicon.qualifiersById.get(id) ?? []) ??
      words.flatMap((word) => word.qualifier ?? []),
    nouns: words.flatMap(({ role, text }) =>
      role === 'noun' ? listNounForms(text, language) : [],
    ),
  };
  conditionCache.set(itemCase, condition);
  return condition;
}

/** Returns a positive weight if `word` speaks for the case, a negative one if against it. */
function getWordWeight(
  { qualifier, text, nounClass }: QueryWord,
  condition: CaseCondition,
): number {
  if (!qualifier)
    return nounClass !== 'container' && condition.nouns.includes(text) ? CONDITION_NOUN_WEIGHT : 0;
  const weight = GROUP_WEIGHTS[qualifier.group] - (condition.isDeclared ? 0 : 1);
  const groupQualifiers = condition.qualifiers.filter(({ group }) => group === qualifier.group);
  if (groupQualifiers.some(({ id }) => id === qualifier.id)) return weight;
  if (groupQualifiers.some(({ id }) => id === qualifier.broader)) return weight - 1;
  // A case lists only its typical materials, so another material is no evidence against it.
  return groupQualifiers.length > 0 && qualifier.group !== 'material' ? -weight : 0;
}

/** Selects the case that `words` describe best. If they add nothing to the term, it decides. */
export function selectCase(
  candidate: Candidate,
  words: QueryWord[],
  index: LanguageIndex,
): CaseSelection {
  const { term } = candidate;
  const extraWords = words.filter(
    (word) => word.role !== 'neutral' && !hasTermWord(candidate, word),
  );
  let selection: CaseSelection = { caseIndex: term.caseIndex, caseWords: [] };
  if (term.item.cases.length === 1 || extraWords.length === 0) return selection;

  const conditions = term.item.cases.map((itemCase) => getCondition(itemCase, index));
  const isDecisive = (word: QueryWord) =>
    conditions.some((condition) => getWordWeight(word, condition) !== 0);
  if (!extraWords.some(isDecisive)) return selection;

  const weightedWords = words.filter((word) => word.qualifier || extraWords.includes(word));
  let bestWeight = 0;
  conditions.forEach((condition, caseIndex) => {
    const caseWords: QueryWord[] = [];
    let caseWeight = caseIndex === term.caseIndex ? TERM_CASE_WEIGHT : 0;
    for (const word of weightedWords) {
      const weight = getWordWeight(word, condition);
      caseWeight += weight;
      if (weight > 0 && (condition.isDeclared || !word.qualifier)) caseWords.push(word);
    }
    if (caseWeight > bestWeight) {
      bestWeight = caseWeight;
      selection = { caseIndex, caseWords };
    }
  });
  return selection;
}

/**
 * Returns the first case outside the kerbside streams that a word hints at: the full case for
 * "bomboletta nuova". A stated qualifier of the same group overrides the hint.
 */
export function selectHintedCase(
  candidate: Candidate,
  words: QueryWord[],
  { hints, qualifiersById }: Lexicon,
): CaseSelection | undefined {
  const isOverridden = (id: string) =>
    words.some(({ qualifier }) => qualifier?.group === qualifiersById.get(id)?.group);
  for (const word of words) {
    if (hasTermWord(candidate, word)) continue;
    const hintedIds = hints.get(word.text)?.filter((id) => !isOverridden(id));
    if (!hintedIds) continue;
    const caseIndex = candidate.term.item.cases.findIndex(
      ({ streamId, qualifiers }) =>
        !isKerbsideStream(streamId) && qualifiers?.some((id) => hintedIds.includes(id)),
    );
    if (caseIndex !== -1) return { caseIndex, caseWords: [word] };
  }
  return undefined;
}

/** Returns the index of the first case of `item` for its empty container, or null. */
export function findEmptyCase({ cases }: CatalogueItem): number | null {
  const caseIndex = cases.findIndex(({ qualifiers }) => qualifiers?.includes('empty'));
  return caseIndex === -1 ? null : caseIndex;
}
