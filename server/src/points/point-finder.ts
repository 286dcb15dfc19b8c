import { computeDistanceM } from '@dove-va/contract/src/haversine';
import { POINT_STREAMS } from '@dove-va/contract/src/point-stream';
import type { CollectionPoint, PointsQuery } from '@dove-va/contract/src/points';
import { getQueryArea } from '@dove-va/contract/src/query-cell';
import { LRUCache } from 'lru-cache';
import { compressWithGzip } from '../http/prepared-body';

const MAX_CACHE_BYTES = 192 * 1024 * 1024;
const MAX_CACHE_ENTRIES = 50_000;

/** Both functions return the JSON array of the points that match `query`, nearest first. */
export interface PointFinder {
  findJson: (query: PointsQuery) => Buffer;
  findGzippedJson: (query: PointsQuery) => Promise<Buffer>;
}

/** Only grid cells are cached: other origins do not repeat, and can be someone's exact position. */
function isCellCentre(query: PointsQuery): boolean {
  const cell = getQueryArea(query, 0);
  return cell.lat === query.lat && cell.lon === query.lon;
}

function getCacheKey({ stream, lat, lon, radius }: PointsQuery, encoding: string): string {
  return `${encoding} ${stream} ${lat} ${lon} ${radius}`;
}

export function createPointFinder(points: CollectionPoint[]): PointFinder {
  const entries = points.map((point) => ({
    position: { lat: point.lat, lon: point.lon },
    streams: point.streams,
    json: JSON.stringify(point),
  }));
  const entriesByStream = new Map(
    POINT_STREAMS.map((stream) => [
      stream,
      entries.filter(({ streams }) => streams.includes(stream)),
    ]),
  );
  const cache = new LRUCache<string, Buffer>({
    max: MAX_CACHE_ENTRIES,
    maxSize: MAX_CACHE_BYTES,
    // A small Buffer keeps its whole backing store alive.
    sizeCalculation: (body) => body.buffer.byteLength,
  });

  function serializeMatches(query: PointsQuery): Buffer {
    const matches = (entriesByStream.get(query.stream) ?? [])
      .map(({ position, json }) => ({ json, distanceM: computeDistanceM(query, position) }))
      .filter(({ distanceM }) => distanceM <= query.radius)
      .sort((a, b) => a.distanceM - b.distanceM);
    return Buffer.from(`[${matches.map(({ json }) => json).join(',')}]`);
  }

  function cacheBody(query: PointsQuery, key: string, body: Buffer): Buffer {
    if (isCellCentre(query)) cache.set(key, body);
    return body;
  }

  return {
    findJson(query) {
      const key = getCacheKey(query, 'identity');
      return cache.get(key) ?? cacheBody(query, key, serializeMatches(query));
    },
    async findGzippedJson(query) {
      const key = getCacheKey(query, 'gzip');
      return (
        cache.get(key) ?? cacheBody(query, key, await compressWithGzip(serializeMatches(query)))
      );
    },
  };
}
