import type { CatalogueCase } from '@dove-va/content/src/items/item-schema';
import { listNounForms } from './inflections';
import type { Qualifier } from './lexicon';
import type { QueryWord } from './parse-query';
import { parseWords, tokenizeText } from './parse-words';
import type { LanguageIndex, Term } from './search-index';

/** Batteries and leftover contents outrank the material: "giocattolo di plastica a pile". */
const GROUP_WEIGHTS: Record<Qualifier['group'], number> = {
  power: 32,
  fill: 16,
  material: 4,
  origin: 4,
  soil: 3,
  condition: 3,
  size: 3,
};
const CONDITION_NOUN_WEIGHT = 8;
const TERM_CASE_WEIGHT = 2;

/** What selects a case: its qualifiers, and the nouns of its `when` text. */
export interface CaseCondition {
  qualifiers: Qualifier[];
  nouns: string[];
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
function weighWord({ qualifier, text, isContainer }: QueryWord, condition: CaseCondition): number {
  if (!qualifier) return !isContainer && condition.nouns.includes(text) ? CONDITION_NOUN_WEIGHT : 0;
  const weight = GROUP_WEIGHTS[qualifier.group];
  const rivals = condition.qualifiers.filter(({ group }) => group === qualifier.group);
  if (rivals.some(({ id }) => id === qualifier.id)) return weight;
  if (rivals.some(({ id }) => id === qualifier.broader)) return weight - 1;
  // A case lists only its typical materials, so another material is no evidence against it.
  return rivals.length > 0 && qualifier.group !== 'material' ? -weight : 0;
}

/** Selects the case that `extraWords`, the query words that `term` lacks, describe best. */
export function selectCase(
  term: Term,
  extraWords: QueryWord[],
  index: LanguageIndex,
): CaseSelection {
  let selection: CaseSelection = { caseIndex: term.caseIndex, caseWords: [] };
  if (term.item.cases.length === 1 || extraWords.length === 0) return selection;

  let bestWeight = 0;
  term.item.cases.forEach((itemCase, caseIndex) => {
    const condition = getCondition(itemCase, index);
    const caseWords: QueryWord[] = [];
    let caseWeight = caseIndex === term.caseIndex ? TERM_CASE_WEIGHT : 0;
    for (const word of extraWords) {
      const weight = weighWord(word, condition);
      caseWeight += weight;
      if (weight > 0) caseWords.push(word);
    }
    if (caseWeight > bestWeight) {
      bestWeight = caseWeight;
      selection = { caseIndex, caseWords };
    }
  });
  return selection;
}
