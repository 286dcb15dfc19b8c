import type { DistrictBoundary } from '../map-data/map-data';
import { isFeature, isInImportBounds } from './element-filters';
import { createFeatureCollector, type CityFeatures } from './feature-collector';
import { buildArea, createAreaPredicate, toSimplifiedMultiPolygon } from './geometry/area';
import { isImportedRoad, type ExtractIndex } from './index-extract';
import type { NodeStore } from './node-store';
import type { OsmElement } from './osm/osm-element';
import { writeOsmFile } from './osm/write-osm-file';

export interface ScanResult extends CityFeatures {
  districtBoundaries: DistrictBoundary[];
}

/** Returns a filter, for elements in file order, that keeps roads, their nodes and restrictions. */
function createRoadNetworkFilter(nodes: NodeStore) {
  const roadIds = new Set<number>();
  return (element: OsmElement): boolean => {
    switch (element.type) {
      case 'node':
        return isInImportBounds(element) && nodes.isRoadNode(element.id);
      case 'way':
        if (isImportedRoad(element, nodes)) roadIds.add(element.id);
        return roadIds.has(element.id);
      case 'relation':
        return (
          element.tags?.type === 'restriction' &&
          element.members.every(({ type, ref }) => type !== 'way' || roadIds.has(ref))
        );
    }
  };
}

/**
 * The second pass. Returns the records inside Rome's boundary, and writes the road network in and
 * around Rome to `roadsFile`.
 */
export async function scanExtract(
  blocks: AsyncIterable<OsmElement[]>,
  { nodes, cityRelation, districtRelations, featureRelations }: ExtractIndex,
  roadsFile: string,
): Promise<ScanResult> {
  const collector = createFeatureCollector();
  const isInRoadNetwork = createRoadNetworkFilter(nodes);
  const memberWayIds = new Set(
    [cityRelation, ...districtRelations.values(), ...featureRelations]
      .flatMap(({ members }) => members.filter(({ type }) => type === 'way'))
      .map(({ ref }) => ref),
  );
  const nodeIdsByWay = new Map<number, number[]>();

  function collectElement(element: OsmElement): void {
    if (element.type === 'way' && memberWayIds.has(element.id)) {
      nodeIdsByWay.set(element.id, element.refs);
    }
    if (element.type !== 'relation' && element.tags && isFeature(element.tags)) {
      const nodeIds = element.type === 'way' ? element.refs : [element.id];
      collector.addElement(element, nodes.getPositions(nodeIds));
    }
  }

  async function* scanBlocks(): AsyncGenerator<OsmElement[]> {
    for await (const block of blocks) {
      block.forEach(collectElement);
      yield block.filter(isInRoadNetwork);
    }
  }

  await writeOsmFile(roadsFile, scanBlocks());

  for (const relation of featureRelations) {
    const area = buildArea(relation, nodeIdsByWay, nodes);
    if (area) collector.addElement(relation, area.outerRings.flat());
    else collector.countExclusion('multipolygon that is incomplete or outside Rome');
  }

  const cityArea = buildArea(cityRelation, nodeIdsByWay, nodes);
  if (!cityArea) throw new Error("The extract holds only part of Rome's boundary");
  const districts = [...districtRelations].flatMap(([districtId, relation]) => {
    const area = buildArea(relation, nodeIdsByWay, nodes);
    return area ? [{ districtId, area, contains: createAreaPredicate(area) }] : [];
  });
  const features = collector.clipToCity({
    isInCity: createAreaPredicate(cityArea),
    findDistrictId: (position) =>
      districts.find(({ contains }) => contains(position))?.districtId ?? null,
  });
  const districtBoundaries = districts.map(({ districtId, area }) => ({
    districtId,
    geometry: toSimplifiedMultiPolygon(area),
  }));
  return { ...features, districtBoundaries };
}
