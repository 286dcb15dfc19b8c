/**
 * Joins `ways` (lists of node ids, in any order and direction) into closed rings. Returns null if
 * a ring stays open.
 */
export function assembleRings(ways: number[][]): number[][] | null {
  const remainingWays = new Set(ways);
  const rings: number[][] = [];
  for (const firstWay of remainingWays) {
    remainingWays.delete(firstWay);
    let ring = firstWay;
    while (ring[0] !== ring.at(-1)) {
      const endId = ring.at(-1);
      const nextWay = [...remainingWays].find((way) => way[0] === endId || way.at(-1) === endId);
      if (!nextWay) return null;
      remainingWays.delete(nextWay);
      ring = ring.concat((nextWay[0] === endId ? nextWay : nextWay.toReversed()).slice(1));
    }
    rings.push(ring);
  }
  return rings;
}
