import type { Coordinates } from '@dove-va/contract/src/coordinates';
import { computeDistanceM } from '@dove-va/contract/src/haversine';

/** Returns the centre of the bounding box of `positions`, which must not be empty. */
export function computeCentre(positions: Coordinates[]): Coordinates {
  function computeMidrange(axis: keyof Coordinates): number {
    const min = positions.reduce((value, position) => Math.min(value, position[axis]), Infinity);
    const max = positions.reduce((value, position) => Math.max(value, position[axis]), -Infinity);
    return Number(((min + max) / 2).toFixed(7));
  }
  return { lat: computeMidrange('lat'), lon: computeMidrange('lon') };
}

/** Returns the length of the line through `positions`, and its vertex nearest to halfway. */
export function measureLine(positions: Coordinates[]): { lengthM: number; middle: Coordinates } {
  let lengthM = 0;
  const vertices = positions.map((position, index) => {
    lengthM += computeDistanceM(positions[index - 1] ?? position, position);
    return { position, offsetM: lengthM };
  });
  const halfwayM = lengthM / 2;
  const middle = vertices.reduce((best, vertex) =>
    Math.abs(vertex.offsetM - halfwayM) < Math.abs(best.offsetM - halfwayM) ? vertex : best,
  );
  return { lengthM: Math.round(lengthM), middle: middle.position };
}
