/** Sorts after every character of normalized text. */
const AFTER_LAST_CHARACTER = '~';

/** An inverted index. Its sorted terms serve as a trie for prefix and typo look-ups. */
export class TermIndex<Posting> {
  private readonly terms: string[];
  /** The postings of all terms in term order, so that those of a prefix are contiguous. */
  private readonly postings: Posting[] = [];
  /** The index in `postings` at which each term starts. */
  private readonly offsets: number[] = [];

  constructor(private readonly postingsByTerm: ReadonlyMap<string, Posting[]>) {
    this.terms = [...postingsByTerm.keys()].sort();
    for (const term of this.terms) {
      this.offsets.push(this.postings.length);
      for (const posting of this.findExact(term)) this.postings.push(posting);
    }
  }

  hasPrefix(prefix: string): boolean {
    return this.terms[this.findLowerBound(prefix)]?.startsWith(prefix) ?? false;
  }

  findExact(term: string): Posting[] {
    return this.postingsByTerm.get(term) ?? [];
  }

  findByPrefix(prefix: string): Posting[] {
    if (!this.hasPrefix(prefix)) return [];
    const start = this.offsets[this.findLowerBound(prefix)];
    const end = this.offsets[this.findLowerBound(prefix + AFTER_LAST_CHARACTER)];
    return this.postings.slice(start, end);
  }

  /** Finds the terms within one deletion, swap, substitution or insertion of `text`. */
  findWithTypo(text: string): Posting[] {
    return this.listEdits(text)
      .filter((edit) => edit !== text && this.postingsByTerm.has(edit))
      .reduce<Posting[]>((postings, edit) => postings.concat(this.findExact(edit)), []);
  }

  findByPrefixWithTypo(prefix: string): Posting[] {
    return this.listEdits(prefix)
      .filter((edit) => this.hasPrefix(edit))
      .reduce<Posting[]>((postings, edit) => postings.concat(this.findByPrefix(edit)), []);
  }

  private listEdits(text: string): string[] {
    const edits: string[] = [];
    for (let index = 0; index <= text.length; index++) {
      const head = text.slice(0, index);
      const nextCharacters = this.listNextCharacters(head);
      const current = text.charAt(index);
      const tail = text.slice(index + 1);
      edits.push(head + tail, head + tail.charAt(0) + current + tail.slice(1));
      for (const character of nextCharacters) {
        edits.push(head + character + tail, head + character + current + tail);
      }
      if (!nextCharacters.includes(current)) break;
    }
    return edits;
  }

  /** Returns the distinct characters that follow `prefix` in the terms. */
  private listNextCharacters(prefix: string): string[] {
    const characters: string[] = [];
    let term = this.terms[this.findLowerBound(`${prefix} `)];
    while (term?.startsWith(prefix)) {
      const character = term.charAt(prefix.length);
      characters.push(character);
      term = this.terms[this.findLowerBound(prefix + character + AFTER_LAST_CHARACTER)];
    }
    return characters;
  }

  /** Returns the index of the first term that does not sort before `text`. */
  private findLowerBound(text: string): number {
    let low = 0;
    let high = this.terms.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.terms[middle] ?? '') < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
