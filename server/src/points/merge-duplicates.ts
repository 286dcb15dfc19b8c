import { computeDistanceM } from '@dove-va/contract/src/haversine';
import { normalizeText } from '@dove-va/contract/src/normalize-text';
import { POINT_STREAMS } from '@dove-va/contract/src/point-stream';
import type { OsmPoint } from '../map-data/map-data';
import { SAME_CENTRE_RADIUS_M } from './merge-centres';

const SAME_SITE_RADIUS_M = { centre: SAME_CENTRE_RADIUS_M, pharmacy: 25, container: 5 };

function isNode(point: OsmPoint): boolean {
  return point.id.startsWith('node/');
}

function isSameSite(node: OsmPoint, area: OsmPoint): boolean {
  return (
    node.kind === area.kind &&
    computeDistanceM(node, area) <= SAME_SITE_RADIUS_M[node.kind] &&
    (!node.name || !area.name || normalizeText(node.name) === normalizeText(area.name))
  );
}

/** Merges each site that is mapped both as a node and as an area into the node's record. */
export function mergeDuplicates(points: OsmPoint[]): OsmPoint[] {
  const nodes = points.filter(isNode).map((node) => ({ ...node }));
  const separateAreas: OsmPoint[] = [];
  for (const area of points.filter((point) => !isNode(point))) {
    const node = nodes.find((candidate) => isSameSite(candidate, area));
    if (!node) {
      separateAreas.push(area);
      continue;
    }
    const streams = [...node.streams, ...area.streams];
    node.streams = POINT_STREAMS.filter((stream) => streams.includes(stream));
    node.name ??= area.name;
    node.address ??= area.address;
    node.openingHours ??= area.openingHours;
  }
  return [...nodes, ...separateAreas];
}
