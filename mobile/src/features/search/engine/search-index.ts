import type { Catalogue } from '@dove-va/content/src/bundle-schema';
import type { CatalogueCase, CatalogueItem } from '@dove-va/content/src/items/item-schema';
import type { StreamId } from '@dove-va/content/src/streams/stream-id';
import type { Language } from '@dove-va/contract/src/language';
import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { buildLexicon, isPreposition, listVocabularyWords, type Lexicon } from './lexicon';
import { joinLines, type LineList } from './line-list';
import type { CaseCondition } from './select-case';

/** Prefix of a negated word in the postings, so that "senza mercurio" never matches "mercurio". */
export const NEGATION_PREFIX = '!';

const FREQUENCIES_DESCENDING = [3, 2, 1];

/** A name, synonym or keyword. */
export interface Term {
  /** Normalized. */
  text: string;
  item: CatalogueItem;
  /** The case that the term selects; null for a term of the whole item. */
  caseIndex: number | null;
  streamId: StreamId;
  language: Language;
  isName: boolean;
  /** The noun that says what the thing is: "tappo" in "tappo del latte", "cap" in "milk cap". */
  head: string;
  /** Excludes function words. */
  wordCount: number;
}

export interface LanguageIndex {
  language: Language;
  lexicon: Lexicon;
  termsByText: Map<string, Term>;
  /** The terms that contain each word. */
  postings: Map<string, Term[]>;
  /** The keys of `termsByText`: commoner items first, then names before other terms. */
  termList: LineList;
  /** The words that a typo or a half-typed word can stand for. */
  wordList: LineList;
  /** Filled on demand, since most cases are never compared with a query. */
  conditionCache: Map<CatalogueCase, CaseCondition>;
}

export type SearchIndex = Record<Language, LanguageIndex>;

/** Adds `term` to the postings of each of its words, and sets its `head` and `wordCount`. */
function indexWords(term: Term, lexicon: Lexicon, postings: Map<string, Term[]>): void {
  let isHeadFinal = false;
  let isNegated = false;
  for (const word of term.text.split(' ')) {
    const functionClass = lexicon.functionWords.get(word);
    if (functionClass) {
      if (functionClass === 'negation') isNegated = true;
      if (isPreposition(functionClass) && term.head) isHeadFinal = true;
      continue;
    }
    const key = isNegated ? NEGATION_PREFIX + word : word;
    const terms = postings.get(key);
    if (terms) terms.push(term);
    else postings.set(key, [term]);

    term.wordCount++;
    if (!isHeadFinal && !isNegated) {
      term.head = word;
      isHeadFinal = term.language === 'it';
    }
    isNegated = false;
  }
}

function buildLanguageIndex({ items, vocabulary }: Catalogue, language: Language): LanguageIndex {
  const lexicon = buildLexicon(vocabulary, language);
  const termsByText = new Map<string, Term>();
  const postings = new Map<string, Term[]>();

  function addTerm(rawText: string, item: CatalogueItem, caseIndex: number | null): void {
    const { streamId } = item.cases[caseIndex ?? 0] ?? item.cases[0];
    const isName = rawText === item.name[language];
    const text = normalizeText(rawText);
    const term = { text, item, caseIndex, streamId, language, isName, head: '', wordCount: 0 };
    termsByText.set(text, term);
    indexWords(term, lexicon, postings);
  }

  for (const frequency of FREQUENCIES_DESCENDING) {
    const group = items.filter((item) => item.frequency === frequency);
    for (const item of group) addTerm(item.name[language], item, null);
    for (const item of group) {
      item.synonyms[language].forEach((text) => addTerm(text, item, null));
      item.keywords?.[language].forEach((text) => addTerm(text, item, null));
      item.cases.forEach(({ keywords }, caseIndex) => {
        keywords?.[language].forEach((text) => addTerm(text, item, caseIndex));
      });
    }
  }

  const termList = joinLines(termsByText.keys());
  const wordList = joinLines(
    new Set([...postings.keys(), ...listVocabularyWords(vocabulary, language)]),
  );
  return {
    language,
    lexicon,
    termsByText,
    postings,
    termList,
    wordList,
    conditionCache: new Map(),
  };
}

export function buildSearchIndex(catalogue: Catalogue): SearchIndex {
  return { it: buildLanguageIndex(catalogue, 'it'), en: buildLanguageIndex(catalogue, 'en') };
}

/** Returns the index of `language`, then the index of the other language. */
export function orderIndexes(
  index: SearchIndex,
  language: Language,
): [LanguageIndex, LanguageIndex] {
  return language === 'it' ? [index.it, index.en] : [index.en, index.it];
}
