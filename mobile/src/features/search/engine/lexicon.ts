import type {
  QualifierDefinition,
  Vocabulary,
  WordClass,
} from '@dove-va/content/src/search/vocabulary-schema';
import type { Language } from '@dove-va/contract/src/language';
import { listModifierForms, listNounForms } from './inflections';
import { normalizeTerm } from './normalize-term';

const FUNCTION_CLASSES = [
  'stop',
  'preposition',
  'purpose',
  'relativePronoun',
  'contents',
  'destination',
  'conjunction',
  'negation',
] as const;
const NOUN_CLASSES = ['container', 'outerPack', 'part', 'shape'] as const;

export type NounClass = (typeof NOUN_CLASSES)[number];
export type FunctionClass = (typeof FUNCTION_CLASSES)[number];

export interface Qualifier extends QualifierDefinition {
  id: string;
  /** Its words in the lexicon's language, normalized and inflected. */
  forms: string[];
}

/** The vocabulary of one language, keyed by normalized word or phrase. */
export interface Lexicon {
  functionWords: Map<string, FunctionClass>;
  qualifiers: Map<string, Qualifier>;
  qualifiersById: Map<string, Qualifier>;
  /** The ids of the qualifiers that a word hints at. */
  hints: Map<string, string[]>;
  neutralWords: Set<string>;
  /** The term for the usual pack of each brand; '' for a brand of many products. */
  brands: Map<string, string>;
  bulkContainers: Set<string>;
  nounClasses: Map<string, NounClass>;
  /** Not inflected: look words up with `findNumberForms`. */
  nonWasteWords: Set<string>;
  /** Not inflected: look words up with `findNumberForms`. */
  synonyms: Map<string, string[]>;
}

export function isPreposition(functionClass: FunctionClass | undefined): boolean {
  return (
    functionClass === 'preposition' || functionClass === 'purpose' || functionClass === 'contents'
  );
}

function indexSynonyms(groups: string[][]): Map<string, string[]> {
  const synonyms = new Map<string, string[]>();
  for (const group of groups) {
    const words = group.map(normalizeTerm);
    for (const word of words) synonyms.set(word, words.concat(synonyms.get(word) ?? []));
  }
  return synonyms;
}

function indexBrands({ brands }: Vocabulary, language: Language): Map<string, string> {
  const packTerms = new Map<string, string>();
  for (const { names, packTerm } of brands) {
    for (const name of names) packTerms.set(normalizeTerm(name), packTerm?.[language] ?? '');
  }
  return packTerms;
}

export function buildLexicon(vocabulary: Vocabulary, language: Language): Lexicon {
  const listWords = (wordClass: WordClass) =>
    vocabulary.wordClasses[wordClass][language].map(normalizeTerm);
  const inflectNoun = (word: string) => listNounForms(word, language);
  const inflectModifier = (word: string) => listModifierForms(word, language);

  const functionWords = new Map<string, FunctionClass>();
  for (const wordClass of FUNCTION_CLASSES) {
    for (const word of listWords(wordClass)) functionWords.set(word, wordClass);
  }

  const nounClasses = new Map<string, NounClass>();
  for (const wordClass of NOUN_CLASSES) {
    for (const word of listWords(wordClass).flatMap(inflectNoun)) nounClasses.set(word, wordClass);
  }

  const qualifiers = new Map<string, Qualifier>();
  const qualifiersById = new Map<string, Qualifier>();
  const hints = new Map<string, string[]>();
  for (const [id, definition] of Object.entries(vocabulary.qualifiers)) {
    const forms = definition.words[language].map(normalizeTerm).flatMap(inflectModifier);
    const qualifier = { id, forms, ...definition };
    qualifiersById.set(id, qualifier);
    for (const form of forms) qualifiers.set(form, qualifier);
    const hintForms = definition.hints?.[language].map(normalizeTerm).flatMap(inflectModifier);
    for (const form of hintForms ?? []) hints.set(form, [id, ...(hints.get(form) ?? [])]);
  }

  return {
    functionWords,
    qualifiers,
    qualifiersById,
    neutralWords: new Set(listWords('neutral').flatMap(inflectModifier)),
    hints,
    brands: indexBrands(vocabulary, language),
    bulkContainers: new Set(listWords('bulkContainer').flatMap(inflectNoun)),
    nounClasses,
    nonWasteWords: new Set(vocabulary.nonWasteWords[language].map(normalizeTerm)),
    synonyms: indexSynonyms(vocabulary.wordSynonyms[language]),
  };
}

/** Returns the single words that qualify or link nouns, normalized and as listed. */
export function listVocabularyWords(
  { qualifiers, wordClasses }: Vocabulary,
  language: Language,
): string[] {
  return Object.values(qualifiers)
    .flatMap(({ words }) => words[language])
    .concat(wordClasses.neutral[language], wordClasses.preposition[language])
    .map(normalizeTerm)
    .filter((word) => !word.includes(' '));
}

/** Returns the qualifiers that single words of the normalized `text` name. */
export function findQualifiers(text: string, { qualifiers }: Lexicon): Qualifier[] {
  return text
    .split(' ')
    .map((word) => qualifiers.get(word))
    .filter((qualifier) => qualifier !== undefined);
}
