import { getQueryArea } from '@dove-va/contract/src/query-cell';
import { HttpError } from '../../../services/http-client';
import type { PointsService } from '../finder-services';
import { chooseSearchRadiusM, SEARCH_RADIUS_M } from './nearby-points';
import type { AreaSearch } from './point-cache';

export const RETRY_DELAY_MS = 5_000;
const RETRYABLE_STATUSES = [429, 504];

export function shouldRetryRequest(retryCount: number, error: Error): boolean {
  return (
    retryCount === 0 && error instanceof HttpError && RETRYABLE_STATUSES.includes(error.status)
  );
}

/** Requests the points within 10 km of the cell of `origin`, then within 25 km if there is none. */
export async function fetchPointsAround(
  service: PointsService,
  { stream, origin }: AreaSearch,
  signal: AbortSignal,
) {
  async function fetchWithin(radiusM: number) {
    const query = { ...getQueryArea(origin, radiusM), stream };
    return { ...query, points: await service.fetchPoints(query, signal) };
  }
  const area = await fetchWithin(SEARCH_RADIUS_M);
  const radiusM = chooseSearchRadiusM(area.points, origin);
  return radiusM === SEARCH_RADIUS_M ? area : fetchWithin(radiusM);
}
