import type { Coordinates } from '@dove-va/contract/src/coordinates';
import type { OsmElement, OsmRelation, OsmTags } from '@dove-va/server/src/import/osm/osm-element';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** Collects OSM elements. Each `add` function returns the id that it assigned. */
export function createOsmBuilder() {
  const elements: OsmElement[] = [];

  function addNode({ lat, lon }: Coordinates, tags?: OsmTags): number {
    return elements.push({ type: 'node', id: elements.length + 1, lat, lon, tags });
  }

  function addWay(refs: number[], tags?: OsmTags): number {
    return elements.push({ type: 'way', id: elements.length + 1, refs, tags });
  }

  function addRelation(members: OsmRelation['members'], tags: OsmTags): number {
    return elements.push({ type: 'relation', id: elements.length + 1, members, tags });
  }

  function addCorners({ south, west, north, east }: Bounds) {
    return [
      addNode({ lat: south, lon: west }),
      addNode({ lat: south, lon: east }),
      addNode({ lat: north, lon: east }),
      addNode({ lat: north, lon: west }),
    ] as const;
  }

  function addClosedWay(bounds: Bounds, tags?: OsmTags): number {
    const corners = addCorners(bounds);
    return addWay([...corners, corners[0]], tags);
  }

  /** The outer ring is two open ways that run in opposite directions, as is common in OSM. */
  function addAreaRelation(bounds: Bounds, tags: OsmTags, hole?: Bounds): number {
    const [southWest, southEast, northEast, northWest] = addCorners(bounds);
    const members: OsmRelation['members'] = [
      { type: 'way', role: 'outer', ref: addWay([southWest, southEast, northEast]) },
      { type: 'way', role: 'outer', ref: addWay([southWest, northWest, northEast]) },
    ];
    if (hole) members.push({ type: 'way', role: 'inner', ref: addClosedWay(hole) });
    return addRelation(members, tags);
  }

  return { elements, addNode, addWay, addRelation, addClosedWay, addAreaRelation };
}

export type OsmBuilder = ReturnType<typeof createOsmBuilder>;
