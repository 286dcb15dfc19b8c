import { groupBy } from './collections';
import { STREET_TYPES } from './lexicon';
import type { PlaceEntry } from './place-entries';
import type { StreetEntry } from './street-entries';

export type Entry = StreetEntry | PlaceEntry;

function hasStreetType({ place }: PlaceEntry): boolean {
  return STREET_TYPES.has(place.name.toLowerCase().split(' ')[0] ?? '');
}

/**
 * Returns the entries to index. A place that is also an imported street, such as Piazza Navona,
 * gives its aliases and importance to that street, so that they work with house numbers.
 */
export function mergeEntries(placeEntries: PlaceEntry[], streetEntries: StreetEntry[]): Entry[] {
  const placeEntriesByName = groupBy(placeEntries.filter(hasStreetType), ({ place }) => place.name);
  const aliasEntries: StreetEntry[] = [];
  for (const streetEntry of streetEntries) {
    for (const { normalizedName, importance } of placeEntriesByName.get(streetEntry.name) ?? []) {
      aliasEntries.push({ ...streetEntry, normalizedName, importance });
    }
  }
  const streetNames = new Set(aliasEntries.map(({ name }) => name));
  const otherPlaceEntries = placeEntries.filter(({ place }) => !streetNames.has(place.name));
  return [...otherPlaceEntries, ...aliasEntries, ...streetEntries];
}
