import {
  getDistrictId,
  isCityBoundary,
  isFeature,
  isInImportBounds,
  isRoad,
} from './element-filters';
import { NodeStore } from './node-store';
import { ELEMENT_TYPES, type OsmElement, type OsmRelation, type OsmWay } from './osm/osm-element';

/** What the later passes over an extract need to know in advance. */
export interface ExtractIndex {
  /** The nodes in and around Rome. */
  nodes: NodeStore;
  cityRelation: OsmRelation;
  districtRelations: Map<number, OsmRelation>;
  /** Multipolygons that are points, addresses, squares or places. */
  featureRelations: OsmRelation[];
}

export function isImportedRoad(way: OsmWay, nodes: NodeStore): boolean {
  return isRoad(way.tags) && way.refs.every((id) => nodes.hasNode(id));
}

function checkOrder(previous: OsmElement, element: OsmElement): void {
  const isSorted =
    previous.type === element.type
      ? previous.id < element.id
      : ELEMENT_TYPES.indexOf(previous.type) < ELEMENT_TYPES.indexOf(element.type);
  if (!isSorted) throw new Error('The extract is not sorted by type and id; run `osmium sort`');
}

/** The first pass. Throws if the extract lacks Rome's boundary or roads. */
export async function indexExtract(blocks: AsyncIterable<OsmElement[]>): Promise<ExtractIndex> {
  const nodes = new NodeStore();
  const districtRelations = new Map<number, OsmRelation>();
  const featureRelations: OsmRelation[] = [];
  let cityRelation: OsmRelation | undefined;
  let previous: OsmElement | undefined;
  let hasRoads = false;

  for await (const block of blocks) {
    for (const element of block) {
      if (previous) checkOrder(previous, element);
      previous = element;
      if (element.type === 'node' && isInImportBounds(element)) {
        nodes.addNode(element);
      } else if (element.type === 'way' && isImportedRoad(element, nodes)) {
        hasRoads = true;
        for (const id of element.refs) nodes.markRoadNode(id);
      } else if (element.type === 'relation' && element.tags) {
        const { tags } = element;
        const districtId = getDistrictId(tags);
        if (isCityBoundary(tags)) cityRelation = element;
        else if (districtId) districtRelations.set(districtId, element);
        else if (tags.type === 'multipolygon' && isFeature(tags)) featureRelations.push(element);
      }
    }
  }

  if (!cityRelation) {
    throw new Error(
      "The extract lacks Rome's boundary (name=Roma, admin_level=8); it is truncated or of another region",
    );
  }
  if (!hasRoads) throw new Error('The extract has no roads in Rome');
  return { nodes, cityRelation, districtRelations, featureRelations };
}
