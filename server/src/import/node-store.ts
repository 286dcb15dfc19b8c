import type { Coordinates } from '@dove-va/contract/src/coordinates';
import { COORDINATE_UNITS_PER_DEGREE, type OsmNode } from './osm/osm-element';

const INITIAL_CAPACITY = 65_536;

function copyInto<T extends Float64Array | Int32Array | Uint8Array>(target: T, source: T): T {
  target.set(source);
  return target;
}

/** Node positions by id, in 17 bytes a node: a Map of objects would need over 100. */
export class NodeStore {
  private nodeCount = 0;
  private ids = new Float64Array(INITIAL_CAPACITY);
  private latitudes = new Int32Array(INITIAL_CAPACITY);
  private longitudes = new Int32Array(INITIAL_CAPACITY);
  private roadFlags = new Uint8Array(INITIAL_CAPACITY);

  /** Nodes must be added in ascending order of id. */
  addNode({ id, lat, lon }: OsmNode): void {
    if (this.nodeCount === this.ids.length) this.doubleCapacity();
    this.ids[this.nodeCount] = id;
    this.latitudes[this.nodeCount] = Math.round(lat * COORDINATE_UNITS_PER_DEGREE);
    this.longitudes[this.nodeCount] = Math.round(lon * COORDINATE_UNITS_PER_DEGREE);
    this.nodeCount++;
  }

  hasNode(id: number): boolean {
    return this.findIndex(id) >= 0;
  }

  /** Returns the positions of `ids` in order, or null if any of them is not stored. */
  getPositions(ids: number[]): Coordinates[] | null {
    const positions: Coordinates[] = [];
    for (const id of ids) {
      const index = this.findIndex(id);
      const latitude = this.latitudes[index];
      const longitude = this.longitudes[index];
      if (latitude === undefined || longitude === undefined) return null;
      positions.push({
        lat: latitude / COORDINATE_UNITS_PER_DEGREE,
        lon: longitude / COORDINATE_UNITS_PER_DEGREE,
      });
    }
    return positions;
  }

  markRoadNode(id: number): void {
    const index = this.findIndex(id);
    if (index >= 0) this.roadFlags[index] = 1;
  }

  isRoadNode(id: number): boolean {
    return this.roadFlags[this.findIndex(id)] === 1;
  }

  /** Binary search; returns -1 if `id` is not stored. */
  private findIndex(id: number): number {
    let low = 0;
    let high = this.nodeCount - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      const middleId = this.ids[middle] ?? Infinity;
      if (middleId === id) return middle;
      if (middleId < id) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }

  private doubleCapacity(): void {
    const capacity = this.ids.length * 2;
    this.ids = copyInto(new Float64Array(capacity), this.ids);
    this.latitudes = copyInto(new Int32Array(capacity), this.latitudes);
    this.longitudes = copyInto(new Int32Array(capacity), this.longitudes);
    this.roadFlags = copyInto(new Uint8Array(capacity), this.roadFlags);
  }
}
