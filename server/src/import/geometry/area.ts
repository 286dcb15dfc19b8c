import simplify from 'simplify-js';
import type { MultiPolygon } from '../../map-data/map-data';
import type { NodeStore } from '../node-store';
import type { OsmRelation } from '../osm/osm-element';
import { assembleRings } from './assemble-rings';
import { createContainsPredicate, type Ring } from './point-in-polygon';

/** About 3 m. */
const SIMPLIFY_TOLERANCE_DEGREES = 0.00003;
/** About 1 m. */
const DECIMAL_PLACES = 5;
const MIN_RING_LENGTH = 4;

export interface Area {
  outerRings: Ring[];
  innerRings: Ring[];
}

/** Returns the area of `relation`, or null if a member is missing or a ring is open. */
export function buildArea(
  relation: OsmRelation,
  nodeIdsByWay: Map<number, number[]>,
  nodes: NodeStore,
): Area | null {
  function buildRings(roles: string[]): Ring[] | null {
    const ways = relation.members
      .filter(({ type, role }) => type === 'way' && roles.includes(role))
      .map(({ ref }) => nodeIdsByWay.get(ref));
    if (!ways.every((way) => way !== undefined)) return null;
    const rings = assembleRings(ways)?.map((nodeIds) => nodes.getPositions(nodeIds));
    return rings?.every((ring) => ring !== null) ? rings : null;
  }
  const outerRings = buildRings(['outer', '']);
  const innerRings = buildRings(['inner']);
  return outerRings?.length && innerRings ? { outerRings, innerRings } : null;
}

export function createAreaPredicate({ outerRings, innerRings }: Area) {
  return createContainsPredicate([...outerRings, ...innerRings]);
}

function simplifyRing(ring: Ring): [number, number][] {
  const round = (degrees: number) => Number(degrees.toFixed(DECIMAL_PLACES));
  const points = ring.map(({ lat, lon }) => ({ x: lon, y: lat }));
  const simplifiedPoints = simplify(points, SIMPLIFY_TOLERANCE_DEGREES, true);
  const keptPoints = simplifiedPoints.length >= MIN_RING_LENGTH ? simplifiedPoints : points;
  return keptPoints.map(({ x, y }) => [round(x), round(y)]);
}

export function toSimplifiedMultiPolygon({ outerRings, innerRings }: Area): MultiPolygon {
  const isValid = (ring: Ring) => ring.length >= MIN_RING_LENGTH;
  const polygons = outerRings.filter(isValid).map((outerRing) => {
    const contains = createContainsPredicate([outerRing]);
    // A hole may touch its outer ring, so the majority of its positions decides.
    const holes = innerRings.filter((ring) => ring.filter(contains).length > ring.length / 2);
    return [outerRing, ...holes.filter(isValid)].map(simplifyRing);
  });
  return { type: 'MultiPolygon', coordinates: polygons };
}
