import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../../services/services-context';

const POSITION_QUERY_KEY = ['position'];
const MAX_POSITION_AGE_MS = 120_000;

/**
 * Returns the device's position, which is kept in memory only. A stale one is requested again when
 * `isEnabled` turns true and when the app returns to the foreground.
 */
export function usePosition(isEnabled: boolean) {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data, isFetching, refetch } = useQuery({
    queryKey: POSITION_QUERY_KEY,
    queryFn: () => location.requestPosition(),
    enabled: isEnabled,
    staleTime: MAX_POSITION_AGE_MS,
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      void queryClient.refetchQueries(
        {
          queryKey: POSITION_QUERY_KEY,
          predicate: (query) => query.isStaleByTime(MAX_POSITION_AGE_MS),
        },
        // Closing the permission prompt also makes the app active.
        { cancelRefetch: false },
      );
    });
    return () => subscription.remove();
  }, [isEnabled, queryClient]);

  return { result: data, isLocating: isFetching, refresh: () => void refetch() };
}
