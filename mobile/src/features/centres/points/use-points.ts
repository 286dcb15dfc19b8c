import type { Coordinates } from '@dove-va/contract/src/coordinates';
import type { PointStream } from '@dove-va/contract/src/point-stream';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCatalogue, useGuide } from '../../../content/use-content';
import { useServices } from '../../../services/services-context';
import { useIsOnline } from '../../../services/use-is-online';
import { useStoredState } from '../../../storage/use-stored-state';
import { fetchPointsAround, RETRY_DELAY_MS, shouldRetryRequest } from './fetch-points';
import { applyContentCentres, listCentrePoints, type FinderPoint } from './finder-point';
import { filterBySearchRadius } from './nearby-points';
import {
  addArea,
  findFallbackArea,
  findFreshArea,
  findLatestArea,
  pointCacheStore,
  type AreaSearch,
  type PointArea,
} from './point-cache';

export type PointsState =
  | { status: 'no-origin' | 'loading' }
  | { status: 'fresh'; area: PointArea }
  | { status: 'saved'; area: PointArea; cause: 'offline' | 'server' | 'loading' }
  | { status: 'unavailable'; cause: 'offline' | 'server' };

function usePointsState(stream: PointStream, origin: Coordinates | null, now: Date) {
  const search = origin && { stream, origin };
  const services = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const contentVersion = useCatalogue().meta.version;
  const [{ areas }, setCache] = useStoredState(pointCacheStore);
  const freshArea = search && findFreshArea(areas, search, now, contentVersion);

  async function loadArea(areaSearch: AreaSearch, signal: AbortSignal): Promise<PointArea> {
    const reply = await fetchPointsAround(services.points, areaSearch, signal);
    const area = { ...reply, contentVersion, fetchedAt: services.getNow().toISOString() };
    if (!signal.aborted) setCache((cache) => ({ areas: addArea(cache.areas, area) }));
    return area;
  }

  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['points', search],
    queryFn: search ? ({ signal }) => loadArea(search, signal) : skipToken,
    enabled: isOnline && isFocused && !freshArea,
    retry: shouldRetryRequest,
    retryDelay: RETRY_DELAY_MS,
    gcTime: 0,
  });

  function getState(): PointsState {
    if (!search && isOnline) return { status: 'no-origin' };
    if (isOnline && freshArea) return { status: 'fresh', area: freshArea };
    const area = search
      ? (freshArea ?? findFallbackArea(areas, search))
      : findLatestArea(areas, stream);
    if (!isOnline || (isError && !isFetching)) {
      const cause = isOnline ? 'server' : 'offline';
      return area ? { status: 'saved', area, cause } : { status: 'unavailable', cause };
    }
    if (data && !isFetching) return { status: 'fresh', area: data };
    return area ? { status: 'saved', area, cause: 'loading' } : { status: 'loading' };
  }

  return { state: getState(), retry: () => void refetch() };
}

/** Returns the points that take `stream` around `origin`, or AMA's centres when none can be loaded. */
export function usePoints(stream: PointStream, origin: Coordinates | null, now: Date) {
  const { centres } = useGuide();
  const { state, retry } = usePointsState(stream, origin, now);
  const acceptsStream = (point: FinderPoint) => point.streams.includes(stream);

  function listPoints(): FinderPoint[] {
    if (state.status === 'loading') return [];
    if (!('area' in state)) return listCentrePoints(centres).filter(acceptsStream);
    const points = applyContentCentres(state.area.points, centres).filter(acceptsStream);
    return origin ? filterBySearchRadius(points, origin) : points;
  }

  return { state, points: listPoints(), retry };
}
