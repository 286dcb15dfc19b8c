import { POINT_STREAMS, type PointStream } from '@dove-va/contract/src/point-stream';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useNow } from '../../../services/use-now';
import { usePointHours } from '../hours/use-point-hours';
import { useOrigin } from '../origin/use-origin';
import { findNearestHiddenPoint, listNearestPoints } from '../points/nearby-points';
import { usePoints } from '../points/use-points';

/** The state that the list and the map share. The stream is the route's `stream` parameter. */
export function useFinder() {
  const params = useLocalSearchParams<{ stream?: string }>();
  const stream = POINT_STREAMS.find((candidate) => candidate === params.stream) ?? POINT_STREAMS[0];
  const [isOpenOnly, setIsOpenOnly] = useState(false);
  const now = useNow();
  const getHours = usePointHours(now);
  const originControl = useOrigin();
  const origin = originControl.origin?.position ?? null;
  const { state, points, retry } = usePoints(stream, origin, now);

  const isAwaitingPosition = !origin && !originControl.positionFailure;
  const isLoading = isAwaitingPosition || state.status === 'loading' || (isOpenOnly && !getHours);
  const listOptions = { origin, isOpenOnly, getHours };
  return {
    stream,
    selectStream: (nextStream: PointStream) => router.setParams({ stream: nextStream }),
    isOpenOnly,
    setIsOpenOnly,
    origin,
    originControl,
    state,
    retry,
    isLoading,
    /** Every point in range, before the "Open now" filter and the limit of 20. */
    points,
    rows: isLoading ? [] : listNearestPoints(points, listOptions),
    nearestHiddenPoint: findNearestHiddenPoint(points, listOptions),
    /** True when points exist but none is confirmed, so the alternatives come first. */
    hasOnlyUnconfirmedPoints:
      !isLoading && points.length > 0 && points.every(({ status }) => status === 'unconfirmed'),
  };
}

export type Finder = ReturnType<typeof useFinder>;
