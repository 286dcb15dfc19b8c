import { isInImportBounds } from './element-filters';
import { isImportedRoad } from './index-extract';
import type { NodeStore } from './node-store';
import type { OsmElement } from './osm/osm-element';
import { writeOsmFile } from './osm/write-osm-file';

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

/** Writes the roads in and around Rome to `roadsFile`, so that Valhalla builds no others. */
export function writeRoadNetwork(
  blocks: AsyncIterable<OsmElement[]>,
  nodes: NodeStore,
  roadsFile: string,
): Promise<void> {
  const isInRoadNetwork = createRoadNetworkFilter(nodes);
  async function* filterBlocks(): AsyncGenerator<OsmElement[]> {
    for await (const block of blocks) yield block.filter(isInRoadNetwork);
  }
  return writeOsmFile(roadsFile, filterBlocks());
}
