import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { FinderPoint } from '../points/finder-point';
import { createHoursReader, type HoursReader } from './hours-reader';
import { getPointHours, type PointHours } from './opening-status';
import { createScheduleClock } from './schedule';

/** Used when the parser fails to download: closures still apply, and all other hours are unknown. */
const UNKNOWN_HOURS_READER: HoursReader = { isHoliday: () => false, listPeriods: () => null };

/** Returns the function that gives a point's hours at `now`, or null while the parser loads. */
export function usePointHours(now: Date): ((point: FinderPoint) => PointHours) | null {
  const { data, isError } = useQuery({
    queryKey: ['hours-reader'],
    queryFn: async () => createHoursReader((await import('opening_hours')).default),
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const reader = isError ? UNKNOWN_HOURS_READER : data;
  return useMemo(() => {
    if (!reader) return null;
    const clock = createScheduleClock(now);
    return (point) => getPointHours(point, clock, reader);
  }, [reader, now]);
}
