import { findLines, LINE_END, LINE_START, type LineList } from './line-list';

const MIN_CORRECTED_LENGTH = 4;
const MIN_PAIR_OMISSION_LENGTH = 9;

type Edit = 'transposition' | 'doubling' | 'omission' | 'insertion' | 'substitution';

/** Below these lengths, an edit of each kind turns too many real words into other real words. */
const MIN_CONFIDENT_LENGTH: Record<Edit, number> = {
  transposition: 4,
  doubling: 4,
  omission: 6,
  insertion: 8,
  substitution: 8,
};

export interface Correction {
  text: string;
  /** True if the typed text may as well be a different word that the catalogue lacks. */
  isUncertain: boolean;
}

function findFirstDifference(typed: string, intended: string): number {
  let index = 0;
  while (index < typed.length && typed[index] === intended[index]) index++;
  return index;
}

/** Returns the single edit that turned `intended` into `typed`, or null if there is none. */
function classifyEdit(typed: string, intended: string): Edit | null {
  if (typed.length > intended.length) {
    const inverseEdit = classifyEdit(intended, typed);
    return inverseEdit === 'omission' ? 'insertion' : inverseEdit;
  }
  if (intended.length - typed.length > 1 || typed === intended) return null;
  const index = findFirstDifference(typed, intended);

  if (typed.length < intended.length) {
    if (typed.slice(index) !== intended.slice(index + 1)) return null;
    return intended[index] === intended[index - 1] ? 'doubling' : 'omission';
  }
  if (typed.slice(index + 2) !== intended.slice(index + 2)) return null;
  if (typed[index + 1] === intended[index + 1]) return 'substitution';
  const isSwapped = typed[index] === intended[index + 1] && typed[index + 1] === intended[index];
  return isSwapped ? 'transposition' : null;
}

/** An edit at one position leaves intact the text before or after the middle character. */
function findSimilarLines(list: LineList, text: string): string[] {
  const middle = Math.floor(text.length / 2);
  return findLines(list, LINE_START + text.slice(0, middle)).concat(
    findLines(list, text.slice(middle + 1) + LINE_END),
  );
}

/** Returns the lines of `list` that are `word` plus two adjacent letters: "bagnosc(hi)uma". */
export function findPairOmissions(list: LineList, word: string): Correction[] {
  if (word.length < MIN_PAIR_OMISSION_LENGTH) return [];
  return findSimilarLines(list, word)
    .filter((line) => {
      const index = findFirstDifference(word, line);
      return line.length === word.length + 2 && line.slice(index + 2) === word.slice(index);
    })
    .map((text) => ({ text, isUncertain: true }));
}

/** Returns the lines of `list` that are one edit from `text`. */
export function findCorrections(list: LineList, text: string): Correction[] {
  if (text.length < MIN_CORRECTED_LENGTH) return [];
  const corrections = new Map<string, Correction>();
  for (const candidate of findSimilarLines(list, text)) {
    const edit = classifyEdit(text, candidate);
    if (!edit) continue;
    const isUncertain = text.length < MIN_CONFIDENT_LENGTH[edit] || text[0] !== candidate[0];
    corrections.set(candidate, { text: candidate, isUncertain });
  }
  return Array.from(corrections.values());
}

/** Returns what the Roman `word` could be in Italian: "birra" for "bira", "foglio" for "fojo". */
export function listStandardSpellings(word: string): string[] {
  return [word.replace(/([aeiou])r(?=[aeiou])/, '$1rr'), word.replace('j', 'gli')];
}
