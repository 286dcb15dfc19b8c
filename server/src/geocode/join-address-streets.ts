import type { CandidateIndex } from './candidate-index';
import { findMinimum } from './collections';
import { WORD_COSTS } from './compare-words';
import { matchNames, type NameMatch } from './match-names';
import type { Entry } from './merge-entries';
import type { StreetEntry } from './street-entries';
import { tokenizeQuery } from './tokenize-query';

/** Admits one typo together with a difference in stop words. */
const MAX_JOIN_COST = WORD_COSTS.typo + WORD_COSTS.otherStopWord;

function isSameStreet(addressEntry: StreetEntry, { entry, cost }: NameMatch<Entry>): boolean {
  if (entry.kind !== 'street' || cost > MAX_JOIN_COST) return false;
  // A via and a vicolo of one name are often neighbours, each with its own numbers.
  if (entry.normalizedName.split(' ')[0] !== addressEntry.normalizedName.split(' ')[0])
    return false;
  // If both spellings have addresses, the differing letter is not a typo.
  if (cost >= WORD_COSTS.likelyTypo && entry.street.addresses.length > 0) return false;
  const { addresses } = addressEntry.street;
  const adjacentAddresses = addresses.filter((address) => entry.street.isAdjacentTo(address));
  return adjacentAddresses.length > addresses.length / 2;
}

/**
 * Moves the addresses of each street that has no segments to the adjacent mapped street with
 * nearly the same name. The address spelling stays searchable and shows the mapped name.
 */
export function joinAddressStreets(entries: StreetEntry[], index: CandidateIndex<Entry>): void {
  for (const addressEntry of entries.filter(({ street }) => street.segments.length === 0)) {
    const words = tokenizeQuery(addressEntry.name).map((word) => ({ ...word, isLast: false }));
    const ending = { wordCount: words.length, context: {}, precedesHouseNumber: false, cost: 0 };
    const matches = matchNames(index, { words, endings: [ending] }, MAX_JOIN_COST).filter((match) =>
      isSameStreet(addressEntry, match),
    );
    const mappedEntry = findMinimum(matches, ({ cost }) => cost)?.entry;
    if (mappedEntry?.kind !== 'street') continue;
    mappedEntry.street.addRecords([], addressEntry.street.addresses);
    addressEntry.street = mappedEntry.street;
    addressEntry.name = mappedEntry.name;
  }
}
