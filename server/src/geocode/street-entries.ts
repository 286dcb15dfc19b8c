import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { computeCentreDistanceM } from './city-centre';
import { groupBy } from './collections';
import type { Gazetteer, HouseNumber, StreetSegment } from './gazetteer';
import { STOP_WORDS } from './lexicon';
import type { MatchableName } from './match-names';
import { convertNumeralToDigits } from './numerals';
import { Street, sumLengthsM } from './street';

/** One spelling of a street. Several entries may share a `street`. */
export interface StreetEntry extends MatchableName {
  kind: 'street';
  name: string;
  street: Street;
}

/** Stands for the length of a square that is mapped as a place. */
const SQUARE_LENGTH_M = 300;
/** A square is as well known as a street of this many times its length. */
const SQUARE_LENGTH_FACTOR = 2;
const MIN_IMPORTANCE_LENGTH_M = 50;
const MAX_IMPORTANCE_LENGTH_M = 20_000;
const CENTRAL_RADIUS_M = 10_000;
const CENTRALITY_WEIGHT = 0.3;

/** Long streets and central streets are the ones that most people mean. */
function computeImportance({ normalizedName, street }: StreetEntry): number {
  const [firstSegment] = street.segments;
  if (!firstSegment) return 0;
  const factor = normalizedName.startsWith('piazza') ? SQUARE_LENGTH_FACTOR : 1;
  const lengthM = Math.min(sumLengthsM(street.segments) * factor, MAX_IMPORTANCE_LENGTH_M);
  const size =
    Math.log1p(lengthM / MIN_IMPORTANCE_LENGTH_M) /
    Math.log1p(MAX_IMPORTANCE_LENGTH_M / MIN_IMPORTANCE_LENGTH_M);
  const centrality = Math.max(0, 1 - computeCentreDistanceM(firstSegment) / CENTRAL_RADIUS_M);
  return size * (1 - CENTRALITY_WEIGHT) + centrality * CENTRALITY_WEIGHT;
}

/** Equal for names that differ only in stop words, spacing or the spelling of a numeral. */
function createSpellingKey({ normalizedName }: StreetEntry): string {
  let key = '';
  normalizedName.split(' ').forEach((text, index, texts) => {
    if (!STOP_WORDS.has(text) || index === texts.length - 1) key += convertNumeralToDigits(text);
  });
  return key;
}

/** Makes adjacent spellings such as "Via XX Settembre" and "Via Venti Settembre" one street. */
function mergeSpellings(entries: StreetEntry[]): void {
  const mappedEntries = entries.filter(({ street }) => street.segments.length > 0);
  for (const spellings of groupBy(mappedEntries, createSpellingKey).values()) {
    if (spellings.length === 1) continue;
    const [main, ...variants] = spellings.sort((a, b) => b.importance - a.importance);
    for (const variant of variants) {
      if (!main || !variant.street.segments.some((segment) => main.street.isAdjacentTo(segment)))
        continue;
      main.street.addRecords(variant.street.segments, variant.street.addresses);
      variant.street = main.street;
    }
  }
}

/** Returns one entry for each normalized name of the segments, squares and addresses. */
export function createStreetEntries(gazetteer: Gazetteer): StreetEntry[] {
  const entryByName = new Map<string, StreetEntry>();
  function addRecords(name: string, segments: StreetSegment[], addresses: HouseNumber[]): void {
    const normalizedName = normalizeText(name);
    const entry = entryByName.get(normalizedName);
    if (entry) {
      if (sumLengthsM(segments) > sumLengthsM(entry.street.segments)) entry.name = name;
      entry.street.addRecords(segments, addresses);
    } else if (/^[a-z]/.test(normalizedName)) {
      // Names that start with a digit are numbered trails.
      const street = new Street(segments, addresses);
      entryByName.set(normalizedName, {
        kind: 'street',
        name,
        normalizedName,
        importance: 0,
        street,
      });
    }
  }

  const squares = gazetteer.places
    .filter((place) => place.kind === 'square')
    .map((place) => ({ ...place, lengthM: SQUARE_LENGTH_M }));
  const segmentsByName = groupBy(gazetteer.streetSegments.concat(squares), ({ name }) => name);
  const addressesByName = groupBy(gazetteer.houseNumbers, ({ street }) => street);
  segmentsByName.forEach((segments, name) => addRecords(name, segments, []));
  addressesByName.forEach((addresses, name) => addRecords(name, [], addresses));

  // A driveway named "Via Flaminia 1761" would read as a house number of Via Flaminia.
  const entries = [...entryByName.values()].filter(({ name, normalizedName }) => {
    if (/,\s*\d/.test(name)) return false;
    const baseName = /^([a-z]+ [a-z ]+) \d/.exec(normalizedName)?.[1];
    return baseName === undefined || !entryByName.has(baseName);
  });
  for (const entry of entries) entry.importance = computeImportance(entry);
  mergeSpellings(entries);
  return entries;
}
