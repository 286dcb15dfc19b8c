import { findLines, LINE_BREAK, type LineList } from './line-list';

const MIN_CORRECTED_LENGTH = 4;

type Edit = 'transposition' | 'doubling' | 'insertion' | 'substitution';

/** Below these lengths, an edit of each kind turns too many real words into other real words. */
const MIN_CONFIDENT_LENGTH: Record<Edit, number> = {
  transposition: 4,
  doubling: 4,
  insertion: 5,
  substitution: 6,
};

export interface Correction {
  text: string;
  /** True if the typed text may as well be a different word that the catalogue lacks. */
  isUncertain: boolean;
}

/** Returns the single edit between `first` and `second`, or null if their distance is not 1. */
function classifyEdit(first: string, second: string): Edit | null {
  if (first.length > second.length) return classifyEdit(second, first);
  if (second.length - first.length > 1 || first === second) return null;
  let index = 0;
  while (first[index] === second[index]) index++;

  if (first.length < second.length) {
    if (first.slice(index) !== second.slice(index + 1)) return null;
    return second[index] === second[index - 1] ? 'doubling' : 'insertion';
  }
  if (first.slice(index + 2) !== second.slice(index + 2)) return null;
  if (first[index + 1] === second[index + 1]) return 'substitution';
  const isSwapped = first[index] === second[index + 1] && first[index + 1] === second[index];
  return isSwapped ? 'transposition' : null;
}

/** Returns the lines of `list` that are one edit from `text`. */
export function findCorrections(list: LineList, text: string): Correction[] {
  if (text.length < MIN_CORRECTED_LENGTH) return [];
  // One edit leaves intact either the text before the middle character or the text after it.
  const middle = Math.floor(text.length / 2);
  const candidates = findLines(list, LINE_BREAK + text.slice(0, middle)).concat(
    findLines(list, text.slice(middle + 1) + LINE_BREAK),
  );
  const corrections = new Map<string, Correction>();
  for (const candidate of candidates) {
    const edit = classifyEdit(text, candidate);
    if (!edit) continue;
    const isUncertain = text.length < MIN_CONFIDENT_LENGTH[edit];
    corrections.set(candidate, { text: candidate, isUncertain });
  }
  return Array.from(corrections.values());
}
