import { findLines, LINE_END, LINE_START, type LineList } from './line-list';

const MIN_CORRECTED_LENGTH = 4;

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

/** Returns the single edit that turned `intended` into `typed`, or null if there is none. */
function classifyEdit(typed: string, intended: string): Edit | null {
  if (typed.length > intended.length) {
    const inverseEdit = classifyEdit(intended, typed);
    return inverseEdit === 'omission' ? 'insertion' : inverseEdit;
  }
  if (intended.length - typed.length > 1 || typed === intended) return null;
  let index = 0;
  while (typed[index] === intended[index]) index++;

  if (typed.length < intended.length) {
    if (typed.slice(index) !== intended.slice(index + 1)) return null;
    return intended[index] === intended[index - 1] ? 'doubling' : 'omission';
  }
  if (typed.slice(index + 2) !== intended.slice(index + 2)) return null;
  if (typed[index + 1] === intended[index + 1]) return 'substitution';
  const isSwapped = typed[index] === intended[index + 1] && typed[index + 1] === intended[index];
  return isSwapped ? 'transposition' : null;
}

/** Returns the lines of `list` that are one edit from `text`. */
export function findCorrections(list: LineList, text: string): Correction[] {
  if (text.length < MIN_CORRECTED_LENGTH) return [];
  // One edit leaves intact either the text before the middle character or the text after it.
  const middle = Math.floor(text.length / 2);
  const candidates = findLines(list, LINE_START + text.slice(0, middle)).concat(
    findLines(list, text.slice(middle + 1) + LINE_END),
  );
  const corrections = new Map<string, Correction>();
  for (const candidate of candidates) {
    const edit = classifyEdit(text, candidate);
    if (!edit) continue;
    const isUncertain = text.length < MIN_CONFIDENT_LENGTH[edit] || text[0] !== candidate[0];
    corrections.set(candidate, { text: candidate, isUncertain });
  }
  return Array.from(corrections.values());
}
