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

export class LocalityIndex {
  private readonly names: TermIndex<Coordinates>;

  constructor(entries: PlaceEntry[]) {
    const positionsByName = new Map<string, Coordinates[]>();
    for (const entry of entries) appendToGroup(positionsByName, entry.normalizedName, entry.place);
    // The city's own name says nothing about where a street is.
    positionsByName.delete('roma');
    positionsByName.delete('rome');
    this.names = new TermIndex(positionsByName);
  }

  /** Returns the longest place name that starts at `words[start]`. */
  findLocality(words: QueryWord[], start: number): Locality | undefined {
    let locality: Locality | undefined;
    const texts: string[] = [];
    for (const word of words.slice(start)) {
      const wordCount = texts.push(word.text);
      const name = texts.join(' ');
      const completions = this.names.listCompletions(name);
      if (completions.length === 0) break;
      if (completions[0] === name) {
        locality = { positions: this.names.getPostings(name), wordCount, isComplete: true };
      } else if (word.isLast) {
        const positions = completions.flatMap((completion) => this.names.getPostings(completion));
        locality = { positions, wordCount, isComplete: false };
      }
    }
    return locality;
  }
}
