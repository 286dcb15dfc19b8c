import type { DistrictBoundary } from '../map-data/map-data';
import { isFeature } from './element-filters';
import { createFeatureCollector, type CityFeatures } from './feature-collector';
import { buildArea, createAreaPredicate, toSimplifiedMultiPolygon } from './geometry/area';
import type { ExtractIndex } from './index-extract';
import type { OsmElement } from './osm/osm-element';

export interface ScanResult extends CityFeatures {
  districtBoundaries: DistrictBoundary[];
}

/** Returns the points, streets, addresses, places and municipi inside Rome's boundary. */
export async function scanExtract(
  blocks: AsyncIterable<OsmElement[]>,
  { nodes, cityRelation, districtRelations, featureRelations }: ExtractIndex,
): Promise<ScanResult> {
  const collector = createFeatureCollector();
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

  for await (const block of blocks) block.forEach(collectElement);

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
