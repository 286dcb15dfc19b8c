import type { Coordinates } from '@dove-va/contract/src/coordinates';
import type { GeocodeResult } from '@dove-va/contract/src/geocode';
import { computeDistanceM } from '@dove-va/contract/src/haversine';
import { findMinimum } from './collections';
import { createResult, formatStreetName } from './format-result';
import type { HouseNumber } from './gazetteer';
import type { AddressContext, ParsedHouseNumber } from './parse-context';
import type { KnownNumber, Street, StreetPoint, StreetSection } from './street';
import type { StreetEntry } from './street-entries';

/** A known number further than this from the typed one says too little about its position. */
const MAX_NUMBER_DIFFERENCE = 20;
/** Odd and even numbers are on opposite sides, and the two sides drift apart. */
const OTHER_SIDE_PENALTY = 10;
const NO_SUFFIX_PENALTY = 0.1;
const OTHER_SUFFIX_PENALTY = 0.2;
/** Sections closer than this are one stretch of street along a boundary. */
const MIN_SECTION_DISTANCE_M = 500;

/** Returns the shortest distance between any of `points` and any of `targets`. */
export function computeMinimumDistanceM(points: Coordinates[], targets: Coordinates[]): number {
  let minimumM = Infinity;
  for (const point of points) {
    for (const target of targets) minimumM = Math.min(minimumM, computeDistanceM(point, target));
  }
  return minimumM;
}

function computeNumberDifference(known: KnownNumber, typed: ParsedHouseNumber): number {
  const difference = Math.abs(known.value - typed.value);
  if (difference === 0 && known.suffix === typed.suffix) return 0;
  const suffixPenalty = known.suffix === '' ? NO_SUFFIX_PENALTY : OTHER_SUFFIX_PENALTY;
  return difference + (difference % 2) * OTHER_SIDE_PENALTY + suffixPenalty;
}

/** Returns the addresses with the `typed` number, or else with the nearest known number. */
function findAddresses({ knownNumbers }: Street, typed: ParsedHouseNumber): HouseNumber[] {
  const nearest = findMinimum(knownNumbers, (known) => computeNumberDifference(known, typed));
  if (!nearest || computeNumberDifference(nearest, typed) > MAX_NUMBER_DIFFERENCE) return [];
  return knownNumbers
    .filter(({ value, suffix }) => value === nearest.value && suffix === nearest.suffix)
    .map(({ address }) => address);
}

/**
 * Returns a rough position for a number far from the known ones, fit only to order sections.
 * Below the lowest known number, it assumes that numbering starts at the far end of the street.
 */
function estimatePosition(street: Street, typed: ParsedHouseNumber): Coordinates | undefined {
  const nearest = findMinimum(street.knownNumbers, ({ value }) => Math.abs(value - typed.value));
  if (!nearest) return undefined;
  const { address } = nearest;
  const start = findMinimum(street.segments, (segment) => -computeDistanceM(segment, address));
  if (!start || street.knownNumbers.some(({ value }) => value <= typed.value)) return address;
  const fraction = typed.value / nearest.value;
  return {
    lat: start.lat + (address.lat - start.lat) * fraction,
    lon: start.lon + (address.lon - start.lon) * fraction,
  };
}

function sortByDistance(sections: StreetSection[], targets: Coordinates[]): StreetSection[] {
  return sections
    .map((section) => ({ section, distanceM: computeMinimumDistanceM(section.points, targets) }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .map(({ section }) => section);
}

/** Returns one point of `street` for each municipio, the most likely first. */
function listSectionPoints(street: Street, context: AddressContext): StreetPoint[] {
  if (context.locality) {
    const { positions } = context.locality;
    return sortByDistance(street.sections, positions).flatMap(
      ({ points }) =>
        findMinimum(points, (point) => computeMinimumDistanceM([point], positions)) ?? [],
    );
  }
  const estimate = context.houseNumber && estimatePosition(street, context.houseNumber);
  const sections = estimate ? sortByDistance(street.sections, [estimate]) : street.sections;
  return sections.map(({ centre }) => centre);
}

/** Returns the positions that `context` selects on the street of `entry`, best first. */
export function locateStreet(entry: StreetEntry, context: AddressContext): GeocodeResult[] {
  const { houseNumber, locality, districtId } = context;
  const name = formatStreetName(entry.name);
  const addresses = houseNumber ? findAddresses(entry.street, houseNumber) : [];
  const getDistrictRank = (point: StreetPoint | HouseNumber) =>
    point.districtId === districtId ? 0 : 1;

  if (addresses.length > 0) {
    const getRank = (address: HouseNumber) =>
      locality ? computeMinimumDistanceM([address], locality.positions) : getDistrictRank(address);
    return addresses
      .sort((first, second) => getRank(first) - getRank(second))
      .map((address) => createResult(`${name} ${address.number}`, address));
  }
  return listSectionPoints(entry.street, context)
    .sort((first, second) => getDistrictRank(first) - getDistrictRank(second))
    .filter(
      (point, index, points) =>
        computeMinimumDistanceM([point], points.slice(0, index)) >= MIN_SECTION_DISTANCE_M,
    )
    .map((point) => createResult(name, point));
}
