import type { Coordinates } from '@dove-va/contract/src/coordinates';
import type { RouteResponse } from '@dove-va/contract/src/route';
import type { TravelMode } from '@dove-va/contract/src/travel-mode';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useLanguage } from '../../../i18n/language-context';
import { HttpError } from '../../../services/http-client';
import { useServices } from '../../../services/services-context';
import { useIsOnline } from '../../../services/use-is-online';

const NO_ROUTE_CODES = ['no_road_nearby', 'no_route'];

export type RouteState =
  { status: 'loading' | 'not-found' | 'unavailable' } | { status: 'ready'; route: RouteResponse };

export function useRoute(
  origin: Coordinates | null,
  { lat, lon }: Coordinates,
  mode: TravelMode,
): RouteState {
  const { routing } = useServices();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const request = origin && { origin, destination: { lat, lon }, mode, language };
  const { data, error } = useQuery({
    queryKey: ['route', request],
    queryFn: request ? ({ signal }) => routing.fetchRoute(request, signal) : skipToken,
    enabled: isOnline && isFocused,
    staleTime: Infinity,
  });

  if (data) return { status: 'ready', route: data };
  if (error instanceof HttpError && NO_ROUTE_CODES.includes(error.code ?? '')) {
    return { status: 'not-found' };
  }
  return { status: error || !isOnline || !request ? 'unavailable' : 'loading' };
}
