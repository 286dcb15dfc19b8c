import type { Coordinates } from '@dove-va/contract/src/coordinates';
import { appendToGroup } from './collections';
import type { PlaceEntry } from './place-entries';
import { TermIndex } from './term-index';
import type { QueryWord } from './tokenize-query';

/** A neighbourhood or landmark typed beside a street. */
export interface Locality {
  /** One position for each place that has the name. */
  positions: Coordinates[];
  wordCount: number;
  /** False when the query ends part-way through the name. */
  isComplete: boolean;
}

/** A shorter name with a typo may be another town: Torino, Torrino. */
const MIN_TYPO_LENGTH = 8;

/** Finds place names among query words, regardless of spacing. */
export class LocalityIndex {
  private readonly names: TermIndex<Coordinates>;

  constructor(entries: PlaceEntry[]) {
    const positionsByName = new Map<string, Coordinates[]>();
    for (const { normalizedName, place } of entries) {
      appendToGroup(positionsByName, normalizedName.replaceAll(' ', ''), place);
    }
    // The city's own name says nothing about where a street is.
    positionsByName.delete('roma');
    positionsByName.delete('rome');
    this.names = new TermIndex(positionsByName);
  }

  /** Returns the longest place name that starts at `words[start]`. */
  findLocality(words: QueryWord[], start: number): Locality | undefined {
    let locality: Locality | undefined;
    let name = '';
    for (const [index, word] of words.slice(start).entries()) {
      name += word.text;
      const wordCount = index + 1;
      const isPrefix = this.names.hasPrefix(name);
      const canHaveTypo =
        !isPrefix && !locality && name.length >= MIN_TYPO_LENGTH && word.text !== 'roma';
      const positions = canHaveTypo ? this.names.findWithTypo(name) : this.names.findExact(name);
      if (positions.length > 0) {
        locality = { positions, wordCount, isComplete: true };
      } else if (isPrefix && word.isLast) {
        locality = { positions: this.names.findByPrefix(name), wordCount, isComplete: false };
      }
      if (!isPrefix) break;
    }
    return locality;
  }
}
