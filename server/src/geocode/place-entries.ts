import type { ContentPlace } from '@dove-va/content/src/places/place-schema';
import { computeDistanceM } from '@dove-va/contract/src/haversine';
import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { appendToGroup, groupBy } from './collections';
import type { Place } from './gazetteer';
import type { MatchableName } from './match-names';

/** The name or one alias of a neighbourhood or landmark. */
export interface PlaceEntry extends MatchableName {
  kind: 'place';
  place: Omit<Place, 'kind'>;
}

const CONTENT_IMPORTANCE = 1;
const ALIAS_IMPORTANCE = 0.9;
const IMPORTED_IMPORTANCE = 0.6;
const MAX_DUPLICATE_DISTANCE_M = 3000;

function createEntry(name: string, place: PlaceEntry['place'], importance: number): PlaceEntry {
  return { kind: 'place', normalizedName: normalizeText(name), importance, place };
}

/** Returns the entries of `contentPlaces`, and of the `importedPlaces` that repeat none nearby. */
export function createPlaceEntries(
  contentPlaces: ContentPlace[],
  importedPlaces: Place[],
): PlaceEntry[] {
  const contentEntries = contentPlaces.flatMap((place) => [
    createEntry(place.name, place, CONTENT_IMPORTANCE),
    ...place.aliases.map((alias) => createEntry(alias, place, ALIAS_IMPORTANCE)),
  ]);
  const entriesByName = groupBy(contentEntries, (entry) => entry.normalizedName);
  // Squares are indexed as streets, since they have house numbers.
  for (const place of importedPlaces.filter(({ kind }) => kind !== 'square')) {
    const entry = createEntry(place.name, place, IMPORTED_IMPORTANCE);
    const isDuplicate = entriesByName
      .get(entry.normalizedName)
      ?.some((other) => computeDistanceM(other.place, place) <= MAX_DUPLICATE_DISTANCE_M);
    if (!isDuplicate) appendToGroup(entriesByName, entry.normalizedName, entry);
  }
  return [...entriesByName.values()].flat();
}
