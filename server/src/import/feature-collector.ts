import type { Coordinates } from '@dove-va/contract/src/coordinates';
import type { Gazetteer } from '../geocode/gazetteer';
import type { OsmPoint } from '../map-data/map-data';
import { mergeDuplicates } from '../points/merge-duplicates';
import { mapTagsToPoint } from '../points/tag-mapping';
import { getAddress, isRoad } from './element-filters';
import { computeCentre, measureLine } from './geometry/line';
import type { OsmElement } from './osm/osm-element';

const OUTSIDE_ROME = 'outside Rome';

export interface CityLocator {
  isInCity(position: Coordinates): boolean;
  findDistrictId(position: Coordinates): number | null;
}

export interface CityFeatures extends Gazetteer {
  points: OsmPoint[];
  /** The number of records left out, by reason. */
  exclusionCounts: Map<string, number>;
}

/** Collects records while the extract streams by. Rome's boundary is known only at its end. */
export function createFeatureCollector() {
  const gazetteer: Gazetteer = { streetSegments: [], houseNumbers: [], places: [] };
  const points: OsmPoint[] = [];
  const exclusions: (Coordinates & { reason: string })[] = [];
  const exclusionCounts = new Map<string, number>();

  function countExclusion(reason: string, count = 1): void {
    if (count > 0) exclusionCounts.set(reason, (exclusionCounts.get(reason) ?? 0) + count);
  }

  /** `positions` is null for an element that reaches beyond the import's bounding box. */
  function addElement({ type, id, tags = {} }: OsmElement, positions: Coordinates[] | null): void {
    if (!positions?.length) return countExclusion(OUTSIDE_ROME);
    const { lat, lon } = computeCentre(positions);
    const { name, place } = tags;

    const mapping = mapTagsToPoint(tags);
    if (mapping.type === 'point') points.push({ id: `${type}/${id}`, lat, lon, ...mapping.fields });
    if (mapping.type === 'excluded') exclusions.push({ lat, lon, reason: mapping.reason });

    const address = getAddress(tags);
    if (address) {
      const { street, number } = address;
      gazetteer.houseNumbers.push({ street, number, lat, lon, districtId: null });
    } else if (tags['addr:housenumber']) {
      exclusions.push({ lat, lon, reason: 'house number without a street' });
    }

    if (!name) return;
    if (place) gazetteer.places.push({ name, kind: place, lat, lon, districtId: null });
    if (type !== 'node' && isRoad(tags)) {
      const { lengthM, middle } = measureLine(positions);
      gazetteer.streetSegments.push({ name, lengthM, ...middle, districtId: null });
    }
  }

  function clipToCity(locator: CityLocator): CityFeatures {
    function clipRecords<T extends Coordinates>(records: T[]): T[] {
      const cityRecords = records.filter(locator.isInCity);
      countExclusion(OUTSIDE_ROME, records.length - cityRecords.length);
      return cityRecords;
    }

    const streetSegments = clipRecords(gazetteer.streetSegments);
    const houseNumbers = clipRecords(gazetteer.houseNumbers);
    const places = clipRecords(gazetteer.places);
    for (const records of [streetSegments, houseNumbers, places]) {
      for (const record of records) record.districtId = locator.findDistrictId(record);
    }
    for (const { reason } of clipRecords(exclusions)) countExclusion(reason);
    const cityPoints = clipRecords(points);
    const uniquePoints = mergeDuplicates(cityPoints);
    countExclusion('area that repeats a node', cityPoints.length - uniquePoints.length);
    return { points: uniquePoints, streetSegments, houseNumbers, places, exclusionCounts };
  }

  return { addElement, countExclusion, clipToCity };
}
