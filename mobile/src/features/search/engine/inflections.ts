import type { Language } from '@dove-va/contract/src/language';

type EndingPair = readonly [singular: string, plural: string];

interface Dictionary {
  has(word: string): boolean;
}

const MIN_INFLECTED_LENGTH = 3;

const NUMBER_ENDINGS: Record<Language, EndingPair[]> = {
  it: [
    ['o', 'i'],
    ['a', 'e'],
    ['e', 'i'],
    ['io', 'i'],
    ['co', 'chi'],
    ['go', 'ghi'],
    ['ca', 'che'],
    ['ga', 'ghe'],
    ['cia', 'ce'],
    ['gia', 'ge'],
    ['ama', 'ami'],
    ['mma', 'mmi'],
    ['cida', 'cidi'],
    ['uovo', 'uova'],
    ['osso', 'ossa'],
    ['ossi', 'ossa'],
    ['uolo', 'uola'],
  ],
  en: [
    ['', 's'],
    ['s', 'ses'],
    ['x', 'xes'],
    ['h', 'hes'],
    ['o', 'oes'],
    ['y', 'ies'],
    ['f', 'ves'],
    ['fe', 'ves'],
    ['mouse', 'mice'],
  ],
};

const ITALIAN_ENDING = /h?[aeio]$/;
const ITALIAN_ADJECTIVE_IN_E = /(le|nte|de|ne|re)$/;
const ITALIAN_SIZE_SUFFIX = /(ic|c|ol)?(in|ett|ell|on|ott|ucci|acci)[aeio]$/;
const ITALIAN_DIMINUTIVE_SUFFIX = /(?:in|ett)([aeio])$/;
const PARTICIPLE = { it: /.{3}[aiu]t[aeio]$/, en: /.{3}ed$/ };

function swapNumberEndings(word: string, language: Language): string[] {
  if (word.length < MIN_INFLECTED_LENGTH) return [];
  const forms: string[] = [];
  for (const [singular, plural] of NUMBER_ENDINGS[language]) {
    if (word.endsWith(singular)) forms.push(word.slice(0, word.length - singular.length) + plural);
    if (word.endsWith(plural)) forms.push(word.slice(0, -plural.length) + singular);
  }
  return forms;
}

/** Returns true for two nouns that only look like a singular and its plural. */
function isFalseItalianPair(word: string, form: string, dictionary: Dictionary): boolean {
  const stem = word.slice(0, -1);
  if (stem !== form.slice(0, -1)) return false;
  const endings = word.slice(-1) + form.slice(-1);
  const hasVelarStem = stem.endsWith('c') || stem.endsWith('g');
  // The plural of "pesca" is "pesche", not "pesce"; "latte" means milk more often than tins.
  if (endings === 'ae' || endings === 'ea') return hasVelarStem || stem === 'latt';
  // "tavole" is the plural of "tavola", not the singular of "tavoli".
  return (endings === 'ei' || endings === 'ie') && !hasVelarStem && dictionary.has(`${stem}a`);
}

/** Returns the entries of `dictionary` that are `word`, its singular or its plural. */
export function findNumberForms(
  word: string,
  language: Language,
  dictionary: Dictionary,
): string[] {
  const forms = swapNumberEndings(word, language).filter(
    (form) =>
      dictionary.has(form) && !(language === 'it' && isFalseItalianPair(word, form, dictionary)),
  );
  return dictionary.has(word) ? [word, ...forms] : forms;
}

/** Returns `noun` and every string that could be its singular or plural. */
export function listNounForms(noun: string, language: Language): string[] {
  return [noun, ...swapNumberEndings(noun, language)];
}

/** Returns the Italian `word` with every ending of gender and number. */
export function listGenderForms(word: string): string[] {
  const stem = word.replace(ITALIAN_ENDING, '');
  if (stem === word || word.length <= MIN_INFLECTED_LENGTH) return [word];
  const forms = [`${stem}o`, `${stem}a`, `${stem}e`, stem.endsWith('i') ? stem : `${stem}i`];
  return stem.endsWith('c') || stem.endsWith('g') ? [...forms, `${stem}hi`, `${stem}he`] : forms;
}

/** Inflects a vocabulary entry. Italian nouns stay as listed: "latte" and "rami" are not metals. */
export function listModifierForms(word: string, language: Language): string[] {
  if (language === 'en') return listNounForms(word, language);
  if (word.endsWith('o')) return listGenderForms(word);
  return ITALIAN_ADJECTIVE_IN_E.test(word) ? [word, `${word.slice(0, -1)}i`] : [word];
}

/** Returns the nouns of which the Italian `word` could be a diminutive or an augmentative. */
export function listBaseNouns(word: string): string[] {
  const stem = word.replace(ITALIAN_SIZE_SUFFIX, '');
  if (stem === word || stem.length < MIN_INFLECTED_LENGTH) return [];
  return listGenderForms(`${stem}o`);
}

/** Returns "forchette" for "forchettine", and "bicchiero" and "bicchiere" for "bicchierino". */
export function listDiminutiveBases(word: string): string[] {
  const base = word.replace(ITALIAN_DIMINUTIVE_SUFFIX, '$1');
  if (base === word || base.length <= MIN_INFLECTED_LENGTH) return [];
  return base.endsWith('o') ? [base, `${base.slice(0, -1)}e`] : [base];
}

/** Returns true if `word` has the ending of a regular past participle. */
export function isParticiple(word: string, language: Language): boolean {
  return PARTICIPLE[language].test(word);
}
