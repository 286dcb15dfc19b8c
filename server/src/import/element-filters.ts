import type { Coordinates } from '@dove-va/contract/src/coordinates';
import { DISTRICT_NUMERALS } from '@dove-va/contract/src/district';
import { getStreetName, mapTagsToPoint } from '../points/tag-mapping';
import type { OsmTags } from './osm/osm-element';

/** The comune's bounding box plus about 5 km, so that a route may cross a neighbouring town. */
const IMPORT_BOUNDS = { west: 12.17, south: 41.6, east: 12.92, north: 42.19 };

const ROME_ISTAT_CODE = '058091';
const DISTRICT_NAME_PATTERN = /^Municipio (?:Roma )?([IVX]+)\b/;

/** Values of `highway` that are not roads, or not yet or no longer. */
const NON_ROAD_HIGHWAYS = new Set([
  'abandoned',
  'bus_stop',
  'construction',
  'platform',
  'proposed',
  'razed',
  'rest_area',
  'services',
]);

export function isInImportBounds({ lat, lon }: Coordinates): boolean {
  const { west, south, east, north } = IMPORT_BOUNDS;
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

export function isCityBoundary(tags: OsmTags): boolean {
  const isRome = tags.name === 'Roma' || tags['ref:ISTAT'] === ROME_ISTAT_CODE;
  return isRome && tags.boundary === 'administrative' && tags.admin_level === '8';
}

/** Returns the id of the municipio whose boundary relation has `tags`, or null. */
export function getDistrictId(tags: OsmTags): number | null {
  if (tags.boundary !== 'administrative') return null;
  const numeral = DISTRICT_NAME_PATTERN.exec(tags.name ?? '')?.[1] ?? '';
  const index = DISTRICT_NUMERALS.indexOf(numeral);
  return index < 0 ? null : index + 1;
}

/** Applies to ways and areas; on a node, `highway` marks a crossing, a stop or a signal. */
export function isRoad(tags: OsmTags = {}): boolean {
  return tags.highway !== undefined && !NON_ROAD_HIGHWAYS.has(tags.highway);
}

export function getAddress(tags: OsmTags) {
  const street = getStreetName(tags);
  const number = tags['addr:housenumber'];
  return street && number ? { street, number } : null;
}

/** Returns whether an element with `tags` can yield a point, an address, a street or a place. */
export function isFeature(tags: OsmTags): boolean {
  return (
    tags['addr:housenumber'] !== undefined ||
    (tags.name !== undefined && (tags.place !== undefined || isRoad(tags))) ||
    mapTagsToPoint(tags).type !== 'unrelated'
  );
}
