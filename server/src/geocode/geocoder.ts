import { bundledPlaces } from '@dove-va/content/src/places/bundled-places';
import type { GeocodeResult } from '@dove-va/contract/src/geocode';
import { CandidateIndex } from './candidate-index';
import { WORD_COSTS } from './compare-words';
import { createResult } from './format-result';
import type { Gazetteer } from './gazetteer';
import { joinAddressStreets } from './join-address-streets';
import { LocalityIndex } from './locality-index';
import { locateStreet } from './locate-street';
import { matchNames, type NameMatch } from './match-names';
import { mergeEntries, type Entry } from './merge-entries';
import { parseQuery } from './parse-query';
import { createPlaceEntries } from './place-entries';
import { MAX_COST_SPREAD, rankMatches } from './rank-matches';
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

/** Lists a fully typed street's municipi together; an unfinished name lists each street first. */
function listResults(matches: NameMatch<Entry>[]): GeocodeResult[] {
  const leadingResults: GeocodeResult[] = [];
  const trailingResults: GeocodeResult[] = [];
  for (const match of matches) {
    const results = locateMatch(match);
    const leadingCount = match.cost < WORD_COSTS.unfinished ? results.length : 1;
    leadingResults.push(...results.slice(0, leadingCount));
    trailingResults.push(...results.slice(leadingCount));
  }
  return [...leadingResults, ...trailingResults].filter(
    (result, index, results) => results.findIndex(({ label }) => label === result.label) === index,
  );
}

/** Indexes `gazetteer` in memory, together with the places of the bundled content. */
export function createGeocoder(gazetteer: Gazetteer): Geocoder {
  const placeEntries = createPlaceEntries(bundledPlaces, gazetteer.places);
  const streetEntries = createStreetEntries(gazetteer);
  const localities = new LocalityIndex(placeEntries);
  const index = new CandidateIndex(mergeEntries(placeEntries, streetEntries));
  joinAddressStreets(streetEntries, index);

  return {
    geocode(query, limit) {
      const matches = parseQuery(query, localities).flatMap((parsed) =>
        matchNames(index, parsed, MAX_COST_SPREAD),
      );
      return listResults(rankMatches(matches).slice(0, limit)).slice(0, limit);
    },
  };
}
