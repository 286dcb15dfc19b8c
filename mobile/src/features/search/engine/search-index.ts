import type { Catalogue } from '@dove-va/content/src/bundle-schema';
import type { CatalogueCase, CatalogueItem } from '@dove-va/content/src/items/item-schema';
import type { Language } from '@dove-va/contract/src/language';
import { buildLexicon, listVocabularyWords, type Lexicon } from './lexicon';
import { findLines, joinLines, type LineList } from './line-list';
import { normalizeTerm } from './normalize-term';
import type { CaseCondition } from './select-case';
import { parseTerm, type Term, type TermSource } from './term';

const FREQUENCIES_DESCENDING = [3, 2, 1];

/** The caches fill on demand, so that the first search parses only the terms that it meets. */
export interface LanguageIndex {
  language: Language;
  lexicon: Lexicon;
  /** Keyed by normalized term. */
  termSources: Map<string, TermSource>;
  /** The keys of `termSources`: commoner items first, then names before other terms. */
  termList: LineList;
  /** Every word of every term. */
  termWords: Set<string>;
  /** The words that a typo or a half-typed word can stand for. */
  wordList: LineList;
  termCache: Map<string, Term>;
  postingCache: Map<string, Term[]>;
  conditionCache: Map<CatalogueCase, CaseCondition>;
}

function collectTermSources(items: CatalogueItem[], language: Language): Map<string, TermSource> {
  const sources = new Map<string, TermSource>();
  function addTerms(texts: string[], source: TermSource): void {
    texts.forEach((text) => sources.set(normalizeTerm(text), source));
  }

  for (const frequency of FREQUENCIES_DESCENDING) {
    const group = items.filter((item) => item.frequency === frequency);
    for (const item of group)
      addTerms([item.name[language]], { item, caseIndex: null, isName: true });
    for (const item of group) {
      const itemTerms = item.synonyms[language].concat(item.keywords?.[language] ?? []);
      addTerms(itemTerms, { item, caseIndex: null, isName: false });
      item.cases.forEach(({ keywords }, caseIndex) => {
        if (keywords) addTerms(keywords[language], { item, caseIndex, isName: false });
      });
    }
  }
  return sources;
}

function buildLanguageIndex({ items, vocabulary }: Catalogue, language: Language): LanguageIndex {
  const termSources = collectTermSources(items, language);
  const texts = Array.from(termSources.keys());
  const termWords = new Set(texts.join(' ').split(' '));
  const otherWords = listVocabularyWords(vocabulary, language).filter(
    (word) => !termWords.has(word),
  );
  return {
    language,
    lexicon: buildLexicon(vocabulary, language),
    termSources,
    termList: joinLines(texts),
    termWords,
    wordList: joinLines(Array.from(termWords).concat(otherWords)),
    termCache: new Map(),
    postingCache: new Map(),
    conditionCache: new Map(),
  };
}

export type SearchIndex = Record<Language, LanguageIndex>;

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

/** Returns the term whose normalized text is `text`. */
export function findTerm(text: string, index: LanguageIndex): Term | undefined {
  const cachedTerm = index.termCache.get(text);
  if (cachedTerm) return cachedTerm;
  const source = index.termSources.get(text);
  if (!source) return undefined;
  const term = parseTerm(text, source, index.language, index.lexicon);
  index.termCache.set(text, term);
  return term;
}

/** Returns the terms that have the whole `word`, negated or not. */
export function findTermsWithWord(word: string, index: LanguageIndex): Term[] {
  if (!index.termWords.has(word) || index.lexicon.functionWords.has(word)) return [];
  const terms =
    index.postingCache.get(word) ??
    findLines(index.termList, ` ${word} `).flatMap((text) => findTerm(text, index) ?? []);
  index.postingCache.set(word, terms);
  return terms;
}
