/** Sorts after every character of normalized text. */
const AFTER_LAST_CHARACTER = '~';

/** An inverted index. Its sorted terms serve as a trie for prefix and typo look-ups. */
export class TermIndex<Posting> {
  private readonly terms: string[];

  constructor(private readonly postingsByTerm: ReadonlyMap<string, Posting[]>) {
    this.terms = [...postingsByTerm.keys()].sort();
  }

  getPostings(term: string): Posting[] {
    return this.postingsByTerm.get(term) ?? [];
  }

  /** Returns the terms that start with `prefix`, in alphabetical order. */
  listCompletions(prefix: string): string[] {
    const start = this.findLowerBound(prefix);
    if (!this.terms[start]?.startsWith(prefix)) return [];
    return this.terms.slice(start, this.findLowerBound(prefix + AFTER_LAST_CHARACTER));
  }

  /** Returns the terms within one deletion, swap, substitution or insertion of `text`. */
  listCorrections(text: string): string[] {
    return this.listEdits(text).filter((edit) => this.postingsByTerm.has(edit));
  }

  /** Returns the terms that start with a text within one edit of `prefix`. */
  listCorrectedCompletions(prefix: string): string[] {
    return [...new Set(this.listEdits(prefix).flatMap((edit) => this.listCompletions(edit)))];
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
