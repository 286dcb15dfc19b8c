import { bundledPlaces } from '@dove-va/content/src/places/bundled-places';
import type { GeocodeResult } from '@dove-va/contract/src/geocode';
import { CandidateIndex } from './candidate-index';
import { createResult } from './format-result';
import type { Gazetteer } from './gazetteer';
import { joinAddressStreets } from './join-address-streets';
import { LocalityIndex } from './locality-index';
import { locateStreet } from './locate-street';
import { matchNames, type NameMatch } from './match-names';
import { parseQuery } from './parse-query';
import { createPlaceEntries } from './place-entries';
import { rankMatches, type Entry } from './rank-matches';
import { createStreetEntries } from './street-entries';

export interface Geocoder {
  /** Returns at most `limit` positions in Rome, best first, each with a distinct label. */
  geocode(query: string, limit: number): GeocodeResult[];
}

function locateMatch({ entry, context }: NameMatch<Entry>): GeocodeResult[] {
  return entry.kind === 'street'
    ? locateStreet(entry, context)
    : [createResult(entry.place.name, entry.place)];
}

/** Indexes `gazetteer` in memory, together with the places of the bundled content. */
export function createGeocoder(gazetteer: Gazetteer): Geocoder {
  const placeEntries = createPlaceEntries(bundledPlaces, gazetteer.places);
  const streetEntries = createStreetEntries(gazetteer);
  const localities = new LocalityIndex(placeEntries);
  const index = new CandidateIndex<Entry>([...placeEntries, ...streetEntries]);
  joinAddressStreets(streetEntries, index);

  return {
    geocode(query, limit) {
      const matches = parseQuery(query, localities).flatMap((parsed) => matchNames(index, parsed));
      const resultByLabel = new Map<string, GeocodeResult>();
      for (const match of rankMatches(matches)) {
        if (resultByLabel.size >= limit) break;
        for (const result of locateMatch(match)) {
          if (!resultByLabel.has(result.label)) resultByLabel.set(result.label, result);
        }
      }
      return [...resultByLabel.values()].slice(0, limit);
    },
  };
}
