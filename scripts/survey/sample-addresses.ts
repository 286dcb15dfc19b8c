import type { Coordinates } from '@dove-va/contract/src/coordinates';
import { DISTRICT_NUMERALS } from '@dove-va/contract/src/district';
import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { groupBy } from '@dove-va/server/src/geocode/collections';
import type { Gazetteer } from '@dove-va/server/src/geocode/gazetteer';

/** Tried in order on a street that has no imported house number. */
const FALLBACK_HOUSE_NUMBERS = ['1', '2', '10'];

/** How AMA writes numbers such as "25/A" is not known. */
const PLAIN_NUMBER_PATTERN = /^[1-9]\d*$/;

type Addresses = Pick<Gazetteer, 'houseNumbers' | 'streetSegments'>;

export interface AddressSample {
  street: string;
  /** Tried in order until AMA returns a calendar. */
  houseNumbers: string[];
}

interface Candidate extends Coordinates {
  street: string;
  number: string | null;
}

function sortCandidates(candidates: Candidate[], axis: 'lat' | 'lon'): Candidate[] {
  const getName = ({ street, number }: Candidate) => `${street} ${number}`;
  return candidates.toSorted(
    (first, second) => first[axis] - second[axis] || getName(first).localeCompare(getName(second)),
  );
}

/** Returns the median candidate, preferring those with a house number; none for an empty list. */
function selectMedian(candidates: Candidate[]): Candidate[] {
  const numbered = candidates.filter(({ number }) => number !== null);
  const sorted = sortCandidates(numbered.length > 0 ? numbered : candidates, 'lat');
  const index = Math.floor(sorted.length / 2);
  return sorted.slice(index, index + 1);
}

/** Splits the map into `count` cells with equally many candidates, and selects one from each. */
function selectSpread(candidates: Candidate[], count: number, axis: 'lat' | 'lon'): Candidate[] {
  const sorted = sortCandidates(candidates, axis);
  if (sorted.length <= count) return sorted;
  if (count === 1) return selectMedian(sorted);
  const firstCount = Math.floor(count / 2);
  const splitIndex = Math.round((sorted.length * firstCount) / count);
  const nextAxis = axis === 'lat' ? 'lon' : 'lat';
  return [
    ...selectSpread(sorted.slice(0, splitIndex), firstCount, nextAxis),
    ...selectSpread(sorted.slice(splitIndex), count - firstCount, nextAxis),
  ];
}

/** Lists one candidate for each street of the district. */
function listCandidates({ houseNumbers, streetSegments }: Addresses, districtId: number) {
  const records = [
    ...houseNumbers.filter(({ number }) => PLAIN_NUMBER_PATTERN.test(number)),
    ...streetSegments.map((segment) => ({ ...segment, street: segment.name, number: null })),
  ].filter((record) => record.districtId === districtId);
  const streets = groupBy<string, Candidate>(records, ({ street }) => normalizeText(street));
  return [...streets.values()].flatMap(selectMedian);
}

/** Selects up to `sampleCount` streets in each district. The order of the records has no effect. */
export function sampleAddresses(addresses: Addresses, sampleCount: number): AddressSample[] {
  return DISTRICT_NUMERALS.flatMap((_numeral, index) =>
    selectSpread(listCandidates(addresses, index + 1), sampleCount, 'lat'),
  ).map(({ street, number }) => ({
    street,
    houseNumbers: number === null ? FALLBACK_HOUSE_NUMBERS : [number],
  }));
}
