import { coordinatesSchema, type Coordinates } from '@dove-va/contract/src/coordinates';
import { computeDistanceM } from '@dove-va/contract/src/haversine';
import { POINT_STREAMS, type PointStream } from '@dove-va/contract/src/point-stream';
import { collectionPointSchema } from '@dove-va/contract/src/points';
import * as z from 'zod';
import { filterValidRecords } from '../../../storage/filter-valid-records';
import type { StoreDefinition } from '../../../storage/store-registry';
import { chooseSearchRadiusM } from './nearby-points';

const MAX_AGE_MS = 7 * 24 * 3_600_000;
const MAX_AREAS_PER_STREAM = 3;
/** About 500 kB of JSON. Android cannot read an AsyncStorage value over 2 MB. */
export const MAX_CACHED_POINTS = 2_500;
/** An area centred farther than this from the origin could lack the points nearest to it. */
const MAX_FALLBACK_OFFSET_M = 2_000;

/** One reply of `GET /points`. `lat` and `lon` are the centre of the query's cell. */
const pointAreaSchema = coordinatesSchema.extend({
  radius: z.number().positive(),
  stream: z.enum(POINT_STREAMS),
  fetchedAt: z.iso.datetime(),
  /** New content can add a centre, so an area fetched under another version is fetched again. */
  contentVersion: z.string(),
  points: z
    .array(z.unknown())
    .transform((records) => filterValidRecords(records, collectionPointSchema)),
});

export type PointArea = z.infer<typeof pointAreaSchema>;

/** `areas` are ordered newest first. */
export const pointCacheStore: StoreDefinition<{ areas: PointArea[] }> = {
  key: 'dove-va/points',
  version: 1,
  schema: z.object({
    areas: z
      .array(z.unknown())
      .catch([])
      .transform((records) => filterValidRecords(records, pointAreaSchema)),
  }),
};

export interface AreaSearch {
  stream: PointStream;
  origin: Coordinates;
}

/** Returns an area under 7 days old that contains the whole search circle, so no request is due. */
export function findFreshArea(
  areas: PointArea[],
  { stream, origin }: AreaSearch,
  now: Date,
  contentVersion: string,
): PointArea | undefined {
  return areas.find((area) => {
    if (area.stream !== stream || area.contentVersion !== contentVersion) return false;
    // The server replies with no points until its first import, which must not hold for a week.
    if (area.points.length === 0) return false;
    // The absolute value expires an area that was saved while the device's clock was far ahead.
    if (Math.abs(now.getTime() - Date.parse(area.fetchedAt)) >= MAX_AGE_MS) return false;
    return computeDistanceM(origin, area) + chooseSearchRadiusM(area.points, origin) <= area.radius;
  });
}

/** Returns the newest area of any age from around `origin`, for when the server cannot be asked. */
export function findFallbackArea(
  areas: PointArea[],
  { stream, origin }: AreaSearch,
): PointArea | undefined {
  const nearAreas = areas.filter((area) => computeDistanceM(origin, area) <= MAX_FALLBACK_OFFSET_M);
  return findLatestArea(nearAreas, stream);
}

/** Returns the newest area of `stream` that has points, wherever it is. */
export function findLatestArea(areas: PointArea[], stream: PointStream): PointArea | undefined {
  return areas.find((area) => area.stream === stream && area.points.length > 0);
}

/** Puts `newArea` first, in place of any of the same cell and stream, and evicts the oldest. */
export function addArea(areas: PointArea[], newArea: PointArea): PointArea[] {
  const points = newArea.points.slice(0, MAX_CACHED_POINTS);
  const keptAreas = [{ ...newArea, points }];
  let pointCount = points.length;
  for (const area of areas) {
    const streamAreas = keptAreas.filter(({ stream }) => stream === area.stream);
    const isReplaced = streamAreas.some(({ lat, lon }) => lat === area.lat && lon === area.lon);
    const isOverLimit =
      streamAreas.length === MAX_AREAS_PER_STREAM ||
      pointCount + area.points.length > MAX_CACHED_POINTS;
    if (isReplaced || isOverLimit) continue;
    keptAreas.push(area);
    pointCount += area.points.length;
  }
  return keptAreas;
}
