import { computeDistanceM } from '@dove-va/contract/src/haversine';
import type { Coordinates } from '@dove-va/contract/src/coordinates';
import { findMinimum, groupBy } from './collections';
import type { HouseNumber, StreetSegment } from './gazetteer';
import type { ParsedHouseNumber } from './parse-context';

export type StreetPoint = Omit<StreetSegment, 'name'>;

/** The part of a street inside one municipio. */
export interface StreetSection {
  points: StreetPoint[];
  /** The point nearest to the centroid, so that it lies on the street. */
  centre: StreetPoint;
  lengthM: number;
}

export interface KnownNumber extends ParsedHouseNumber {
  address: HouseNumber;
}

const MAX_ADJACENT_DISTANCE_M = 250;

export function sumLengthsM(points: StreetPoint[]): number {
  return points.reduce((sum, point) => sum + point.lengthM, 0);
}

function createSections(points: StreetPoint[]): StreetSection[] {
  return [...groupBy(points, (point) => point.districtId).values()].flatMap((sectionPoints) => {
    const centroid = computeCentroid(sectionPoints);
    const centre = findMinimum(sectionPoints, (point) => computeDistanceM(point, centroid));
    return centre ? { points: sectionPoints, centre, lengthM: sumLengthsM(sectionPoints) } : [];
  });
}

function computeCentroid(points: StreetPoint[]): Coordinates {
  const sum = { lat: 0, lon: 0, weight: 0 };
  for (const { lat, lon, lengthM } of points) {
    const weight = Math.max(lengthM, 1);
    sum.lat += lat * weight;
    sum.lon += lon * weight;
    sum.weight += weight;
  }
  return { lat: sum.lat / sum.weight, lon: sum.lon / sum.weight };
}

/** Parses `addr:housenumber`, which may hold several numbers: "22/A", "3;5", "10-12". */
function parseKnownNumbers(address: HouseNumber): KnownNumber[] {
  return address.number.split(/[;,]|-(?=\s*\d)/).flatMap((part) => {
    const value = Number.parseInt(part, 10);
    const suffix = part.toLowerCase().replace(/^\s*\d+|[^a-z0-9]/g, '');
    return Number.isNaN(value) ? [] : { value, suffix, address };
  });
}

/** The records of one street under all its spellings. Derived data is computed on first use. */
export class Street {
  private cachedSections: StreetSection[] | undefined;
  private cachedKnownNumbers: KnownNumber[] | undefined;

  constructor(
    public segments: StreetSegment[],
    public addresses: HouseNumber[],
  ) {}

  /** Longest first. A street that has no segments is located by its addresses. */
  get sections(): StreetSection[] {
    this.cachedSections ??= createSections(
      this.segments.length > 0
        ? this.segments
        : this.addresses.map((address) => ({ ...address, lengthM: 0 })),
    ).sort((first, second) => second.lengthM - first.lengthM);
    return this.cachedSections;
  }

  get knownNumbers(): KnownNumber[] {
    this.cachedKnownNumbers ??= this.addresses.flatMap(parseKnownNumbers);
    return this.cachedKnownNumbers;
  }

  /** True when the segments are too short to connect the sections: separate streets of one name. */
  get hasNamesakes(): boolean {
    const lengthM = sumLengthsM(this.segments);
    const [main, ...others] = this.sections;
    return others.some(({ centre }) => main && computeDistanceM(main.centre, centre) > lengthM);
  }

  isAdjacentTo(position: Coordinates): boolean {
    return this.segments.some(
      (segment) =>
        computeDistanceM(segment, position) <= segment.lengthM / 2 + MAX_ADJACENT_DISTANCE_M,
    );
  }

  addRecords(segments: StreetSegment[], addresses: HouseNumber[]): void {
    this.segments = this.segments.concat(segments);
    this.addresses = this.addresses.concat(addresses);
    this.cachedSections = undefined;
    this.cachedKnownNumbers = undefined;
  }
}
