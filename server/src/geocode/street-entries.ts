import { normalizeText } from '@dove-va/contract/src/normalize-text';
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

function computeImportance({ normalizedName, street }: StreetEntry): number {
  const factor = normalizedName.startsWith('piazza') ? SQUARE_LENGTH_FACTOR : 1;
  const lengthM = Math.min(sumLengthsM(street.segments) * factor, MAX_IMPORTANCE_LENGTH_M);
  return (
    Math.log1p(lengthM / MIN_IMPORTANCE_LENGTH_M) /
    Math.log1p(MAX_IMPORTANCE_LENGTH_M / MIN_IMPORTANCE_LENGTH_M)
  );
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
      if (!main?.street.isAdjacentTo(variant.street)) continue;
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
      // Names that start with a digit are numbered trails and driveways.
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

  const entries = [...entryByName.values()];
  for (const entry of entries) entry.importance = computeImportance(entry);
  mergeSpellings(entries);
  return entries;
}
