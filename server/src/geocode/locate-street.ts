import type { Coordinates } from '@dove-va/contract/src/coordinates';
import type { GeocodeResult } from '@dove-va/contract/src/geocode';
import { computeDistanceM } from '@dove-va/contract/src/haversine';
import { findMinimum } from './collections';
import { estimatePosition } from './estimate-position';
import { createResult, formatStreetName } from './format-result';
import type { HouseNumber } from './gazetteer';
import type { AddressContext, ParsedHouseNumber } from './parse-context';
import type { KnownNumber, Street, StreetPoint } from './street';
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

/** Returns one point of `street` for each municipio, the most likely first. */
function listSectionPoints(street: Street, context: AddressContext): StreetPoint[] {
  const { locality, houseNumber } = context;
  const estimate = houseNumber && estimatePosition(street, houseNumber.value);
  const targets = locality?.positions ?? (estimate && [estimate]);
  if (!targets) return street.sections.map(({ centre }) => centre);
  const getDistanceM = (point: StreetPoint) => computeMinimumDistanceM([point], targets);
  return street.sections
    .flatMap(({ points }) => findMinimum(points, getDistanceM) ?? [])
    .sort((first, second) => getDistanceM(first) - getDistanceM(second));
}

/** Returns the positions that `context` selects on the street of `entry`, best first. */
export function locateStreet(entry: StreetEntry, context: AddressContext): GeocodeResult[] {
  const { houseNumber, locality, districtId } = context;
  const name = formatStreetName(entry.name);
  const addresses = houseNumber ? findAddresses(entry.street, houseNumber) : [];
  const isOutsideAddressDistricts = (point: StreetPoint) =>
    addresses.every((address) => address.districtId !== point.districtId);
  const needsSections = addresses.length === 0 || entry.street.hasNamesakes;
  const points = needsSections
    ? listSectionPoints(entry.street, context).filter(isOutsideAddressDistricts)
    : [];

  const locations = [
    ...addresses.map((address) => ({ text: `${name} ${address.number}`, position: address })),
    ...points.map((point) => ({ text: name, position: point })),
  ];
  const getRank = (position: StreetPoint | HouseNumber) => {
    if (position.districtId === districtId) return -1;
    return locality ? computeMinimumDistanceM([position], locality.positions) : 0;
  };
  locations.sort((first, second) => getRank(first.position) - getRank(second.position));
  const positions = locations.map(({ position }) => position);
  return locations
    .filter(
      ({ position }, index) =>
        computeMinimumDistanceM([position], positions.slice(0, index)) >= MIN_SECTION_DISTANCE_M,
    )
    .map(({ text, position }) => createResult(text, position));
}
